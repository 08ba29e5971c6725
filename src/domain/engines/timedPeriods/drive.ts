import type { MatchAction, MatchEvent } from '../../core/events';
import { getOpponentIndex } from '../../core/sides';
import type { TimedPeriodsRules } from './rules';
import { createDrive, updateSide, type Drive, type TimedPeriodsState, type WallCountdown } from './state';

export function createPlayClock(event: MatchEvent, durationMs: number): WallCountdown | null {
  return durationMs > 0 ? { startEpochMs: event.wallTime, durationMs } : null;
}

/** The play clock after a stoppage such as a penalty or a change of possession. */
function createShortPlayClock(event: MatchEvent, rules: TimedPeriodsRules): WallCountdown | null {
  return createPlayClock(event, rules.playClockMs && (rules.shortPlayClockMs || rules.playClockMs));
}

/** Gives the ball to `sideIndex`, which ends the other side's possession if it had one. */
export function assignPossession(
  state: TimedPeriodsState,
  sideIndex: number,
  drive: Drive,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const opponentIndex = getOpponentIndex(sideIndex);
  const endsOvertimePossession =
    state.periodIndex >= rules.periodCount && state.possessionSideIndex === opponentIndex;
  const current = endsOvertimePossession
    ? updateSide(state, opponentIndex, { hasHadOvertimePossession: true })
    : state;
  return { ...current, possessionSideIndex: sideIndex, conversionSideIndex: null, drive };
}

/** `kickerSideIndex` has finished its possession, and kicks off to the other side. */
export function applyKickOff(
  state: TimedPeriodsState,
  kickerSideIndex: number,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const drive = createDrive(rules.driveStartYards, rules);
  const kicking = { ...state, possessionSideIndex: kickerSideIndex, playClock: null };
  return assignPossession(kicking, getOpponentIndex(kickerSideIndex), drive, rules);
}

/** `sideIndex` takes over with a first down: where the ball lies, or as after a kick-off when no drive is on. */
export function applyTurnover(
  state: TimedPeriodsState,
  sideIndex: number,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const isDriveOn = state.possessionSideIndex !== null && state.conversionSideIndex === null;
  const ballYards = isDriveOn ? rules.fieldLengthYards - state.drive.ballYards : rules.driveStartYards;
  const playClock = isDriveOn ? createShortPlayClock(event, rules) : null;
  return { ...assignPossession(state, sideIndex, createDrive(ballYards, rules), rules), playClock };
}

/** Moves the ball by `event.value` yards. With `detail.isPenalty` the down is repeated. */
export function applyPlay(
  state: TimedPeriodsState,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const gainYards = event.value ?? 0;
  const isPenalty = event.detail?.isPenalty === true;
  const ballYards = state.drive.ballYards + gainYards;
  const distanceYards = state.drive.distanceYards - gainYards;
  const down = state.drive.down + (isPenalty ? 0 : 1);
  const playClock = isPenalty
    ? createShortPlayClock(event, rules)
    : createPlayClock(event, rules.playClockMs);
  if (distanceYards <= 0) return { ...state, playClock, drive: createDrive(ballYards, rules) };
  const moved = { ...state, playClock, drive: { down, distanceYards, ballYards } };
  if (down <= rules.downCount) return moved;
  return applyTurnover(moved, getOpponentIndex(state.possessionSideIndex ?? 0), event, rules);
}

export function isOnField(ballYards: number, rules: TimedPeriodsRules): boolean {
  return Number.isInteger(ballYards) && ballYards >= 1 && ballYards < rules.fieldLengthYards;
}

export function createDriveAction(sideIndex: number, drive: Drive): MatchAction {
  return { type: 'drive_set', sideIndex, detail: { ...drive } };
}

/** The drive of a `drive_set` action, or null when it does not fit the field. */
export function parseDrive(action: MatchAction, rules: TimedPeriodsRules): Drive | null {
  const down = Number(action.detail?.down);
  const distanceYards = Number(action.detail?.distanceYards);
  const ballYards = Number(action.detail?.ballYards);
  const isValid = down >= 1 && down <= rules.downCount && distanceYards >= 1 && isOnField(ballYards, rules);
  if (!isValid) return null;
  return { down, distanceYards: Math.min(distanceYards, rules.fieldLengthYards - ballYards), ballYards };
}

export function isGoalToGo(drive: Drive, rules: TimedPeriodsRules): boolean {
  return drive.ballYards + drive.distanceYards >= rules.fieldLengthYards;
}

/** The number painted on the field, which counts from the nearer goal line. */
export function getYardLine(ballYards: number, rules: TimedPeriodsRules): number {
  return Math.min(ballYards, rules.fieldLengthYards - ballYards);
}
