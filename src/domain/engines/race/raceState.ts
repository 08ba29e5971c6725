import { createRange, replaceItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import type { RaceRules } from './raceRules';
import { roundRaceTime } from './raceTime';

export const createRaceLabel = createLabelFactory('race');

/** The report's table has a column for each of the first laps; later laps are in the log. */
const MAX_REPORTED_LAP_COUNT = 30;
const RECENT_LAP_COUNT = 8;

export const WITHDRAWALS = ['didNotFinish', 'disqualified', 'didNotStart'] as const;
export type Withdrawal = (typeof WITHDRAWALS)[number];
export type EntrantStatus = 'racing' | 'finished' | Withdrawal;

interface Lap {
  lapNumber: number;
  lapTimeMs: number;
  /** The race time at the end of the lap. */
  splitMs: number;
}

export interface Entrant {
  status: EntrantStatus;
  /** The first `MAX_REPORTED_LAP_COUNT` laps, in order. */
  reportedLaps: Lap[];
  /** The last `RECENT_LAP_COUNT` laps, newest first. */
  recentLaps: Lap[];
  bestLapTimeMs: number | null;
}

export interface RaceState {
  entrants: Entrant[];
  /** Times that were taken at the line and have no entrant yet, oldest first. */
  queuedTimesMs: number[];
}

export function createRaceState(sideCount: number): RaceState {
  return {
    entrants: createRange(sideCount).map(() => ({
      status: 'racing',
      reportedLaps: [],
      recentLaps: [],
      bestLapTimeMs: null,
    })),
    queuedTimesMs: [],
  };
}

export function getLapCount(entrant: Entrant): number {
  return entrant.recentLaps[0]?.lapNumber ?? 0;
}

/** The race time of the entrant's last lap; 0 before the first. */
export function getSplitMs(entrant: Entrant): number {
  return entrant.recentLaps[0]?.splitMs ?? 0;
}

export function isRacing(entrant: Entrant): boolean {
  return entrant.status === 'racing';
}

export function isRaceOver(state: RaceState): boolean {
  return !state.entrants.some(isRacing);
}

/** True when the entrant's next lap is its last. */
export function isOnLastLap(entrant: Entrant, rules: RaceRules): boolean {
  return getLapCount(entrant) + 1 === rules.lapCount;
}

export function getWithdrawal(event: MatchEvent): Withdrawal {
  return WITHDRAWALS.find((reason) => reason === event.detail?.reason) ?? 'didNotFinish';
}

function findEntrant(state: RaceState, event: MatchEvent): Entrant | undefined {
  return event.sideIndex === undefined ? undefined : state.entrants[event.sideIndex];
}

/** The time of a `lap` or `finish`: the oldest queued time, or else the event's own. */
function getCrossingTimeMs(state: RaceState, event: MatchEvent, rules: RaceRules): number {
  return state.queuedTimesMs[0] ?? roundRaceTime(event.playedTimeMs, rules.precision);
}

function validateEntrantEvent(state: RaceState, event: MatchEvent, rules: RaceRules): Label | null {
  const entrant = findEntrant(state, event);
  if (!entrant) return createRaceLabel('rejection.unknownEntrant');
  const isDisqualification = event.type === 'withdrawal' && getWithdrawal(event) === 'disqualified';
  if (isDisqualification && entrant.status === 'finished') return null;
  if (!isRacing(entrant)) return createRaceLabel('rejection.notRacing', undefined, event.sideIndex);
  if (event.type === 'withdrawal') return null;
  if (event.playedTimeMs <= 0) return createRaceLabel('rejection.notStarted');
  return getCrossingTimeMs(state, event, rules) <= getSplitMs(entrant)
    ? createRaceLabel('rejection.noTimeSinceLap', undefined, event.sideIndex)
    : null;
}

function validateQueuedTime(state: RaceState, event: MatchEvent, rules: RaceRules): Label | null {
  if (!rules.hasFinishQueue) return createRaceLabel('rejection.noQueue');
  if (event.playedTimeMs <= 0) return createRaceLabel('rejection.notStarted');
  const isFull = state.queuedTimesMs.length >= state.entrants.filter(isRacing).length;
  return isFull ? createRaceLabel('rejection.queueFull') : null;
}

export function validateRaceEvent(state: RaceState, event: MatchEvent, rules: RaceRules): Label | null {
  switch (event.type) {
    case 'lap':
    case 'finish':
    case 'split':
    case 'withdrawal':
      return validateEntrantEvent(state, event, rules);
    case 'time_queued':
      return validateQueuedTime(state, event, rules);
    case 'time_discarded':
      return state.queuedTimesMs.length === 0 ? createRaceLabel('rejection.queueEmpty') : null;
    case 'clock_start':
      return isRaceOver(state) ? createRaceLabel('rejection.raceOver') : null;
    default:
      return null;
  }
}

function completeLap(entrant: Entrant, splitMs: number, isFinish: boolean): Entrant {
  const lap = { lapNumber: getLapCount(entrant) + 1, lapTimeMs: splitMs - getSplitMs(entrant), splitMs };
  return {
    status: isFinish ? 'finished' : 'racing',
    reportedLaps:
      lap.lapNumber <= MAX_REPORTED_LAP_COUNT ? [...entrant.reportedLaps, lap] : entrant.reportedLaps,
    recentLaps: [lap, ...entrant.recentLaps.slice(0, RECENT_LAP_COUNT - 1)],
    bestLapTimeMs: Math.min(lap.lapTimeMs, entrant.bestLapTimeMs ?? Infinity),
  };
}

function applyEntrantEvent(state: RaceState, event: MatchEvent, rules: RaceRules): RaceState {
  const entrant = findEntrant(state, event);
  if (!entrant || event.sideIndex === undefined) return state;
  if (event.type === 'withdrawal') {
    const withdrawnEntrant = { ...entrant, status: getWithdrawal(event) };
    return { ...state, entrants: replaceItem(state.entrants, event.sideIndex, withdrawnEntrant) };
  }
  const isFinish = event.type === 'finish' || isOnLastLap(entrant, rules);
  const timedEntrant = completeLap(entrant, getCrossingTimeMs(state, event, rules), isFinish);
  return {
    entrants: replaceItem(state.entrants, event.sideIndex, timedEntrant),
    queuedTimesMs: state.queuedTimesMs.slice(1),
  };
}

/** A `split` is an intermediate time for the log, and changes no state. */
export function applyRaceEvent(state: RaceState, event: MatchEvent, rules: RaceRules): RaceState {
  switch (event.type) {
    case 'lap':
    case 'finish':
    case 'withdrawal':
      return applyEntrantEvent(state, event, rules);
    case 'time_queued':
      return {
        ...state,
        queuedTimesMs: [...state.queuedTimesMs, roundRaceTime(event.playedTimeMs, rules.precision)],
      };
    case 'time_discarded':
      return { ...state, queuedTimesMs: state.queuedTimesMs.slice(1) };
    case 'reset':
      return createRaceState(state.entrants.length);
    default:
      return state;
  }
}
