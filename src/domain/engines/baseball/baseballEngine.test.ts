import { recordPlays } from '../../../../test/support/baseballNotation';
import { createSetScoreAction } from '../../../../test/support/createSetScoreAction';
import { MatchDriver } from '../../../../test/support/MatchDriver';
import { creditPlayer, getPlayerLines } from '../../match/playerCredit';
import { createBaseAction, createPlayAction } from './baseballActions';

const THREE_OUTS = 'out out out';
const BASES_LOADED = 'walk walk walk';
const ONE_INNING = { inningCount: 1 };
const MERCY_AT_TWO = { mercyRules: [{ inning: 1, lead: 2 }] };

const playGame = (notation, rules = {}) => recordPlays(new MatchDriver('baseball', { rules }), notation);
const tryPlay = (driver, play) =>
  driver.tryAction(createPlayAction(driver.state, play, driver.session.rules));
const getBaseNumbers = ({ bases }) => [1, 2, 3].filter((number) => bases[number - 1]);

describe('count', () => {
  it('counts a foul as a strike', () => {
    expect(playGame('ball foul_ball').state).toMatchObject({ ballCount: 1, strikeCount: 1 });
  });

  it('never counts a foul as the third strike', () => {
    expect(playGame('strike strike foul_ball').state).toMatchObject({ strikeCount: 2, outCount: 0 });
  });

  it('records an out on the third strike', () => {
    expect(playGame('ball strike strike strike').state).toMatchObject({
      ballCount: 0,
      strikeCount: 0,
      outCount: 1,
    });
  });

  it('walks the batter on the fourth ball', () => {
    expect(playGame('ball ball ball ball').state).toMatchObject({
      ballCount: 0,
      bases: [true, false, false],
    });
  });

  it('forces in a run on a fourth ball with the bases loaded', () => {
    expect(playGame(`${BASES_LOADED} ball ball ball ball`).outcome.scores).toEqual([0, 1]);
  });

  it('keeps the count when a runner is out', () => {
    expect(playGame('walk ball strike runnerOut').state).toMatchObject({
      ballCount: 1,
      strikeCount: 1,
      outCount: 1,
    });
  });
});

describe('runners', () => {
  it.each([
    ['single single', [1, 2], 0],
    ['single double', [2, 3], 0],
    ['double double', [2], 1],
    ['single triple', [3], 1],
    [`${BASES_LOADED} homeRun`, [], 4],
    ['double walk', [1, 2], 0],
    ['triple hitByPitch', [1, 3], 0],
    ['triple sacrificeFly', [], 1],
    ['single advancingOut', [2], 0],
    ['single single doublePlay', [2], 0],
    ['single fieldersChoice', [1], 0],
    ['triple walk runnersAdvance', [2], 1],
    ['double walk run', [1], 1],
    ['droppedThirdStrike', [1], 0],
  ])('after %s has runners on %j and %i runs', (notation, baseNumbers, runCount) => {
    const { state } = playGame(notation);
    expect([getBaseNumbers(state), state.runs[1]]).toEqual([baseNumbers, runCount]);
  });

  it('puts a runner on a base that is tapped', () => {
    const driver = playGame('single');
    expect(getBaseNumbers(driver.recordActions(createBaseAction(driver.state, 2)).state)).toEqual([1, 3]);
  });

  it('scores no run when the batter is the third out', () => {
    expect(playGame('out out triple advancingOut').outcome.scores).toEqual([0, 0]);
  });

  it('refuses a double play with two out', () => {
    expect(tryPlay(playGame('out out single'), 'doublePlay').key).toBe('baseball.rejection.tooManyOuts');
  });
});

describe('line score', () => {
  it('counts hits for the batting side and errors for the fielding side', () => {
    expect(playGame('single walk reachedOnError error homeRun').state).toMatchObject({
      hits: [0, 2],
      errors: [2, 0],
    });
  });

  it('clears the count, outs and bases on the third out', () => {
    expect(playGame('single out out ball runnerOut').state).toMatchObject({
      halfIndex: 1,
      ballCount: 0,
      outCount: 0,
      bases: [false, false, false],
    });
  });

  it('ends a half-inning at the run limit', () => {
    expect(playGame(`${BASES_LOADED} triple`, { runLimit: 2 }).state).toMatchObject({
      halfIndex: 1,
      runs: [0, 2],
    });
  });

  it('lifts the run limit in the last inning', () => {
    expect(playGame(`${BASES_LOADED} triple`, { ...ONE_INNING, runLimit: 2 }).state).toMatchObject({
      halfIndex: 0,
      runs: [0, 3],
    });
  });

  it('ends a half-inning when the operator does', () => {
    expect(playGame('out').recordActions({ type: 'period_end' }).state.halfIndex).toBe(1);
  });

  it('keeps later runs in their half-inning when an earlier out is undone', () => {
    const driver = playGame(`${THREE_OUTS} homeRun`);
    driver.correctEvent({ kind: 'undo', seq: 1 });
    expect(driver.outcome.periods[0].scores).toEqual([1, 0]);
  });

  it('takes over a game from its line score', () => {
    const driver = new MatchDriver('baseball');
    driver.recordActions(
      createSetScoreAction(driver.session, {
        inning: [3],
        battingSide: [0],
        outs: [2],
        runs0: [1, 0],
        runs2: [2, 4],
      }),
    );
    expect(driver.state).toMatchObject({
      halfIndex: 5,
      outCount: 2,
      runs: [3, 4],
      halfInningRuns: [0, 1, 0, 0, 4, 2],
    });
  });

  it('refuses runs in a half-inning that has not started', () => {
    const driver = new MatchDriver('baseball');
    expect(driver.tryAction(createSetScoreAction(driver.session, { runs0: [1, 0] })).key).toBe(
      'baseball.rejection.runsInLaterInning',
    );
  });

  it('credits the batter with the hit and the runs batted in', () => {
    const session = creditPlayer(playGame('walk homeRun').session, 2, {
      playerId: 'dana',
      playerSnapshot: { name: 'Dana' },
    });
    expect(getPlayerLines(session)).toMatchObject([
      { sideIndex: 1, tallies: { points: 2, hits: 1, homeRuns: 1 } },
    ]);
  });
});

describe('end of the game', () => {
  it('leaves the last bottom half unplayed when the home side leads', () => {
    const { outcome } = playGame(`${THREE_OUTS} homeRun ${THREE_OUTS} ${THREE_OUTS}`, { inningCount: 2 });
    expect(outcome).toMatchObject({
      winnerSideIndex: 0,
      periods: [{}, { scores: [null, 0], scoreTexts: ['X', '0'] }],
    });
  });

  it('gives a trailing home side its last half', () => {
    expect(playGame(`homeRun ${THREE_OUTS}`, ONE_INNING).outcome.isDecided).toBe(false);
  });

  it('counts only the winning run of a walk-off hit', () => {
    expect(playGame(`${THREE_OUTS} ${BASES_LOADED} triple`, ONE_INNING).state).toMatchObject({
      runs: [1, 0],
      ending: 'walkOff',
    });
  });

  it('counts every run of a walk-off home run', () => {
    expect(playGame(`${THREE_OUTS} ${BASES_LOADED} homeRun`, ONE_INNING).outcome.scores).toEqual([4, 0]);
  });

  it('refuses a play after the game is decided', () => {
    expect(tryPlay(playGame(`${THREE_OUTS} homeRun`, ONE_INNING), 'single').key).toBe(
      'baseball.rejection.gameDecided',
    );
  });

  it('plays an extra inning after a tie', () => {
    expect(playGame(`${THREE_OUTS} ${THREE_OUTS}`, ONE_INNING).state).toMatchObject({
      halfIndex: 2,
      ending: null,
    });
  });

  it('starts an extra inning with a runner on second', () => {
    expect(
      getBaseNumbers(
        playGame(`${THREE_OUTS} ${THREE_OUTS}`, { ...ONE_INNING, hasExtraInningRunner: true }).state,
      ),
    ).toEqual([2]);
  });

  it('is a draw without extra innings', () => {
    expect(
      playGame(`${THREE_OUTS} ${THREE_OUTS}`, { ...ONE_INNING, hasExtraInnings: false }).outcome,
    ).toMatchObject({ isDecided: true, winnerSideIndex: null });
  });

  it('applies the mercy rule as soon as the home side has the lead', () => {
    expect(playGame(`${THREE_OUTS} homeRun homeRun`, MERCY_AT_TWO).state.ending).toBe('mercy');
  });

  it('lets the home side bat before the mercy rule beats it', () => {
    expect(playGame(`homeRun homeRun ${THREE_OUTS}`, MERCY_AT_TWO).state.ending).toBeNull();
  });

  it('applies the mercy rule once the home side has batted', () => {
    expect(playGame(`homeRun homeRun ${THREE_OUTS} ${THREE_OUTS}`, MERCY_AT_TWO).outcome).toMatchObject({
      winnerSideIndex: 1,
      note: { key: 'baseball.ending.mercy' },
    });
  });

  it('waits for the inning of the mercy rule', () => {
    expect(
      playGame(`${THREE_OUTS} homeRun homeRun`, { mercyRules: [{ inning: 2, lead: 2 }] }).state.ending,
    ).toBeNull();
  });
});
