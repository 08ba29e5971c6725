import { createRange, sumItems } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { ScoreFormRow } from '../engine';
import { createRowFactory, matchesScoreForm, readFormValue } from '../scoreFormRows';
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
  return getHalfIndex(readFormValue(event, 'inning') - 1, readFormValue(event, 'battingSide'));
}

function readHalfInningRuns(event: MatchEvent, halfCount: number): number[] {
  return createRange(halfCount).map((halfIndex) =>
    readFormValue(event, `runs${getInningNumber(halfIndex) - 1}`, getBattingSideIndex(halfIndex)),
  );
}

export function validateSetScore(
  state: BaseballState,
  event: MatchEvent,
  rules: BaseballRules,
): Label | null {
  if (!matchesScoreForm(event, getScoreForm(state, rules))) return { key: 'baseball.rejection.invalidScore' };
  const laterRuns = readHalfInningRuns(event, MAX_INNING_COUNT * 2).slice(readHalfIndex(event) + 1);
  return laterRuns.some((runs) => runs > 0) ? { key: 'baseball.rejection.runsInLaterInning' } : null;
}

export function applySetScore(state: BaseballState, event: MatchEvent, rules: BaseballRules): BaseballState {
  const halfIndex = readHalfIndex(event);
  const halfInningRuns = readHalfInningRuns(event, halfIndex + 1);
  const sumRuns = (sideIndex: number): number =>
    sumItems(halfInningRuns.filter((_, index) => getBattingSideIndex(index) === sideIndex));
  return resolveHalfInning(
    {
      halfIndex,
      halfInningRuns,
      runs: [sumRuns(0), sumRuns(1)],
      hits: [readFormValue(event, 'hits', 0), readFormValue(event, 'hits', 1)],
      errors: [readFormValue(event, 'errors', 0), readFormValue(event, 'errors', 1)],
      ballCount: readFormValue(event, 'balls'),
      strikeCount: readFormValue(event, 'strikes'),
      outCount: readFormValue(event, 'outs'),
      bases: halfIndex === state.halfIndex ? state.bases : EMPTY_BASES,
      ending: null,
    },
    rules,
  );
}
