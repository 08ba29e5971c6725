/** The fields by which undo resolves an append-only log. The entry at index `i` has `seq` `i + 1`. */
interface LogEntry {
  seq: number;
  type: string;
  targetSeq?: number;
  replacesSeq?: number;
}

export function isUndoOrRedo(entry: LogEntry): boolean {
  return entry.type === 'undo' || entry.type === 'redo';
}

export function findEntry<Entry extends LogEntry>(
  entries: readonly Entry[],
  seq: number | undefined,
): Entry | undefined {
  return seq === undefined ? undefined : entries[seq - 1];
}

/** Maps the `seq` of each entry that is not live to the undo or correction that took it back. */
export function resolveUndoneEntries<Entry extends LogEntry>(entries: readonly Entry[]): Map<number, Entry> {
  const undoneBy = new Map<number, Entry>();
  const corrections: [replacedSeq: number, correction: Entry][] = [];
  for (const entry of entries) {
    if (entry.replacesSeq !== undefined) {
      corrections.push([entry.replacesSeq, entry]);
    } else if (entry.type === 'undo' && entry.targetSeq !== undefined) {
      undoneBy.set(entry.targetSeq, entry);
    } else if (entry.type === 'redo') {
      const restoredSeq = findEntry(entries, entry.targetSeq)?.targetSeq;
      if (restoredSeq !== undefined) undoneBy.delete(restoredSeq);
    }
  }
  for (const [replacedSeq, correction] of corrections) {
    if (!undoneBy.has(correction.seq)) undoneBy.set(replacedSeq, correction);
  }
  return undoneBy;
}

export function isLiveEntry(entry: LogEntry, undoneBy: ReadonlyMap<number, LogEntry>): boolean {
  return !isUndoOrRedo(entry) && !undoneBy.has(entry.seq);
}

/** The last live entry, which Undo takes back. */
export function findUndoTarget<Entry extends LogEntry>(
  entries: readonly Entry[],
  undoneBy: ReadonlyMap<number, LogEntry>,
): Entry | undefined {
  return entries.findLast((entry) => isLiveEntry(entry, undoneBy));
}

/** The last undo that has not been redone, provided that only undos and redos follow it. */
export function findRedoTarget<Entry extends LogEntry>(entries: readonly Entry[]): Entry | undefined {
  const redoneSeqs = new Set<number | undefined>();
  for (let index = entries.length - 1; index >= 0; index--) {
    const entry = entries[index];
    if (entry === undefined || !isUndoOrRedo(entry)) return undefined;
    if (entry.type === 'redo') redoneSeqs.add(entry.targetSeq);
    else if (!redoneSeqs.has(entry.seq)) return entry;
  }
  return undefined;
}
