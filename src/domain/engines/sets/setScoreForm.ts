import { createRange } from '../../core/arrays';
import type { MatchAction } from '../../core/events';
import type { Label } from '../../core/label';
import type { EngineId, ScoreFormRow } from '../engine';
import { getFormPair } from '../scoreFormRows';
import {
  addWin,
  isFinalScore,
  isOpenScore,
  ZERO_PAIR,
  type ScorePair,
  type WinCondition,
} from './scorePairs';

export const MAX_FORM_VALUE = 999;

function getSetRowId(setIndex: number): string {
  return `set${setIndex + 1}`;
}

export function createPairRow(
  id: string,
  label: Label,
  values: readonly (number | null)[],
  max: number,
): ScoreFormRow {
  return { id, label, kind: 'perSide', min: 0, max, values: [...values] };
}

/** One optional row for each of `maxSetCount` sets, filled in from `setScores`. */
export function createSetRows(
  setScores: readonly ScorePair[],
  maxSetCount: number,
  getSetLabel: (setIndex: number) => Label,
): ScoreFormRow[] {
  return createRange(maxSetCount).map((setIndex) => ({
    ...createPairRow(
      getSetRowId(setIndex),
      getSetLabel(setIndex),
      setScores[setIndex] ?? [null, null],
      MAX_FORM_VALUE,
    ),
    isOptional: true,
  }));
}

export function createSideRow(id: string, label: Label, sideIndex: number): ScoreFormRow {
  return { id, label, kind: 'side', min: 0, max: 1, values: [sideIndex] };
}

/** The rules against which `readSetProgress` checks the rows of the sets. */
interface MatchFormat {
  /** The translation area of the rejections. */
  engineId: EngineId;
  maxSetCount: number;
  getSetLabel(setIndex: number): Label;
  getCondition(setIndex: number): WinCondition;
  /** Another way in which a set can have ended. It is accepted only where a later set has started. */
  getAlternativeCondition?(setIndex: number): WinCondition;
  isDecided(setWinCounts: ScorePair): boolean;
}

export interface SetProgress {
  completedSets: ScorePair[];
  setWinCounts: ScorePair;
  currentSet: ScorePair;
}

/** The score of each set up to the last one with a point. An empty row before that one is 0-0. */
function readSetScores(action: MatchAction, maxSetCount: number): ScorePair[] {
  const setScores = createRange(maxSetCount).map((setIndex) => getFormPair(action, getSetRowId(setIndex)));
  return setScores.slice(0, setScores.findLastIndex((scores) => Math.max(...scores) > 0) + 1);
}

/** The sets in the form, or why no match can reach them. */
export function readSetProgress(action: MatchAction, format: MatchFormat): SetProgress | Label {
  const setScores = readSetScores(action, format.maxSetCount);
  const completedSets: ScorePair[] = [];
  let setWinCounts = ZERO_PAIR;
  for (const [setIndex, scores] of setScores.entries()) {
    const createRejection = (reason: string): Label => ({
      key: `${format.engineId}.rejection.${reason}`,
      params: { set: format.getSetLabel(setIndex), score: { scores } },
    });
    if (format.isDecided(setWinCounts)) return createRejection('setAfterResult');
    const isLastRow = setIndex === setScores.length - 1;
    const condition = format.getCondition(setIndex);
    const alternative = isLastRow ? undefined : format.getAlternativeCondition?.(setIndex);
    if (!isFinalScore(scores, condition) && !(alternative && isFinalScore(scores, alternative))) {
      if (!isOpenScore(scores, condition)) return createRejection('impossibleScore');
      return isLastRow
        ? { completedSets, setWinCounts, currentSet: scores }
        : createRejection('unfinishedSet');
    }
    completedSets.push(scores);
    setWinCounts = addWin(setWinCounts, scores);
  }
  return { completedSets, setWinCounts, currentSet: ZERO_PAIR };
}
