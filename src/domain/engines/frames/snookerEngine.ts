import * as z from 'zod';
import { createRange } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { getLeaderIndex, twoSidedIndexSchema } from '../../core/sides';
import type { Engine, MatchResult, PeriodResult, Transition } from '../engine';
import { setScoreActionSchema } from '../scoreFormRows';
import { createFramesLabel } from './framesLabel';
import { getPointsRunningScore } from './scorecard';
import { applySnookerEvent, getSnookerForm, validateSnookerEvent } from './snookerEvents';
import { describeSnookerEvent, getSnookerCorrectionChoices } from './snookerLabels';
import {
  BLACK_VALUE,
  createSnookerState,
  getFrameIndex,
  isMatchWon,
  snookerRulesSchema,
  type SnookerRules,
  type SnookerState,
} from './snookerState';

const CENTURY_POINTS = 100;

/** One column for each frame up to the current one. A frame that Set Score skipped has no points. */
function getFrameColumns(state: SnookerState, rules: SnookerRules): PeriodResult[] {
  const currentIndex = getFrameIndex(state, rules);
  return createRange(currentIndex + 1).map((frameIndex) => {
    const frame =
      frameIndex === currentIndex
        ? state.frame
        : state.completedFrames.find((completed) => completed.frameIndex === frameIndex);
    return {
      label: createFramesLabel('period.number', { number: frameIndex + 1 }),
      scores: frame?.points ?? [null, null],
    };
  });
}

function getMatchResult(state: SnookerState, rules: SnookerRules): MatchResult {
  const { framesWon, highestBreaks } = state;
  const highestBreak = Math.max(...highestBreaks);
  const note = createFramesLabel(
    'snooker.highestBreak',
    { points: highestBreak },
    highestBreaks.indexOf(highestBreak),
  );
  return {
    scores: framesWon,
    scoreTexts: framesWon.map(String),
    periods: getFrameColumns(state, rules),
    isDecided: isMatchWon(state, rules),
    leaderSideIndex: getLeaderIndex(framesWon),
    note: highestBreak > 0 ? note : undefined,
  };
}

function getPlayerTallies(
  { type, value = 0 }: MatchEvent,
  _rules: SnookerRules,
  { before }: Transition<SnookerState>,
): Record<string, number> {
  if (type === 'foul') return { fouls: 1 };
  const { breakPoints } = before.frame;
  const completesCentury = breakPoints < CENTURY_POINTS && breakPoints + value >= CENTURY_POINTS;
  return { points: value, pots: 1, centuries: Number(completesCentury) };
}

export const snookerEngine: Engine<SnookerRules, SnookerState> = {
  id: 'frames',
  rulesSchema: snookerRulesSchema,
  actionSchema: z.discriminatedUnion('type', [
    setScoreActionSchema,
    z.object({ type: z.literal(['play_again', 'balls_replaced', 'red_removed']) }),
    z.object({
      type: z.literal(['turn_end', 'first_side', 'frame_conceded']),
      sideIndex: twoSidedIndexSchema,
    }),
    z.object({
      type: z.literal(['score', 'foul']),
      sideIndex: twoSidedIndexSchema,
      value: z.int().min(1).max(BLACK_VALUE),
    }),
  ]),

  createInitialState: createSnookerState,
  validateEvent: validateSnookerEvent,
  applyEvent: applySnookerEvent,

  getMatchResult,
  getRunningScore: (state) => getPointsRunningScore(state.frame),
  getClosingScore: ({ before, after }) =>
    after.completedFrames[before.completedFrames.length]?.points ?? null,
  getPeriodLabel: (periodIndex) => createFramesLabel('period.frame', { number: periodIndex + 1 }),
  getEventLabel: describeSnookerEvent,
  getRulesSummary: (rules) => [
    createFramesLabel('summary.bestOf', { count: 2 * rules.framesToWin - 1 }),
    createFramesLabel('summary.reds', { count: rules.redCount }),
  ],
  getCorrectionChoices: getSnookerCorrectionChoices,
  getScoreForm: ({ state, rules }) => getSnookerForm(state, rules),
  getPeriodIndex: getFrameIndex,

  getPlayerCredit: ({ type, sideIndex = 0 }) =>
    type === 'score' || type === 'foul'
      ? {
          sideIndex,
          prompt: createFramesLabel(type === 'foul' ? 'credit.foul' : 'credit.pot'),
          suggestsPreviousPlayer: true,
        }
      : null,
  getPlayerTallies,
};
