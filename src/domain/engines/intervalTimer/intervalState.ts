import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import type { ScoreFormRow } from '../engine';
import { areFormValuesValid, getFormValue } from '../scoreFormRows';
import type { IntervalRules } from './intervalRules';

export const createIntervalLabel = createLabelFactory('intervalTimer');

export type IntervalPhase = 'preparation' | 'round' | 'rest' | 'overrun' | 'finished';

export interface IntervalState {
  phase: IntervalPhase;
  /** A rest belongs to the round before it. */
  roundIndex: number;
}

export function createIntervalState(rules: IntervalRules): IntervalState {
  return { phase: rules.preparationMs > 0 ? 'preparation' : 'round', roundIndex: 0 };
}

export function isTimeUp(state: IntervalState): boolean {
  return state.phase === 'overrun' || state.phase === 'finished';
}

export function getCompletedRoundCount(state: IntervalState): number {
  return state.phase === 'preparation' || state.phase === 'round' ? state.roundIndex : state.roundIndex + 1;
}

/** The reading at which the current phase warns, or 0. Only a round that is longer than the warning has one. */
export function getWarningMs(state: IntervalState, rules: IntervalRules): number {
  return state.phase === 'round' && rules.warningMs < rules.durationMs ? rules.warningMs : 0;
}

export function getIntervalForm(state: IntervalState, rules: IntervalRules): ScoreFormRow[] {
  const label = createIntervalLabel('form.round');
  return [
    { id: 'round', label, kind: 'number', min: 1, max: rules.roundCount, values: [state.roundIndex + 1] },
  ];
}

function advancePhase(state: IntervalState, rules: IntervalRules): IntervalState {
  const { phase, roundIndex } = state;
  if (isTimeUp(state)) return state;
  if (phase === 'preparation') return { phase: 'round', roundIndex };
  if (roundIndex + 1 >= rules.roundCount)
    return { phase: rules.allowsOverrun ? 'overrun' : 'finished', roundIndex };
  if (phase === 'round' && rules.restMs > 0) return { phase: 'rest', roundIndex };
  return { phase: 'round', roundIndex: roundIndex + 1 };
}

export function validateIntervalEvent(
  state: IntervalState,
  event: MatchEvent,
  rules: IntervalRules,
): Label | null {
  const isRefusedAtZero =
    (event.type === 'period_end' && isTimeUp(state)) ||
    (event.type === 'clock_start' && state.phase === 'finished');
  if (isRefusedAtZero) return createIntervalLabel('rejection.timeUp');
  return event.type === 'set_score' && !areFormValuesValid(event, getIntervalForm(state, rules))
    ? createIntervalLabel('rejection.unknownRound', { roundCount: rules.roundCount })
    : null;
}

export function applyIntervalEvent(
  state: IntervalState,
  event: MatchEvent,
  rules: IntervalRules,
): IntervalState {
  switch (event.type) {
    case 'period_end':
      return advancePhase(state, rules);
    case 'time_added':
    case 'clock_adjust':
      return isTimeUp(state) && event.value !== 0 ? { ...state, phase: 'round' } : state;
    case 'set_score':
      return { phase: 'round', roundIndex: getFormValue(event, 'round') - 1 };
    case 'reset':
      return createIntervalState(rules);
    default:
      return state;
  }
}
