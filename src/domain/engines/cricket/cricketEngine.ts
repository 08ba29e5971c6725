import { createRange, getItem } from '../../core/arrays';
import type { Engine, MatchResult, PeriodResult, RunningScore } from '../engine';
import { cricketActionSchema } from './cricketActions';
import { formatInningsScore, formatOvers, getMarginLabel } from './cricketFigures';
import { getCorrectionChoices, getEventLabel, getPeriodLabel } from './cricketLabels';
import { getPlayerCredit, getPlayerRequest, getPlayerTallies, trackPlayers } from './cricketPlayers';
import { cricketRulesSchema, getRulesSummary, type CricketRules } from './cricketRules';
import { getScoreForm } from './cricketScoreForm';
import { applyEvent, validateEvent } from './cricketScoring';
import {
  createInitialState,
  getPairResult,
  isMatchDecided,
  type CricketState,
  type Innings,
} from './cricketState';

/** The two innings of the pair at `pairIndex`, in side order. */
function getPairBySide(state: CricketState, pairIndex: number): Innings[] {
  const first = getItem(state.innings, pairIndex * 2);
  const second = getItem(state.innings, pairIndex * 2 + 1);
  return first.sideIndex === 0 ? [first, second] : [second, first];
}

function getPeriodResult(state: CricketState, pairIndex: number, rules: CricketRules): PeriodResult {
  const pair = getPairBySide(state, pairIndex);
  const waitingInnings = state.innings[state.inningsIndex + 1];
  return {
    label: pairIndex === 0 ? { key: 'cricket.period.innings' } : getPeriodLabel(pairIndex * 2),
    scores: pair.map((innings) => (innings === waitingInnings ? null : innings.runs)),
    scoreTexts: pair.map((innings) =>
      innings === waitingInnings
        ? '–'
        : `${formatInningsScore(innings)} (${formatOvers(innings.ballCount, rules)})`,
    ),
  };
}

/** A super over decides the winner and adds nothing to the scores. An unfinished match has no winner. */
function getMatchResult(state: CricketState, rules: CricketRules): MatchResult {
  const mainInnings = getPairBySide(state, 0);
  const result = getPairResult(state, rules);
  return {
    scores: mainInnings.map((innings) => innings.runs),
    scoreTexts: mainInnings.map(formatInningsScore),
    periods: createRange(state.innings.length / 2).map((pairIndex) =>
      getPeriodResult(state, pairIndex, rules),
    ),
    isDecided: isMatchDecided(state, rules),
    leaderSideIndex: result && result.kind !== 'tie' ? result.winnerSideIndex : null,
    note: getMarginLabel(state, rules) ?? undefined,
  };
}

function getRunningScore(state: CricketState): RunningScore {
  return {
    scoreTexts: getPairBySide(state, state.innings.length / 2 - 1).map(formatInningsScore),
    lead: null,
  };
}

export const cricketEngine: Engine<CricketRules, CricketState> = {
  id: 'cricket',
  rulesSchema: cricketRulesSchema,
  actionSchema: cricketActionSchema,
  createInitialState,
  validateEvent,
  applyEvent: (before, event, rules) =>
    trackPlayers(event, rules, { before, after: applyEvent(before, event, rules) }),
  getMatchResult,
  getRunningScore,
  getPeriodLabel,
  getResultColumnIndex: (inningsIndex) => (inningsIndex % 2 === 1 ? Math.floor(inningsIndex / 2) : -1),
  getEventLabel,
  getRulesSummary,
  getCorrectionChoices,
  getScoreForm: ({ state, rules }) => getScoreForm(state, rules),
  getEventTiming: ({ state }, action, timing) => ({
    ...timing,
    periodIndex: state.inningsIndex + (action.type === 'period_start' ? 1 : 0),
  }),
  getPlayerCredit,
  getPlayerRequest,
  getPlayerTallies,
};
