import { createStore, type StoreApi } from 'zustand';
import { getBoardId } from '../domain/competitions/competition';
import type { BoardId } from '../domain/core/boardIds';
import { MINUTE_MS } from '../domain/core/durations';
import { loadPingQueue, type PingQueue } from '../usageStats/pingQueue';
import { findCompetition } from './competitionsStore';
import type { DataStores } from './dataStores';
import type { BoardSource, DisplayStore } from './displayStore';
import type { Services } from './services';

/** A phone keeps the app in memory for days, so a return after this long counts as an open. */
export const NEW_OPEN_AFTER_MS = 30 * MINUTE_MS;

interface UsageStatsState {
  /** Reports this launch, and later opens and boards. Call it only after the settings have been read. */
  load(): Promise<void>;
}

export type UsageStatsStore = StoreApi<UsageStatsState>;

export function createUsageStatsStore(
  { adapters }: Services,
  { settings, matches, competitions, display }: DataStores & { display: DisplayStore },
): UsageStatsStore {
  function findBoardId(source: BoardSource): BoardId | undefined {
    if (source.kind === 'match') return matches.getState().sessions[source.id]?.match.sportId;
    const competition = findCompetition(competitions.getState(), source.id);
    return competition && getBoardId(competition.kind);
  }

  function startReporting(queue: PingQueue): void {
    /** The matches and competitions reported since the last open. Coming back from the Log is not a new use. */
    const reportedSourceIds = new Set<string>();
    let backgroundStartMs = Infinity;

    function addPing(
      fields: { event: 'app_open'; sportId: null } | { event: 'board_used'; sportId: BoardId },
    ): void {
      const { usageStatsOn, installId } = settings.getState().settings;
      if (usageStatsOn) queue.addPing({ installId, appVersion: adapters.startup.appVersion, ...fields });
    }

    function reportOpen(): void {
      reportedSourceIds.clear();
      addPing({ event: 'app_open', sportId: null });
    }

    function reportBoard(source: BoardSource | null): void {
      const sportId = source && findBoardId(source);
      if (!sportId || reportedSourceIds.has(source.id)) return;
      reportedSourceIds.add(source.id);
      addPing({ event: 'board_used', sportId });
    }

    settings.subscribe((state, previousState) => {
      if (previousState.settings.usageStatsOn && !state.settings.usageStatsOn) queue.clearPings();
    });
    display.subscribe((state, previousState) => {
      if (state.source !== previousState.source) reportBoard(state.source);
    });
    adapters.lifecycle.subscribe((isForeground) => {
      const nowMs = adapters.time.getNowMs();
      if (isForeground && nowMs - backgroundStartMs >= NEW_OPEN_AFTER_MS) reportOpen();
      backgroundStartMs = isForeground ? Infinity : nowMs;
    });

    // The app may have been closed between saving an opt-out and deleting the queue.
    if (settings.getState().settings.usageStatsOn) reportOpen();
    else queue.clearPings();
  }

  return createStore<UsageStatsState>(() => ({
    async load() {
      if (adapters.statsClient) startReporting(await loadPingQueue(adapters.storage, adapters.statsClient));
    },
  }));
}
