import { screen } from '@testing-library/react-native';
import {
  pressButtons,
  readBoardScores,
  readBoardText,
  resumeMatch,
  startNewMatch,
} from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';

test('a snooker match is played from New Match to a result', async () => {
  await startNewMatch('snooker', 'oneFrame');
  await pressButtons(
    'score-button-0-1',
    'score-button-0-7',
    'end-visit-button',
    'foul-button-5',
    'free-ball-button',
  );
  expect(readBoardScores()).toEqual(['14', '0']);
  await pressButtons('concede-button', 'concede-button-1', 'end-match-button');
  expect(screen.getByTestId('report-score')).toHaveTextContent(/1.*0/);
});

test('a won snooker match replaces the balls with its result', async () => {
  await startNewMatch('snooker', 'oneFrame');
  await pressButtons('score-button-0-1', 'score-button-0-7', 'concede-button', 'concede-button-1');
  expect(screen.getByTestId('pad-summary')).toHaveTextContent(/Winner: .*Top break 8/);
});

test('the snooker board shows the break and the points remaining', async () => {
  await resumeMatch(new MatchDriver('snooker'));
  await pressButtons('score-button-0-1', 'score-button-0-5');
  expect([readBoardText('board-counter-0'), readBoardText('board-caption')]).toEqual([
    'Break 6',
    '139 left · 14 reds',
  ]);
});

test('a pétanque game is played from New Match to a result', async () => {
  await startNewMatch('petanque');
  await pressButtons(
    'score-button-0-6',
    'score-button-1-2',
    'void-end-button',
    'score-button-0-6',
    'score-button-0-1',
  );
  await pressButtons('end-match-button');
  expect(screen.getByTestId('report-score')).toHaveTextContent(/13.*2/);
});

test('a backgammon match is played from New Match to a result', async () => {
  await startNewMatch('backgammon');
  await pressButtons('double-button-1', 'double-drop-button');
  await pressButtons('double-button-0', 'double-take-button', 'win-button-0-backgammon');
  expect(readBoardText('board-banner')).toBe('Crawford game');
  await pressButtons('win-button-0-single', 'end-match-button');
  expect(screen.getByTestId('report-score')).toHaveTextContent(/7.*1/);
});
