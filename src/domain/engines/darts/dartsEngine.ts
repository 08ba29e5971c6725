import { createRange, getItem, sumItems } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { getLeaderIndex } from '../../core/sides';
import type { Engine, MatchResult, RunningScore, Transition } from '../engine';
import { MAX_VISIT_TOTAL } from './dartboard';
import { dartsActionSchema } from './dartsActions';
import { getCorrectionChoices, getEventLabel, getPeriodLabel } from './dartsLabels';
import { dartsRulesSchema, getRulesSummary, hasSets, type DartsRules } from './dartsRules';
import { getScoreForm } from './dartsScoreForm';
import { applyEvent, getVisitAfterEvent, validateEvent } from './dartsScoring';
import {
  createInitialState,
  getMatchScores,
  getPeriodIndex,
  type DartsState,
  type Visit,
} from './dartsState';

/** Each leg's points, or each set's legs. A leg or set that Set Score skipped has no scores. */
function listPeriodScores(state: DartsState, rules: DartsRules): (number | null)[][] {
  const completedScores = createRange(sumItems(getMatchScores(state, rules))).map(
    (periodIndex) =>
      state.completedPeriods.find((period) => period.periodIndex === periodIndex)?.scores ??
      state.players.map(() => null),
  );
  const legCounts = state.players.map((player) => player.legCount);
  const hasOpenSet = hasSets(rules) && state.winnerIndex === null && sumItems(legCounts) > 0;
  return hasOpenSet ? [...completedScores, legCounts] : completedScores;
}

function getMatchResult(state: DartsState, rules: DartsRules): MatchResult {
  const scores = getMatchScores(state, rules);
  const key = hasSets(rules) ? 'darts.period.setShort' : 'darts.period.legShort';
  return {
    scores,
    scoreTexts: scores.map(String),
    periods: listPeriodScores(state, rules).map((periodScores, periodIndex) => ({
      label: { key, params: { number: periodIndex + 1 } },
      scores: periodScores,
    })),
    isDecided: state.winnerIndex !== null,
    leaderSideIndex: getLeaderIndex(scores),
  };
}

function getRunningScore({ players }: DartsState): RunningScore {
  const [first, second, third] = players;
  return {
    scoreTexts: players.map((player) => String(player.remaining)),
    lead: first && second && !third ? second.remaining - first.remaining : null,
  };
}

/** What each player had left when a checkout won the leg; null after any other throw. */
function getClosingScore({ before, after }: Transition<DartsState>): number[] | null {
  const { throwerIndex, players } = before;
  const thrower = getItem(players, throwerIndex);
  const { legCount, setCount } = getItem(after.players, throwerIndex);
  if (legCount === thrower.legCount && setCount === thrower.setCount) return null;
  return players.map((player, sideIndex) => (sideIndex === throwerIndex ? 0 : player.remaining));
}

/** The visit that `event` completes, or null. */
function findCompletedVisit(event: MatchEvent, rules: DartsRules, before: DartsState): Visit | null {
  if (event.type !== 'score' && event.type !== 'bust') return null;
  const visit = getVisitAfterEvent(before, event, rules);
  return visit.outcome === 'inProgress' ? null : visit;
}

export const dartsEngine: Engine<DartsRules, DartsState> = {
  id: 'darts',
  rulesSchema: dartsRulesSchema,
  actionSchema: dartsActionSchema,
  createInitialState,
  validateEvent,
  applyEvent,
  getMatchResult,
  getRunningScore,
  getClosingScore,
  getPeriodLabel,
  getEventLabel,
  getRulesSummary,
  getCorrectionChoices,
  getScoreForm: ({ state, rules }) => getScoreForm(state, rules),
  getEventTiming: ({ state, rules }, _action, timing) => ({
    ...timing,
    periodIndex: getPeriodIndex(state, rules),
  }),

  getPlayerCredit(event, rules, { before }) {
    const visit = findCompletedVisit(event, rules, before);
    return (
      visit && {
        sideIndex: before.throwerIndex,
        prompt: { key: 'darts.credit', params: { points: visit.points } },
      }
    );
  },

  getPlayerTallies(event, rules, { before }): Record<string, number> {
    const visit = getVisitAfterEvent(before, event, rules);
    return {
      points: visit.points,
      darts: visit.dartCount,
      legs: visit.outcome === 'checkout' ? 1 : 0,
      maximums: visit.points === MAX_VISIT_TOTAL ? 1 : 0,
    };
  },
};
