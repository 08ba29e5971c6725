import { getItem, replaceItem } from '../../core/arrays';
import type { EngineContext } from '../engine';
import type { PenaltyType, TimedPeriodsRules } from './rules';

/** A penalty that counts down in played time. It is waiting while its start is in the future. */
export interface Suspension extends PenaltyType {
  /** The `seq` of the event that gave it. */
  seq: number;
  startPlayedTimeMs: number;
  playerNumber?: number;
}

export interface SideState {
  score: number;
  /** One value for each period so far. The shoot-out has none. */
  periodScores: readonly number[];
  /** Team fouls in the current `foulScope`. */
  foulCount: number;
  /** Timeouts taken in the current `timeoutScope`, half and final window. */
  timeoutCount: number;
  halfTimeoutCount: number;
  finalTimeoutCount: number;
  yellowCardCount: number;
  redCardCount: number;
  /** The most severe card of each credited player, by `playerId`. */
  playerCards: ReadonlyMap<string, 'yellowCard' | 'redCard'>;
  suspensions: readonly Suspension[];
  /** True for each shoot-out attempt that scored. */
  shootOutAttempts: readonly boolean[];
  /** True once a possession of this side has ended in overtime. */
  hasHadOvertimePossession: boolean;
}

export interface ShotClock {
  startPlayedTimeMs: number;
  durationMs: number;
  /** The reading at which it is held, or null while it follows the game clock. */
  heldReadingMs: number | null;
}

export interface WallCountdown {
  startEpochMs: number;
  durationMs: number;
}

export interface Break extends WallCountdown {
  kind: 'timeout' | 'interval' | 'halfTime' | 'penaltyCorner' | 'shootOutAttempt';
  sideIndex?: number;
}

export interface Drive {
  down: number;
  /** Yards to a first down. */
  distanceYards: number;
  /** Yards from the goal line that the side in possession defends. */
  ballYards: number;
}

export interface TimedPeriodsState {
  periodIndex: number;
  periodStartPlayedTimeMs: number;
  isPeriodEnded: boolean;
  /** The added time that the referee announced for this period. */
  addedMinutes: number;
  sides: readonly SideState[];
  /** The side with the arrow, the next centre pass or the ball. */
  possessionSideIndex: number | null;
  /** The side that may convert its try or touchdown. */
  conversionSideIndex: number | null;
  shotClock: ShotClock;
  playClock: WallCountdown | null;
  drive: Drive;
  activeBreak: Break | null;
}

export type TimedPeriodsContext = EngineContext<TimedPeriodsRules, TimedPeriodsState>;

export function createShotClock(startPlayedTimeMs: number, durationMs: number): ShotClock {
  return { startPlayedTimeMs, durationMs, heldReadingMs: null };
}

/** First down at `ballYards`. The distance is shorter when the goal line is nearer. */
export function createDrive(ballYards: number, rules: TimedPeriodsRules): Drive {
  return {
    down: 1,
    distanceYards: Math.min(rules.yardsToGain, rules.fieldLengthYards - ballYards),
    ballYards,
  };
}

export function createInitialState(rules: TimedPeriodsRules): TimedPeriodsState {
  const side: SideState = {
    score: 0,
    periodScores: [0],
    foulCount: 0,
    timeoutCount: 0,
    halfTimeoutCount: 0,
    finalTimeoutCount: 0,
    yellowCardCount: 0,
    redCardCount: 0,
    playerCards: new Map(),
    suspensions: [],
    shootOutAttempts: [],
    hasHadOvertimePossession: false,
  };
  return {
    periodIndex: 0,
    periodStartPlayedTimeMs: 0,
    isPeriodEnded: false,
    addedMinutes: 0,
    sides: [side, side],
    possessionSideIndex: null,
    conversionSideIndex: null,
    shotClock: createShotClock(0, rules.shotClockMs),
    playClock: null,
    drive: createDrive(rules.driveStartYards, rules),
    activeBreak: null,
  };
}

export function getSide(state: TimedPeriodsState, sideIndex: number): SideState {
  return getItem(state.sides, sideIndex);
}

export function getScores(state: TimedPeriodsState): number[] {
  return state.sides.map((side) => side.score);
}

export function updateSide(
  state: TimedPeriodsState,
  sideIndex: number,
  changes: Partial<SideState>,
): TimedPeriodsState {
  return {
    ...state,
    sides: replaceItem(state.sides, sideIndex, { ...getSide(state, sideIndex), ...changes }),
  };
}
