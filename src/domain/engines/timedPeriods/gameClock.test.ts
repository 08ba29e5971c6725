import { getPreset, TimedMatchDriver } from '../../../../test/support/TimedMatchDriver';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { getSignalTimes } from './gameClock';
import { isEndsChangeAfter } from './periods';

const FOUL = { type: 'foul', sideIndex: 0 };

describe('period end', () => {
  it('stops the clock and logs one period_end at the instant of expiry', () => {
    const driver = new TimedMatchDriver('basketball');
    const startEpochMs = driver.nowMs;
    driver.runClock(30 * MINUTE_MS);
    const endEvents = driver.session.events.filter(({ type }) => type === 'period_end');
    expect(endEvents.map(({ wallTime }) => wallTime)).toEqual([startEpochMs + 10 * MINUTE_MS]);
    expect(driver.session.clock.running).toBe(false);
  });

  it('counts a basket tapped after the horn in the period that ended', () => {
    const driver = new TimedMatchDriver('basketball').skipPeriods(1).runClock(10 * MINUTE_MS + SECOND_MS);
    driver.addScore(0, 2);
    expect(driver.outcome.periods.map(({ scores }) => scores)).toEqual([
      [0, 0],
      [2, 0],
    ]);
  });

  it('reopens the period when the clock is set above zero', () => {
    const driver = new TimedMatchDriver('basketball')
      .skipPeriods(1)
      .runClock(10 * MINUTE_MS)
      .setClock(SECOND_MS);
    expect(driver.state).toMatchObject({ periodIndex: 1, isPeriodEnded: false, activeBreak: null });
  });

  it('keeps the period ended when the clock is set to zero', () => {
    const driver = new TimedMatchDriver('basketball').endPeriod().setClock(0);
    expect(driver.state.isPeriodEnded).toBe(true);
  });

  it('refuses to restart the clock of an ended period', () => {
    const driver = new TimedMatchDriver('basketball').endPeriod();
    expect(driver.getRejectionReason({ type: 'clock_start' })).toBe('periodEnded');
  });

  it('refuses a reading longer than the period', () => {
    const driver = new TimedMatchDriver('basketball');
    expect(driver.getRejectionReason({ type: 'clock_adjust', value: 11 * MINUTE_MS })).toBe(
      'readingOutOfRange',
    );
  });

  it('ends a count-up period at its length when there is no added time', () => {
    const driver = new TimedMatchDriver('handball').runClock(31 * MINUTE_MS);
    expect([driver.readingMs, driver.state.isPeriodEnded]).toEqual([30 * MINUTE_MS, true]);
  });
});

describe('period start', () => {
  it('runs the clock from its full length', () => {
    const driver = new TimedMatchDriver('basketball').endPeriod().recordActions({ type: 'period_start' });
    expect(driver.advanceTime(5 * SECOND_MS).readingMs).toBe(595 * SECOND_MS);
  });

  it('is logged in the period that it opens', () => {
    const driver = new TimedMatchDriver('basketball')
      .runClock(10 * MINUTE_MS)
      .recordActions({ type: 'period_start' });
    expect(driver.session.events.at(-1)).toMatchObject({ periodIndex: 1, gameClockMs: 10 * MINUTE_MS });
  });

  it('returns to half-time with a stopped clock when it is undone', () => {
    const driver = new TimedMatchDriver('futsal')
      .runClock(20 * MINUTE_MS)
      .recordActions({ type: 'period_start' });
    driver.advanceTime(5 * SECOND_MS).undoEvent();
    expect(driver.breakCountdown?.label.key).toBe('timedPeriods.break.halfTime');
    expect(driver.session.clock).toMatchObject({ periodIndex: 0, running: false });
  });

  it('gives the full period again after an undone start', () => {
    const driver = new TimedMatchDriver('futsal')
      .runClock(20 * MINUTE_MS)
      .recordActions({ type: 'period_start' });
    driver.advanceTime(5 * SECOND_MS).undoEvent();
    expect(driver.recordActions({ type: 'period_start' }).readingMs).toBe(20 * MINUTE_MS);
  });

  it('is refused while the period is open', () => {
    expect(new TimedMatchDriver('basketball').getRejectionReason({ type: 'period_start' })).toBe(
      'periodNotEnded',
    );
  });

  it('advances the period of a match without a clock', () => {
    const driver = new TimedMatchDriver('general', { periodCount: 2 }).skipPeriods(1).addScore(0);
    expect(driver.session.events.at(-1)?.periodIndex).toBe(1);
  });
});

describe('intervals', () => {
  it('counts down the short break after the first quarter', () => {
    const driver = new TimedMatchDriver('basketball').runClock(10 * MINUTE_MS + 30 * SECOND_MS);
    expect(driver.readTimer(driver.breakCountdown?.timer)).toBe(90 * SECOND_MS);
  });

  it('counts down half-time after the second quarter', () => {
    const driver = new TimedMatchDriver('basketball').skipPeriods(1).endPeriod();
    expect(driver.readTimer(driver.breakCountdown?.timer)).toBe(15 * MINUTE_MS);
  });

  it('ends when play restarts early, and leaves no horn pending', () => {
    const driver = new TimedMatchDriver('futsal', { halfTimeMs: 5 * MINUTE_MS }).endPeriod();
    driver.advanceTime(2 * MINUTE_MS).recordActions({ type: 'period_start' });
    expect([driver.breakCountdown, getSignalTimes(driver.context)]).toEqual([null, []]);
  });

  it('can be cancelled without starting play', () => {
    const driver = new TimedMatchDriver('basketball').endPeriod().recordActions({ type: 'break_end' });
    expect(driver.breakCountdown).toBeNull();
  });

  it('has no countdown after the final horn', () => {
    const driver = new TimedMatchDriver('basketball').addScore(0, 2).skipPeriods(3).endPeriod();
    expect(driver.breakCountdown).toBeNull();
  });

  it.each([
    ['basketball', [false, true, false]],
    ['netball', [true, true, true]],
  ] as const)('changes ends in %s after quarters %j', (sportId, expected) => {
    const { rules } = new TimedMatchDriver(sportId).context;
    expect([0, 1, 2].map((periodIndex) => isEndsChangeAfter(periodIndex, rules))).toEqual(expected);
  });
});

describe('added time', () => {
  it('runs past the length of the half', () => {
    const driver = new TimedMatchDriver('football').runClock(48 * MINUTE_MS);
    expect([driver.readingMs, driver.state.isPeriodEnded]).toEqual([48 * MINUTE_MS, false]);
  });

  it('starts the second half at 45:00', () => {
    const driver = new TimedMatchDriver('football').runClock(48 * MINUTE_MS).skipPeriods(1);
    expect(driver.readingMs).toBe(45 * MINUTE_MS);
  });

  it('starts the second half of extra time at 105:00', () => {
    const driver = new TimedMatchDriver('football', getPreset('football', 'knockout')).skipPeriods(3);
    expect(driver.readingMs).toBe(105 * MINUTE_MS);
  });

  it('clears the announced minutes in the next half', () => {
    const driver = new TimedMatchDriver('football').recordActions({ type: 'added_time', value: 3 });
    expect(driver.state.addedMinutes).toBe(3);
    expect(driver.skipPeriods(1).state.addedMinutes).toBe(0);
  });
});

describe('automatic stops', () => {
  it('stops the clock on a foul', () => {
    const driver = new TimedMatchDriver('basketball').runClock(SECOND_MS).recordActions(FOUL);
    expect(driver.session.clock.running).toBe(false);
  });

  it('keeps the clock running on a basket before the last two minutes', () => {
    const driver = new TimedMatchDriver('basketball')
      .skipPeriods(3)
      .runClock(8 * MINUTE_MS - 1)
      .addScore(0, 2);
    expect(driver.session.clock.running).toBe(true);
  });

  it('stops the clock on a basket in the last two minutes', () => {
    const driver = new TimedMatchDriver('basketball')
      .skipPeriods(3)
      .runClock(8 * MINUTE_MS)
      .addScore(0, 2);
    expect(driver.session.clock.running).toBe(false);
  });

  it.each([
    [3 * MINUTE_MS + 400, true],
    [3 * MINUTE_MS, false],
  ])(
    'compares milliseconds: with %i ms left on a running clock, running after a foul is %s',
    (readingMs, expected) => {
      const driver = new TimedMatchDriver('basketball', getPreset('basketball', 'amateur')).skipPeriods(1);
      driver.setClock(readingMs).runClock(0).recordActions(FOUL);
      expect(driver.session.clock.running).toBe(expected);
    },
  );

  it('keeps a running clock running at the end of the first half', () => {
    const driver = new TimedMatchDriver('basketball', getPreset('basketball', 'amateur'));
    expect(driver.runClock(19 * MINUTE_MS).recordActions(FOUL).session.clock.running).toBe(true);
  });

  it('stops the clock and counts down 40 seconds for a penalty corner', () => {
    const driver = new TimedMatchDriver('fieldHockey').runClock(MINUTE_MS);
    driver.recordActions({ type: 'penalty_corner', sideIndex: 1 });
    expect([driver.session.clock.running, driver.readTimer(driver.breakCountdown?.timer)]).toEqual([
      false,
      40 * SECOND_MS,
    ]);
  });
});

describe('two-minute warning', () => {
  it('sounds with 2:00 left in the half', () => {
    const driver = new TimedMatchDriver('americanFootball').skipPeriods(1).runClock(0);
    expect(getSignalTimes(driver.context)).toEqual([driver.nowMs + 13 * MINUTE_MS]);
  });

  it('does not sound in the first quarter', () => {
    expect(getSignalTimes(new TimedMatchDriver('americanFootball').runClock(0).context)).toEqual([]);
  });
});
