import * as z from 'zod';
import { createRange } from '../../core/arrays';
import type { MatchAction } from '../../core/events';
import type { Label } from '../../core/label';
import type { ScoreFormRow } from '../engine';
import type { ScorePair } from './scorePairs';

export const MAX_FORM_VALUE = 999;

export const setScoreActionSchema = z.object({
  type: z.literal('set_score'),
  detail: z.record(z.string(), z.array(z.int().min(0).max(MAX_FORM_VALUE).nullable()).max(2)),
});

function getSetRowId(setIndex: number): string {
  return `set${setIndex + 1}`;
}

/** One optional row for each of `maxSetCount` sets, filled in from `setScores`. */
export function createSetRows(
  setScores: readonly ScorePair[],
  maxSetCount: number,
  getSetLabel: (setIndex: number) => Label,
): ScoreFormRow[] {
  return createRange(maxSetCount).map((setIndex) => ({
    id: getSetRowId(setIndex),
    label: getSetLabel(setIndex),
    kind: 'perSide',
    min: 0,
    max: MAX_FORM_VALUE,
    values: [...(setScores[setIndex] ?? [null, null])],
    isOptional: true,
  }));
}

export function createSideRow(id: string, label: Label, sideIndex: number): ScoreFormRow {
  return { id, label, kind: 'side', min: 0, max: 1, values: [sideIndex] };
}

/** The values of the row `rowId`. An empty field, or one that is not an integer from 0 to `max`, is null. */
function readRow(action: MatchAction, rowId: string, max: number): (number | null)[] {
  const values = action.detail?.[rowId];
  if (!Array.isArray(values)) return [];
  return values.map((value) =>
    value !== null && Number.isInteger(value) && value >= 0 && value <= max ? value : null,
  );
}

export function readFormValue(action: MatchAction, rowId: string, max: number): number | null {
  return readRow(action, rowId, max)[0] ?? null;
}

/** Null when both fields are empty. A single empty field is 0. */
export function readFormPair(action: MatchAction, rowId: string, max = MAX_FORM_VALUE): ScorePair | null {
  const [first = null, second = null] = readRow(action, rowId, max);
  return first === null && second === null ? null : [first ?? 0, second ?? 0];
}

/** The score of each set up to the last one with a point. An empty row before that one is 0-0. */
export function readSetScores(action: MatchAction, maxSetCount: number): ScorePair[] {
  const setScores = createRange(maxSetCount).map(
    (setIndex) => readFormPair(action, getSetRowId(setIndex)) ?? [0, 0],
  );
  return setScores.slice(0, setScores.findLastIndex((scores) => Math.max(...scores) > 0) + 1);
}
