import { createSetScoreAction } from '../../../../test/support/createSetScoreAction';
import { recordDeliveries } from '../../../../test/support/cricketNotation';
import { MatchDriver } from '../../../../test/support/MatchDriver';
import { creditPlayer, getPlayerLines } from '../../match/playerCredit';
import { createPenaltyAction } from './cricketActions';
import { formatOvers, getChase, getRunRate, isPowerplay } from './cricketFigures';
import { getCurrentInnings, getTarget } from './cricketState';
import { createDeliveryAction } from './delivery';

const ONE_OVER = { overCount: 1 };
const TIED_MATCH = '4 0 0 0 0 0 | 0 0 0 0 0 4';

const playMatch = (notation, rules = {}) => recordDeliveries(new MatchDriver('cricket', { rules }), notation);
const playInnings = (notation, rules = {}) => getCurrentInnings(playMatch(notation, rules).state);
const tryDelivery = (driver, delivery) =>
  driver.tryAction(createDeliveryAction(0, delivery, driver.session.rules));

describe('deliveries', () => {
  it('writes 63 balls as 10.3 overs', () => {
    expect(formatOvers(63, { ballsPerOver: 6 })).toBe('10.3');
  });

  it.each([
    ['0wd1', 1, 0, { wides: 1 }],
    ['0wd5', 5, 0, { wides: 5 }],
    ['6nb1', 7, 0, { noBalls: 1 }],
    ['0nb1b4', 5, 0, { noBalls: 1, byes: 4 }],
    ['0nb1lb2', 3, 0, { noBalls: 1, legByes: 2 }],
    ['0b2', 2, 1, { byes: 2 }],
    ['0lb1', 1, 1, { legByes: 1 }],
    ['1p5', 6, 1, { penalty: 5 }],
  ])('scores %s as %i runs and %i legal balls', (token, runs, ballCount, extras) => {
    expect(playInnings(token)).toMatchObject({ runs, ballCount, extras });
  });

  it('awards the runs that the rules give for a wide', () => {
    const driver = playMatch('0', { wideRuns: 2 });
    tryDelivery(driver, { runs: 0, call: 'wide' });
    expect(driver.outcome.scores).toEqual([2, 0]);
  });

  it('keeps a completed over listed until the next ball', () => {
    expect(playInnings('1 0wd1 0 0 4 0 6').over).toMatchObject({
      index: 0,
      runs: 12,
      deliveries: { length: 7 },
    });
  });

  it('lists only the deliveries of the new over', () => {
    expect(playInnings('1 0 0 4 0 6 2').over).toMatchObject({ index: 1, runs: 2, deliveries: [{ runs: 2 }] });
  });

  it('counts the completed runs of a run out', () => {
    expect(playInnings('2W')).toMatchObject({ runs: 2, wickets: 1, ballCount: 1 });
  });

  it('allows a stumping off a wide', () => {
    expect(tryDelivery(playMatch('0'), { runs: 0, call: 'wide', dismissal: 'stumped' })).toBeNull();
  });

  it.each([
    ['dismissalOnNoBall', { runs: 0, call: 'noBall', dismissal: 'caught' }],
    ['dismissalOnWide', { runs: 0, call: 'wide', dismissal: 'bowled' }],
    ['runsWithDismissal', { runs: 1, dismissal: 'caught' }],
    ['byesOnWide', { runs: 1, call: 'wide', byeKind: 'bye' }],
    ['byesWithoutRuns', { runs: 0, byeKind: 'legBye' }],
    ['impossibleRuns', { runs: 10 }],
  ])('refuses a delivery for the reason %s', (reason, delivery) => {
    expect(tryDelivery(playMatch('0'), delivery).key).toBe(`cricket.rejection.${reason}`);
  });

  it.each([
    ['retired_out', 1],
    ['retired_not_out', 0],
  ])('counts %s as %i wickets and no ball', (type, wickets) => {
    expect(getCurrentInnings(playMatch('0').recordActions({ type }).state)).toMatchObject({
      wickets,
      ballCount: 1,
    });
  });

  it('adds penalty runs to the fielding side before it has batted', () => {
    expect(playMatch('4').recordActions(createPenaltyAction(1)).outcome.scores).toEqual([4, 5]);
  });

  it('ends the powerplay after its overs', () => {
    const { state, session } = playMatch('0 0 0 0 0 0', { powerplayOverCount: 1 });
    expect(isPowerplay(state, session.rules)).toBe(false);
  });
});

describe('free hit', () => {
  it.each([
    ['follows a no-ball', '0nb1', true],
    ['carries over a wide', '0nb1 0wd1', true],
    ['ends with a legal ball', '0nb1 0b1', false],
  ])('%s', (_, notation, isFreeHit) => {
    expect(playInnings(notation).isFreeHit).toBe(isFreeHit);
  });

  it('is not given when the rule is off', () => {
    expect(playInnings('0nb1', { hasFreeHit: false }).isFreeHit).toBe(false);
  });

  it('protects the batter from being bowled', () => {
    expect(tryDelivery(playMatch('0nb1'), { runs: 0, dismissal: 'bowled' }).key).toBe(
      'cricket.rejection.dismissalOnFreeHit',
    );
  });

  it('allows a run out', () => {
    expect(playInnings('0nb1 0W').wickets).toBe(1);
  });
});

describe('innings', () => {
  it('lets the away side bat first', () => {
    const driver = new MatchDriver('cricket').recordActions({ type: 'bat_first', sideIndex: 1 });
    expect(recordDeliveries(driver, '6').outcome.scores).toEqual([0, 6]);
  });

  it('fixes the batting order at the first ball', () => {
    expect(playMatch('0').tryAction({ type: 'bat_first', sideIndex: 1 }).key).toBe(
      'cricket.rejection.alreadyStarted',
    );
  });

  it.each([
    ['the last over', '0 0 0 0 0 0', ONE_OVER],
    ['the last wicket', '0W 0W', { wicketCount: 2 }],
  ])('refuses a ball after %s', (_, notation, rules) => {
    expect(tryDelivery(playMatch(notation, rules), { runs: 1 }).key).toBe(
      'cricket.rejection.inningsComplete',
    );
  });

  it('refuses to start the second innings during the first', () => {
    expect(playMatch('4').tryAction({ type: 'period_start' }).key).toBe(
      'cricket.rejection.inningsInProgress',
    );
  });

  it('sets the target when the innings is closed early', () => {
    expect(
      getTarget(playMatch('4 6').recordActions({ type: 'period_end' }, { type: 'period_start' }).state),
    ).toBe(11);
  });

  it('computes the run rate from balls', () => {
    expect(getRunRate(playInnings('4 0 0wd1 1'), { ballsPerOver: 6 })).toBe(12);
  });

  it('states what the chase still needs', () => {
    const { state, session } = playMatch('6 6 0 0 0 0 | 1 0 0', ONE_OVER);
    expect(getChase(state, session.rules)).toEqual({ runsNeeded: 12, ballCount: 3, requiredRunRate: 24 });
  });

  it('keeps the chase when a first-innings ball is corrected to a wide', () => {
    const driver = playMatch('6 6 0 0 0 0 | 4 4', ONE_OVER);
    driver.correctEvent({
      kind: 'replace',
      seq: 3,
      action: { type: 'score', value: 1, detail: { call: 'wide' } },
    });
    expect(driver.outcome.scores).toEqual([13, 8]);
  });
});

describe('result', () => {
  it('gives the margin in runs to the side batting first', () => {
    expect(playMatch('6 0 0 0 0 0 | 4 0 0 0 0 0', ONE_OVER).outcome).toMatchObject({
      winnerSideIndex: 0,
      note: { key: 'cricket.margin.runs', params: { count: 2 } },
    });
  });

  it('gives the margin in wickets to the side batting second', () => {
    expect(playMatch('1 0 0 0 0 0 | 0W 1 0wd1', ONE_OVER).outcome).toMatchObject({
      winnerSideIndex: 1,
      note: { key: 'cricket.margin.wickets', params: { count: 9 } },
    });
  });

  it('has no leader during a chase', () => {
    expect(playMatch('6 0 0 0 0 0 | 4', ONE_OVER).outcome.leaderSideIndex).toBeNull();
  });

  it('is a tie without a super over', () => {
    expect(playMatch(TIED_MATCH, { ...ONE_OVER, hasSuperOver: false }).outcome).toMatchObject({
      isDecided: true,
      winnerSideIndex: null,
    });
  });

  it('starts a super over with the side that batted second', () => {
    expect(playInnings(`${TIED_MATCH} |`, ONE_OVER)).toMatchObject({
      sideIndex: 1,
      overLimit: 1,
      wicketLimit: 2,
    });
  });

  it('keeps the runs of a super over out of the score', () => {
    expect(playMatch(`${TIED_MATCH} | 6 0W 0W | 0W 0W`, ONE_OVER).outcome).toMatchObject({
      scores: [4, 4],
      winnerSideIndex: 1,
    });
  });

  it('follows a tied super over with another in the opposite order', () => {
    expect(playInnings(`${TIED_MATCH} | 0W 0W | 0W 0W |`, ONE_OVER).sideIndex).toBe(0);
  });

  it('drops the super over when a correction removes the tie', () => {
    const driver = playMatch(`${TIED_MATCH} | 6`, ONE_OVER);
    driver.correctEvent({ kind: 'replace', seq: 1, action: { type: 'score', value: 6 } });
    expect(driver.outcome).toMatchObject({ winnerSideIndex: 0, periods: { length: 1 } });
  });
});

describe('setting the score', () => {
  const CHASE = {
    innings: [1],
    battingSide: [1],
    runs: [150, 90],
    wickets: [7, 3],
    overs: [20, 10],
    balls: [0, 3],
  };

  function setScore(changes) {
    const driver = new MatchDriver('cricket');
    const rejection = driver.tryAction(createSetScoreAction(driver.session, changes));
    return { rejection, chase: getChase(driver.state, driver.session.rules) };
  }

  it('takes over a chase', () => {
    expect(setScore(CHASE).chase).toMatchObject({ runsNeeded: 61, ballCount: 57 });
  });

  it('applies a revised target and fewer overs', () => {
    expect(setScore({ ...CHASE, overLimit: [20, 12], revisedTarget: [101] }).chase).toMatchObject({
      runsNeeded: 11,
      ballCount: 9,
    });
  });

  it('refuses balls beyond the last over', () => {
    expect(setScore({ overs: [20, 0], balls: [1, 0] }).rejection.key).toBe('cricket.rejection.tooManyOvers');
  });

  it('refuses overs for a side that has not batted', () => {
    expect(setScore({ overs: [3, 2] }).rejection.key).toBe('cricket.rejection.notBattedYet');
  });
});

describe('player credit', () => {
  function creditDelivery(delivery) {
    const driver = new MatchDriver('cricket');
    tryDelivery(driver, delivery);
    return getPlayerLines(
      creditPlayer(driver.session, 1, { playerId: 'dana', playerSnapshot: { name: 'Dana' } }),
    );
  }

  it('gives the batter the runs off the bat of a no-ball', () => {
    expect(creditDelivery({ runs: 4, call: 'noBall' })).toMatchObject([
      { sideIndex: 0, tallies: { points: 4, fours: 1 } },
    ]);
  });

  it('gives the bowler a catch as a wicket', () => {
    expect(creditDelivery({ runs: 0, dismissal: 'caught' })).toMatchObject([
      { sideIndex: 1, tallies: { wickets: 1 } },
    ]);
  });

  it.each([
    { runs: 4, byeKind: 'bye' },
    { runs: 0, dismissal: 'runOut' },
  ])('credits nobody with %j', (delivery) => {
    expect(creditDelivery(delivery)).toEqual([]);
  });
});
