import { findEntry, findRedoTarget, findUndoTarget, isLiveEntry, resolveUndoneEntries } from '../core/undo';
import type { Competition } from './competition';
import type { Entry, EntryAction } from './entry';

export function appendEntry<Variant extends Competition>(competition: Variant, action: EntryAction): Variant {
  const entry: Entry = { ...action, seq: competition.entries.length + 1 };
  return { ...competition, entries: [...competition.entries, entry] };
}

export function getLiveEntries(competition: Competition): Entry[] {
  const undoneBy = resolveUndoneEntries(competition.entries);
  return competition.entries.filter((entry) => isLiveEntry(entry, undoneBy));
}

interface HistoryStep {
  action: EntryAction;
  /** The entry that `action` takes back or restores. */
  target: Entry;
}

export function findUndoStep({ entries }: Competition): HistoryStep | undefined {
  const target = findUndoTarget(entries, resolveUndoneEntries(entries));
  return target && { action: { type: 'undo', targetSeq: target.seq }, target };
}

export function findRedoStep({ entries }: Competition): HistoryStep | undefined {
  const undoEntry = findRedoTarget(entries);
  if (undoEntry?.type !== 'undo') return undefined;
  const target = findEntry(entries, undoEntry.targetSeq);
  return target && { action: { type: 'redo', targetSeq: undoEntry.seq }, target };
}
