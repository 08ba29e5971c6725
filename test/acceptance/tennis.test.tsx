import { getMatchOutcome } from '../../src/domain/match/outcome';
import {
  advanceTime,
  pressButtons,
  readBoardScores,
  readBoardText,
  readStoredMatches,
  resumeMatch,
  startNewMatch,
  typeText,
} from '../support/appHarness';
import { createSides, MatchDriver } from '../support/MatchDriver';
import { playGames } from '../support/playGames';
import { playRallies } from '../support/playRallies';
import { pressRallyButtons, readColumnOrder, readServerIndex } from '../support/rallyControls';

it.each([
  ['tennis', 'fast4', 32, [0, 2]],
  ['padel', 'americano24', 24, [0, 24]],
] as const)('plays %s from New Match to a result', async (sportId, presetId, pointCount, scores) => {
  const device = await startNewMatch(sportId, presetId);
  await pressRallyButtons('1'.repeat(pointCount));
  await pressButtons('end-match-button');
  const [session] = await readStoredMatches(device);
  expect(getMatchOutcome(session)).toMatchObject({ endReason: 'completed', winnerSideIndex: 1, scores });
});

it('shows advantage to the receiver as a break point', async () => {
  await resumeMatch(playRallies(new MatchDriver('tennis'), '010101'));
  await pressRallyButtons('1');
  expect([readBoardScores(), readBoardText('board-banner')]).toEqual([['40', 'AD'], 'Break point']);
});

it('gives the receiver the point on a second fault', async () => {
  await resumeMatch(new MatchDriver('tennis'));
  await pressButtons('fault-button', 'fault-button');
  expect(readBoardScores()).toEqual(['0', '15']);
});

it('gives an ace to the server whom the toss chose', async () => {
  await resumeMatch(new MatchDriver('tennis'));
  await pressButtons('first-server-button-1', 'ace-button');
  expect(readBoardScores()).toEqual(['0', '15']);
});

it('names the doubles server whom the operator chose', async () => {
  await resumeMatch(new MatchDriver('padel', { sides: createSides(2, ['Dana / Noa', 'Maya / Tal']) }));
  await pressButtons('serve-button', 'serve-side-1', 'serve-server-1', 'confirm-button');
  expect(readBoardText('board-caption')).toBe('Tal serves · From the right');
});

it('cues the change of ends and counts the changeover down', async () => {
  const device = await resumeMatch(playGames(new MatchDriver('tennis'), '010'));
  await advanceTime(device, 30_000);
  expect([readBoardText('board-banner'), readBoardText('board-clock')]).toEqual(['Change ends', '1:00']);
});

it('moves the columns with the players when they follow the ends', async () => {
  await resumeMatch(playGames(new MatchDriver('tennis'), '0'), undefined, { settings: { followEnds: true } });
  expect(readColumnOrder()).toEqual([1, 0]);
});

it('joins a match late through Set Score', async () => {
  await resumeMatch(new MatchDriver('tennis'));
  await pressButtons('more-button', 'menu-set-score');
  typeText('set-score-set1-0', '4');
  await pressButtons('set-score-gamePoints-1-2', 'set-score-server-0-1', 'confirm-button');
  expect([readBoardText('board-games-0'), readBoardScores(), readServerIndex()]).toEqual([
    '4',
    ['0', '30'],
    1,
  ]);
});
