import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { parseCompetitionId } from '../storage/competitionRepository';
import { parseMatchId } from '../storage/matchRepository';
import { SETTINGS_KEY } from '../storage/settings';
import type { DataStores } from './dataStores';
import type { Services } from './services';
import type { RecordCounts } from './transfer/restoreBackup';

const DISMISSED_KEYS_KEY = 'dismissedUnreadableKeys';

interface UnreadableDataState {
  /** The unreadable records that no longer raise a warning, in this launch or a later one. */
  dismissedKeys: readonly string[];
  load(): Promise<void>;
  dismissWarning(): void;
  /** Deletes each unreadable record with the records that belong to it. Rejects when storage cannot be read. */
  deleteRecords(): Promise<void>;
}

export type UnreadableDataStore = StoreApi<UnreadableDataState>;

/** What deleting the records with `keys` would remove. */
export function countUnreadableRecords(keys: readonly string[]): RecordCounts {
  const countKind = (kind: string): number => keys.filter((key) => key.startsWith(`${kind}:`)).length;
  return {
    matches: countKind('match'),
    teams: countKind('team'),
    players: countKind('player'),
    competitions: countKind('competition'),
    presets: countKind('preset'),
  };
}

export function createUnreadableDataStore(
  { records, saveQueue, storageStatus }: Services,
  { matches, competitions, settings }: DataStores,
): UnreadableDataStore {
  const getUnreadableKeys = (): readonly string[] => storageStatus.getState().unreadableKeys;

  function saveDismissedKeys(dismissedKeys: string[]): void {
    store.setState({ dismissedKeys });
    saveQueue.scheduleSave(DISMISSED_KEYS_KEY, () => records.writeRecord(DISMISSED_KEYS_KEY, dismissedKeys));
  }

  /** A match whose summary alone is unreadable is saved again, which rebuilds the summary. */
  async function deleteMatchIfUnreadable(matchId: string): Promise<void> {
    const session = await matches.getState().readMatch(matchId);
    if (session) matches.getState().addMatch(session);
    else matches.getState().deleteMatch(matchId);
  }

  function deleteRecord(key: string): Promise<void> | void {
    const matchId = parseMatchId(key);
    if (matchId !== null) return deleteMatchIfUnreadable(matchId);
    const competitionId = parseCompetitionId(key);
    if (competitionId !== null) return competitions.getState().deleteCompetition(competitionId);
    // Without a record the next launch would switch usage statistics on, against a possible opt-out.
    if (key === SETTINGS_KEY) return settings.getState().updateSettings({});
    saveQueue.scheduleSave(key, () => records.removeRecords([key]));
  }

  const store = createStore<UnreadableDataState>((set, get) => ({
    dismissedKeys: [],

    async load() {
      const [dismissedKeys] = await records.readRecords([DISMISSED_KEYS_KEY], z.array(z.string()));
      set({ dismissedKeys: dismissedKeys ?? [] });
    },

    dismissWarning: () => saveDismissedKeys([...new Set([...get().dismissedKeys, ...getUnreadableKeys()])]),

    async deleteRecords() {
      // An unsaved change, such as a restore, may be about to replace one of the records.
      if (!(await saveQueue.flush())) return;
      for (const key of getUnreadableKeys()) await deleteRecord(key);
    },
  }));

  // A record that was rewritten or removed warns again if it later becomes unreadable.
  storageStatus.subscribe(({ unreadableKeys }, previous) => {
    const { dismissedKeys } = store.getState();
    const isResolved = (key: string): boolean =>
      previous.unreadableKeys.includes(key) && !unreadableKeys.includes(key);
    if (dismissedKeys.some(isResolved)) saveDismissedKeys(dismissedKeys.filter((key) => !isResolved(key)));
  });
  return store;
}
