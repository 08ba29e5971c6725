import * as z from 'zod';
import { DAY_MS } from '../core/durations';
import type { MatchAction } from '../core/events';
import type { Label } from '../core/label';
import type { ScoreFormRow } from './engine';

/** The `sideIndex` of an action in a two-sided match. */
export const twoSidedIndexSchema = z.literal([0, 1]);

/** The `actionSchema` members for the events that start, stop and adjust a clock. */
export const CLOCK_ACTION_SCHEMAS = [
  z.object({ type: z.literal(['clock_start', 'clock_stop']) }),
  z.object({
    type: z.literal('clock_adjust'),
    value: z
      .number()
      .min(0)
      .max(7 * DAY_MS),
  }),
] as const;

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

/** Returns a function that creates the labels whose translation keys start with `prefix`. */
export function createLabelFactory(
  prefix: string,
): (path: string, params?: Label['params'], sideIndex?: number) => Label {
  return (path, params, sideIndex) => ({ key: `${prefix}.${path}`, params, sideIndex });
}
