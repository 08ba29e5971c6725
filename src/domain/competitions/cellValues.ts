import { SECOND_MS } from '../core/durations';
import { formatElapsedTime } from '../core/timeText';

export type ValueKind = 'points' | 'time';

const POINTS_PATTERN = /^[-+]?\d{1,6}(\.\d{1,3})?$/;
/** `s`, `m:ss` or `h:mm:ss`, each with up to three decimal places. */
const TIME_PATTERN = /^(\d{1,4}|\d{1,3}:[0-5]\d|\d{1,2}:[0-5]\d:[0-5]\d)(\.\d{1,3})?$/;

/** Points, or milliseconds for a time. Null for an empty `text`, and undefined for an invalid one. */
export function parseCellValue(text: string, valueKind: ValueKind): number | null | undefined {
  // A comma before three digits could be a thousands separator, so it stays invalid.
  const normalized = text
    .trim()
    .replace('−', '-')
    .replace(/,(?=\d{1,2}$)/, '.');
  if (normalized === '') return null;
  if (valueKind === 'points') return POINTS_PATTERN.test(normalized) ? Number(normalized) + 0 : undefined;
  if (!TIME_PATTERN.test(normalized)) return undefined;
  const seconds = normalized.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return Math.round(seconds * SECOND_MS);
}

/** Text that `parseCellValue` reads back as `value`. A time has two decimal places, or three where needed. */
export function formatCellValue(value: number, valueKind: ValueKind): string {
  return valueKind === 'time' ? formatElapsedTime(value, 3).replace(/0$/, '') : String(value);
}
