import { incrementItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import { getOpponentIndex } from '../../core/sides';
import { findPitchPlay, readPlay } from './baseballActions';
import type { BaseballRules } from './baseballRules';
import { applySetScore, validateSetScore } from './baseballScoreForm';
import { getBattingSideIndex, MAX_INNING_COUNT, type BaseballState } from './baseballState';
import { endHalfInning, resolveHalfInning, startHalfInning } from './halfInnings';
import { getPlayDefinition, type Bases } from './plays';

const createRejection = createLabelFactory('baseball.rejection');

/**
 * The state in the half-inning in which `event` was recorded. It differs from `state` only after a correction
 * has removed an out, and keeps the later plays in their own half-innings.
 */
function enterEventHalf(state: BaseballState, event: MatchEvent, rules: BaseballRules): BaseballState {
  const isLaterHalf = event.periodIndex > state.halfIndex && event.periodIndex < MAX_INNING_COUNT * 2;
  return isLaterHalf ? startHalfInning(state, event.periodIndex, rules) : state;
}

export function validateEvent(
  previousState: BaseballState,
  event: MatchEvent,
  rules: BaseballRules,
): Label | null {
  if (event.type === 'set_score') return validateSetScore(previousState, event, rules);
  if (previousState.ending) return createRejection('gameDecided');
  const state = enterEventHalf(previousState, event, rules);
  if (event.periodIndex !== state.halfIndex) return createRejection('halfInningOver');
  const battingSideIndex = getBattingSideIndex(state.halfIndex);
  if ((event.sideIndex ?? battingSideIndex) !== battingSideIndex) return createRejection('notBatting');
  switch (event.type) {
    case 'ball':
    case 'strike':
      return findPitchPlay(state, event.type, rules) ? createRejection('countComplete') : null;
    case 'score':
    case 'play': {
      const outCount = state.outCount + getPlayDefinition(readPlay(event)).outCount;
      return outCount > rules.outsPerHalfInning ? createRejection('tooManyOuts') : null;
    }
    case 'foul_ball':
    case 'base':
    case 'period_end':
      return null;
    default:
      return createRejection('unknownEvent');
  }
}

function applyPlay(state: BaseballState, event: MatchEvent, rules: BaseballRules): BaseballState {
  const play = getPlayDefinition(readPlay(event));
  const runCount = event.value ?? 0;
  const sideIndex = getBattingSideIndex(state.halfIndex);
  return resolveHalfInning(
    {
      ...state,
      halfInningRuns: incrementItem(state.halfInningRuns, state.halfIndex, runCount),
      runs: incrementItem(state.runs, sideIndex, runCount),
      hits: play.isHit ? incrementItem(state.hits, sideIndex) : state.hits,
      errors: play.isError ? incrementItem(state.errors, getOpponentIndex(sideIndex)) : state.errors,
      ballCount: play.endsPlateAppearance ? 0 : state.ballCount,
      strikeCount: play.endsPlateAppearance ? 0 : state.strikeCount,
      outCount: state.outCount + play.outCount,
      bases: play.moveRunners(state.bases).bases,
    },
    rules,
  );
}

function setBase(bases: Bases, { detail }: MatchEvent): Bases {
  const getOccupancy = (baseIndex: 0 | 1 | 2): boolean =>
    baseIndex === detail?.baseIndex ? detail.isOccupied === true : bases[baseIndex];
  return [getOccupancy(0), getOccupancy(1), getOccupancy(2)];
}

export function applyEvent(
  previousState: BaseballState,
  event: MatchEvent,
  rules: BaseballRules,
): BaseballState {
  if (event.type === 'set_score') return applySetScore(previousState, event, rules);
  // A replay passes `period_end` unvalidated, also when a correction has already ended its half-inning.
  if (previousState.ending || event.periodIndex < previousState.halfIndex) return previousState;
  const state = enterEventHalf(previousState, event, rules);
  switch (event.type) {
    case 'ball':
      return { ...state, ballCount: state.ballCount + 1 };
    case 'strike':
    case 'foul_ball':
      return { ...state, strikeCount: Math.min(state.strikeCount + 1, rules.strikesPerOut - 1) };
    case 'score':
    case 'play':
      return applyPlay(state, event, rules);
    case 'base':
      return { ...state, bases: setBase(state.bases, event) };
    case 'period_end':
      return endHalfInning(state, rules);
    default:
      return previousState;
  }
}
