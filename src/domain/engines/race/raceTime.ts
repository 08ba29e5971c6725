import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import type { RacePrecision } from './raceRules';

const FRACTION_DIGIT_COUNTS: Record<RacePrecision, number> = { hundredths: 2, tenths: 1, seconds: 0 };

function getResolutionMs(precision: RacePrecision): number {
  return SECOND_MS / 10 ** FRACTION_DIGIT_COUNTS[precision];
}

function padDigits(value: number, digitCount: number): string {
  return String(Math.floor(value)).padStart(digitCount, '0');
}

/** An official time is rounded up to the next unit of `precision`. */
export function roundRaceTime(timeMs: number, precision: RacePrecision): number {
  const resolutionMs = getResolutionMs(precision);
  return Math.ceil(Math.max(0, timeMs) / resolutionMs) * resolutionMs;
}

/** "0:09.58", "12:35.4" or "2:00:35". Digits beyond `precision` are dropped. */
export function formatRaceTime(timeMs: number, precision: RacePrecision): string {
  const hours = Math.floor(timeMs / HOUR_MS);
  const minutes = Math.floor((timeMs % HOUR_MS) / MINUTE_MS);
  const seconds = padDigits((timeMs % MINUTE_MS) / SECOND_MS, 2);
  const wholeText = hours > 0 ? `${hours}:${padDigits(minutes, 2)}:${seconds}` : `${minutes}:${seconds}`;
  if (precision === 'seconds') return wholeText;
  const fraction = (timeMs % SECOND_MS) / getResolutionMs(precision);
  return `${wholeText}.${padDigits(fraction, FRACTION_DIGIT_COUNTS[precision])}`;
}

/** "+0.42" below a minute, and "+1:03.20" from there. */
export function formatRaceGap(gapMs: number, precision: RacePrecision): string {
  const text = formatRaceTime(gapMs, precision);
  return `+${precision === 'seconds' ? text : text.replace(/^0:0?/, '')}`;
}
