import { createRange, sumItems } from '../../core/arrays';
import { hasGameClock, type TimedPeriodsRules } from './rules';
import type { TimedPeriodsState } from './state';

/** Bounds an overtime that repeats until a side leads. */
const MAX_OVERTIME_ROUND_COUNT = 20;

type Stage = 'regulation' | 'overtime' | 'twoGoalLead' | 'shootOut';

/** The most periods that regulation and overtime can have together. */
function getTimedPeriodCount(rules: TimedPeriodsRules): number {
  if (!rules.hasOvertime) return rules.periodCount;
  return (
    rules.periodCount + rules.overtimePeriodCount * (rules.overtimeRoundLimit || MAX_OVERTIME_ROUND_COUNT)
  );
}

/** The index of the last period that a match can reach. A tie-break is a period of its own. */
export function getLastPeriodIndex(rules: TimedPeriodsRules): number {
  return getTimedPeriodCount(rules) - (rules.tieBreak === 'draw' ? 1 : 0);
}

export function getStage(periodIndex: number, rules: TimedPeriodsRules): Stage {
  if (periodIndex < rules.periodCount) return 'regulation';
  return periodIndex < getTimedPeriodCount(rules) || rules.tieBreak === 'draw' ? 'overtime' : rules.tieBreak;
}

/** Null for an untimed period. */
export function getPeriodDurationMs(periodIndex: number, rules: TimedPeriodsRules): number | null {
  if (!hasGameClock(rules)) return null;
  const stage = getStage(periodIndex, rules);
  if (stage === 'regulation') return rules.periodDurationMs;
  return stage === 'overtime' && rules.overtimeDurationMs > 0 ? rules.overtimeDurationMs : null;
}

/** The reading at which a count-up clock starts the period. */
export function getReadingOffsetMs(periodIndex: number, rules: TimedPeriodsRules): number {
  if (!rules.countsUp || !rules.continuesReading) return 0;
  return sumItems(createRange(periodIndex).map((index) => getPeriodDurationMs(index, rules) ?? 0));
}

/** 0 in the first half; 1 in the second half and after it. */
export function getHalfIndex(periodIndex: number, rules: TimedPeriodsRules): number {
  return periodIndex < rules.periodCount / 2 ? 0 : 1;
}

export function isBeforeHalfTime(periodIndex: number, rules: TimedPeriodsRules): boolean {
  return periodIndex + 1 === rules.periodCount / 2;
}

/** True when a side that leads at the end of the period wins. */
export function isDecidingPeriod(periodIndex: number, rules: TimedPeriodsRules): boolean {
  const overtimeNumber = periodIndex + 1 - rules.periodCount;
  if (overtimeNumber <= 0) return overtimeNumber === 0;
  return getStage(periodIndex, rules) !== 'overtime' || overtimeNumber % rules.overtimePeriodCount === 0;
}

/** True when the sides change ends after the period. */
export function isEndsChangeAfter(periodIndex: number, rules: TimedPeriodsRules): boolean {
  if (rules.endsChange === 'never' || getStage(periodIndex + 1, rules) === 'shootOut') return false;
  if (rules.endsChange === 'everyPeriod') return true;
  const isBetweenOvertimeHalves = periodIndex >= rules.periodCount && !isDecidingPeriod(periodIndex, rules);
  return isBeforeHalfTime(periodIndex, rules) || isBetweenOvertimeHalves;
}

/** True when at most `windowMs` remains of the last period of regulation, or of an overtime period. */
export function isInFinalWindow(
  state: TimedPeriodsState,
  playedTimeMs: number,
  windowMs: number,
  rules: TimedPeriodsRules,
): boolean {
  if (windowMs === 0 || state.periodIndex < rules.periodCount - 1) return false;
  const durationMs = getPeriodDurationMs(state.periodIndex, rules);
  return durationMs !== null && durationMs - (playedTimeMs - state.periodStartPlayedTimeMs) <= windowMs;
}
