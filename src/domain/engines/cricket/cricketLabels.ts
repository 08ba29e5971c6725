import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { CorrectionChoice, EventDescription, Transition } from '../engine';
import { createPenaltyAction } from './cricketActions';
import { getInningsSummary, getResultSummary } from './cricketFigures';
import type { CricketRules } from './cricketRules';
import { getCurrentInnings, isInningsComplete, isSuperOver, type CricketState } from './cricketState';
import {
  createDeliveryAction,
  DISMISSALS,
  getCallRuns,
  isBowlerDismissal,
  isDeliveryAction,
  MAX_DELIVERY_RUNS,
  readDelivery,
  type Delivery,
} from './delivery';

export function getPeriodLabel(inningsIndex: number): Label {
  if (!isSuperOver(inningsIndex))
    return { key: inningsIndex === 0 ? 'cricket.period.first' : 'cricket.period.second' };
  const number = Math.floor(inningsIndex / 2);
  return number === 1
    ? { key: 'cricket.period.superOver' }
    : { key: 'cricket.period.laterSuperOver', params: { number } };
}

/** The translation key suffix for how the runs of a delivery were scored. */
function getRunsKind({ call, byeKind }: Delivery): string {
  if (call === 'noBall' && byeKind) return byeKind === 'bye' ? 'noBallBye' : 'noBallLegBye';
  return call ?? byeKind ?? 'bat';
}

/** "Dot ball", "4 runs", "Wide +2", "Caught" or "Run out, 1 run". */
export function getDeliveryLabel(delivery: Delivery): Label {
  const { runs, call, dismissal } = delivery;
  const runsLabel =
    runs === 0
      ? { key: `cricket.delivery.withoutRuns.${call ?? 'bat'}` }
      : { key: `cricket.delivery.${getRunsKind(delivery)}`, params: { count: runs } };
  if (!dismissal) return runsLabel;
  const dismissalLabel = { key: `cricket.dismissal.${dismissal}` };
  if (runs === 0 && !call) return dismissalLabel;
  return { key: 'cricket.delivery.dismissal', params: { dismissal: dismissalLabel, runs: runsLabel } };
}

function getCaption({ after }: Transition<CricketState>, rules: CricketRules): Label {
  const innings = getCurrentInnings(after);
  const summary = getInningsSummary(innings, rules);
  if (isInningsComplete(after, rules)) {
    return getResultSummary(after, rules) ?? { key: 'cricket.caption.inningsComplete', params: { summary } };
  }
  return innings.isFreeHit ? { key: 'cricket.caption.freeHit', params: { summary } } : summary;
}

export function getEventLabel(
  event: MatchEvent,
  rules: CricketRules,
  transition?: Transition<CricketState>,
): EventDescription {
  const { sideIndex } = event;
  const caption = transition && getCaption(transition, rules);
  if (isDeliveryAction(event))
    return { category: 'score', title: getDeliveryLabel(readDelivery(event, rules)), caption };
  switch (event.type) {
    case 'score':
      return {
        category: 'score',
        title: { key: 'cricket.event.penalty', params: { value: event.value ?? 0 }, sideIndex },
        caption,
      };
    case 'retired_out':
      return { category: 'score', title: { key: 'cricket.event.retiredOut' }, caption };
    case 'retired_not_out':
      return { category: 'score', title: { key: 'cricket.event.retiredNotOut' }, caption };
    case 'bat_first':
      return { category: 'other', title: { key: 'cricket.event.batFirst', sideIndex } };
    case 'bowler':
      return { category: 'other', title: { key: 'cricket.event.bowler' } };
    case 'period_start':
      return { category: 'other', title: { key: 'cricket.event.inningsStart' } };
    case 'period_end':
      return { category: 'other', title: { key: 'cricket.event.inningsEnd' }, caption };
    default:
      return { category: 'other', title: { key: 'cricket.event.setScore' }, caption };
  }
}

const CORRECTABLE_DELIVERIES: Delivery[] = [
  { runs: 0 },
  { runs: 0, call: 'wide' },
  { runs: 0, call: 'noBall' },
  { runs: 1, byeKind: 'bye' },
  { runs: 1, byeKind: 'legBye' },
  { runs: 1, call: 'noBall', byeKind: 'bye' },
  { runs: 1, call: 'noBall', byeKind: 'legBye' },
  ...DISMISSALS.map((dismissal) => ({ runs: 0, dismissal })),
];

function createDeliveryChoice(delivery: Delivery, rules: CricketRules): CorrectionChoice {
  const { dismissal, call, runs } = delivery;
  const { type, value, detail } = createDeliveryAction(0, delivery, rules);
  const label = {
    key: dismissal ? `cricket.dismissal.${dismissal}` : `cricket.correction.${getRunsKind(delivery)}`,
  };
  if (dismissal && isBowlerDismissal(dismissal)) {
    return { category: 'score', label, action: { type, value, detail }, needsSide: false };
  }
  const callRuns = getCallRuns(call, rules);
  const valueRange = { min: callRuns + runs, max: callRuns + MAX_DELIVERY_RUNS };
  return { category: 'score', label, action: { type: 'score', value, detail }, needsSide: false, valueRange };
}

export function getCorrectionChoices(rules: CricketRules): CorrectionChoice[] {
  const { type, value, detail } = createPenaltyAction(0);
  return [
    ...CORRECTABLE_DELIVERIES.map((delivery) => createDeliveryChoice(delivery, rules)),
    {
      category: 'score',
      label: { key: 'cricket.event.retiredOut' },
      action: { type: 'retired_out' },
      needsSide: false,
    },
    {
      category: 'score',
      label: { key: 'cricket.event.retiredNotOut' },
      action: { type: 'retired_not_out' },
      needsSide: false,
    },
    {
      category: 'score',
      label: { key: 'cricket.correction.penalty' },
      action: { type, value, detail },
      needsSide: true,
    },
  ];
}
