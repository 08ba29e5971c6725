import { DAY_MS } from '../../core/durations';
import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import { isSideIndex } from '../../core/sides';
import { isMatchDecided, isWonOnScore } from './decision';
import { isOnField, parseDrive } from './drive';
import { findPenaltyType, MAX_CARD_COUNT } from './penalties';
import { getElapsedAtReading } from './periodChanges';
import { getPeriodDurationMs, getStage } from './periods';
import { hasAddedTime, hasShotClock, type TimedPeriodsRules } from './rules';
import { validateSetScore } from './scoreForm';
import { findScoreType, isScoreAvailable } from './scoring';
import { canTakeAttempt } from './shootOut';
import { getSide, type TimedPeriodsState } from './state';
import { getActiveSuspensions, MAX_SUSPENSION_COUNT, MAX_SUSPENSION_MS } from './suspensions';
import { getRemainingTimeoutCount } from './timeouts';

/** The last part of a `timedPeriods.rejection` key, or null when the event is allowed. */
type Reason = string | null;

const createRejection = createLabelFactory('timedPeriods.rejection');

const SIDE_EVENT_TYPES: ReadonlySet<string> = new Set([
  'score',
  'foul',
  'timeout',
  'penalty',
  'suspension_end',
  'suspension_extend',
  'penalty_corner',
  'possession',
  'shoot_out',
  'drive_set',
  'conversion_miss',
]);

function isInRules(event: MatchEvent, rules: TimedPeriodsRules): boolean {
  switch (event.type) {
    case 'foul':
      return rules.countsFouls;
    case 'timeout':
      return rules.timeoutCount > 0;
    case 'penalty':
      return findPenaltyType(event, rules) !== undefined;
    case 'added_time':
      return hasAddedTime(rules);
    case 'penalty_corner':
      return rules.penaltyCornerMs > 0;
    case 'shot_clock_reset':
      return hasShotClock(rules) && (event.value ?? 0) > 0 && (event.value ?? 0) <= rules.shotClockMs;
    case 'shot_clock_hold':
    case 'shot_clock_resume':
      return hasShotClock(rules);
    case 'possession':
      return rules.possessionMarker !== 'none' || rules.downCount > 0;
    case 'shoot_out_timer':
      return rules.shootOutAttemptMs > 0;
    case 'play':
    case 'drive_set':
      return rules.downCount > 0;
    case 'play_clock':
      return rules.playClockMs > 0;
    default:
      return true;
  }
}

/** Scores and fouls are allowed after the horn, because the tap can be later than the play. */
function checkScoringOpen(state: TimedPeriodsState, rules: TimedPeriodsRules): Reason {
  if (isWonOnScore(state, rules)) return 'decided';
  return getStage(state.periodIndex, rules) === 'shootOut' ? 'inShootOut' : null;
}

function checkPeriodOpen(state: TimedPeriodsState, rules: TimedPeriodsRules): Reason {
  return checkScoringOpen(state, rules) ?? (state.isPeriodEnded ? 'periodEnded' : null);
}

function checkShootOutOpen(state: TimedPeriodsState, rules: TimedPeriodsRules): Reason {
  if (getStage(state.periodIndex, rules) !== 'shootOut') return 'noShootOut';
  return isWonOnScore(state, rules) ? 'decided' : null;
}

function checkScore(
  state: TimedPeriodsState,
  sideIndex: number,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): Reason {
  const scoreType = findScoreType(event, rules);
  if (!scoreType) return 'notInRules';
  return (
    checkScoringOpen(state, rules) ??
    (isScoreAvailable(state, sideIndex, scoreType, rules) ? null : 'noConversion')
  );
}

function checkPenalty(state: TimedPeriodsState, sideIndex: number, event: MatchEvent): Reason {
  const { yellowCardCount, redCardCount } = getSide(state, sideIndex);
  const isFull =
    yellowCardCount + redCardCount >= MAX_CARD_COUNT ||
    getActiveSuspensions(state, sideIndex, event.playedTimeMs).length >= MAX_SUSPENSION_COUNT;
  return isFull ? 'tooManyPenalties' : null;
}

function checkSuspension(state: TimedPeriodsState, sideIndex: number, event: MatchEvent): Reason {
  const suspension = getActiveSuspensions(state, sideIndex, event.playedTimeMs).find(
    ({ seq }) => seq === event.value,
  );
  if (!suspension) return 'noSuspension';
  return event.type === 'suspension_extend' && suspension.durationMs >= MAX_SUSPENSION_MS
    ? 'suspensionTooLong'
    : null;
}

function checkReading(state: TimedPeriodsState, readingMs: number, rules: TimedPeriodsRules): Reason {
  if (getStage(state.periodIndex, rules) === 'shootOut') return 'inShootOut';
  const elapsedMs = getElapsedAtReading(readingMs, state.periodIndex, rules);
  const maxElapsedMs = hasAddedTime(rules)
    ? Infinity
    : (getPeriodDurationMs(state.periodIndex, rules) ?? Infinity);
  return elapsedMs >= 0 && elapsedMs <= maxElapsedMs && readingMs <= DAY_MS ? null : 'readingOutOfRange';
}

function checkPlay(state: TimedPeriodsState, gainYards: number, rules: TimedPeriodsRules): Reason {
  if (state.possessionSideIndex === null) return 'noPossession';
  if (state.conversionSideIndex !== null) return 'conversionPending';
  return isOnField(state.drive.ballYards + gainYards, rules) ? null : 'offField';
}

function findReason(state: TimedPeriodsState, event: MatchEvent, rules: TimedPeriodsRules): Reason {
  const sideIndex = event.sideIndex ?? 0;
  switch (event.type) {
    case 'score':
      return checkScore(state, sideIndex, event, rules);
    case 'foul':
      return checkScoringOpen(state, rules);
    case 'timeout':
      return (
        checkPeriodOpen(state, rules) ??
        (getRemainingTimeoutCount(state, sideIndex, event.playedTimeMs, rules) > 0 ? null : 'noTimeouts')
      );
    case 'penalty':
      return checkPenalty(state, sideIndex, event);
    case 'suspension_end':
    case 'suspension_extend':
      return checkSuspension(state, sideIndex, event);
    case 'clock_stop':
      return null;
    case 'clock_adjust':
      return checkReading(state, event.value ?? -1, rules);
    case 'period_start':
      if (isMatchDecided(state, rules)) return 'decided';
      return state.isPeriodEnded ? null : 'periodNotEnded';
    case 'clock_start':
    case 'period_end':
    case 'added_time':
    case 'penalty_corner':
    case 'shot_clock_reset':
    case 'play_clock':
      return checkPeriodOpen(state, rules);
    case 'shot_clock_hold':
      return checkPeriodOpen(state, rules) ?? (state.shotClock.heldReadingMs === null ? null : 'noChange');
    case 'shot_clock_resume':
      return checkPeriodOpen(state, rules) ?? (state.shotClock.heldReadingMs === null ? 'noChange' : null);
    case 'break_end':
      return state.activeBreak === null ? 'noChange' : null;
    case 'possession':
      return checkScoringOpen(state, rules) ?? (state.possessionSideIndex === sideIndex ? 'noChange' : null);
    case 'shoot_out_timer':
      return checkShootOutOpen(state, rules);
    case 'shoot_out':
      return checkShootOutOpen(state, rules) ?? (canTakeAttempt(state, sideIndex) ? null : 'otherSideShoots');
    case 'play':
      return checkScoringOpen(state, rules) ?? checkPlay(state, event.value ?? 0, rules);
    case 'drive_set':
      return checkScoringOpen(state, rules) ?? (parseDrive(event, rules) ? null : 'offField');
    case 'conversion_miss':
      return (
        checkScoringOpen(state, rules) ?? (state.conversionSideIndex === sideIndex ? null : 'noConversion')
      );
    default:
      return 'notInRules';
  }
}

export function validateEvent(
  state: TimedPeriodsState,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): Label | null {
  if (event.type === 'set_score') return validateSetScore(event, rules);
  if (!isSideIndex(event.sideIndex) && SIDE_EVENT_TYPES.has(event.type)) return createRejection('noSide');
  const reason = isInRules(event, rules) ? findReason(state, event, rules) : 'notInRules';
  return reason === null ? null : createRejection(reason);
}
