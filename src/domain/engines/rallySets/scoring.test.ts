import { createSides, MatchDriver } from '../../../../test/support/MatchDriver';
import { playRallies, setScore } from '../../../../test/support/playRallies';
import { getSport } from '../../sports/catalog';
import { getPlayerLines } from '../../match/playerCredit';
import { createRallyAction } from './actions';
import { rallyRulesSchema, type RallyRules } from './rules';
import { getStake } from './state';

const getStakes = ({ state, session }: MatchDriver) =>
  [0, 1].map((sideIndex) => getStake(state, sideIndex, session.rules as RallyRules));
const TRADITIONAL_SQUASH = {
  pointsToWinSet: 9,
  pointCap: 10,
  hasDecidingPointChoice: true,
  scoring: 'sideOut',
};

describe('winning a set', () => {
  it('keeps the set open at a one-point lead', () => {
    const driver = playRallies(setScore(new MatchDriver('volleyball'), [[24, 24]]), '0');
    expect(driver.state).toMatchObject({ points: [25, 24], completedSets: [] });
  });

  it('closes the set at a two-point lead', () => {
    const driver = playRallies(setScore(new MatchDriver('volleyball'), [[24, 24]]), '00');
    expect(driver.state).toMatchObject({ points: [0, 0], completedSets: [[26, 24]], setWinCounts: [1, 0] });
  });

  it('closes the set at the target when win-by-two is off', () => {
    const driver = new MatchDriver('volleyball', { rules: { winByTwo: false } });
    expect(playRallies(setScore(driver, [[24, 24]]), '1').state.completedSets).toEqual([[24, 25]]);
  });

  it('closes the set at the cap with a one-point lead', () => {
    const driver = playRallies(setScore(new MatchDriver('badminton'), [[29, 29]]), '1');
    expect(driver.state.completedSets).toEqual([[29, 30]]);
  });

  it('plays the deciding set to its own target', () => {
    const driver = setScore(new MatchDriver('catchball'), [
      [25, 0],
      [0, 25],
      [14, 3],
    ]);
    expect(playRallies(driver, '0').outcome).toMatchObject({ winnerSideIndex: 0, scores: [2, 1] });
  });

  it('plays a one-set match to the ordinary target', () => {
    const driver = playRallies(new MatchDriver('volleyball', { rules: { setsToWin: 1 } }), '0'.repeat(15));
    expect(driver.outcome.isDecided).toBe(false);
  });

  it('reopens the set on Undo', () => {
    const driver = playRallies(setScore(new MatchDriver('volleyball'), [[24, 20]]), '0');
    driver.undoEvent();
    expect(driver.state).toMatchObject({ points: [24, 20], completedSets: [], areEndsSwapped: false });
  });

  it('logs the winning point in the set that it ends', () => {
    const driver = playRallies(new MatchDriver('tableTennis'), '0'.repeat(12));
    expect(driver.session.events.slice(-2).map((event) => event.periodIndex)).toEqual([0, 1]);
  });
});

describe('winning the match', () => {
  it('refuses a rally once the match is decided', () => {
    const driver = setScore(new MatchDriver('badminton'), [
      [21, 0],
      [21, 0],
    ]);
    expect(driver.tryAction({ type: 'score', sideIndex: 1, value: 1 })?.key).toBe(
      'rallySets.rejection.matchDecided',
    );
  });

  it('plays every set of a fixed number', () => {
    const driver = setScore(new MatchDriver('volleyball', { rules: { setsToWin: 1, fixedSetCount: 3 } }), [
      [25, 0],
      [25, 0],
    ]);
    expect(driver.outcome.isDecided).toBe(false);
  });

  it('ends an even number of sets in a draw', () => {
    const rules = { fixedSetCount: 2, pointsToWinFinalSet: 0 };
    const driver = setScore(new MatchDriver('volleyball', { rules }), [
      [25, 0],
      [0, 25],
    ]);
    expect(driver.outcome).toMatchObject({ isDecided: true, winnerSideIndex: null });
  });
});

describe('set point and match point', () => {
  it('gives set point to the side one point from the set', () => {
    expect(getStakes(setScore(new MatchDriver('volleyball'), [[23, 24]]))).toEqual([null, 'setPoint']);
  });

  it('gives match point to one side and set point to the other at the cap', () => {
    const driver = setScore(new MatchDriver('badminton'), [
      [21, 0],
      [29, 29],
    ]);
    expect(getStakes(driver)).toEqual(['matchPoint', 'setPoint']);
  });

  it('gives no set point to a receiver who cannot score', () => {
    const driver = setScore(new MatchDriver('pickleball'), [[10, 3]], { server: [1], serverNumber: [1] });
    expect(getStakes(driver)).toEqual([null, null]);
  });
});

describe('side-out scoring', () => {
  it('scores no point for a rally that the receiver wins', () => {
    expect(playRallies(new MatchDriver('pickleball'), '01').state.points).toEqual([1, 0]);
  });

  it('gives that rally the value 0 in the log', () => {
    const { state, session } = new MatchDriver('pickleball');
    expect(createRallyAction(state, 1, session.rules as RallyRules).value).toBe(0);
  });

  it('credits a saved player with points only', () => {
    const sides = createSides(2).map((side) => ({ ...side, playerId: `player-${side.sideIndex}` }));
    const driver = playRallies(new MatchDriver('squash', { sides, rules: TRADITIONAL_SQUASH }), '00111');
    expect(getPlayerLines(driver.session).map((line) => line.tallies.points)).toEqual([2, 2]);
  });

  it('plays on to the cap from one point short of the target all', () => {
    const driver = playRallies(
      setScore(new MatchDriver('squash', { rules: TRADITIONAL_SQUASH }), [[8, 8]]),
      '0',
    );
    expect(driver.state.points).toEqual([9, 8]);
  });

  it('ends at the target once the receiver chooses a deciding point', () => {
    const driver = setScore(new MatchDriver('squash', { rules: TRADITIONAL_SQUASH }), [[8, 8]]);
    playRallies(driver.recordActions({ type: 'deciding_point' }), '0');
    expect(driver.state.completedSets).toEqual([[9, 8]]);
  });

  it('refuses the choice of a deciding point at any other score', () => {
    const driver = setScore(new MatchDriver('squash', { rules: TRADITIONAL_SQUASH }), [[8, 7]]);
    expect(driver.tryAction({ type: 'deciding_point' })?.key).toBe(
      'rallySets.rejection.noDecidingPointChoice',
    );
  });
});

describe('lets', () => {
  it('leaves the score and the serve unchanged', () => {
    const driver = playRallies(new MatchDriver('squash'), '011');
    const { points, serve } = driver.state;
    expect(driver.recordActions({ type: 'let' }).state).toMatchObject({ points, serve });
  });

  it('refuses a let in a sport without lets', () => {
    expect(new MatchDriver('volleyball').tryAction({ type: 'let' })?.key).toBe(
      'rallySets.rejection.notInRules',
    );
  });
});

describe('invalid input', () => {
  it('refuses a point for a third side', () => {
    expect(new MatchDriver('volleyball').tryAction({ type: 'score', sideIndex: 2, value: 1 })?.key).toBe(
      'rallySets.rejection.noSide',
    );
  });

  it.each([
    ['pointCap', 'badminton', { pointCap: 20 }],
    ['servesPerTurn', 'tableTennis', { scoring: 'sideOut' }],
  ] as const)('reports a contradiction at %s', (rule, sportId, changes) => {
    const result = rallyRulesSchema.safeParse({ ...getSport(sportId).defaultRules, ...changes });
    expect(result.error?.issues.map((issue) => issue.path)).toEqual([[rule]]);
  });
});
