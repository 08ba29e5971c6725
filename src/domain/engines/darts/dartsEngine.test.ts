import { createSetScoreAction } from '../../../../test/support/createSetScoreAction';
import { recordDarts, recordVisits } from '../../../../test/support/dartsNotation';
import { createSides, MatchDriver } from '../../../../test/support/MatchDriver';
import { describeEvent } from '../../match/describeEvent';
import { getPlayerLines } from '../../match/playerCredit';
import { createDartAction, createVisitAction } from './dartsActions';
import { getCheckoutHint, getThreeDartAverage } from './dartsState';

function startMatch(rules = {}, sideCount = 2) {
  return new MatchDriver('darts', { rules, sides: createSides(sideCount) });
}

function startFrom(remaining, rules = {}) {
  const driver = startMatch(rules);
  return driver.recordActions(createSetScoreAction(driver.session, { remaining }));
}

const getRemaining = (driver) => driver.state.players.map((player) => player.remaining);
const getHint = (driver) => getCheckoutHint(driver.state, 0, driver.session.rules);

function getLastCaptionKey({ session }) {
  const step = session.steps.at(-1);
  return describeEvent(session, step.event, step).caption.key;
}

/** Wins a leg of 101 for `sideIndex` while the others score nothing. */
function winLeg(driver, sideIndex) {
  while (driver.state.throwerIndex !== sideIndex) recordVisits(driver, 0);
  return recordVisits(driver, 101);
}

describe('visits', () => {
  it('subtracts each dart as it is thrown', () => {
    expect(getRemaining(recordDarts(startMatch(), 'T20 S5'))).toEqual([436, 501]);
  });

  it('passes the turn after three darts', () => {
    expect(recordDarts(startMatch(), 'T20 S5 0').state.throwerIndex).toBe(1);
  });

  it('rotates through eight players', () => {
    const driver = recordVisits(startMatch({}, 8), 1, 2, 3, 4, 5, 6, 7, 8, 100);
    expect(getRemaining(driver)).toEqual([400, 499, 498, 497, 496, 495, 494, 493]);
  });

  it.each([163, 166, 169, 172, 173, 175, 176, 178, 179, 181])('refuses the impossible total %i', (total) => {
    expect(startMatch().tryAction(createVisitAction(0, total)).key).toBe('darts.rejection.impossibleTotal');
  });

  it('refuses a treble bull', () => {
    expect(startMatch().tryAction(createDartAction(0, { ring: 'treble', points: 75 })).key).toBe(
      'darts.rejection.impossibleDart',
    );
  });

  it('refuses a total once the visit has a dart', () => {
    expect(recordDarts(startMatch(), 'S20').tryAction(createVisitAction(0, 60)).key).toBe(
      'darts.rejection.visitInProgress',
    );
  });

  it('refuses a throw out of turn', () => {
    expect(startMatch().tryAction(createVisitAction(1, 60)).key).toBe('darts.rejection.otherThrower');
  });

  it('refuses a change of first thrower after the first dart', () => {
    expect(recordDarts(startMatch(), 'S20').tryAction({ type: 'first_thrower', sideIndex: 1 }).key).toBe(
      'darts.rejection.alreadyStarted',
    );
  });
});

describe('busts', () => {
  it.each([
    ['the first dart goes below zero', 'T20'],
    ['the second dart goes below zero', 'S20 T10'],
    ['the third dart goes below zero', 'S20 S10 S15'],
    ['the second dart leaves 1', 'S20 S19'],
    ['the third dart leaves 1', 'S20 S10 S9'],
    ['the second dart reaches zero without a double', 'S20 S20'],
    ['the third dart reaches zero without a double', 'S20 S5 T5'],
  ])('restores the score and passes the turn when %s', (_, darts) => {
    const { state } = recordDarts(startFrom([40, 120]), darts);
    expect(state).toMatchObject({
      throwerIndex: 1,
      players: [{ remaining: 40, legCount: 0 }, { remaining: 120 }],
    });
  });

  it('returns to the middle of the visit when the bust is undone', () => {
    const driver = recordDarts(startFrom([40, 120]), 'S20 T10');
    driver.undoEvent();
    expect(driver.state).toMatchObject({
      throwerIndex: 0,
      visit: { dartCount: 1 },
      players: [{ remaining: 20 }, {}],
    });
  });

  it('busts a visit total that leaves 1', () => {
    expect(recordVisits(startFrom([4, 120]), 3).state.players[0]).toMatchObject({
      remaining: 4,
      lastVisit: { outcome: 'bust' },
    });
  });

  it('busts a corrected visit that leaves 1', () => {
    const driver = recordVisits(startFrom([4, 120]), 3);
    expect(driver.correctEvent({ kind: 'replace', seq: 2, action: { type: 'score', value: 3 } })).toBeNull();
    expect(driver.state.players[0]).toMatchObject({ remaining: 4, lastVisit: { outcome: 'bust' } });
  });

  it('logs a bust and three misses differently', () => {
    const bust = recordDarts(startFrom([40, 120]), 'T20');
    const misses = recordDarts(startFrom([40, 120]), '0 0 0');
    expect([bust, misses].map(getLastCaptionKey)).toEqual(['darts.caption.bust', 'darts.caption.visit']);
  });

  it('keeps three misses as a visit of 0', () => {
    expect(recordDarts(startFrom([40, 120]), '0 0 0').state.players[0]).toMatchObject({
      remaining: 40,
      lastVisit: { outcome: 'scored', points: 0 },
    });
  });

  it('refuses a bust that three darts cannot reach', () => {
    expect(startFrom([182, 120]).tryAction({ type: 'bust' }).key).toBe('darts.rejection.impossibleBust');
  });
});

describe('checkouts', () => {
  it.each([159, 162, 165, 168])('does not finish on a total of %i', (total) => {
    expect(recordVisits(startFrom([total, 120]), total).state.players[0]).toMatchObject({
      remaining: total,
      legCount: 0,
    });
  });

  it('wins the leg with 170', () => {
    expect(recordVisits(startFrom([170, 120]), 170).outcome.scores).toEqual([1, 0]);
  });

  it('counts the bull as a double', () => {
    expect(recordDarts(startFrom([50, 120]), 'D25').outcome.scores).toEqual([1, 0]);
  });

  it('reopens the leg when the checkout is undone', () => {
    const driver = recordVisits(startFrom([40, 120]), 40);
    driver.undoEvent();
    expect(driver.state).toMatchObject({
      throwerIndex: 0,
      players: [{ remaining: 40, legCount: 0 }, { remaining: 120 }],
    });
  });

  it('does not move later throws into a leg that a correction reopens', () => {
    const driver = recordVisits(startFrom([40, 120]), 40, 100);
    driver.correctEvent({ kind: 'replace', seq: 2, action: { type: 'score', value: 20 } });
    expect(getRemaining(driver)).toEqual([20, 120]);
  });

  it('refuses a two-dart checkout of 99', () => {
    expect(startFrom([99, 120]).tryAction(createVisitAction(0, 99, 2)).key).toBe(
      'darts.rejection.impossibleCheckout',
    );
  });

  it('finishes on a single in straight out', () => {
    expect(recordDarts(startFrom([21, 120], { outRule: 'straight' }), 'S20 S1').outcome.scores).toEqual([
      1, 0,
    ]);
  });

  it('finishes on a treble in master out', () => {
    expect(recordDarts(startFrom([60, 120], { outRule: 'master' }), 'T20').outcome.scores).toEqual([1, 0]);
  });

  it('suggests treble 17 and bull for 101 with two darts', () => {
    expect(getHint(recordDarts(startFrom([121, 120]), 'S20'))).toEqual([
      { ring: 'treble', points: 51 },
      { ring: 'double', points: 50 },
    ]);
  });

  it('suggests nothing for 101 with one dart', () => {
    expect(getHint(recordDarts(startFrom([121, 120]), 'S20 0'))).toBeNull();
  });
});

describe('double in', () => {
  it('scores only from the first double', () => {
    expect(getRemaining(recordDarts(startMatch({ hasDoubleIn: true }), 'T20 D10 S5'))).toEqual([476, 501]);
  });

  it.each([1, 171, 180])('refuses an opening total of %i', (total) => {
    expect(startMatch({ hasDoubleIn: true }).tryAction(createVisitAction(0, total)).key).toBe(
      'darts.rejection.impossibleDoubleIn',
    );
  });
});

describe('legs and sets', () => {
  it('alternates the first throw whoever wins the leg', () => {
    expect(winLeg(startMatch({ startScore: 101 }), 1).state.throwerIndex).toBe(1);
  });

  it('alternates the first throw of each set', () => {
    const driver = startMatch({ startScore: 101, legsToWin: 2, setsToWin: 2 });
    expect(winLeg(winLeg(driver, 0), 0).state.throwerIndex).toBe(1);
  });

  it('reports sets as the score and legs as the periods', () => {
    const driver = startMatch({ startScore: 101, legsToWin: 2, setsToWin: 2 });
    for (const sideIndex of [0, 1, 0, 0, 0]) winLeg(driver, sideIndex);
    expect(driver.outcome).toMatchObject({
      winnerSideIndex: 0,
      scores: [2, 0],
      periods: [{ scores: [2, 1] }, { scores: [2, 0] }],
    });
  });

  it('refuses a throw after the winning leg', () => {
    const driver = winLeg(startMatch({ startScore: 101, legsToWin: 1 }), 0);
    expect(driver.tryAction(createVisitAction(0, 60)).key).toBe('darts.rejection.matchDecided');
  });

  it('continues from legs that were set directly', () => {
    const driver = startMatch();
    driver.recordActions(
      createSetScoreAction(driver.session, { legs: [1, 2], remaining: [80, 32], thrower: [1] }),
    );
    expect(recordDarts(driver, 'D16').outcome).toMatchObject({ winnerSideIndex: 1, scores: [1, 3] });
  });

  it('refuses a set score of 1 left in double out', () => {
    const driver = startMatch();
    expect(driver.tryAction(createSetScoreAction(driver.session, { remaining: [1, 40] })).key).toBe(
      'darts.rejection.invalidScore',
    );
  });
});

describe('statistics', () => {
  it('averages over the darts that a checkout used', () => {
    const driver = recordVisits(startMatch({ startScore: 140 }), 100, 0).recordActions(
      createVisitAction(0, 40, 1),
    );
    expect(getThreeDartAverage(driver.state.players[0])).toBe(105);
  });

  it('counts the darts of a bust and none of its points', () => {
    const driver = recordDarts(recordVisits(startMatch({ startScore: 140 }), 100, 0), 'S20 T20');
    expect(getThreeDartAverage(driver.state.players[0])).toBe(60);
  });

  it('collects the tallies of a saved player', () => {
    const [first, second] = createSides(2);
    const driver = new MatchDriver('darts', {
      sides: [{ ...first, playerId: 'dana' }, second],
      rules: { startScore: 220 },
    });
    recordDarts(driver, 'T20 T20 T20 0 0 0 D20');
    expect(getPlayerLines(driver.session)[0].tallies).toEqual({
      points: 220,
      darts: 4,
      legs: 1,
      maximums: 1,
    });
  });
});
