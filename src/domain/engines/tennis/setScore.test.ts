import { MatchDriver } from '../../../../test/support/MatchDriver';
import { playToTiebreak } from '../../../../test/support/playGames';
import { playRallies, setScore, trySetScore } from '../../../../test/support/playRallies';

it('sets earlier sets, games, points and the server in one event', () => {
  const driver = setScore(
    new MatchDriver('tennis'),
    [
      [7, 6],
      [2, 4],
    ],
    { gamePoints: [3, 4], server: [1] },
  );
  expect(driver.state).toMatchObject({
    setWinCounts: [1, 0],
    games: [2, 4],
    points: [3, 4],
    gameServerIndex: 1,
  });
});

it('derives who opened a tie-break from its current server', () => {
  const driver = setScore(new MatchDriver('tennis'), [[6, 6]], { tiebreakPoints: [3, 2], server: [0] });
  expect(driver.state.gameServerIndex).toBe(1);
});

it('keeps the tie-break score of an unchanged set', () => {
  const driver = playRallies(playToTiebreak(new MatchDriver('tennis')), '0'.repeat(9));
  expect(setScore(driver, []).state.completedSets).toEqual([{ games: [7, 6], tiebreak: [7, 0] }]);
});

it('keeps the deuce number when the form is saved unchanged', () => {
  const driver = playRallies(new MatchDriver('padel'), '01'.repeat(5));
  expect(setScore(driver, []).state.points).toEqual([5, 5]);
});

it('sets the points of an Americano match', () => {
  const driver = setScore(new MatchDriver('padel', { rules: { americanoPoints: 24 } }), [], {
    points: [9, 7],
  });
  expect(driver.state.points).toEqual([9, 7]);
});

it.each([
  ['a set of 8-6 with a tie-break at 6-6', 'impossibleScore', [[8, 6]], {}],
  [
    'an unfinished set before another',
    'unfinishedSet',
    [
      [6, 5],
      [1, 0],
    ],
    {},
  ],
  ['advantage against 30', 'impossiblePoints', [[1, 0]], { gamePoints: [4, 2] }],
  ['advantage to both sides', 'impossiblePoints', [[1, 0]], { gamePoints: [4, 4] }],
  ['a finished tie-break', 'impossiblePoints', [[6, 6]], { tiebreakPoints: [7, 2] }],
  ['tie-break points outside a tie-break', 'noTiebreak', [[5, 5]], { tiebreakPoints: [1, 0] }],
  ['game points in a tie-break', 'gamePointsInTiebreak', [[6, 6]], { gamePoints: [1, 0] }],
])('refuses %s', (_description, reason, setScores, otherRows) => {
  expect(trySetScore(new MatchDriver('tennis'), setScores, otherRows)?.key).toBe(
    `tennis.rejection.${reason}`,
  );
});
