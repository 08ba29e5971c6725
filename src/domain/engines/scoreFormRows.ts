import * as z from 'zod';
import type { MatchAction } from '../core/events';
import type { EngineId, ScoreFormRow } from './engine';

/** The `detail` of a `set_score` event. `matchesScoreForm` checks it against the rows' limits. */
export const scoreFormDetailSchema = z.record(z.string(), z.array(z.int().nullable()));

type RowFactory = (
  id: string,
  kind: ScoreFormRow['kind'],
  min: number,
  max: number,
  values: readonly (number | null)[],
) => ScoreFormRow;

/** Returns a function that creates a row whose label is `<engineId>.form.<id>`. */
export function createRowFactory(engineId: EngineId): RowFactory {
  return (id, kind, min, max, values) => ({
    id,
    label: { key: `${engineId}.form.${id}` },
    kind,
    min,
    max,
    values: [...values],
  });
}

function matchesRow(values: unknown, row: ScoreFormRow): boolean {
  if (values === undefined) return row.isOptional === true;
  if (!Array.isArray(values) || values.length !== row.values.length) return false;
  return values.every((value) =>
    value === null
      ? row.isOptional === true
      : Number.isInteger(value) && value >= row.min && value <= row.max,
  );
}

/** True when `action.detail` has values within the limits of each of `rows`, and no other field. */
export function matchesScoreForm({ detail = {} }: MatchAction, rows: readonly ScoreFormRow[]): boolean {
  return (
    rows.every((row) => matchesRow(detail[row.id], row)) &&
    Object.keys(detail).every((id) => rows.some((row) => row.id === id))
  );
}

/** The value at `valueIndex` of the row `rowId` in a `set_score` action. An empty field reads as 0. */
export function readFormValue(action: MatchAction, rowId: string, valueIndex = 0): number {
  const values = action.detail?.[rowId];
  return Array.isArray(values) ? (values[valueIndex] ?? 0) : 0;
}
