import { screen } from '@testing-library/react-native';
import { getMatchOutcome } from '../../src/domain/match/outcome';
import {
  pressButtons,
  readBoardText,
  readStoredMatches,
  resumeMatch,
  startNewMatch,
  typeText,
} from '../support/appHarness';
import { recordDeliveries } from '../support/cricketNotation';
import { MatchDriver } from '../support/MatchDriver';

function resumeAfter(notation: string) {
  return resumeMatch(recordDeliveries(new MatchDriver('cricket', { rules: { overCount: 1 } }), notation));
}

const readInnings = () =>
  ['board-score-0', 'board-wickets', 'board-overs'].map((testId) => readBoardText(testId));

it('plays cricket from New Match to a result', async () => {
  const device = await startNewMatch('cricket', 'sixASide');
  await pressButtons('bat-first-button', 'score-button-1-4');
  for (const dismissal of ['bowled', 'caught', 'lbw', 'stumped', 'hitWicket']) {
    await pressButtons('wicket-button', `dismissal-button-${dismissal}`);
  }
  await pressButtons('start-period-button', 'score-button-0-6', 'end-match-button');
  const [session] = await readStoredMatches(device);
  expect(getMatchOutcome(session)).toMatchObject({
    endReason: 'completed',
    winnerSideIndex: 0,
    scoreTexts: ['6/0', '4'],
  });
});

it('combines a no-ball with byes', async () => {
  await resumeMatch(new MatchDriver('cricket'));
  await pressButtons('extra-button-noBall', 'extra-button-bye', 'score-button-0-4');
  expect(readBoardText('board-delivery-0')).toBe('nb+4b');
});

it('applies an extra to one delivery only', async () => {
  await resumeMatch(new MatchDriver('cricket'));
  await pressButtons('extra-button-wide', 'score-button-0-0', 'score-button-0-1');
  expect(readInnings()).toEqual(['2', '0', '0.1']);
});

it('asks for the completed runs of a run out', async () => {
  await resumeMatch(new MatchDriver('cricket'));
  await pressButtons('wicket-button', 'dismissal-button-runOut', 'score-button-0-1');
  expect(readInnings()).toEqual(['1', '1', '0.1']);
});

it('gives the reason for refusing a catch on a free hit', async () => {
  await resumeAfter('0nb1');
  await pressButtons('wicket-button', 'dismissal-button-caught');
  expect(screen.getByText('A batter cannot be out that way on a free hit')).toBeTruthy();
});

it('awards penalty runs to the fielding side', async () => {
  await resumeAfter('1');
  await pressButtons('penalty-button', 'score-button-1-5-penalty');
  expect(readBoardText('board-score-1')).toBe('5');
});

it('shows the target once the innings is declared', async () => {
  await resumeAfter('4 6');
  await pressButtons('end-period-button', 'confirm-button');
  expect(readBoardText('board-target')).toBe('Target 11');
});

it('shows the result with its margin', async () => {
  await resumeAfter('1 0 0 0 0 0 | 0W');
  await pressButtons('score-button-1-2');
  expect(readBoardText('board-result')).toBe('Hawks won by 9 wickets');
});

it('offers a super over after a tie', async () => {
  await resumeAfter('4 0 0 0 0 0 | 0 0 0 0 0 4');
  await pressButtons('start-period-button', 'score-button-1-6');
  expect(readBoardText('board-score-1')).toBe('6');
});

it('corrects a wide as a wide of the same side', async () => {
  const device = await resumeAfter('0wd1');
  await pressButtons('log-button', 'log-entry-1', 'correct-event-button');
  typeText('correction-value', '5');
  await pressButtons('confirm-button');
  const [session] = await readStoredMatches(device);
  expect(session.events.at(-1)).toMatchObject({ sideIndex: 0, value: 5, detail: { call: 'wide' } });
});
