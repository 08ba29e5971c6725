import { formatClock, formatDuration, formatVideoPosition } from './formatClock';

test.each([
  [30_400, '0:31'],
  [30_000, '0:30'],
  [1, '0:01'],
  [0, '0:00'],
  [600_000, '10:00'],
])('a countdown at %i ms rounds up to %s', (readingMs, expected) => {
  expect(formatClock(readingMs, 'down')).toBe(expected);
});

test.each([
  [59_950, '1:00'],
  [59_900, '59.9'],
  [1, '0.1'],
])('with tenths a countdown at %i ms shows %s', (readingMs, expected) => {
  expect(formatClock(readingMs, 'down', { showTenths: true })).toBe(expected);
});

test('a count-up clock rounds down', () => {
  expect(formatClock(59_999, 'up')).toBe('0:59');
});

test.each([
  [600_000, '10:00'],
  [1500, '0:01.5'],
  [62_350, '1:02.35'],
  [36_000_000, '10:00:00'],
])('a duration of %i ms is written %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('a position before the start of a recording is negative', () => {
  expect(formatVideoPosition(-30_000)).toBe('-0:30');
});
