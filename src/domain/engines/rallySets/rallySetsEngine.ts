import { incrementItem, sumItems } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import { getLeaderIndex, isSideIndex } from '../../core/sides';
import type { CorrectionChoice, Engine, MatchResult } from '../engine';
import { createBreak, getBreakCountdown } from '../sets/breaks';
import { getLead } from '../sets/scorePairs';
import { rallyActionSchema } from './actions';
import { applyRally } from './applyRally';
import { applyServeChange, readServeChange } from './changeServe';
import { getEventLabel, getRulesSummary } from './describe';
import { getSetLabel, rallyRulesSchema, type RallyRules } from './rules';
import { applySetScore, getScoreForm, validateSetScore } from './setScore';
import {
  canChooseDecidingPoint,
  canScore,
  createInitialState,
  getDisplayedPoints,
  getRemainingTimeoutCount,
  getSetIndex,
  hasPlayStarted,
  isMatchDecided,
  type RallyState,
} from './state';

const createRejection = createLabelFactory('rallySets.rejection');

function validateEvent(state: RallyState, event: MatchEvent, rules: RallyRules): Label | null {
  if (event.type === 'set_score') return validateSetScore(state, event, rules);
  if (isMatchDecided(state.setWinCounts, rules)) return createRejection('matchDecided');
  switch (event.type) {
    case 'score':
    case 'serve_change':
      return isSideIndex(event.sideIndex) ? null : createRejection('noSide');
    case 'timeout':
      if (!isSideIndex(event.sideIndex)) return createRejection('noSide');
      return getRemainingTimeoutCount(state, event.sideIndex, rules) > 0
        ? null
        : createRejection('noTimeoutsLeft');
    case 'let':
      return rules.replayCalls !== 'none' ? null : createRejection('notInRules');
    case 'deciding_point':
      return canChooseDecidingPoint(state, rules) ? null : createRejection('noDecidingPointChoice');
    case 'warm_up':
      if (rules.warmUpMs === 0) return createRejection('notInRules');
      return hasPlayStarted(state) ? createRejection('playStarted') : null;
    case 'break_end':
      return state.playBreak === null ? createRejection('noBreak') : null;
    default:
      return createRejection('notInRules');
  }
}

function applyEvent(state: RallyState, event: MatchEvent, rules: RallyRules): RallyState {
  const { sideIndex = 0, wallTime } = event;
  switch (event.type) {
    case 'score':
      return applyRally(state, sideIndex, wallTime, rules);
    case 'serve_change':
      return applyServeChange(state, sideIndex, readServeChange(event, rules), rules);
    case 'timeout':
      return {
        ...state,
        usedTimeoutCounts: incrementItem(state.usedTimeoutCounts, sideIndex),
        playBreak: createBreak({ key: 'rallySets.break.timeout', sideIndex }, wallTime, rules.timeoutMs),
      };
    case 'let':
      return { ...state, cue: null, playBreak: null };
    case 'deciding_point':
      return { ...state, hasDecidingPoint: true };
    case 'warm_up':
      return {
        ...state,
        playBreak: createBreak({ key: 'rallySets.break.warmUp' }, wallTime, rules.warmUpMs),
      };
    case 'break_end':
      return { ...state, playBreak: null };
    case 'set_score':
      return applySetScore(state, event, rules);
    default:
      return state;
  }
}

/** With the sets level in an undecided match, the points of the current set give the leader. */
function getMatchResult(state: RallyState, rules: RallyRules): MatchResult {
  const { completedSets, points, setWinCounts } = state;
  const setScores = sumItems(points) > 0 ? [...completedSets, points] : completedSets;
  return {
    scores: [...setWinCounts],
    scoreTexts: setWinCounts.map(String),
    periods: setScores.map((scores, setIndex) => ({
      label: { key: `rallySets.${rules.setName}.short`, params: { number: setIndex + 1 } },
      scores: [...scores],
    })),
    isDecided: isMatchDecided(setWinCounts, rules),
    leaderSideIndex: getLeaderIndex(setWinCounts) ?? getLeaderIndex(points),
  };
}

function getCorrectionChoices(rules: RallyRules): CorrectionChoice[] {
  const rally: CorrectionChoice = {
    category: 'score',
    label: { key: `rallySets.correction.${rules.scoring === 'rally' ? 'point' : 'rally'}` },
    action: { type: 'score', value: 1 },
    needsSide: true,
  };
  const timeout: CorrectionChoice = {
    category: 'timeout',
    label: { key: 'rallySets.correction.timeout' },
    action: { type: 'timeout' },
    needsSide: true,
  };
  return rules.timeoutCount > 0 ? [rally, timeout] : [rally];
}

export const rallySetsEngine: Engine<RallyRules, RallyState> = {
  id: 'rallySets',
  rulesSchema: rallyRulesSchema,
  actionSchema: rallyActionSchema,
  createInitialState,
  validateEvent,
  applyEvent,
  getMatchResult,
  getRunningScore(state, rules) {
    const points = getDisplayedPoints(state, rules);
    return { scoreTexts: points.map(String), lead: getLead(points) };
  },
  getClosingScore: ({ before, after }) => after.completedSets[before.completedSets.length] ?? null,
  getPeriodLabel: getSetLabel,
  getEventLabel,
  getRulesSummary,
  getCorrectionChoices,
  getScoreForm: ({ state, rules }) => getScoreForm(state, rules),
  hasPairs: (rules) => rules.playerCount === 2,
  getPeriodIndex: getSetIndex,
  getBreakCountdown,
  getPlayerCredit({ type, sideIndex = 0 }, rules, { before }) {
    if (type !== 'score' || !canScore(before, sideIndex, rules)) return null;
    return { sideIndex, prompt: { key: 'rallySets.creditPrompt' } };
  },
  getPlayerTallies: ({ sideIndex }, _rules, { before }) => ({
    points: 1,
    pointsOnServe: before.serve.sideIndex === sideIndex ? 1 : 0,
  }),
};
