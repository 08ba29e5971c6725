import { sumItems } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import { getLeaderIndex, isSideIndex } from '../../core/sides';
import type { Engine, MatchResult, RunningScore } from '../engine';
import { createBreak, getBreakCountdown } from '../sets/breaks';
import { getLead } from '../sets/scorePairs';
import { getPointType, tennisActionSchema } from './actions';
import { applyPoint } from './applyPoint';
import {
  describeSet,
  getClosingScore,
  getEventLabel,
  getRulesSummary,
  isGameWon,
  isServeBreak,
} from './describe';
import { getSetLabel, isAmericano, tennisRulesSchema, type TennisRules } from './rules';
import { assignServe } from './serve';
import { applySetScore, getScoreForm, validateSetScore } from './setScore';
import {
  createInitialState,
  getActiveTiebreak,
  getPointTexts,
  getSetIndex,
  hasPlayStarted,
  isMatchDecided,
  type TennisState,
} from './state';

const createRejection = createLabelFactory('tennis.rejection');

function validateEvent(state: TennisState, event: MatchEvent, rules: TennisRules): Label | null {
  if (event.type === 'set_score') return validateSetScore(state, event, rules);
  if (isMatchDecided(state, rules)) return createRejection('matchDecided');
  switch (event.type) {
    case 'score':
      return isSideIndex(event.sideIndex) ? null : createRejection('noSide');
    case 'serve_change':
      return isSideIndex(event.sideIndex) && [undefined, 0, 1].includes(event.value)
        ? null
        : createRejection('noSide');
    case 'fault':
      return state.isSecondServe ? createRejection('secondFault') : null;
    case 'let':
      return null;
    case 'warm_up':
      if (rules.warmUpMs === 0) return createRejection('notInRules');
      return hasPlayStarted(state) ? createRejection('playStarted') : null;
    case 'break_end':
      return state.playBreak === null ? createRejection('noBreak') : null;
    default:
      return createRejection('notInRules');
  }
}

function applyEvent(state: TennisState, event: MatchEvent, rules: TennisRules): TennisState {
  const { sideIndex = 0, wallTime } = event;
  switch (event.type) {
    case 'score':
      return applyPoint(state, sideIndex, wallTime, rules);
    case 'serve_change':
      return assignServe(state, sideIndex, event.value, rules);
    case 'fault':
      return { ...state, isSecondServe: true, cue: null, playBreak: null };
    case 'let':
      return { ...state, isSecondServe: false, cue: null, playBreak: null };
    case 'warm_up':
      return { ...state, playBreak: createBreak({ key: 'tennis.break.warmUp' }, wallTime, rules.warmUpMs) };
    case 'break_end':
      return { ...state, playBreak: null };
    case 'set_score':
      return applySetScore(state, event, rules);
    default:
      return state;
  }
}

/** With the sets level in an undecided match, the games and then the points of the current set give the leader. */
function getMatchResult(state: TennisState, rules: TennisRules): MatchResult {
  const { completedSets, games, points, setWinCounts } = state;
  const scores = isAmericano(rules) ? points : setWinCounts;
  const tiebreak = getActiveTiebreak(state, rules) && sumItems(points) > 0 ? points : undefined;
  const sets = sumItems(games) > 0 || tiebreak ? [...completedSets, { games, tiebreak }] : completedSets;
  return {
    scores: [...scores],
    scoreTexts: scores.map(String),
    periods: sets.map(describeSet),
    isDecided: isMatchDecided(state, rules),
    leaderSideIndex: getLeaderIndex(scores) ?? getLeaderIndex(games) ?? getLeaderIndex(points),
  };
}

/** The lead is in games over the whole match. A decided match shows its sets, since no game is in play. */
function getRunningScore(state: TennisState, rules: TennisRules): RunningScore {
  if (isAmericano(rules)) return { scoreTexts: getPointTexts(state, rules), lead: getLead(state.points) };
  const lead = sumItems(state.completedSets.map((set) => getLead(set.games))) + getLead(state.games);
  if (isMatchDecided(state, rules)) return { scoreTexts: state.setWinCounts.map(String), lead };
  const params = { sets: { scores: state.setWinCounts }, games: { scores: state.games } };
  return {
    scoreTexts: getPointTexts(state, rules),
    lead,
    note: { key: 'tennis.event.setsAndGames', params },
  };
}

export const tennisEngine: Engine<TennisRules, TennisState> = {
  id: 'tennis',
  rulesSchema: tennisRulesSchema,
  actionSchema: tennisActionSchema,
  createInitialState,
  validateEvent,
  applyEvent,
  getMatchResult,
  getRunningScore,
  getClosingScore,
  getPeriodLabel: getSetLabel,
  getEventLabel,
  getRulesSummary,
  getCorrectionChoices: () => [
    {
      category: 'score',
      label: { key: 'tennis.correction.point' },
      action: { type: 'score', value: 1 },
      needsSide: true,
    },
    {
      category: 'score',
      label: { key: 'tennis.correction.ace' },
      action: { type: 'score', value: 1, detail: { pointType: 'ace' } },
      needsSide: true,
    },
  ],
  getScoreForm: ({ state, rules }) => getScoreForm(state, rules),
  getPeriodIndex: getSetIndex,
  getBreakCountdown,
  hasPairs: (rules) => rules.isDoubles,
  getPlayerCredit: ({ type, sideIndex = 0 }) =>
    type === 'score' ? { sideIndex, prompt: { key: 'tennis.creditPrompt' } } : null,
  getPlayerTallies: (event, _rules, transition) => ({
    points: 1,
    aces: Number(getPointType(event) === 'ace'),
    games: Number(isGameWon(transition)),
    serveBreaks: Number(isServeBreak(transition, event.sideIndex ?? 0)),
  }),
};
