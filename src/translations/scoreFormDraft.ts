import type { ScoreFormRow } from '../domain/engines/engine';
import { createDurationDraft, parseDurationDraft, parseWholeNumber } from './parseNumbers';

/** The text of each field of a row. A duration has two: minutes and seconds. */
export function createRowDraft(row: ScoreFormRow): string[] {
  if (row.kind !== 'duration') return row.values.map((value) => (value === null ? '' : String(value)));
  const { minutes, seconds } = createDurationDraft(row.values[0] ?? 0);
  return [minutes, seconds];
}

/** The row's values, or null when a field is outside the row's limits. */
export function parseRowDraft(row: ScoreFormRow, texts: readonly string[]): (number | null)[] | null {
  if (row.isOptional && texts.every((text) => text.trim() === '')) return row.values.map(() => null);
  if (row.kind === 'duration') {
    const [minutes = '', seconds = ''] = texts;
    const durationMs = parseDurationDraft({ minutes, seconds });
    return durationMs !== null && durationMs >= row.min && durationMs <= row.max ? [durationMs] : null;
  }
  const values = texts.map((text) => parseWholeNumber(text, row.min, row.max));
  return values.includes(null) ? null : values;
}
