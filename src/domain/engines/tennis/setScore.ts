import { sumItems } from '../../core/arrays';
import type { MatchAction } from '../../core/events';
import type { Label } from '../../core/label';
import type { ScoreFormRow } from '../engine';
import { areFormValuesValid, getFormPair, getFormValue } from '../scoreFormRows';
import { isOpenScore, isSameScore, ZERO_PAIR, type ScorePair } from '../sets/scorePairs';
import {
  createPairRow,
  createSetRows,
  createSideRow,
  MAX_FORM_VALUE,
  readSetProgress,
} from '../sets/setScoreForm';
import {
  getMaxSetCount,
  getSetCondition,
  getSetFormat,
  getSetLabel,
  isAmericano,
  type TennisRules,
} from './rules';
import { assignServe, getServe } from './serve';
import {
  getActiveTiebreak,
  getCallIndexes,
  getPointsCondition,
  isMatchDecided,
  POINT_CALLS,
  type TennisState,
} from './state';

type MatchScore = Pick<TennisState, 'points' | 'games' | 'completedSets' | 'setWinCounts'>;

const MAX_CALL_INDEX = POINT_CALLS.length - 1;

export function getScoreForm(state: TennisState, rules: TennisRules): ScoreFormRow[] {
  const serverRow = createSideRow('server', { key: 'tennis.form.server' }, getServe(state, rules).sideIndex);
  if (isAmericano(rules)) {
    return [
      createPairRow('points', { key: 'tennis.points' }, state.points, rules.americanoPoints),
      serverRow,
    ];
  }
  const completedGames = state.completedSets.map((set) => set.games);
  const setScores = isMatchDecided(state, rules) ? completedGames : [...completedGames, state.games];
  const isTiebreak = getActiveTiebreak(state, rules) !== null;
  const callIndexes = isTiebreak ? ZERO_PAIR : getCallIndexes(state.points);
  return [
    ...createSetRows(setScores, getMaxSetCount(rules), (setIndex) => ({
      key: 'tennis.form.games',
      params: { number: setIndex + 1 },
    })),
    {
      ...createPairRow('gamePoints', { key: 'tennis.form.gamePoints' }, callIndexes, MAX_CALL_INDEX),
      valueLabels: POINT_CALLS.map((call) => ({ key: 'tennis.form.call', params: { call } })),
    },
    {
      ...createPairRow(
        'tiebreakPoints',
        { key: 'tennis.form.tiebreakPoints' },
        isTiebreak ? state.points : [null, null],
        MAX_FORM_VALUE,
      ),
      isOptional: true,
    },
    serverRow,
  ];
}

/** The points of the game that `score` is in, or why they are impossible. */
function readPoints(
  state: TennisState,
  action: MatchAction,
  score: MatchScore,
  rules: TennisRules,
): ScorePair | Label {
  const gamePoints = getFormPair(action, 'gamePoints');
  const tiebreakPoints = getFormPair(action, 'tiebreakPoints');
  if (isMatchDecided(score, rules)) return ZERO_PAIR;
  const tiebreak = getActiveTiebreak(score, rules);
  if (tiebreak && sumItems(gamePoints) > 0) return { key: 'tennis.rejection.gamePointsInTiebreak' };
  if (!tiebreak && sumItems(tiebreakPoints) > 0) return { key: 'tennis.rejection.noTiebreak' };
  // The form's calls do not hold the deuce number, so unchanged calls keep the current points.
  const isSameGameScore =
    !tiebreak && !getActiveTiebreak(state, rules) && isSameScore(gamePoints, getCallIndexes(state.points));
  if (isSameGameScore) return state.points;
  const points = tiebreak ? tiebreakPoints : gamePoints;
  const isDoubleAdvantage = !tiebreak && points.every((callIndex) => callIndex === MAX_CALL_INDEX);
  const isPossible = !isDoubleAdvantage && isOpenScore(points, getPointsCondition(tiebreak, rules));
  return isPossible ? points : { key: 'tennis.rejection.impossiblePoints' };
}

/** The score in the form, or why no match can reach it. An unchanged set keeps its tie-break score from `state`. */
function readMatchScore(state: TennisState, action: MatchAction, rules: TennisRules): MatchScore | Label {
  if (isAmericano(rules)) {
    const points = getFormPair(action, 'points');
    if (sumItems(points) > rules.americanoPoints) return { key: 'tennis.rejection.impossiblePoints' };
    return { points, games: ZERO_PAIR, completedSets: [], setWinCounts: ZERO_PAIR };
  }
  const progress = readSetProgress(action, {
    engineId: 'tennis',
    maxSetCount: getMaxSetCount(rules),
    getSetLabel: (setIndex) => getSetLabel(setIndex, rules),
    getCondition: (setIndex) => getSetCondition(getSetFormat(setIndex, rules), rules),
    isDecided: (setWinCounts) => isMatchDecided({ points: ZERO_PAIR, setWinCounts }, rules),
  });
  if ('key' in progress) return progress;
  const completedSets = progress.completedSets.map((games, setIndex) => {
    const existingSet = state.completedSets[setIndex];
    return existingSet && isSameScore(existingSet.games, games) ? existingSet : { games };
  });
  const score = {
    points: ZERO_PAIR,
    games: progress.currentSet,
    completedSets,
    setWinCounts: progress.setWinCounts,
  };
  const points = readPoints(state, action, score, rules);
  return 'key' in points ? points : { ...score, points };
}

export function validateSetScore(state: TennisState, action: MatchAction, rules: TennisRules): Label | null {
  if (!areFormValuesValid(action, getScoreForm(state, rules))) return { key: 'tennis.rejection.outOfRange' };
  const score = readMatchScore(state, action, rules);
  return 'key' in score ? score : null;
}

export function applySetScore(state: TennisState, action: MatchAction, rules: TennisRules): TennisState {
  const score = readMatchScore(state, action, rules);
  if ('key' in score) return state;
  const serverIndex = getFormValue(action, 'server');
  return assignServe({ ...state, ...score, cue: null, playBreak: null }, serverIndex, undefined, rules);
}
