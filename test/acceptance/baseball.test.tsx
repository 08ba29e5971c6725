import { screen } from '@testing-library/react-native';
import { getMatchOutcome } from '../../src/domain/match/outcome';
import {
  pressButtons,
  readBoardScores,
  readBoardText,
  readStoredMatches,
  resumeMatch,
  startNewMatch,
} from '../support/appHarness';
import { recordPlays } from '../support/baseballNotation';
import { MatchDriver } from '../support/MatchDriver';

/** The last bottom half of a six-inning game is not played when the home side leads. */
const OUTS_AFTER_FIRST_HALF = 30;

function resumeAfter(notation: string, rules = {}) {
  return resumeMatch(recordPlays(new MatchDriver('baseball', { rules }), notation));
}

const readOccupiedBases = () => [1, 2, 3].filter((number) => screen.queryByTestId(`board-runner-${number}`));

it('plays baseball from New Match to a result', async () => {
  const device = await startNewMatch('baseball', 'youth');
  await pressButtons('end-period-button', 'confirm-button', 'play-button-homeRun');
  await pressButtons(...Array(OUTS_AFTER_FIRST_HALF).fill('play-button-out'), 'end-match-button');
  const [session] = await readStoredMatches(device);
  expect(getMatchOutcome(session)).toMatchObject({
    endReason: 'completed',
    winnerSideIndex: 0,
    scores: [1, 0],
  });
});

it('walks the batter on the fourth tap of Ball', async () => {
  await resumeAfter('ball ball ball');
  await pressButtons('pitch-button-ball');
  expect(readOccupiedBases()).toEqual([1]);
});

it('records a stolen base with two taps', async () => {
  await resumeAfter('single');
  await pressButtons('base-button-first', 'base-button-second');
  expect(readOccupiedBases()).toEqual([2]);
});

it('scores a sacrifice fly from Other plays', async () => {
  await resumeAfter('triple');
  await pressButtons('other-plays-button', 'play-button-sacrificeFly');
  expect(readBoardScores()).toEqual(['0', '1']);
});

it('charges an error to the fielding side', async () => {
  await resumeAfter('single');
  await pressButtons('play-button-error');
  expect(readBoardText('board-errors-0')).toBe('1');
});

it('marks the unplayed bottom half in the line score', async () => {
  await resumeAfter('out out out homeRun out out out out out', { inningCount: 2 });
  await pressButtons('play-button-out');
  expect(readBoardText('board-inning2-0')).toBe('X');
});
