import * as z from 'zod';
import { HOUR_MS, SECOND_MS } from '../../core/durations';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { CLOCK_ACTION_SCHEMAS, getPeriodExpiry } from '../clockEvents';
import type { Engine, Transition } from '../engine';
import { getFormValue, setScoreActionSchema } from '../scoreFormRows';
import { createIntervalClock, getIntervalSignals, getNextIntervalClock } from './intervalClock';
import { intervalRulesSchema, type IntervalRules } from './intervalRules';
import {
  applyIntervalEvent,
  createIntervalLabel,
  createIntervalState,
  getCompletedRoundCount,
  getIntervalForm,
  isTimeUp,
  validateIntervalEvent,
  type IntervalState,
} from './intervalState';

function getPhaseEndTitle(transition?: Transition<IntervalState>): Label {
  if (!transition) return createIntervalLabel('event.phaseEnd');
  const { before, after } = transition;
  if (isTimeUp(after)) return createIntervalLabel('event.timeUp');
  return before.phase === 'round'
    ? createIntervalLabel('event.roundEnd', { roundNumber: before.roundIndex + 1 })
    : createIntervalLabel('event.roundStart', { roundNumber: after.roundIndex + 1 });
}

function getEventTitle(event: MatchEvent, transition?: Transition<IntervalState>): Label {
  switch (event.type) {
    case 'period_end':
      return getPhaseEndTitle(transition);
    case 'time_added':
      return createIntervalLabel('event.timeAdded', { time: { durationMs: event.value ?? 0 } });
    case 'set_score':
      return createIntervalLabel('event.roundSet', { roundNumber: getFormValue(event, 'round') });
    default:
      return createIntervalLabel('event.reset');
  }
}

function getRulesSummary(rules: IntervalRules): Label[] {
  const length = { roundCount: rules.roundCount, time: { durationMs: rules.durationMs } };
  const summary = [createIntervalLabel(rules.roundCount > 1 ? 'summary.rounds' : 'summary.length', length)];
  if (rules.roundCount > 1 && rules.restMs > 0) {
    summary.push(createIntervalLabel('summary.rest', { time: { durationMs: rules.restMs } }));
  }
  if (rules.warningMs > 0) {
    summary.push(createIntervalLabel('summary.warning', { time: { durationMs: rules.warningMs } }));
  }
  return summary;
}

function getResultNote(state: IntervalState, rules: IntervalRules): Label {
  if (rules.roundCount === 1) return createIntervalLabel(isTimeUp(state) ? 'note.timeUp' : 'note.timeLeft');
  const params = { completedCount: getCompletedRoundCount(state), roundCount: rules.roundCount };
  return createIntervalLabel('note.rounds', params);
}

export const intervalTimerEngine: Engine<IntervalRules, IntervalState> = {
  id: 'intervalTimer',
  rulesSchema: intervalRulesSchema,
  actionSchema: z.discriminatedUnion('type', [
    ...CLOCK_ACTION_SCHEMAS,
    setScoreActionSchema,
    z.object({ type: z.literal(['period_end', 'reset']) }),
    z.object({ type: z.literal('time_added'), value: z.int().min(SECOND_MS).max(HOUR_MS) }),
  ]),

  createInitialState: createIntervalState,
  validateEvent: validateIntervalEvent,
  applyEvent: applyIntervalEvent,

  getMatchResult: (state, rules) => ({
    scores: [],
    scoreTexts: [],
    periods: [],
    isDecided: isTimeUp(state),
    leaderSideIndex: null,
    note: getResultNote(state, rules),
  }),
  getRunningScore: () => ({ scoreTexts: [], lead: null }),
  getPeriodLabel: (periodIndex, rules) =>
    createIntervalLabel(rules.roundCount > 1 ? 'period.round' : 'period.countdown', {
      roundNumber: periodIndex + 1,
    }),
  getEventLabel: (event, _rules, transition) => ({
    category: 'clock',
    title: getEventTitle(event, transition),
  }),
  getRulesSummary,
  getCorrectionChoices: () => [],
  getScoreForm: ({ state, rules }) => (rules.roundCount > 1 ? getIntervalForm(state, rules) : []),

  createClock: createIntervalClock,
  getNextClockState: getNextIntervalClock,
  getExpiryEvent: ({ clock }, nowMs) => getPeriodExpiry(clock, nowMs),
  getSignalTimes: getIntervalSignals,
};
