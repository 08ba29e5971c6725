import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/core/durations';
import { advanceTime, pressButtons, readBoardText, resumeMatch, startNewMatch } from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';

function playLevelBout(rules = {}) {
  return new MatchDriver('judo', { rules }).recordActions({ type: 'clock_start' }).advanceTime(4 * MINUTE_MS);
}

test('a bout is played from New Match to a win by a throw and a hold', async () => {
  const device = await startNewMatch('judo');
  await pressButtons('clock-toggle-button', 'shido-button-0', 'score-button-1-10', 'hold-button-1');
  await advanceTime(device, 7000);
  expect(readBoardText('board-hold')).toBe('7');
  await advanceTime(device, 3000);
  await pressButtons('end-match-button');
  expect(screen.getByTestId('report-score')).toHaveTextContent(/100/);
});

test('a level bout offers golden score, which counts up', async () => {
  const device = await resumeMatch(playLevelBout());
  await pressButtons('golden-score-button');
  await advanceTime(device, 12_000);
  expect(readBoardText('board-clock')).toBe('0:12');
});

test('a level bout without golden score offers a decision', async () => {
  await resumeMatch(playLevelBout({ hasGoldenScore: false }));
  await pressButtons('decision-button-1');
  expect(readBoardText('board-result')).toMatch(/Hawks/);
});

test('a direct hansoku-make gives the opponent ippon', async () => {
  await resumeMatch(new MatchDriver('judo'));
  await pressButtons('hansoku-make-button', 'hansoku-make-button-0');
  expect(readBoardText('board-score-1-ippon')).toBe('1');
});
