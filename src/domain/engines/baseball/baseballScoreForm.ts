import { createRange, sumItems } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { ScoreFormRow } from '../engine';
import { areFormValuesValid, createRowFactory, getFormPair, getFormValue } from '../scoreFormRows';
import type { BaseballRules } from './baseballRules';
import {
  getBattingSideIndex,
  getHalfIndex,
  getInningNumber,
  getLineScore,
  getListedInningCount,
  MAX_INNING_COUNT,
  type BaseballState,
} from './baseballState';
import { resolveHalfInning } from './halfInnings';
import { EMPTY_BASES } from './plays';

const MAX_COUNT = 99;

const createRow = createRowFactory('baseball');

export function getScoreForm(state: BaseballState, rules: BaseballRules): ScoreFormRow[] {
  const lastInningNumber = rules.hasExtraInnings ? MAX_INNING_COUNT : rules.inningCount;
  return [
    createRow('inning', 'number', 1, lastInningNumber, [getInningNumber(state.halfIndex)]),
    createRow('battingSide', 'side', 0, 1, [getBattingSideIndex(state.halfIndex)]),
    createRow('outs', 'number', 0, rules.outsPerHalfInning, [state.outCount]),
    createRow('balls', 'number', 0, rules.ballsPerWalk - 1, [state.ballCount]),
    createRow('strikes', 'number', 0, rules.strikesPerOut - 1, [state.strikeCount]),
    ...getLineScore(state, getListedInningCount(state, rules)).map((values, inningIndex) => ({
      ...createRow(`runs${inningIndex}`, 'perSide', 0, MAX_COUNT, []),
      label: { key: 'baseball.form.runs', params: { number: inningIndex + 1 } },
      values,
      isOptional: true,
    })),
    createRow('hits', 'perSide', 0, MAX_COUNT, state.hits),
    createRow('errors', 'perSide', 0, MAX_COUNT, state.errors),
  ];
}

function readHalfIndex(event: MatchEvent): number {
  return getHalfIndex(getFormValue(event, 'inning') - 1, getFormValue(event, 'battingSide'));
}

/** The runs of each half-inning that the form lists. */
function readListedRuns(state: BaseballState, event: MatchEvent, rules: BaseballRules): number[] {
  return createRange(getListedInningCount(state, rules) * 2).map((halfIndex) =>
    getFormValue(event, `runs${getInningNumber(halfIndex) - 1}`, getBattingSideIndex(halfIndex)),
  );
}

export function validateSetScore(
  state: BaseballState,
  event: MatchEvent,
  rules: BaseballRules,
): Label | null {
  if (!areFormValuesValid(event, getScoreForm(state, rules)))
    return { key: 'baseball.rejection.invalidScore' };
  const laterRuns = readListedRuns(state, event, rules).slice(readHalfIndex(event) + 1);
  return laterRuns.some((runs) => runs > 0) ? { key: 'baseball.rejection.runsInLaterInning' } : null;
}

export function applySetScore(state: BaseballState, event: MatchEvent, rules: BaseballRules): BaseballState {
  const halfIndex = readHalfIndex(event);
  const listedRuns = readListedRuns(state, event, rules);
  const halfInningRuns = createRange(halfIndex + 1).map((index) => listedRuns[index] ?? 0);
  const sumRuns = (sideIndex: number): number =>
    sumItems(halfInningRuns.filter((_, index) => getBattingSideIndex(index) === sideIndex));
  return resolveHalfInning(
    {
      halfIndex,
      halfInningRuns,
      runs: [sumRuns(0), sumRuns(1)],
      hits: getFormPair(event, 'hits'),
      errors: getFormPair(event, 'errors'),
      ballCount: getFormValue(event, 'balls'),
      strikeCount: getFormValue(event, 'strikes'),
      outCount: getFormValue(event, 'outs'),
      bases: halfIndex === state.halfIndex ? state.bases : EMPTY_BASES,
      ending: null,
    },
    rules,
  );
}
