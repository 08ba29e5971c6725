import { MINUTE_MS, SECOND_MS } from '../domain/core/durations';

export interface DurationDraft {
  minutes: string;
  seconds: string;
}

/** A typed whole number from `min` to `max`, or null. */
export function parseWholeNumber(text: string, min: number, max: number): number | null {
  if (!/^-?\d+$/.test(text.trim())) return null;
  const value = Number(text);
  return value >= min && value <= max ? value : null;
}

/** Milliseconds, or null unless `minutes` is whole and `seconds` is under 60. One of them may be empty. */
export function parseDurationDraft({ minutes, seconds }: DurationDraft): number | null {
  const [minutesText, secondsText] = [minutes.trim(), seconds.trim().replace(',', '.')];
  const isWellFormed = /^\d{0,4}$/.test(minutesText) && /^([0-5]?\d)?(\.\d{1,3})?$/.test(secondsText);
  if (!isWellFormed || minutesText + secondsText === '') return null;
  return Number(minutesText) * MINUTE_MS + Math.round(Number(secondsText) * SECOND_MS);
}

/** `durationMs` to the nearest tenth of a second. */
export function createDurationDraft(durationMs: number): DurationDraft {
  const tenths = Math.round(durationMs / 100);
  return { minutes: String(Math.floor(tenths / 600)), seconds: String((tenths % 600) / 10) };
}
