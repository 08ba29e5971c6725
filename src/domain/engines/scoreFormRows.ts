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
