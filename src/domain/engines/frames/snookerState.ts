import * as z from 'zod';
import { getItem, sumItems } from '../../core/arrays';
import type { Label } from '../../core/label';
import { createIntegerRule } from '../ruleFields';
import { createFramesLabel } from './framesLabel';

/** A ball's value is its index plus 1. */
export const BALL_NAMES = ['red', 'yellow', 'green', 'brown', 'blue', 'pink', 'black'] as const;
export const RED_VALUE = 1;
export const YELLOW_VALUE = 2;
export const BLACK_VALUE = 7;

export const snookerRulesSchema = z.object({
  framesToWin: createIntegerRule({ min: 1, max: 18 }),
  redCount: createIntegerRule({ min: 1, max: 15 }),
  minFoulPoints: createIntegerRule({ min: YELLOW_VALUE, max: BLACK_VALUE }),
});

export type SnookerRules = z.infer<typeof snookerRulesSchema>;

export interface SnookerFrame {
  points: number[];
  /** The reds on the table. */
  redCount: number;
  /** The value of the lowest colour on the table. */
  lowestColorValue: number;
  /** True when the striker has potted a red and may play any colour. */
  isOnAnyColor: boolean;
  strikerIndex: number;
  breakOffIndex: number;
  breakPoints: number;
  /** False until the first stroke of the frame, or of a re-spotted black. */
  hasStarted: boolean;
  isRespottedBlack: boolean;
  /** Present from a foul until the next stroke. */
  foul: { wasOnAnyColor: boolean } | null;
}

export interface SnookerState {
  frame: SnookerFrame;
  framesWon: number[];
  completedFrames: { frameIndex: number; points: number[] }[];
  highestBreaks: number[];
}

export function createFrame(rules: SnookerRules, breakOffIndex: number): SnookerFrame {
  return {
    points: [0, 0],
    redCount: rules.redCount,
    lowestColorValue: YELLOW_VALUE,
    isOnAnyColor: false,
    strikerIndex: breakOffIndex,
    breakOffIndex,
    breakPoints: 0,
    hasStarted: false,
    isRespottedBlack: false,
    foul: null,
  };
}

export function createSnookerState(rules: SnookerRules): SnookerState {
  return { frame: createFrame(rules, 0), framesWon: [0, 0], completedFrames: [], highestBreaks: [0, 0] };
}

export function getBallLabel(value: number): Label {
  return createFramesLabel(`ball.${getItem(BALL_NAMES, value - 1)}`);
}

export function isMatchWon(state: SnookerState, rules: SnookerRules): boolean {
  return Math.max(...state.framesWon) >= rules.framesToWin;
}

/** The index of `state.frame`, which is the deciding frame once the match is won. */
export function getFrameIndex(state: SnookerState, rules: SnookerRules): number {
  return sumItems(state.framesWon) - (isMatchWon(state, rules) ? 1 : 0);
}

/** The value of the ball that the striker must play; null when it is any colour. */
export function getBallOnValue(frame: SnookerFrame): number | null {
  if (frame.isOnAnyColor) return null;
  return frame.redCount > 0 ? RED_VALUE : frame.lowestColorValue;
}

/** The least that a foul costs now. */
export function getMinFoulPoints(frame: SnookerFrame, rules: SnookerRules): number {
  return Math.max(rules.minFoulPoints, getBallOnValue(frame) ?? 0);
}

/** The most that the striker can still pot: a black with each red, then the colours. */
export function getRemainingPoints(frame: SnookerFrame): number {
  const colorCount = BLACK_VALUE - frame.lowestColorValue + 1;
  const colorPoints = (colorCount * (frame.lowestColorValue + BLACK_VALUE)) / 2;
  return frame.redCount * (RED_VALUE + BLACK_VALUE) + (frame.isOnAnyColor ? BLACK_VALUE : 0) + colorPoints;
}

/** The fouls that `sideIndex` needs from its opponent to tie by clearing the table. */
export function getRequiredSnookerCount(frame: SnookerFrame, rules: SnookerRules, sideIndex: number): number {
  const ownFrame = sideIndex === frame.strikerIndex ? frame : { ...frame, isOnAnyColor: false };
  const deficit = Math.max(...frame.points) - getItem(frame.points, sideIndex);
  return Math.max(0, Math.ceil((deficit - getRemainingPoints(ownFrame)) / getMinFoulPoints(ownFrame, rules)));
}
