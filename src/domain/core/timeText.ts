import { HOUR_MS, SECOND_MS } from './durations';

/** The integer part of `value`, with leading zeros up to `digitCount` digits. */
export function padDigits(value: number, digitCount: number): string {
  return String(Math.floor(value)).padStart(digitCount, '0');
}

/** `m:ss`, or `h:mm:ss` with `showHours`. */
export function formatSeconds(totalSeconds: number, showHours: boolean): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = padDigits(totalSeconds % 60, 2);
  return showHours
    ? `${Math.floor(minutes / 60)}:${padDigits(minutes % 60, 2)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** `0:09.58`, `12:35.4` or `2:00:35`, truncated to `fractionDigitCount` decimal places, from 0 to 3. */
export function formatElapsedTime(elapsedMs: number, fractionDigitCount: number): string {
  const wholeText = formatSeconds(Math.floor(elapsedMs / SECOND_MS), elapsedMs >= HOUR_MS);
  const fractionText = padDigits(elapsedMs % SECOND_MS, 3).slice(0, fractionDigitCount);
  return fractionDigitCount === 0 ? wholeText : `${wholeText}.${fractionText}`;
}
