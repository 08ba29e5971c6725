import { MatchDriver } from '../../../../test/support/MatchDriver';
import { getReadingMs } from '../../core/clock';
import { HOUR_MS, MINUTE_MS } from '../../core/durations';
import { getIntervalSignals } from './intervalClock';

function startTimer(sportId, rules = {}) {
  return new MatchDriver(sportId, { rules }).recordActions({ type: 'clock_start' });
}

function getDisplay({ state, session, nowMs }) {
  return { ...state, readingMs: getReadingMs(session.clock, nowMs) };
}

function getSignalDelaysMs({ session, nowMs }) {
  return getIntervalSignals(session).map((epochMs) => epochMs - nowMs);
}

describe('countdown', () => {
  test('stops at zero', () => {
    const driver = startTimer('countdown').advanceTime(HOUR_MS);
    expect(getDisplay(driver)).toMatchObject({ phase: 'finished', readingMs: 0 });
  });

  test('counts up from zero when overrun is allowed', () => {
    const driver = startTimer('countdown', { allowsOverrun: true }).advanceTime(7 * MINUTE_MS);
    expect(getDisplay(driver)).toMatchObject({ phase: 'overrun', readingMs: 2 * MINUTE_MS });
  });

  test('cannot be started at zero', () => {
    const driver = startTimer('countdown').advanceTime(HOUR_MS);
    expect(driver.tryAction({ type: 'clock_start' })?.key).toBe('intervalTimer.rejection.timeUp');
  });

  test('added time can exceed the original length', () => {
    const driver = startTimer('countdown').recordActions({ type: 'time_added', value: MINUTE_MS });
    expect(getDisplay(driver).readingMs).toBe(6 * MINUTE_MS);
  });

  test('added time turns an overrun back into a countdown', () => {
    const driver = startTimer('countdown', { allowsOverrun: true }).advanceTime(6 * MINUTE_MS);
    driver.recordActions({ type: 'time_added', value: MINUTE_MS }).advanceTime(1000);
    expect(getDisplay(driver)).toMatchObject({ phase: 'round', readingMs: 59_000 });
  });

  test('signals the warning and each extra reading', () => {
    const driver = startTimer('countdown', { signalReadingsMs: [5 * MINUTE_MS, 4 * MINUTE_MS] });
    expect(getSignalDelaysMs(driver)).toEqual([0, MINUTE_MS, 4 * MINUTE_MS]);
  });

  test('does not repeat a warning after a pause', () => {
    const driver = startTimer('countdown').advanceTime(4.5 * MINUTE_MS);
    expect(getSignalDelaysMs(driver.recordActions({ type: 'clock_stop' }, { type: 'clock_start' }))).toEqual(
      [],
    );
  });
});

describe('round timer', () => {
  test.each([
    [2.5, { phase: 'round', roundIndex: 0, readingMs: 30_000 }],
    [3.25, { phase: 'rest', roundIndex: 0, readingMs: 45_000 }],
    [9, { phase: 'round', roundIndex: 2, readingMs: 2 * MINUTE_MS }],
    [11, { phase: 'finished', roundIndex: 2, readingMs: 0 }],
  ])('shows the right phase after %d minutes in the background', (minutes, expected) => {
    expect(getDisplay(startTimer('roundTimer').advanceTime(minutes * MINUTE_MS))).toEqual(expected);
  });

  test('logs each missed phase end at its own instant', () => {
    const { events } = startTimer('roundTimer').advanceTime(HOUR_MS).session;
    expect(events.map((event) => (event.wallTime - events[0].wallTime) / MINUTE_MS)).toEqual([
      0, 3, 4, 7, 8, 11,
    ]);
  });

  test('the first round follows the preparation', () => {
    const driver = startTimer('roundTimer', { preparationMs: 10_000 }).advanceTime(10_000);
    expect(getDisplay(driver)).toEqual({ phase: 'round', roundIndex: 0, readingMs: 3 * MINUTE_MS });
  });

  test('rounds follow each other directly without a rest', () => {
    expect(startTimer('roundTimer', { restMs: 0 }).advanceTime(3 * MINUTE_MS).state).toEqual({
      phase: 'round',
      roundIndex: 1,
    });
  });

  test('skipping a round starts a full rest', () => {
    const driver = startTimer('roundTimer').advanceTime(5000).recordActions({ type: 'period_end' });
    expect(getDisplay(driver)).toEqual({ phase: 'rest', roundIndex: 0, readingMs: MINUTE_MS });
  });

  test('a rest has no warning', () => {
    expect(getSignalDelaysMs(startTimer('roundTimer').advanceTime(3 * MINUTE_MS))).toEqual([]);
  });

  test('setting the round starts it at full length', () => {
    const driver = startTimer('roundTimer')
      .advanceTime(5000)
      .recordActions({ type: 'set_score', detail: { round: [3] } });
    expect(getDisplay(driver)).toEqual({ phase: 'round', roundIndex: 2, readingMs: 3 * MINUTE_MS });
  });

  test('a round beyond the last is refused', () => {
    const rejection = startTimer('roundTimer').tryAction({ type: 'set_score', detail: { round: [4] } });
    expect(rejection?.key).toBe('intervalTimer.rejection.unknownRound');
  });

  test('a reset returns to a stopped first round', () => {
    const driver = startTimer('roundTimer')
      .advanceTime(5 * MINUTE_MS)
      .recordActions({ type: 'reset' })
      .advanceTime(1000);
    expect(getDisplay(driver)).toEqual({ phase: 'round', roundIndex: 0, readingMs: 3 * MINUTE_MS });
  });
});
