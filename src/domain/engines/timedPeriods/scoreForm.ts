import { createRange, sumItems } from '../../core/arrays';
import type { MatchAction, MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { SIDE_INDEXES } from '../../core/sides';
import type { ScoreFormRow } from '../engine';
import { enterPeriod } from './periodChanges';
import { getPeriodLabel } from './periodLabels';
import { getLastPeriodIndex, getStage } from './periods';
import type { TimedPeriodsRules } from './rules';
import { getSide, type TimedPeriodsContext, type TimedPeriodsState } from './state';
import { getTimeoutAllowance } from './timeouts';

export const MAX_FORM_VALUE = 999;

/** The periods that the form offers: regulation, any already played, and one more overtime period. */
function getFormPeriodCount({ state, rules }: TimedPeriodsContext): number {
  const lastIndex = Math.min(getLastPeriodIndex(rules), Math.max(rules.periodCount, state.periodIndex));
  return getStage(lastIndex, rules) === 'shootOut' ? lastIndex : lastIndex + 1;
}

function createPerSideRow(id: string, label: Label, values: (number | null)[], max: number): ScoreFormRow {
  return { id, label, kind: 'perSide', min: 0, max, values };
}

/** The last period with a score becomes the current period. */
export function getScoreForm(context: TimedPeriodsContext): ScoreFormRow[] {
  const { state, rules } = context;
  const periodCount = getFormPeriodCount(context);
  const rows: ScoreFormRow[] = createRange(periodCount).map((periodIndex) => ({
    ...createPerSideRow(
      `period${periodIndex}`,
      periodCount === 1 ? { key: 'timedPeriods.form.score' } : getPeriodLabel(periodIndex, rules),
      state.sides.map((side) => side.periodScores[periodIndex] ?? null),
      MAX_FORM_VALUE,
    ),
    isOptional: true,
  }));
  if (rules.countsFouls) {
    const foulCounts = state.sides.map((side) => side.foulCount);
    rows.push(createPerSideRow('fouls', { key: 'timedPeriods.form.fouls' }, foulCounts, MAX_FORM_VALUE));
  }
  if (rules.timeoutCount > 0) {
    const timeoutCounts = state.sides.map((side) => side.timeoutCount);
    const max = Math.max(rules.timeoutCount, rules.secondHalfTimeoutCount, rules.overtimeTimeoutCount);
    rows.push(createPerSideRow('timeouts', { key: 'timedPeriods.form.timeouts' }, timeoutCounts, max));
  }
  return rows;
}

function readValue(action: MatchAction, rowId: string, sideIndex: number): number | null {
  const values = action.detail?.[rowId];
  return Array.isArray(values) ? (values[sideIndex] ?? null) : null;
}

/** The index of the last period for which `action` has a score, or -1. */
function findLastScoredPeriod(action: MatchAction, rules: TimedPeriodsRules): number {
  return createRange(getLastPeriodIndex(rules) + 1).findLastIndex(
    (periodIndex) =>
      getStage(periodIndex, rules) !== 'shootOut' &&
      SIDE_INDEXES.some((sideIndex) => readValue(action, `period${periodIndex}`, sideIndex) !== null),
  );
}

export function validateSetScore(action: MatchAction, rules: TimedPeriodsRules): Label | null {
  const periodIndex = findLastScoredPeriod(action, rules);
  if (periodIndex === -1) return { key: 'timedPeriods.rejection.noScoreEntered' };
  const allowance = getTimeoutAllowance(periodIndex, rules);
  const hasTooMany = SIDE_INDEXES.some(
    (sideIndex) => (readValue(action, 'timeouts', sideIndex) ?? 0) > allowance,
  );
  return hasTooMany ? { key: 'timedPeriods.rejection.tooManyTimeouts', params: { limit: allowance } } : null;
}

export function applySetScore(
  state: TimedPeriodsState,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const periodIndex = findLastScoredPeriod(event, rules);
  const isSamePeriod = periodIndex === getSide(state, 0).periodScores.length - 1;
  const current = isSamePeriod ? state : enterPeriod(state, periodIndex, event.playedTimeMs, rules);
  const sides = current.sides.map((side, sideIndex) => {
    const periodScores = side.periodScores.map(
      (_, index) => readValue(event, `period${index}`, sideIndex) ?? 0,
    );
    const timeoutCount = readValue(event, 'timeouts', sideIndex) ?? side.timeoutCount;
    return {
      ...side,
      periodScores,
      score: sumItems(periodScores),
      foulCount: readValue(event, 'fouls', sideIndex) ?? side.foulCount,
      timeoutCount,
      halfTimeoutCount:
        periodIndex < rules.periodCount / 2 ? timeoutCount : Math.min(side.halfTimeoutCount, timeoutCount),
      finalTimeoutCount: Math.min(side.finalTimeoutCount, timeoutCount),
    };
  });
  return { ...current, sides };
}
