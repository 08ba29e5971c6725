import { MatchDriver } from '../../../../test/support/MatchDriver';
import { playRallies, setScore, trySetScore } from '../../../../test/support/playRallies';

it('sets earlier sets, points, server and timeouts in one event', () => {
  const driver = setScore(
    new MatchDriver('volleyball'),
    [
      [25, 21],
      [23, 25],
      [12, 9],
    ],
    { server: [1], usedTimeouts: [0, 2] },
  );
  expect(driver.state).toMatchObject({
    completedSets: [
      [25, 21],
      [23, 25],
    ],
    setWinCounts: [1, 1],
    points: [12, 9],
    serve: { sideIndex: 1 },
    usedTimeoutCounts: [0, 2],
  });
});

it('is reversed by one Undo', () => {
  const driver = playRallies(new MatchDriver('volleyball'), '011');
  const stateBefore = driver.state;
  setScore(driver, [
    [25, 21],
    [3, 3],
  ]).undoEvent();
  expect(driver.state).toEqual(stateBefore);
});

it('alternates the next set from the first server that was entered', () => {
  const driver = setScore(new MatchDriver('volleyball'), [[24, 9]], { server: [0], firstServer: [1] });
  expect(playRallies(driver, '0').state.serve.sideIndex).toBe(0);
});

it('derives the first server of a table tennis game from the score', () => {
  const driver = setScore(new MatchDriver('tableTennis'), [[10, 0]], { server: [0] });
  expect(driver.state.firstServe.sideIndex).toBe(1);
});

it('sets the pickleball server number', () => {
  const driver = setScore(new MatchDriver('pickleball'), [[4, 2]], { server: [1], serverNumber: [1] });
  expect(driver.state.serve).toMatchObject({ sideIndex: 1, serverNumber: 1 });
});

it('accepts an earlier game that ended on a chosen deciding point', () => {
  const rules = { pointsToWinSet: 9, pointCap: 10, hasDecidingPointChoice: true };
  expect(
    setScore(new MatchDriver('squash', { rules }), [
      [9, 8],
      [1, 0],
    ]).state.setWinCounts,
  ).toEqual([1, 0]);
});

it.each(['volleyball', 'badminton', 'tableTennis', 'squash', 'pickleball'] as const)(
  'keeps the %s score and serve when the form is saved unchanged',
  (sportId) => {
    const driver = playRallies(new MatchDriver(sportId), `${'0'.repeat(14)}11010`);
    const { points, completedSets, serve } = driver.state;
    setScore(driver, []);
    expect(driver.state).toMatchObject({ points, completedSets, serve });
  },
);

it.each([
  ['a lead that would have ended the set earlier', 'impossibleScore', [[27, 20]]],
  ['a level score at the cap', 'impossibleScore', [[30, 30]]],
  [
    'an unfinished set before another',
    'unfinishedSet',
    [
      [21, 20],
      [1, 0],
    ],
  ],
  [
    'an empty set before another',
    'unfinishedSet',
    [
      [null, null],
      [1, 0],
    ],
  ],
  [
    'a set after the match was decided',
    'setAfterResult',
    [
      [21, 0],
      [21, 0],
      [1, 0],
    ],
  ],
])('refuses %s', (_description, reason, setScores) => {
  expect(trySetScore(new MatchDriver('badminton'), setScores)?.key).toBe(`rallySets.rejection.${reason}`);
});

it('refuses more timeouts than the allowance', () => {
  expect(trySetScore(new MatchDriver('volleyball'), [[3, 1]], { usedTimeouts: [3, 0] })?.key).toBe(
    'rallySets.rejection.outOfRange',
  );
});
