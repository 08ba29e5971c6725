/** One line of a JSON Lines file of recorded matches. The shapes of the last three fields depend on `sport`. */
export interface RecordedMatch {
  id: string;
  sport: string;
  tags: string[];
  teams?: string[];
  rules: any;
  actions: any;
  expected: Record<string, unknown>;
}

/** Plays `record.actions` and returns a value for each field of `record.expected`. */
export type RecordPlayer = (record: RecordedMatch) => Record<string, unknown>;
