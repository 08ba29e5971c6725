import { MatchDriver } from '../../../../test/support/MatchDriver';
import { getReadingMs } from '../../core/clock';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { getSport } from '../../sports/catalog';
import { judoRulesSchema, SCORE_VALUES } from './judoRules';

const BOUT_MS = 4 * MINUTE_MS;

const createScore = (sideIndex, score) => ({ type: 'score', sideIndex, value: SCORE_VALUES[score] });
const createPenalty = (sideIndex, penalty = 'shido') => ({ type: 'foul', sideIndex, detail: { penalty } });
const HOLD_START = { type: 'hold_start', sideIndex: 0 };
const HOLD_END = { type: 'hold_end', sideIndex: 0 };

function startBout(rules = {}) {
  return new MatchDriver('judo', { rules }).recordActions({ type: 'clock_start' });
}

function startGoldenScore(driver = startBout()) {
  return driver.advanceTime(BOUT_MS).recordActions({ type: 'period_start' });
}

function getClockReadingMs({ session, nowMs }) {
  return getReadingMs(session.clock, nowMs);
}

describe('scores', () => {
  test('ippon wins at once', () => {
    expect(startBout().recordActions(createScore(1, 'ippon')).outcome.winnerSideIndex).toBe(1);
  });

  test('a second waza-ari wins and stops the clock', () => {
    const driver = startBout().recordActions(createScore(0, 'wazaAri')).advanceTime(110_000);
    driver.recordActions(createScore(0, 'wazaAri')).advanceTime(30_000);
    expect(driver.outcome.winnerSideIndex).toBe(0);
    expect(getClockReadingMs(driver)).toBe(130_000);
  });

  test('one waza-ari beats any number of yuko', () => {
    const driver = startBout().recordActions(
      createScore(0, 'wazaAri'),
      ...Array(11).fill(createScore(1, 'yuko')),
    );
    expect(driver.advanceTime(BOUT_MS).outcome.winnerSideIndex).toBe(0);
  });

  test('yuko decide equal waza-ari', () => {
    const driver = startBout().recordActions(
      createScore(0, 'wazaAri'),
      createScore(1, 'wazaAri'),
      createScore(1, 'yuko'),
    );
    expect(driver.advanceTime(BOUT_MS).outcome.winnerSideIndex).toBe(1);
  });

  test('a throw at the signal counts after time is up', () => {
    const driver = startBout().recordActions(createScore(0, 'yuko')).advanceTime(BOUT_MS);
    expect(driver.recordActions(createScore(1, 'wazaAri')).outcome.winnerSideIndex).toBe(1);
  });

  test('no score follows an ippon', () => {
    const driver = startBout().recordActions(createScore(0, 'ippon'));
    expect(driver.tryAction(createScore(1, 'yuko'))?.key).toBe('judo.rejection.boutOver');
  });

  test('yuko is refused where the rules have none', () => {
    expect(startBout({ hasYuko: false }).tryAction(createScore(0, 'yuko'))?.key).toBe(
      'judo.rejection.unknownScore',
    );
  });

  test('the score can be set directly', () => {
    const detail = { wazaAri: [1, 0], yuko: [2, 3], shido: [0, 2] };
    expect(startBout().recordActions({ type: 'set_score', detail }).outcome.scores).toEqual([12, 3]);
  });
});

describe('penalties', () => {
  test('a third shido loses', () => {
    expect(startBout().recordActions(...Array(3).fill(createPenalty(0))).outcome.winnerSideIndex).toBe(1);
  });

  test('a direct hansoku-make loses despite a lead', () => {
    const driver = startBout().recordActions(createScore(0, 'wazaAri'), createPenalty(0, 'hansokuMake'));
    expect(driver.outcome.winnerSideIndex).toBe(1);
  });
});

describe('golden score', () => {
  test('starts despite unequal shido, which carry over', () => {
    const { state } = startGoldenScore(startBout().recordActions(createPenalty(0)));
    expect(state).toMatchObject({ isGoldenScore: true, judokas: [{ shido: 1 }, { shido: 0 }] });
  });

  test('counts up without a limit', () => {
    expect(getClockReadingMs(startGoldenScore().advanceTime(12 * MINUTE_MS))).toBe(12 * MINUTE_MS);
  });

  test('the first score wins', () => {
    expect(startGoldenScore().recordActions(createScore(1, 'yuko')).outcome.winnerSideIndex).toBe(1);
  });

  test('is refused when a side leads at time', () => {
    const driver = startBout().recordActions(createScore(0, 'yuko')).advanceTime(BOUT_MS);
    expect(driver.tryAction({ type: 'period_start' })?.key).toBe('judo.rejection.noGoldenScore');
  });

  test('a level bout without golden score is a draw', () => {
    expect(startBout({ hasGoldenScore: false }).advanceTime(BOUT_MS).outcome).toMatchObject({
      isDecided: true,
      winnerSideIndex: null,
    });
  });

  test('the referees decide a bout that is level at the limit', () => {
    const driver = startGoldenScore(startBout({ goldenScoreLimitMs: MINUTE_MS })).advanceTime(MINUTE_MS);
    expect(driver.recordActions({ type: 'decision', sideIndex: 1 }).outcome.winnerSideIndex).toBe(1);
  });
});

describe('holds', () => {
  test.each([
    [4999, 0],
    [5000, 1],
    [9999, 1],
    [10_000, 10],
    [19_999, 10],
  ])('a hold of %d ms earns %d technical points', (durationMs, expectedPoints) => {
    const driver = startBout().recordActions(HOLD_START).advanceTime(durationMs).recordActions(HOLD_END);
    expect(driver.outcome.scores).toEqual([expectedPoints, 0]);
  });

  test('a hold of 20 s ends the bout by itself', () => {
    const driver = startBout().recordActions(HOLD_START).advanceTime(MINUTE_MS);
    expect(driver.outcome.winnerSideIndex).toBe(0);
    expect(getClockReadingMs(driver)).toBe(BOUT_MS - 20 * SECOND_MS);
  });

  test('10 s are enough after a waza-ari', () => {
    const driver = startBout().recordActions(createScore(0, 'wazaAri'), HOLD_START).advanceTime(10_000);
    expect(driver.outcome.note?.key).toBe('judo.victory.wazaAriAwaseteIppon');
  });

  test('5 s are enough in golden score', () => {
    expect(startGoldenScore().recordActions(HOLD_START).advanceTime(5000).outcome.winnerSideIndex).toBe(0);
  });

  test('a hold continues past 0:00', () => {
    const driver = startBout()
      .advanceTime(BOUT_MS - 2000)
      .recordActions(HOLD_START)
      .advanceTime(20_000);
    expect(driver.outcome.note?.key).toBe('judo.victory.ippon');
  });

  test('time is up at the instant at which a hold past 0:00 is broken', () => {
    const driver = startBout()
      .advanceTime(BOUT_MS - 1000)
      .recordActions(HOLD_START)
      .advanceTime(4000);
    driver.recordActions(HOLD_END).advanceTime(0);
    expect(driver.session.events.at(-1)).toMatchObject({ type: 'period_end', wallTime: driver.nowMs });
  });

  test('stopping the clock pauses the hold', () => {
    const driver = startBout()
      .recordActions(HOLD_START)
      .advanceTime(6000)
      .recordActions({ type: 'clock_stop' });
    expect(driver.advanceTime(MINUTE_MS).recordActions(HOLD_END).outcome.scores).toEqual([1, 0]);
  });

  test('a hold moved to the other side keeps its time', () => {
    const driver = startBout()
      .recordActions(HOLD_START)
      .advanceTime(15_000)
      .recordActions({ type: 'hold_switch' });
    expect(driver.advanceTime(5000).outcome.winnerSideIndex).toBe(1);
  });

  test('a cancelled hold earns nothing', () => {
    const driver = startBout()
      .recordActions(HOLD_START)
      .advanceTime(15_000)
      .recordActions({ type: 'hold_cancel' });
    expect(driver.advanceTime(10_000).outcome.scores).toEqual([0, 0]);
  });

  test('the rules refuse a waza-ari hold as long as the ippon hold', () => {
    const { error } = judoRulesSchema.safeParse({ ...getSport('judo').defaultRules, wazaAriHoldMs: 20_000 });
    expect(error?.issues).toMatchObject([{ path: ['wazaAriHoldMs'] }]);
  });
});
