import { createStore, type StoreApi } from 'zustand';
import type { Unsubscribe } from '../adapters/adapters';
import { getReadingMs } from '../domain/core/clock';
import { isInProgress } from '../domain/match/match';
import type { MatchSession } from '../domain/match/session';
import { getHornTimes } from '../domain/match/hornTimes';
import type { DisplayStore } from './displayStore';
import type { MatchesStore } from './matchesStore';
import type { Services } from './services';
import type { SettingsStore } from './settingsStore';

const CHECK_INTERVAL_MS = 100;
/** A horn that was due longer ago than this, as after a screen lock, stays silent. */
const MAX_HORN_DELAY_MS = 1500;
/** The device clock may differ from the monotonic clock by this much between two checks. */
const MAX_DRIFT_MS = 2000;

interface BackgroundReading {
  periodIndex: number;
  readingMs: number;
}

interface ClockMonitorState {
  /** True after the device clock changed while a match clock was running. */
  hasDeviceClockChanged: boolean;
  /** By match id, the reading of each running clock when the app last went to the background. */
  backgroundReadings: Readonly<Record<string, BackgroundReading>>;
  dismissClockWarning(): void;
  /** Logs expiries, sounds the horn and watches the device clock until the returned function is called. */
  startMonitoring(): Unsubscribe;
}

export type ClockMonitorStore = StoreApi<ClockMonitorState>;

export function createClockMonitorStore(
  { adapters }: Services,
  matches: MatchesStore,
  settings: SettingsStore,
  display: DisplayStore,
): ClockMonitorStore {
  const { time, audio, haptics, lifecycle } = adapters;
  const listLiveSessions = (): MatchSession[] =>
    Object.values(matches.getState().sessions).filter((session) => isInProgress(session.match));
  const listRunningSessions = (): MatchSession[] =>
    listLiveSessions().filter((session) => session.clock.running);

  let isForeground = true;
  let lastNowMs = 0;
  let lastMonotonicMs = 0;

  /** The monotonic clock stops while the device sleeps, so in the background only a backward change is certain. */
  function hasDeviceClockDrifted(nowMs: number, monotonicMs: number): boolean {
    const driftMs = nowMs - lastNowMs - (monotonicMs - lastMonotonicMs);
    return driftMs < -MAX_DRIFT_MS || (isForeground && driftMs > MAX_DRIFT_MS);
  }

  /** While the board of a match in progress is open, the horn of another match would be taken for its own. */
  function listAudibleSessions(): MatchSession[] {
    const liveSessions = listLiveSessions();
    const shownSession = liveSessions.find(({ match }) => match.id === display.getState().source?.id);
    return shownSession ? [shownSession] : liveSessions;
  }

  function isHornDue(nowMs: number): boolean {
    const earliestMs = Math.max(lastNowMs, nowMs - MAX_HORN_DELAY_MS);
    return listAudibleSessions()
      .flatMap(getHornTimes)
      .some((epochMs) => epochMs > earliestMs && epochMs <= nowMs);
  }

  return createStore<ClockMonitorState>((set) => {
    function checkClocks(): void {
      const nowMs = time.getNowMs();
      const monotonicMs = time.getMonotonicMs();
      const runningSessions = listRunningSessions();
      if (runningSessions.length > 0 && hasDeviceClockDrifted(nowMs, monotonicMs))
        set({ hasDeviceClockChanged: true });
      for (const session of runningSessions) matches.getState().applyExpiries(session.match.id);
      if (isForeground && isHornDue(nowMs)) {
        haptics.playFeedback('warning');
        if (settings.getState().settings.sound) audio.playHorn();
      }
      lastNowMs = nowMs;
      lastMonotonicMs = monotonicMs;
    }

    function handleLifecycleChange(isNowForeground: boolean): void {
      checkClocks();
      if (isForeground && !isNowForeground) {
        const readings = listRunningSessions().map(({ match, clock }) => [
          match.id,
          { periodIndex: clock.periodIndex, readingMs: getReadingMs(clock, lastNowMs) },
        ]);
        set({ backgroundReadings: Object.fromEntries(readings) });
      }
      isForeground = isNowForeground;
    }

    return {
      hasDeviceClockChanged: false,
      backgroundReadings: {},
      dismissClockWarning: () => set({ hasDeviceClockChanged: false }),

      startMonitoring() {
        lastNowMs = time.getNowMs();
        lastMonotonicMs = time.getMonotonicMs();
        if (
          listRunningSessions().some(({ clock }) => (clock.anchorEpochMs ?? 0) > lastNowMs + MAX_DRIFT_MS)
        ) {
          set({ hasDeviceClockChanged: true });
        }
        const intervalId = setInterval(checkClocks, CHECK_INTERVAL_MS);
        const unsubscribe = lifecycle.subscribe(handleLifecycleChange);
        return () => {
          clearInterval(intervalId);
          unsubscribe();
        };
      },
    };
  });
}
