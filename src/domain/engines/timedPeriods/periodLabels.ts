import type { Label } from '../../core/label';
import { getStage } from './periods';
import type { TimedPeriodsRules } from './rules';

const REGULATION_KINDS: Record<number, string> = { 2: 'half', 3: 'third', 4: 'quarter' };

/** The part of a translation key that names this kind of period. */
export function getPeriodKind(periodIndex: number, rules: TimedPeriodsRules): string {
  const stage = getStage(periodIndex, rules);
  if (stage === 'regulation') return REGULATION_KINDS[rules.periodCount] ?? 'period';
  return stage === 'overtime' && rules.overtimePeriodCount === 2 ? 'extraTime' : stage;
}

/** 1-based, and counted from 1 again in overtime. */
export function getPeriodNumber(periodIndex: number, rules: TimedPeriodsRules): number {
  return periodIndex < rules.periodCount ? periodIndex + 1 : periodIndex + 1 - rules.periodCount;
}

function createPeriodLabel(form: 'full' | 'short', periodIndex: number, rules: TimedPeriodsRules): Label {
  return {
    key: `timedPeriods.period.${getPeriodKind(periodIndex, rules)}.${form}`,
    params: { number: getPeriodNumber(periodIndex, rules) },
  };
}

/** "Quarter 3". */
export function getPeriodLabel(periodIndex: number, rules: TimedPeriodsRules): Label {
  return createPeriodLabel('full', periodIndex, rules);
}

/** "Q3". */
export function getShortPeriodLabel(periodIndex: number, rules: TimedPeriodsRules): Label {
  return createPeriodLabel('short', periodIndex, rules);
}
