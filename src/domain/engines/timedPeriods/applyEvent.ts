import type { MatchEvent } from '../../core/events';
import {
  applyKickOff,
  applyPlay,
  applyTurnover,
  createPlayClock,
  assignPossession,
  parseDrive,
} from './drive';
import { applyPenalty } from './penalties';
import { applyClockAdjust, applyPeriodEnd, applyPeriodStart } from './periodChanges';
import type { TimedPeriodsRules } from './rules';
import { applySetScore } from './scoreForm';
import { applyScore } from './scoring';
import { toggleShotClockHold } from './shotClock';
import { createShotClock, getSide, updateSide, type Break, type TimedPeriodsState } from './state';
import { endPossessionSuspensions, extendSuspension, removeSuspension } from './suspensions';
import { applyTimeout } from './timeouts';

function startBreak(
  state: TimedPeriodsState,
  kind: Break['kind'],
  durationMs: number,
  event: MatchEvent,
): TimedPeriodsState {
  return {
    ...state,
    activeBreak: { kind, durationMs, sideIndex: event.sideIndex, startEpochMs: event.wallTime },
  };
}

/** A reset to the full length marks a change of possession. */
function applyShotClockReset(
  state: TimedPeriodsState,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const durationMs = event.value ?? rules.shotClockMs;
  const current = durationMs === rules.shotClockMs ? endPossessionSuspensions(state) : state;
  return { ...current, shotClock: createShotClock(event.playedTimeMs, durationMs) };
}

export function applyEvent(
  state: TimedPeriodsState,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  // validateEvent has checked the side of each event that needs one.
  const sideIndex = event.sideIndex ?? 0;
  switch (event.type) {
    case 'score':
      return applyScore(state, sideIndex, event, rules);
    case 'foul':
      return updateSide(state, sideIndex, { foulCount: getSide(state, sideIndex).foulCount + 1 });
    case 'timeout':
      return applyTimeout(state, sideIndex, event, rules);
    case 'penalty':
      return applyPenalty(state, sideIndex, event, rules);
    case 'suspension_end':
      return removeSuspension(state, sideIndex, event.value, event.playedTimeMs, rules);
    case 'suspension_extend':
      return extendSuspension(state, sideIndex, event.value, event.playedTimeMs, rules);
    case 'clock_start':
      return { ...state, activeBreak: null, playClock: null };
    case 'clock_adjust':
      return applyClockAdjust(state, event, rules);
    case 'period_end':
      return applyPeriodEnd(state, event, rules);
    case 'period_start':
      return applyPeriodStart(state, event, rules);
    case 'added_time':
      return { ...state, addedMinutes: event.value ?? 0 };
    case 'break_end':
      return { ...state, activeBreak: null };
    case 'penalty_corner':
      return startBreak(state, 'penaltyCorner', rules.penaltyCornerMs, event);
    case 'shot_clock_reset':
      return applyShotClockReset(state, event, rules);
    case 'shot_clock_hold':
    case 'shot_clock_resume':
      return { ...state, shotClock: toggleShotClockHold(state.shotClock, event.playedTimeMs) };
    case 'possession':
      return rules.downCount > 0
        ? applyTurnover(state, sideIndex, event, rules)
        : { ...state, possessionSideIndex: sideIndex };
    case 'shoot_out_timer':
      return startBreak(state, 'shootOutAttempt', rules.shootOutAttemptMs, event);
    case 'shoot_out': {
      const shootOutAttempts = [...getSide(state, sideIndex).shootOutAttempts, event.value === 1];
      return { ...updateSide(state, sideIndex, { shootOutAttempts }), activeBreak: null };
    }
    case 'play':
      return applyPlay(state, event, rules);
    case 'drive_set':
      return assignPossession(state, sideIndex, parseDrive(event, rules) ?? state.drive, rules);
    case 'conversion_miss':
      return rules.downCount > 0
        ? applyKickOff(state, sideIndex, rules)
        : { ...state, conversionSideIndex: null };
    case 'play_clock':
      return { ...state, playClock: createPlayClock(event, event.value ?? 0) };
    case 'set_score':
      return applySetScore(state, event, rules);
    default:
      return state;
  }
}
