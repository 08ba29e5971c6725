import { HOUR_MS } from '../../core/durations';
import { getOpponentIndex } from '../../core/sides';
import type { TimedPeriodsRules } from './rules';
import { getSide, updateSide, type Suspension, type TimedPeriodsState } from './state';

export const MAX_SUSPENSION_COUNT = 10;
export const MAX_SUSPENSION_MS = HOUR_MS;

export function getSuspensionEndMs(suspension: Suspension): number {
  return suspension.startPlayedTimeMs + suspension.durationMs;
}

/** Of both sides, including any that have run out since the last penalty. */
export function countSuspensions({ sides }: TimedPeriodsState): number {
  return sides.reduce((count, side) => count + side.suspensions.length, 0);
}

/** The side's running and waiting suspensions at `playedTimeMs`. */
export function getActiveSuspensions(
  state: TimedPeriodsState,
  sideIndex: number,
  playedTimeMs: number,
): Suspension[] {
  return getSide(state, sideIndex).suspensions.filter(
    (suspension) => getSuspensionEndMs(suspension) > playedTimeMs,
  );
}

/** A player who serves a misconduct penalty is replaced, so the side stays at full strength. */
function reducesStrength(suspension: Suspension): boolean {
  return suspension.kind !== 'misconduct';
}

/** Starts each waiting suspension as soon as fewer than `runningSuspensionLimit` run. */
function scheduleSuspensions(
  suspensions: readonly Suspension[],
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): Suspension[] {
  const endTimesMs: number[] = [];
  return suspensions.map((suspension) => {
    const limit = reducesStrength(suspension) ? rules.runningSuspensionLimit : 0;
    const blockingEndMs =
      limit > 0 ? endTimesMs.sort((first, second) => second - first)[limit - 1] : undefined;
    const isWaiting = suspension.startPlayedTimeMs > playedTimeMs;
    const scheduled = isWaiting
      ? { ...suspension, startPlayedTimeMs: blockingEndMs ?? playedTimeMs }
      : suspension;
    if (limit > 0) endTimesMs.push(getSuspensionEndMs(scheduled));
    return scheduled;
  });
}

function setSuspensions(
  state: TimedPeriodsState,
  sideIndex: number,
  suspensions: readonly Suspension[],
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  return updateSide(state, sideIndex, { suspensions: scheduleSuspensions(suspensions, playedTimeMs, rules) });
}

export function addSuspension(
  state: TimedPeriodsState,
  sideIndex: number,
  suspension: Omit<Suspension, 'startPlayedTimeMs'>,
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const unscheduled = { ...suspension, startPlayedTimeMs: Infinity };
  const suspensions = [...getActiveSuspensions(state, sideIndex, playedTimeMs), unscheduled];
  return setSuspensions(state, sideIndex, suspensions, playedTimeMs, rules);
}

export function removeSuspension(
  state: TimedPeriodsState,
  sideIndex: number,
  seq: number | undefined,
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const suspensions = getActiveSuspensions(state, sideIndex, playedTimeMs).filter(
    (other) => other.seq !== seq,
  );
  return setSuspensions(state, sideIndex, suspensions, playedTimeMs, rules);
}

/** The length that the rules give the suspension's kind, which each extension adds again. */
export function getExtensionMs(suspension: Suspension, rules: TimedPeriodsRules): number {
  return rules.penaltyTypes.find(({ kind }) => kind === suspension.kind)?.durationMs ?? 0;
}

export function extendSuspension(
  state: TimedPeriodsState,
  sideIndex: number,
  seq: number | undefined,
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const suspensions = getActiveSuspensions(state, sideIndex, playedTimeMs).map((suspension) =>
    suspension.seq === seq
      ? { ...suspension, durationMs: suspension.durationMs + getExtensionMs(suspension, rules) }
      : suspension,
  );
  return setSuspensions(state, sideIndex, suspensions, playedTimeMs, rules);
}

/** Ends the suspensions of both sides that last until a goal or a change of possession. */
export function endPossessionSuspensions(state: TimedPeriodsState): TimedPeriodsState {
  const sides = state.sides.map((side) => ({
    ...side,
    suspensions: side.suspensions.filter((suspension) => suspension.endsOn !== 'goalOrPossession'),
  }));
  return { ...state, sides };
}

function getMissingPlayers(state: TimedPeriodsState, sideIndex: number, playedTimeMs: number): Suspension[] {
  return getActiveSuspensions(state, sideIndex, playedTimeMs).filter(
    (suspension) => reducesStrength(suspension) && suspension.startPlayedTimeMs <= playedTimeMs,
  );
}

/** A double minor is two consecutive penalties. Returns the length of the second while the first runs, else 0. */
function getUnstartedPartMs(suspension: Suspension, playedTimeMs: number): number {
  const halfMs = suspension.durationMs / 2;
  return suspension.kind === 'doubleMinor' && playedTimeMs < suspension.startPlayedTimeMs + halfMs
    ? halfMs
    : 0;
}

/** A goal against an outnumbered side ends its `powerPlayGoal` penalty with the least time left. */
export function applyPowerPlayGoal(
  state: TimedPeriodsState,
  scorerSideIndex: number,
  playedTimeMs: number,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const sideIndex = getOpponentIndex(scorerSideIndex);

  const missingPlayers = getMissingPlayers(state, sideIndex, playedTimeMs);
  if (missingPlayers.length <= getMissingPlayers(state, scorerSideIndex, playedTimeMs).length) return state;
  const getPartEndMs = (suspension: Suspension): number =>
    getSuspensionEndMs(suspension) - getUnstartedPartMs(suspension, playedTimeMs);
  const [ended] = missingPlayers
    .filter((suspension) => suspension.endsOn === 'powerPlayGoal')
    .sort((first, second) => getPartEndMs(first) - getPartEndMs(second));
  if (!ended) return state;
  const unstartedMs = getUnstartedPartMs(ended, playedTimeMs);
  if (unstartedMs === 0) return removeSuspension(state, sideIndex, ended.seq, playedTimeMs, rules);
  const suspensions = getActiveSuspensions(state, sideIndex, playedTimeMs).map((suspension) =>
    suspension === ended ? { ...ended, startPlayedTimeMs: playedTimeMs - unstartedMs } : suspension,
  );
  return setSuspensions(state, sideIndex, suspensions, playedTimeMs, rules);
}
