import { SECOND_MS } from '../../core/durations';
import { formatElapsedTime } from '../../core/timeText';
import type { RacePrecision } from './raceRules';

const FRACTION_DIGIT_COUNTS: Record<RacePrecision, number> = { hundredths: 2, tenths: 1, seconds: 0 };

/** An official time is rounded up to the next unit of `precision`. */
export function roundRaceTime(timeMs: number, precision: RacePrecision): number {
  const resolutionMs = SECOND_MS / 10 ** FRACTION_DIGIT_COUNTS[precision];
  return Math.ceil(Math.max(0, timeMs) / resolutionMs) * resolutionMs;
}

/** "0:09.58", "12:35.4" or "2:00:35". Digits beyond `precision` are dropped. */
export function formatRaceTime(timeMs: number, precision: RacePrecision): string {
  return formatElapsedTime(timeMs, FRACTION_DIGIT_COUNTS[precision]);
}

/** "+0.42" below a minute, and "+1:03.20" from there. */
export function formatRaceGap(gapMs: number, precision: RacePrecision): string {
  const text = formatRaceTime(gapMs, precision);
  return `+${precision === 'seconds' ? text : text.replace(/^0:0?/, '')}`;
}
