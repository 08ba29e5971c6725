import type { Timer } from '../domain/core/clock';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/core/durations';
import { formatElapsedTime, formatSeconds, padDigits } from '../domain/core/timeText';

export interface ClockFormat {
  /** A countdown shows `59.9` in its last minute. */
  showTenths?: boolean;
  /** Whole seconds only, as on a shot clock: `24`. */
  showSecondsOnly?: boolean;
  /** `1:02.35`, as on a stopwatch. */
  showHundredths?: boolean;
  /** `1:45:00` from 100 minutes, in place of `105:00`. */
  showHours?: boolean;
}

const TENTH_MS = 100;
const HOURS_THRESHOLD_MS = 100 * MINUTE_MS;

/** A countdown rounds up, so that it shows zero only at expiry. A count-up clock rounds down. */
export function formatClock(
  readingMs: number,
  direction: Timer['direction'],
  format: ClockFormat = {},
): string {
  const round = direction === 'down' ? Math.ceil : Math.floor;
  const showHours = format.showHours === true && readingMs >= HOURS_THRESHOLD_MS;
  if (format.showHundredths) {
    const hundredths = round(readingMs / 10);
    return `${formatSeconds(Math.floor(hundredths / 100), showHours)}.${padDigits(hundredths % 100, 2)}`;
  }
  const tenths = round(readingMs / TENTH_MS);
  if (format.showTenths && direction === 'down' && tenths * TENTH_MS < MINUTE_MS) {
    return `${Math.floor(tenths / 10)}.${tenths % 10}`;
  }
  const totalSeconds = round(readingMs / SECOND_MS);
  return format.showSecondsOnly ? String(totalSeconds) : formatSeconds(totalSeconds, showHours);
}

/** `10:00`, with a fraction only where the value has one: `0:01.5`, `1:02.35`. */
export function formatDuration(durationMs: number): string {
  const text = formatClock(durationMs, 'up', { showHundredths: true, showHours: durationMs >= 3 * HOUR_MS });
  return text.replace(/\.00$|0$/, '');
}

/** A position in a recording: `12:05`, `1:02:05`, or `-0:30` before its start. */
export function formatVideoPosition(positionMs: number): string {
  return (positionMs < 0 ? '-' : '') + formatElapsedTime(Math.abs(positionMs), 0);
}

/** Local 24-hour time: `19:41`, or `19:41:07` with `showSeconds`. */
export function formatTimeOfDay(epochMs: number, showSeconds = false): string {
  const date = new Date(epochMs);
  const parts = [date.getHours(), date.getMinutes(), ...(showSeconds ? [date.getSeconds()] : [])];
  return parts.map((part) => padDigits(part, 2)).join(':');
}
