import { TimedMatchDriver } from '../../../../test/support/TimedMatchDriver';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { getActiveSuspensions, getSuspensionEndMs, MAX_SUSPENSION_COUNT } from './suspensions';

/** For each of the home side's suspensions, the seconds of play until it ends. */
function listRemainingSeconds({ state, playedTimeMs }: TimedMatchDriver) {
  return getActiveSuspensions(state, 0, playedTimeMs).map(
    (suspension) => (getSuspensionEndMs(suspension) - playedTimeMs) / SECOND_MS,
  );
}

describe('handball suspension', () => {
  const suspendPlayer = () => new TimedMatchDriver('handball').addPenalty(0, 'suspension');

  it('counts down only while the game clock runs', () => {
    expect(
      listRemainingSeconds(
        suspendPlayer()
          .advanceTime(MINUTE_MS)
          .runClock(30 * SECOND_MS),
      ),
    ).toEqual([90]);
  });

  it('ends after two minutes of play', () => {
    expect(listRemainingSeconds(suspendPlayer().runClock(2 * MINUTE_MS))).toEqual([]);
  });

  it('carries into the next half', () => {
    const driver = new TimedMatchDriver('handball').runClock(29 * MINUTE_MS).addPenalty(0, 'suspension');
    driver
      .runClock(10 * MINUTE_MS)
      .recordActions({ type: 'period_start' })
      .advanceTime(10 * SECOND_MS);
    expect(listRemainingSeconds(driver)).toEqual([50]);
  });

  it('is not ended by a goal', () => {
    expect(listRemainingSeconds(suspendPlayer().addScore(1))).toEqual([120]);
  });

  it('never exceeds its length after the clock is set back', () => {
    const driver = new TimedMatchDriver('handball').runClock(5 * MINUTE_MS).addPenalty(0, 'suspension');
    expect(listRemainingSeconds(driver.setClock(MINUTE_MS))).toEqual([120]);
  });

  it('can be ended by the operator', () => {
    const driver = suspendPlayer().recordActions({ type: 'suspension_end', sideIndex: 0, value: 1 });
    expect(listRemainingSeconds(driver)).toEqual([]);
  });

  it('stays ended through two corrections of its player', () => {
    const driver = suspendPlayer().recordActions({ type: 'suspension_end', sideIndex: 0, value: 1 });
    const action = { type: 'penalty', sideIndex: 0, detail: { penaltyType: 'suspension' } };
    driver.correctEvent({ kind: 'replace', seq: 1, action: { ...action, playerId: 'p7' } });
    driver.correctEvent({ kind: 'replace', seq: 3, action: { ...action, playerId: 'p8' } });
    expect(listRemainingSeconds(driver)).toEqual([]);
  });

  it('is refused beyond the most that a side can have', () => {
    const action = { type: 'penalty', sideIndex: 0, detail: { penaltyType: 'suspension' } };
    const driver = new TimedMatchDriver('handball').repeatAction(MAX_SUSPENSION_COUNT, action);
    expect(driver.getRejectionReason(action)).toBe('tooManyPenalties');
  });
});

describe('ice hockey penalties', () => {
  const givePenalty = (kind: string) =>
    new TimedMatchDriver('iceHockey').addPenalty(0, kind).runClock(30 * SECOND_MS);

  it('ends the minor with the least time left on a power-play goal', () => {
    expect(listRemainingSeconds(givePenalty('minor').addPenalty(0, 'minor').addScore(1))).toEqual([120]);
  });

  it('keeps a major after a goal', () => {
    expect(listRemainingSeconds(givePenalty('major').addScore(1))).toEqual([270]);
  });

  it('keeps a minor after a short-handed goal', () => {
    expect(listRemainingSeconds(givePenalty('minor').addScore(0))).toEqual([90]);
  });

  it('keeps a minor after a goal at equal strength', () => {
    expect(listRemainingSeconds(givePenalty('minor').addPenalty(1, 'minor').addScore(1))).toEqual([90]);
  });

  it('does not count a misconduct toward a side’s strength', () => {
    expect(listRemainingSeconds(givePenalty('minor').addPenalty(1, 'misconduct').addScore(1))).toEqual([]);
  });

  it('ends only the first half of a double minor', () => {
    expect(listRemainingSeconds(givePenalty('doubleMinor').addScore(1))).toEqual([120]);
  });

  it('ends a double minor in its second half', () => {
    expect(
      listRemainingSeconds(
        givePenalty('doubleMinor')
          .runClock(2 * MINUTE_MS)
          .addScore(1),
      ),
    ).toEqual([]);
  });

  it('delays a third penalty until the first ends', () => {
    expect(listRemainingSeconds(givePenalty('minor').addPenalty(0, 'minor').addPenalty(0, 'minor'))).toEqual([
      90, 120, 210,
    ]);
  });

  it('starts the delayed penalty when a goal ends the first', () => {
    const driver = givePenalty('minor')
      .addPenalty(0, 'minor')
      .addPenalty(0, 'minor')
      .runClock(10 * SECOND_MS);
    expect(listRemainingSeconds(driver.addScore(1))).toEqual([110, 120]);
  });
});

describe('water polo exclusion', () => {
  const excludePlayer = () => new TimedMatchDriver('waterPolo').addPenalty(0, 'exclusion');

  it('ends on a goal', () => {
    expect(listRemainingSeconds(excludePlayer().addScore(1))).toEqual([]);
  });

  it('ends when a full shot clock marks a change of possession', () => {
    expect(
      listRemainingSeconds(excludePlayer().recordActions({ type: 'shot_clock_reset', value: 28_000 })),
    ).toEqual([]);
  });

  it('continues through a short reset', () => {
    expect(
      listRemainingSeconds(excludePlayer().recordActions({ type: 'shot_clock_reset', value: 18_000 })),
    ).toEqual([18]);
  });
});

describe('cards', () => {
  it('turns a player’s second yellow into a red', () => {
    const driver = new TimedMatchDriver('football')
      .addPenalty(0, 'yellowCard', 7)
      .addPenalty(0, 'yellowCard', 7);
    expect(driver.state.sides[0]).toMatchObject({ yellowCardCount: 2, redCardCount: 1 });
  });

  it('extends a field hockey yellow card to ten minutes', () => {
    const driver = new TimedMatchDriver('fieldHockey').addPenalty(0, 'yellowCard').runClock(MINUTE_MS);
    driver.recordActions({ type: 'suspension_extend', sideIndex: 0, value: 1 });
    expect(listRemainingSeconds(driver)).toEqual([540]);
  });

  it('gives no red for yellows of two players', () => {
    const driver = new TimedMatchDriver('football')
      .addPenalty(0, 'yellowCard', 7)
      .addPenalty(0, 'yellowCard', 9);
    expect(driver.state.sides[0].redCardCount).toBe(0);
  });

  it('leaves a futsal side short for two minutes after a second yellow', () => {
    const driver = new TimedMatchDriver('futsal')
      .addPenalty(0, 'yellowCard', 7)
      .addPenalty(0, 'yellowCard', 7);
    expect(listRemainingSeconds(driver)).toEqual([120]);
  });

  it('brings a futsal side back to strength when it concedes', () => {
    expect(listRemainingSeconds(new TimedMatchDriver('futsal').addPenalty(0, 'redCard').addScore(1))).toEqual(
      [],
    );
  });

  it('gives no sin bin to a rugby player whose second yellow is a red', () => {
    const driver = new TimedMatchDriver('rugby').addPenalty(0, 'yellowCard', 7).runClock(11 * MINUTE_MS);
    expect(listRemainingSeconds(driver.addPenalty(0, 'yellowCard', 7))).toEqual([]);
  });
});
