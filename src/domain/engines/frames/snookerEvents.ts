import { getItem, incrementItem, replaceItem, sumItems } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { getLeaderIndex, getOpponentIndex } from '../../core/sides';
import type { ScoreFormRow } from '../engine';
import { areFormValuesValid, getFormPair, getFormValue } from '../scoreFormRows';
import { createFramesLabel } from './framesLabel';
import { createFormRow } from './scorecard';
import {
  BALL_NAMES,
  BLACK_VALUE,
  createFrame,
  getBallLabel,
  getBallOnValue,
  getFrameIndex,
  getMinFoulPoints,
  isMatchWon,
  RED_VALUE,
  YELLOW_VALUE,
  type SnookerFrame,
  type SnookerRules,
  type SnookerState,
} from './snookerState';

const MAX_FORM_POINTS = 999;

export function isFreeBall(event: MatchEvent): boolean {
  return event.detail?.isFreeBall === true;
}

export function getSnookerForm({ frame, framesWon }: SnookerState, rules: SnookerRules): ScoreFormRow[] {
  return [
    createFormRow('framesWon', 'perSide', rules.framesToWin - 1, framesWon),
    createFormRow('points', 'perSide', MAX_FORM_POINTS, frame.points),
    createFormRow('redCount', 'number', rules.redCount, [frame.redCount]),
    {
      ...createFormRow('lowestColor', 'number', BLACK_VALUE, [frame.lowestColorValue]),
      min: YELLOW_VALUE,
      valueLabels: BALL_NAMES.slice(1).map((_, index) => getBallLabel(YELLOW_VALUE + index)),
    },
    createFormRow('striker', 'side', 1, [frame.strikerIndex]),
  ];
}

/** A red can follow a red, since one stroke can pot several. */
function validatePot(frame: SnookerFrame, event: MatchEvent): Label | null {
  if (event.sideIndex !== frame.strikerIndex) {
    return createFramesLabel('rejection.notStriker', undefined, frame.strikerIndex);
  }
  if (isFreeBall(event) && frame.foul === null) return createFramesLabel('rejection.noFoul');
  const ballOnValue = getBallOnValue(frame);
  if (ballOnValue === null) {
    return event.value === RED_VALUE && frame.redCount === 0 ? createFramesLabel('rejection.noReds') : null;
  }
  return event.value === ballOnValue
    ? null
    : createFramesLabel('rejection.ballOn', { ball: getBallLabel(ballOnValue) });
}

export function validateSnookerEvent(
  state: SnookerState,
  event: MatchEvent,
  rules: SnookerRules,
): Label | null {
  const { frame } = state;
  if (event.type === 'set_score') {
    return areFormValuesValid(event, getSnookerForm(state, rules))
      ? null
      : createFramesLabel('rejection.invalidForm');
  }
  if (isMatchWon(state, rules)) return createFramesLabel('rejection.matchOver');
  switch (event.type) {
    case 'score':
      return validatePot(frame, event);
    case 'foul': {
      const min = getMinFoulPoints(frame, rules);
      return (event.value ?? 0) < min ? createFramesLabel('rejection.foulTooLow', { min }) : null;
    }
    case 'play_again':
    case 'balls_replaced':
      return frame.foul === null ? createFramesLabel('rejection.noFoul') : null;
    case 'red_removed':
      return frame.redCount === 0 ? createFramesLabel('rejection.noReds') : null;
    case 'first_side':
      return frame.hasStarted ? createFramesLabel('rejection.frameStarted') : null;
    default:
      return null;
  }
}

function startVisit(frame: SnookerFrame, strikerIndex: number): SnookerFrame {
  return { ...frame, strikerIndex, breakPoints: 0, isOnAnyColor: false, hasStarted: true, foul: null };
}

/** The deciding frame stays on the board. Otherwise the other player breaks off in a new frame. */
function awardFrame(state: SnookerState, winnerIndex: number, rules: SnookerRules): SnookerState {
  const { points, breakOffIndex } = state.frame;
  const nextState = {
    ...state,
    framesWon: incrementItem(state.framesWon, winnerIndex),
    completedFrames: [...state.completedFrames, { frameIndex: getFrameIndex(state, rules), points }],
  };
  if (isMatchWon(nextState, rules)) return nextState;
  return { ...nextState, frame: createFrame(rules, getOpponentIndex(breakOffIndex)) };
}

/** With only the black left, the first pot or foul ends the frame, unless it levels the score. */
function settleFinalBlack(state: SnookerState, rules: SnookerRules): SnookerState {
  const { frame } = state;
  const leaderIndex = getLeaderIndex(frame.points);
  if (leaderIndex !== null) return awardFrame(state, leaderIndex, rules);
  const respottedFrame = {
    ...startVisit(frame, frame.strikerIndex),
    hasStarted: false,
    isRespottedBlack: true,
  };
  return { ...state, frame: respottedFrame };
}

/** A free ball, and a colour potted after a red, return to the table. */
function applyPot(state: SnookerState, event: MatchEvent): SnookerState {
  const { frame, highestBreaks } = state;
  const value = event.value ?? 0;
  const isRed = value === RED_VALUE;
  const staysDown = !isFreeBall(event) && (isRed || !frame.isOnAnyColor);
  const breakPoints = frame.breakPoints + value;
  const highestBreak = Math.max(breakPoints, getItem(highestBreaks, frame.strikerIndex));
  return {
    ...state,
    highestBreaks: replaceItem(highestBreaks, frame.strikerIndex, highestBreak),
    frame: {
      ...frame,
      points: incrementItem(frame.points, frame.strikerIndex, value),
      redCount: staysDown && isRed ? frame.redCount - 1 : frame.redCount,
      lowestColorValue: staysDown && !isRed ? Math.min(BLACK_VALUE, value + 1) : frame.lowestColorValue,
      isOnAnyColor: isRed,
      breakPoints,
      hasStarted: true,
      foul: null,
    },
  };
}

function applyFoul(state: SnookerState, event: MatchEvent): SnookerState {
  const opponentIndex = getOpponentIndex(event.sideIndex ?? 0);
  const frame = {
    ...startVisit(state.frame, opponentIndex),
    points: incrementItem(state.frame.points, opponentIndex, event.value),
    foul: { wasOnAnyColor: state.frame.isOnAnyColor },
  };
  return { ...state, frame };
}

function applyScoreForm(state: SnookerState, event: MatchEvent, rules: SnookerRules): SnookerState {
  const framesWon = getFormPair(event, 'framesWon');
  const frameIndex = sumItems(framesWon);
  const breakOffIndex = (state.frame.breakOffIndex + Math.abs(frameIndex - getFrameIndex(state, rules))) % 2;
  const redCount = getFormValue(event, 'redCount');
  const frame = {
    ...startVisit(createFrame(rules, breakOffIndex), getFormValue(event, 'striker')),
    points: getFormPair(event, 'points'),
    redCount,
    lowestColorValue: redCount > 0 ? YELLOW_VALUE : getFormValue(event, 'lowestColor'),
  };
  const completedFrames = state.completedFrames.filter((completed) => completed.frameIndex < frameIndex);
  return { ...state, framesWon, completedFrames, frame };
}

function applyTableEvent(frame: SnookerFrame, event: MatchEvent): SnookerFrame {
  const opponentIndex = getOpponentIndex(frame.strikerIndex);
  switch (event.type) {
    case 'turn_end':
    case 'play_again':
      return startVisit(frame, opponentIndex);
    case 'balls_replaced':
      return { ...startVisit(frame, opponentIndex), isOnAnyColor: frame.foul?.wasOnAnyColor ?? false };
    case 'red_removed':
      return { ...frame, redCount: frame.redCount - 1 };
    case 'first_side': {
      const strikerIndex = event.sideIndex ?? 0;
      return {
        ...frame,
        strikerIndex,
        breakOffIndex: frame.isRespottedBlack ? frame.breakOffIndex : strikerIndex,
      };
    }
    default:
      return frame;
  }
}

export function applySnookerEvent(state: SnookerState, event: MatchEvent, rules: SnookerRules): SnookerState {
  switch (event.type) {
    case 'score':
    case 'foul': {
      const nextState = event.type === 'score' ? applyPot(state, event) : applyFoul(state, event);
      return getBallOnValue(state.frame) === BLACK_VALUE ? settleFinalBlack(nextState, rules) : nextState;
    }
    case 'frame_conceded':
      return awardFrame(state, getOpponentIndex(event.sideIndex ?? 0), rules);
    case 'set_score':
      return applyScoreForm(state, event, rules);
    default:
      return { ...state, frame: applyTableEvent(state.frame, event) };
  }
}
