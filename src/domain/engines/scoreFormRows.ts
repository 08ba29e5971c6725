import * as z from 'zod';
import type { MatchAction } from '../core/events';
import type { EngineId, ScoreFormRow } from './engine';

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

/** The `actionSchema` member for `set_score`. `areFormValuesValid` checks its values against the rules. */
export const setScoreActionSchema = z.object({ type: z.literal('set_score') });

/** The value at `index` of the Set Score row `rowId`; 0 where the event has none. */
export function getFormValue(action: MatchAction, rowId: string, index = 0): number {
  const values = action.detail?.[rowId];
  return (Array.isArray(values) ? values[index] : null) ?? 0;
}

/** Both sides' values of the Set Score row `rowId`. */
export function getFormPair(action: MatchAction, rowId: string): number[] {
  return [getFormValue(action, rowId, 0), getFormValue(action, rowId, 1)];
}

/** True when `action` has an integer within the row's limits for each field of `rows`. */
export function areFormValuesValid(action: MatchAction, rows: readonly ScoreFormRow[]): boolean {
  return rows.every((row) =>
    row.values.every((_, index) => {
      const value = getFormValue(action, row.id, index);
      return Number.isInteger(value) && value >= row.min && value <= row.max;
    }),
  );
}
