import { getPreset, TimedMatchDriver } from '../../../../test/support/TimedMatchDriver';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { getSignalTimes } from './gameClock';
import { getShotClockTimer } from './shotClock';

function readShotClock(driver: TimedMatchDriver) {
  return driver.readTimer(getShotClockTimer(driver.context));
}

function playFor(seconds: number) {
  return new TimedMatchDriver('basketball').runClock(seconds * SECOND_MS);
}

it('starts together with the game clock', () => {
  const driver = playFor(4);
  expect([driver.readingMs, readShotClock(driver)]).toEqual([596 * SECOND_MS, 20 * SECOND_MS]);
});

it('stops with the game clock', () => {
  const driver = playFor(4).recordActions({ type: 'clock_stop' }).advanceTime(MINUTE_MS);
  expect(readShotClock(driver)).toBe(20 * SECOND_MS);
});

it('is reset by a basket', () => {
  expect(readShotClock(playFor(10).addScore(0, 2))).toBe(24 * SECOND_MS);
});

it('counts down from the short reset', () => {
  const driver = playFor(20).recordActions({ type: 'shot_clock_reset', value: 14 * SECOND_MS });
  expect(readShotClock(driver.advanceTime(SECOND_MS))).toBe(13 * SECOND_MS);
});

it('keeps its reading while held', () => {
  const driver = playFor(4)
    .recordActions({ type: 'shot_clock_hold' })
    .advanceTime(30 * SECOND_MS);
  expect(readShotClock(driver)).toBe(20 * SECOND_MS);
});

it('continues from the held reading', () => {
  const driver = playFor(4)
    .recordActions({ type: 'shot_clock_hold' })
    .advanceTime(30 * SECOND_MS);
  driver.recordActions({ type: 'shot_clock_resume' }).advanceTime(2 * SECOND_MS);
  expect(readShotClock(driver)).toBe(18 * SECOND_MS);
});

it('is released by a reset', () => {
  const driver = playFor(4).recordActions(
    { type: 'shot_clock_hold' },
    { type: 'shot_clock_reset', value: 24 * SECOND_MS },
  );
  expect(readShotClock(driver.advanceTime(SECOND_MS))).toBe(23 * SECOND_MS);
});

it('is blank when the period ends first', () => {
  expect(readShotClock(playFor(580).addScore(0, 2))).toBeNull();
});

it('is full at the start of a period', () => {
  expect(readShotClock(playFor(10).skipPeriods(1))).toBe(24 * SECOND_MS);
});

it('moves with an adjustment of the game clock', () => {
  expect(readShotClock(playFor(10).setClock(593 * SECOND_MS))).toBe(17 * SECOND_MS);
});

it('counts down at once after an adjustment to before its reset', () => {
  const driver = playFor(120)
    .addScore(0, 2)
    .setClock(9 * MINUTE_MS)
    .advanceTime(SECOND_MS);
  expect(readShotClock(driver)).toBe(23 * SECOND_MS);
});

it('signals the instant at which it reaches zero', () => {
  const driver = playFor(4);
  expect(getSignalTimes(driver.context)).toEqual([driver.nowMs + 20 * SECOND_MS]);
});

it('does not signal again when the clock restarts at zero', () => {
  const driver = playFor(30).recordActions({ type: 'clock_stop' }, { type: 'clock_start' });
  expect(getSignalTimes(driver.context)).toEqual([]);
});

it('is absent from a match without a game clock', () => {
  const driver = new TimedMatchDriver('basketball3x3', {
    ...getPreset('basketball3x3', 'to11'),
    shotClockMs: 12_000,
  });
  expect(readShotClock(driver)).toBeNull();
});
