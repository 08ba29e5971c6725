import { sumItems } from '../../core/arrays';
import type { MatchAction } from '../../core/events';
import type { Label } from '../../core/label';
import type { ScoreFormRow } from '../engine';
import { areFormValuesValid, getFormPair, getFormValue } from '../scoreFormRows';
import { ZERO_PAIR, type ScorePair } from '../sets/scorePairs';
import {
  createSetRows,
  createSideRow,
  readSetProgress,
  createPairRow,
  type SetProgress,
} from '../sets/setScoreForm';
import { canChooseCourt, getOpeningCourt } from './changeServe';
import { getMaxSetCount, getSetCondition, getSetLabel, hasTwoServers, type RallyRules } from './rules';
import { countServeTurns, createFirstServe, type Serve } from './serve';
import { isMatchDecided, type RallyState } from './state';

/** The set's first server matters for the next set, and only serve turns determine it from the score. */
function needsFirstServer(rules: RallyRules): boolean {
  return rules.nextSetServer === 'alternate' && rules.servesPerTurn === 0 && getMaxSetCount(rules) > 1;
}

export function getScoreForm(state: RallyState, rules: RallyRules): ScoreFormRow[] {
  const isDecided = isMatchDecided(state.setWinCounts, rules);
  const setScores = isDecided ? state.completedSets : [...state.completedSets, state.points];
  const rows = createSetRows(setScores, getMaxSetCount(rules), (setIndex) => getSetLabel(setIndex, rules));
  rows.push(createSideRow('server', { key: 'rallySets.form.server' }, state.serve.sideIndex));
  if (hasTwoServers(rules)) {
    const label = { key: 'rallySets.form.serverNumber' };
    rows.push({
      id: 'serverNumber',
      label,
      kind: 'number',
      min: 1,
      max: 2,
      values: [state.serve.serverNumber],
    });
  }
  if (needsFirstServer(rules)) {
    const label = { key: `rallySets.${rules.setName}.firstServer` };
    rows.push(createSideRow('firstServer', label, state.firstServe.sideIndex));
  }
  if (rules.timeoutCount > 0) {
    const label = { key: 'rallySets.form.usedTimeouts' };
    rows.push(createPairRow('usedTimeouts', label, state.usedTimeoutCounts, rules.timeoutCount));
  }
  return rows;
}

/** The score in the form, or why no match can reach it. */
function readMatchScore(action: MatchAction, rules: RallyRules): SetProgress | Label {
  return readSetProgress(action, {
    engineId: 'rallySets',
    maxSetCount: getMaxSetCount(rules),
    getSetLabel: (setIndex) => getSetLabel(setIndex, rules),
    getCondition: (setIndex) => getSetCondition(setIndex, rules),
    getAlternativeCondition: (setIndex) => getSetCondition(setIndex, rules, rules.hasDecidingPointChoice),
    isDecided: (setWinCounts) => isMatchDecided(setWinCounts, rules),
  });
}

function readServe(state: RallyState, action: MatchAction, points: ScorePair, rules: RallyRules): Serve {
  const sideIndex = getFormValue(action, 'server');
  const serve = sideIndex === state.serve.sideIndex ? state.serve : createFirstServe(sideIndex, rules);
  const serverNumber = hasTwoServers(rules) ? getFormValue(action, 'serverNumber') : 1;
  const court = canChooseCourt(rules) ? serve.court : getOpeningCourt(points, sideIndex, rules);
  return { ...serve, serverNumber, court };
}

function readFirstServerIndex(
  action: MatchAction,
  score: SetProgress,
  serverIndex: number,
  rules: RallyRules,
): number {
  if (sumItems(score.currentSet) === 0) return serverIndex;
  if (needsFirstServer(rules)) return getFormValue(action, 'firstServer');
  if (rules.servesPerTurn === 0) return serverIndex;
  const { target } = getSetCondition(score.completedSets.length, rules);
  return (serverIndex + countServeTurns(score.currentSet, target, rules)) % 2;
}

export function validateSetScore(state: RallyState, action: MatchAction, rules: RallyRules): Label | null {
  if (!areFormValuesValid(action, getScoreForm(state, rules)))
    return { key: 'rallySets.rejection.outOfRange' };
  const score = readMatchScore(action, rules);
  return 'key' in score ? score : null;
}

export function applySetScore(state: RallyState, action: MatchAction, rules: RallyRules): RallyState {
  const score = readMatchScore(action, rules);
  if ('key' in score) return state;
  const serve = readServe(state, action, score.currentSet, rules);
  return {
    ...state,
    points: score.currentSet,
    completedSets: score.completedSets,
    setWinCounts: score.setWinCounts,
    serve,
    firstServe: createFirstServe(readFirstServerIndex(action, score, serve.sideIndex, rules), rules),
    hasSetStarted: sumItems(score.currentSet) > 0,
    hasDecidingPoint: false,
    usedTimeoutCounts: rules.timeoutCount > 0 ? getFormPair(action, 'usedTimeouts') : ZERO_PAIR,
    cue: null,
    playBreak: null,
  };
}
