import * as z from 'zod';
import { createRange, getItem } from '../../core/arrays';
import { createClock, stopClock } from '../../core/clock';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { getLeaderIndex, twoSidedIndexSchema } from '../../core/sides';
import { applyClockEvent, CLOCK_ACTION_SCHEMAS, getPeriodExpiry } from '../clockEvents';
import type { Engine, EventDescription, ScoreFormRow } from '../engine';
import { createDurationRule, createIntegerRule } from '../ruleFields';
import { areFormValuesValid, getFormPair, getFormValue, setScoreActionSchema } from '../scoreFormRows';
import { createFramesLabel } from './framesLabel';
import {
  addRound,
  createFormRow,
  createScorecard,
  getGainedPoints,
  getPointsRunningScore,
  getScorecardResult,
  hasReachedTarget,
  type Scorecard,
} from './scorecard';

const MAX_BOULE_COUNT = 8;

const petanqueRulesSchema = z.object({
  targetPoints: createIntegerRule({ min: 1, max: 99 }),
  bouleCount: createIntegerRule({ min: 1, max: MAX_BOULE_COUNT }),
  timeLimitMs: createDurationRule({ min: SECOND_MS, max: 99 * MINUTE_MS, canBeOff: true }),
  /** Ends played after the one that is in progress when time runs out. */
  extraEndCount: createIntegerRule({ min: 0, max: 3, dependsOn: 'timeLimitMs' }),
});

export type PetanqueRules = z.infer<typeof petanqueRulesSchema>;

export interface PetanqueState extends Scorecard {
  /** The side that throws the jack. */
  firstSideIndex: number;
  /** Null until time runs out. At 0, a level game goes on until a side scores. */
  remainingEndCount: number | null;
}

function isDecided(state: PetanqueState, rules: PetanqueRules): boolean {
  const isWonOnTime = state.remainingEndCount === 0 && getLeaderIndex(state.points) !== null;
  return isWonOnTime || hasReachedTarget(state, rules.targetPoints);
}

function getForm(state: PetanqueState, rules: PetanqueRules): ScoreFormRow[] {
  return [
    createFormRow('points', 'perSide', rules.targetPoints - 1, state.points),
    createFormRow('firstSide', 'side', 1, [state.firstSideIndex]),
  ];
}

function validateEvent(state: PetanqueState, event: MatchEvent, rules: PetanqueRules): Label | null {
  if (event.type === 'set_score') {
    return areFormValuesValid(event, getForm(state, rules))
      ? null
      : createFramesLabel('rejection.invalidForm');
  }
  if (event.type === 'clock_stop' || event.type === 'clock_adjust') return null;
  if (isDecided(state, rules)) return createFramesLabel('rejection.matchOver');
  if (event.type === 'score' && (event.value ?? 0) > rules.bouleCount) {
    return createFramesLabel('rejection.tooManyPoints', { max: rules.bouleCount });
  }
  const needsTime = event.type === 'clock_start' || event.type === 'period_end';
  const hasTime = rules.timeLimitMs > 0 && state.remainingEndCount === null;
  return needsTime && !hasTime ? createFramesLabel('rejection.timeUp') : null;
}

/** Points beyond `targetPoints` are not counted. */
function completeEnd(
  state: PetanqueState,
  rules: PetanqueRules,
  sideIndex: number,
  value: number,
): PetanqueState {
  const countedValue = Math.min(value, rules.targetPoints - getItem(state.points, sideIndex));
  return {
    ...addRound(state, sideIndex, countedValue),
    firstSideIndex: sideIndex,
    remainingEndCount: state.remainingEndCount === null ? null : Math.max(0, state.remainingEndCount - 1),
  };
}

function applyEvent(state: PetanqueState, event: MatchEvent, rules: PetanqueRules): PetanqueState {
  switch (event.type) {
    case 'score':
      return completeEnd(state, rules, event.sideIndex ?? 0, event.value ?? 0);
    case 'void_end':
      return completeEnd(state, rules, state.firstSideIndex, 0);
    case 'first_side':
      return { ...state, firstSideIndex: event.sideIndex ?? 0 };
    case 'period_end':
      return { ...state, remainingEndCount: 1 + rules.extraEndCount };
    case 'clock_adjust':
      return event.value === 0 ? state : { ...state, remainingEndCount: null };
    case 'set_score':
      return {
        ...state,
        points: getFormPair(event, 'points'),
        firstSideIndex: getFormValue(event, 'firstSide'),
      };
    default:
      return state;
  }
}

function getEventLabel({ type, value = 0, sideIndex }: MatchEvent): EventDescription {
  switch (type) {
    case 'score':
      return { category: 'score', title: createFramesLabel('event.points', { value }, sideIndex) };
    case 'void_end':
      return { category: 'score', title: createFramesLabel('petanque.voidEnd') };
    case 'first_side':
      return { category: 'other', title: createFramesLabel('event.throwsJack', undefined, sideIndex) };
    case 'period_end':
      return { category: 'clock', title: createFramesLabel('event.timeUp') };
    default:
      return { category: 'other', title: createFramesLabel('event.setScore') };
  }
}

export const petanqueEngine: Engine<PetanqueRules, PetanqueState> = {
  id: 'frames',
  rulesSchema: petanqueRulesSchema,
  actionSchema: z.discriminatedUnion('type', [
    ...CLOCK_ACTION_SCHEMAS,
    setScoreActionSchema,
    z.object({ type: z.literal(['void_end', 'period_end']) }),
    z.object({ type: z.literal('first_side'), sideIndex: twoSidedIndexSchema }),
    z.object({
      type: z.literal('score'),
      sideIndex: twoSidedIndexSchema,
      value: z.int().min(1).max(MAX_BOULE_COUNT),
    }),
  ]),

  createInitialState: () => ({ ...createScorecard(), firstSideIndex: 0, remainingEndCount: null }),
  validateEvent,
  applyEvent,

  getMatchResult: (state, rules) => getScorecardResult(state, isDecided(state, rules)),
  getRunningScore: getPointsRunningScore,
  getPeriodLabel: (periodIndex) => createFramesLabel('period.end', { number: periodIndex + 1 }),
  getEventLabel,
  getRulesSummary: (rules) => [
    createFramesLabel('summary.target', { points: rules.targetPoints }),
    createFramesLabel('summary.boules', { count: rules.bouleCount }),
    ...(rules.timeLimitMs > 0
      ? [createFramesLabel('summary.timeLimit', { time: { durationMs: rules.timeLimitMs } })]
      : []),
  ],
  getCorrectionChoices: (rules) => [
    ...createRange(rules.bouleCount).map((index) => ({
      category: 'score' as const,
      label: createFramesLabel('points', { value: index + 1 }),
      action: { type: 'score', value: index + 1 },
      needsSide: true,
    })),
    {
      category: 'score',
      label: createFramesLabel('petanque.voidEnd'),
      action: { type: 'void_end' },
      needsSide: false,
    },
  ],
  getScoreForm: ({ state, rules }) => getForm(state, rules),

  createClock: (rules) => (rules.timeLimitMs > 0 ? createClock('down', rules.timeLimitMs) : null),
  getPeriodIndex: (state) => state.roundCount,
  getNextClockState: (clock, event, rules, { after }) => {
    const nextClock = applyClockEvent(clock, event);
    return isDecided(after, rules) ? stopClock(nextClock, event.wallTime) : nextClock;
  },
  getExpiryEvent: ({ clock }, nowMs) => getPeriodExpiry(clock, nowMs),

  getPlayerCredit: ({ type, sideIndex = 0 }) =>
    type === 'score' ? { sideIndex, prompt: createFramesLabel('credit.end') } : null,
  getPlayerTallies: (event, _rules, { before, after }) => ({
    points: getGainedPoints(before, after, event.sideIndex ?? 0),
    endsWon: 1,
  }),
};
