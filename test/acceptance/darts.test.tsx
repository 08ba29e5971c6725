import { screen } from '@testing-library/react-native';
import { getMatchOutcome } from '../../src/domain/match/outcome';
import {
  pressButtons,
  readBoardScores,
  readBoardText,
  readStoredMatches,
  resumeMatch,
  startNewMatch,
  typeText,
} from '../support/appHarness';
import { createSetScoreAction } from '../support/createSetScoreAction';
import { recordVisits } from '../support/dartsNotation';
import { createSides, MatchDriver } from '../support/MatchDriver';

function resumeFrom(remaining: number[]) {
  const driver = new MatchDriver('darts');
  return resumeMatch(driver.recordActions(createSetScoreAction(driver.session, { remaining })));
}

function pressDigits(total: number) {
  return pressButtons(...[...String(total)].map((digit) => `digit-button-${digit}`));
}

async function enterVisit(total: number) {
  await pressDigits(total);
  await pressButtons('enter-visit-button');
}

it('plays darts from New Match to a result', async () => {
  const device = await startNewMatch('darts', 'oneLeg');
  await pressButtons('entry-mode-button');
  for (const total of [180, 7, 180, 9, 141]) await enterVisit(total);
  await pressButtons('end-match-button');
  const [session] = await readStoredMatches(device);
  expect(getMatchOutcome(session)).toMatchObject({
    endReason: 'completed',
    winnerSideIndex: 0,
    scores: [1, 0],
  });
});

it('applies Treble to the next dart only', async () => {
  await resumeMatch(new MatchDriver('darts'));
  await pressButtons('ring-button-treble', 'score-button-0-60', 'score-button-0-20');
  expect(readBoardScores()).toEqual(['421', '501']);
});

it('lets any of three players throw first', async () => {
  await resumeMatch(new MatchDriver('darts', { sides: createSides(3) }));
  await pressButtons('first-thrower-button', 'first-thrower-button-2', 'score-button-2-50');
  expect(readBoardText('board-score-2')).toBe('451');
});

it('shows the next of three players as the thrower after a visit', async () => {
  await resumeMatch(recordVisits(new MatchDriver('darts', { sides: createSides(3) }), 60));
  expect(screen.getAllByTestId(/^board-marker-/).map(({ props }) => props.testID)).toEqual([
    'board-marker-1',
  ]);
});

it('gives the reason for refusing an impossible total', async () => {
  await resumeMatch(recordVisits(new MatchDriver('darts'), 60));
  await enterVisit(179);
  expect(screen.getByText('Three darts cannot score 179')).toBeTruthy();
});

it('shows the checkout for the darts that are left', async () => {
  await resumeFrom([121, 120]);
  await pressButtons('score-button-0-20');
  expect(readBoardText('board-checkout')).toBe('T17 · Bull');
});

it.each([
  ['Bust', ['ring-button-treble', 'score-button-0-60']],
  ['Last 0', ['score-button-0-0', 'score-button-0-0', 'score-button-0-0']],
])('shows "%s" for a visit that leaves the score unchanged', async (expectedText, buttonIds) => {
  await resumeFrom([40, 120]);
  await pressButtons(...buttonIds);
  expect([readBoardText('board-score-0'), readBoardText('board-last-visit-0')]).toEqual(['40', expectedText]);
});

it('averages a checkout over the darts that it took', async () => {
  await resumeFrom([40, 120]);
  await pressButtons('entry-mode-button');
  await pressDigits(40);
  await pressButtons('checkout-button-1');
  expect(readBoardText('board-average-0')).toBe('Avg 120.0');
});

it('corrects a visit total from the Log', async () => {
  await resumeMatch(recordVisits(new MatchDriver('darts'), 60, 45));
  await pressButtons('log-button', 'log-entry-1', 'correct-event-button');
  typeText('correction-value', '100');
  expect(screen.getByTestId('correction-score')).toHaveTextContent('401–456');
});
