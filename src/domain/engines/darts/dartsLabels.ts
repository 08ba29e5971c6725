import { getItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { CorrectionChoice, EventDescription, Transition } from '../engine';
import { getDartLabel, MAX_DART_POINTS, MAX_VISIT_TOTAL, RINGS } from './dartboard';
import { readDart } from './dartsActions';
import { hasSets, type DartsRules } from './dartsRules';
import { getVisitAfterEvent } from './dartsScoring';
import { needsDoubleIn, type DartsState } from './dartsState';

export function getPeriodLabel(periodIndex: number, rules: DartsRules): Label {
  return {
    key: hasSets(rules) ? 'darts.period.set' : 'darts.period.leg',
    params: { number: periodIndex + 1 },
  };
}

function getThrowCaption(
  event: MatchEvent,
  rules: DartsRules,
  { before, after }: Transition<DartsState>,
): Label {
  const sideIndex = before.throwerIndex;
  const { remaining, setCount } = getItem(after.players, sideIndex);
  const visit = getVisitAfterEvent(before, event, rules);
  if (visit.outcome === 'checkout') {
    const winsSet = setCount > getItem(before.players, sideIndex).setCount;
    const prize = after.winnerIndex !== null ? 'match' : winsSet ? 'set' : 'leg';
    return { key: `darts.caption.${prize}`, params: { points: visit.points }, sideIndex };
  }
  if (visit.outcome === 'bust') return { key: 'darts.caption.bust', params: { remaining } };
  if (needsDoubleIn(before, rules) && visit.points === 0) return { key: 'darts.caption.needsDouble' };
  const endsVisitOfDarts = visit.outcome === 'scored' && visit.darts.length > 0;
  return {
    key: endsVisitOfDarts ? 'darts.caption.visit' : 'darts.caption.remaining',
    params: { points: visit.points, remaining },
  };
}

/** `sideIndex` is undefined for an added throw that no longer counts. */
function getThrowTitle(event: MatchEvent, sideIndex: number | undefined): Label {
  const dart = readDart(event);
  const total = {
    key: event.type === 'bust' ? 'darts.correction.bust' : 'darts.event.total',
    params: { total: event.value ?? 0 },
  };
  const score = dart ? getDartLabel(dart) : total;
  return sideIndex === undefined ? score : { key: 'darts.event.score', params: { score }, sideIndex };
}

export function getEventLabel(
  event: MatchEvent,
  rules: DartsRules,
  transition?: Transition<DartsState>,
): EventDescription {
  switch (event.type) {
    case 'score':
    case 'bust':
      return {
        category: 'score',
        title: getThrowTitle(event, transition?.before.throwerIndex ?? event.sideIndex),
        caption: transition && getThrowCaption(event, rules, transition),
      };
    case 'first_thrower':
      return { category: 'other', title: { key: 'darts.event.firstThrower', sideIndex: event.sideIndex } };
    default:
      return { category: 'other', title: { key: 'darts.event.setScore' } };
  }
}

export function getCorrectionChoices(): CorrectionChoice[] {
  const createChoice = (
    name: string,
    action: CorrectionChoice['action'],
    maxValue?: number,
  ): CorrectionChoice => ({
    category: 'score',
    label: { key: `darts.correction.${name}` },
    action,
    needsSide: false,
    valueRange: maxValue === undefined ? undefined : { min: 0, max: maxValue },
  });
  return [
    createChoice('visit', { type: 'score', value: 0 }, MAX_VISIT_TOTAL),
    ...RINGS.map((ring) =>
      createChoice(ring, { type: 'score', value: 0, detail: { ring } }, MAX_DART_POINTS),
    ),
    createChoice('bust', { type: 'bust' }),
  ];
}
