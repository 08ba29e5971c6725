import * as z from 'zod';
import { getItem } from '../../core/arrays';
import type { MatchAction, MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { getOpponentIndex } from '../../core/sides';
import type { ScoreFormRow } from '../engine';
import { createBooleanRule, createIntegerRule } from '../ruleFields';
import { areFormValuesValid, getFormPair, getFormValue } from '../scoreFormRows';
import { createFramesLabel } from './framesLabel';
import { addRound, createFormRow, createScorecard, hasReachedTarget, type Scorecard } from './scorecard';

export const backgammonRulesSchema = z.object({
  targetPoints: createIntegerRule({ min: 1, max: 99 }),
  gammonValue: createIntegerRule({ min: 1, max: 9 }),
  backgammonValue: createIntegerRule({ min: 1, max: 9 }),
  hasCube: createBooleanRule(),
  hasCrawfordRule: createBooleanRule({ dependsOn: 'hasCube' }),
});

export type BackgammonRules = z.infer<typeof backgammonRulesSchema>;

/** `drop` is a game won because the opponent refused a double. */
export const WIN_TYPES = ['single', 'gammon', 'backgammon', 'drop'] as const;
export type WinType = (typeof WIN_TYPES)[number];

export interface BackgammonState extends Scorecard {
  cubeValue: number;
  /** Null while the cube is centred. */
  cubeOwnerIndex: number | null;
  /** The side whose double awaits an answer. */
  doublerIndex: number | null;
  isCrawfordGame: boolean;
}

const NEW_GAME = { cubeValue: 1, cubeOwnerIndex: null, doublerIndex: null };

export function createBackgammonState(): BackgammonState {
  return { ...createScorecard(), ...NEW_GAME, isCrawfordGame: false };
}

export function getWinType(action: MatchAction): WinType {
  return WIN_TYPES.find((winType) => winType === action.detail?.winType) ?? 'single';
}

export function getWinPoints(state: BackgammonState, rules: BackgammonRules, winType: WinType): number {
  const baseValues = { single: 1, gammon: rules.gammonValue, backgammon: rules.backgammonValue, drop: 1 };
  return baseValues[winType] * state.cubeValue;
}

/** `value` records the points at the time of the tap. Replay derives them again, since a correction can change the cube. */
export function createWinAction(
  state: BackgammonState,
  rules: BackgammonRules,
  sideIndex: number,
  winType: WinType,
): MatchAction {
  return { type: 'score', sideIndex, value: getWinPoints(state, rules, winType), detail: { winType } };
}

function usesCrawfordRule(rules: BackgammonRules): boolean {
  return rules.hasCube && rules.hasCrawfordRule;
}

function isOnePointFromWinning(points: number[], rules: BackgammonRules): boolean {
  return Math.max(...points) === rules.targetPoints - 1;
}

export function getBackgammonForm(state: BackgammonState, rules: BackgammonRules): ScoreFormRow[] {
  const pointsRow = createFormRow('points', 'perSide', rules.targetPoints - 1, state.points);
  if (!usesCrawfordRule(rules)) return [pointsRow];
  const crawfordRow = createFormRow('crawford', 'number', 1, [Number(state.isCrawfordGame)]);
  return [
    pointsRow,
    { ...crawfordRow, valueLabels: [createFramesLabel('form.no'), createFramesLabel('form.yes')] },
  ];
}

function findDoubleRejection(
  state: BackgammonState,
  sideIndex: number,
  rules: BackgammonRules,
): string | null {
  if (!rules.hasCube) return 'noCube';
  if (state.isCrawfordGame) return 'crawfordGame';
  if (state.cubeOwnerIndex === getOpponentIndex(sideIndex)) return 'opponentOwnsCube';
  return getItem(state.points, sideIndex) + state.cubeValue >= rules.targetPoints ? 'deadCube' : null;
}

function findRejection(state: BackgammonState, event: MatchEvent, rules: BackgammonRules): string | null {
  const sideIndex = event.sideIndex ?? 0;
  if (event.type === 'set_score')
    return areFormValuesValid(event, getBackgammonForm(state, rules)) ? null : 'invalidForm';
  if (hasReachedTarget(state, rules.targetPoints)) return 'matchOver';
  if (event.type === 'double_take')
    return state.doublerIndex === getOpponentIndex(sideIndex) ? null : 'noDouble';
  if (event.type === 'score' && getWinType(event) === 'drop')
    return state.doublerIndex === sideIndex ? null : 'noDouble';
  if (state.doublerIndex !== null) return 'doubleUnanswered';
  return event.type === 'double_offer' ? findDoubleRejection(state, sideIndex, rules) : null;
}

export function validateBackgammonEvent(
  state: BackgammonState,
  event: MatchEvent,
  rules: BackgammonRules,
): Label | null {
  const rejection = findRejection(state, event, rules);
  return rejection === null ? null : createFramesLabel(`rejection.${rejection}`);
}

function completeGame(state: BackgammonState, event: MatchEvent, rules: BackgammonRules): BackgammonState {
  const scorecard = addRound(state, event.sideIndex ?? 0, getWinPoints(state, rules, getWinType(event)));
  const isCrawfordGame =
    usesCrawfordRule(rules) &&
    isOnePointFromWinning(scorecard.points, rules) &&
    !isOnePointFromWinning(state.points, rules);
  return { ...scorecard, ...NEW_GAME, isCrawfordGame };
}

export function applyBackgammonEvent(
  state: BackgammonState,
  event: MatchEvent,
  rules: BackgammonRules,
): BackgammonState {
  switch (event.type) {
    case 'score':
      return completeGame(state, event, rules);
    case 'double_offer':
      return { ...state, doublerIndex: event.sideIndex ?? 0 };
    case 'double_take':
      return {
        ...state,
        cubeValue: state.cubeValue * 2,
        cubeOwnerIndex: event.sideIndex ?? 0,
        doublerIndex: null,
      };
    case 'set_score': {
      const points = getFormPair(event, 'points');
      const isCrawfordGame = getFormValue(event, 'crawford') === 1 && isOnePointFromWinning(points, rules);
      return { ...state, ...NEW_GAME, points, isCrawfordGame };
    }
    default:
      return state;
  }
}
