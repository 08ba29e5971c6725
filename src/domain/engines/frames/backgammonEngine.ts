import * as z from 'zod';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { twoSidedIndexSchema } from '../../core/sides';
import type { Engine, EventDescription, Transition } from '../engine';
import { setScoreActionSchema } from '../scoreFormRows';
import {
  applyBackgammonEvent,
  backgammonRulesSchema,
  createBackgammonState,
  getBackgammonForm,
  getWinPoints,
  getWinType,
  validateBackgammonEvent,
  WIN_TYPES,
  type BackgammonRules,
  type BackgammonState,
} from './backgammonState';
import { createFramesLabel } from './framesLabel';
import { getPointsRunningScore, getScorecardResult, hasReachedTarget } from './scorecard';

function getEventLabel(
  event: MatchEvent,
  rules: BackgammonRules,
  transition?: Transition<BackgammonState>,
): EventDescription {
  const { sideIndex } = event;
  switch (event.type) {
    case 'score': {
      const winType = getWinType(event);
      const win = createFramesLabel(`backgammon.${winType}`);
      const value = transition && getWinPoints(transition.before, rules, winType);
      return {
        category: 'score',
        title: createFramesLabel('event.gameWon', { win }, sideIndex),
        caption: value === undefined ? undefined : createFramesLabel('event.points', { value }, sideIndex),
      };
    }
    case 'double_offer':
      return { category: 'other', title: createFramesLabel('event.doubleOffer', undefined, sideIndex) };
    case 'double_take':
      return {
        category: 'other',
        title: createFramesLabel('event.doubleTake', undefined, sideIndex),
        caption: transition && createFramesLabel('event.cubeValue', { value: transition.after.cubeValue }),
      };
    default:
      return { category: 'other', title: createFramesLabel('event.setScore') };
  }
}

function getRulesSummary(rules: BackgammonRules): Label[] {
  return [
    createFramesLabel('summary.target', { points: rules.targetPoints }),
    createFramesLabel(rules.hasCube ? 'summary.cube' : 'summary.noCube'),
    ...(rules.hasCube && rules.hasCrawfordRule ? [createFramesLabel('summary.crawford')] : []),
  ];
}

export const backgammonEngine: Engine<BackgammonRules, BackgammonState> = {
  id: 'frames',
  rulesSchema: backgammonRulesSchema,
  actionSchema: z.discriminatedUnion('type', [
    setScoreActionSchema,
    z.object({ type: z.literal(['double_offer', 'double_take']), sideIndex: twoSidedIndexSchema }),
    z.object({
      type: z.literal('score'),
      sideIndex: twoSidedIndexSchema,
      detail: z.object({ winType: z.literal(WIN_TYPES) }),
    }),
  ]),

  createInitialState: createBackgammonState,
  validateEvent: validateBackgammonEvent,
  applyEvent: applyBackgammonEvent,

  getMatchResult: (state, rules) => getScorecardResult(state, hasReachedTarget(state, rules.targetPoints)),
  getRunningScore: getPointsRunningScore,
  getPeriodLabel: (periodIndex) => createFramesLabel('period.game', { number: periodIndex + 1 }),
  getEventLabel,
  getRulesSummary,
  getCorrectionChoices: (rules) =>
    WIN_TYPES.filter((winType) => winType !== 'drop' || rules.hasCube).map((winType) => ({
      category: 'score',
      label: createFramesLabel(`backgammon.${winType}`),
      action: { type: 'score', detail: { winType } },
      needsSide: true,
    })),
  getScoreForm: ({ state, rules }) => getBackgammonForm(state, rules),
  getPeriodIndex: (state) => state.roundCount,

  getPlayerCredit: ({ type, sideIndex = 0 }) =>
    type === 'score' ? { sideIndex, prompt: createFramesLabel('credit.game') } : null,
  getPlayerTallies: (event, rules, { before }) => {
    const winType = getWinType(event);
    const isGammon = winType === 'gammon' || winType === 'backgammon';
    return { points: getWinPoints(before, rules, winType), gamesWon: 1, gammons: Number(isGammon) };
  },
};
