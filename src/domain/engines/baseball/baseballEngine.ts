import { getItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import { getLeaderIndex } from '../../core/sides';
import type { Engine, MatchResult, PlayerCredit } from '../engine';
import { baseballActionSchema, readPlay } from './baseballActions';
import { getCorrectionChoices, getEventLabel, getPeriodLabel } from './baseballLabels';
import { baseballRulesSchema, getRulesSummary, type BaseballRules } from './baseballRules';
import { getScoreForm } from './baseballScoreForm';
import { applyEvent, validateEvent } from './baseballScoring';
import {
  createInitialState,
  getBattingSideIndex,
  getInningNumber,
  getLineScore,
  isBottomHalf,
  UNPLAYED_HALF_MARK,
  type BaseballState,
} from './baseballState';
import { getPlayDefinition } from './plays';

function getMatchResult(state: BaseballState): MatchResult {
  const { runs, ending } = state;
  return {
    scores: [...runs],
    scoreTexts: runs.map(String),
    periods: getLineScore(state, getInningNumber(state.halfIndex)).map((scores, inningIndex) => ({
      label: { key: 'baseball.period.short', params: { number: inningIndex + 1 } },
      scores,
      scoreTexts: ending ? scores.map((score) => String(score ?? UNPLAYED_HALF_MARK)) : undefined,
    })),
    isDecided: ending !== null,
    leaderSideIndex: getLeaderIndex(runs),
    note: ending === 'walkOff' || ending === 'mercy' ? { key: `baseball.ending.${ending}` } : undefined,
  };
}

/** The batter, for a hit or for runs batted in. */
function getPlayerCredit(event: MatchEvent): PlayerCredit | null {
  if (event.type !== 'score' && event.type !== 'play') return null;
  const play = readPlay(event);
  const hasRunsBattedIn = Boolean(event.value) && play !== 'runnersAdvance' && play !== 'doublePlay';
  if (!getPlayDefinition(play).isHit && !hasRunsBattedIn) return null;
  return { sideIndex: getBattingSideIndex(event.periodIndex), prompt: { key: 'baseball.credit' } };
}

function getPlayerTallies(event: MatchEvent): Record<string, number> {
  const play = readPlay(event);
  return {
    points: event.value ?? 0,
    hits: getPlayDefinition(play).isHit ? 1 : 0,
    homeRuns: play === 'homeRun' ? 1 : 0,
  };
}

export const baseballEngine: Engine<BaseballRules, BaseballState> = {
  id: 'baseball',
  rulesSchema: baseballRulesSchema,
  actionSchema: baseballActionSchema,
  createInitialState,
  validateEvent,
  applyEvent,
  getMatchResult,
  getRunningScore: ({ runs }) => ({
    scoreTexts: runs.map(String),
    lead: getItem(runs, 0) - getItem(runs, 1),
  }),
  getPeriodLabel,
  getResultColumnIndex: (halfIndex) => (isBottomHalf(halfIndex) ? getInningNumber(halfIndex) - 1 : -1),
  getEventLabel,
  getRulesSummary,
  getCorrectionChoices,
  getScoreForm: ({ state, rules }) => getScoreForm(state, rules),
  getEventTiming: ({ state }, _action, timing) => ({ ...timing, periodIndex: state.halfIndex }),
  getPlayerCredit,
  getPlayerTallies,
};
