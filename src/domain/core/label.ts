/** Text that the domain names and the translator renders. */
export interface Label {
  /** A translation key. */
  key: string;
  /** A number named `count` selects the plural form. */
  params?: Record<string, LabelParameter>;
  /** The side whose name fills `%{side}`. */
  sideIndex?: number;
}

/** `{ durationMs }` renders as a clock reading, and `{ scores }` as a left-to-right score line. */
export type LabelParameter =
  string | number | Label | { durationMs: number } | { scores: readonly (string | number)[] };

/** Returns a function that creates the labels whose translation keys start with `prefix`. */
export function createLabelFactory(
  prefix: string,
): (path: string, params?: Label['params'], sideIndex?: number) => Label {
  return (path, params, sideIndex) => ({ key: `${prefix}.${path}`, params, sideIndex });
}
