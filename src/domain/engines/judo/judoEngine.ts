import * as z from 'zod';
import { getItem } from '../../core/arrays';
import { createClock } from '../../core/clock';
import { twoSidedIndexSchema } from '../../core/sides';
import { CLOCK_ACTION_SCHEMAS } from '../clockEvents';
import type { Engine, MatchResult } from '../engine';
import { setScoreActionSchema } from '../scoreFormRows';
import { getJudoExpiry, getNextJudoClock } from './judoClock';
import { applyJudoEvent, findAward, getJudoForm, validateJudoEvent } from './judoEvents';
import { describeJudoEvent, getJudoCorrectionChoices, getJudoRulesSummary } from './judoLabels';
import { judoRulesSchema, listScores, PENALTIES, SCORE_VALUES, type JudoRules } from './judoRules';
import {
  createJudoLabel,
  createJudoState,
  findScoreLead,
  findVictory,
  getShownScores,
  getTechnicalPoints,
  isBoutDrawn,
  type JudoState,
} from './judoState';

function getMatchResult(state: JudoState, rules: JudoRules): MatchResult {
  const victory = findVictory(state, rules);
  const scores = getTechnicalPoints(state, rules);
  const scoreColumns = listScores(rules)
    .reverse()
    .map((score) => ({
      label: createJudoLabel(`term.${score}`),
      scores: state.judokas.map((_, sideIndex) => getShownScores(state, rules, sideIndex)[score]),
    }));
  const shidoColumn = {
    label: createJudoLabel('term.shido'),
    scores: state.judokas.map(({ shido }) => shido),
  };
  const reason = victory ? createJudoLabel(`victory.${victory.reason}`) : undefined;
  return {
    scores,
    scoreTexts: scores.map(String),
    periods: [...scoreColumns, shidoColumn],
    isDecided: victory !== null || isBoutDrawn(state, rules),
    leaderSideIndex: (victory ?? findScoreLead(state))?.sideIndex ?? null,
    note: reason && state.isGoldenScore ? createJudoLabel('victory.inGoldenScore', { reason }) : reason,
  };
}

export const judoEngine: Engine<JudoRules, JudoState> = {
  id: 'judo',
  rulesSchema: judoRulesSchema,
  actionSchema: z.discriminatedUnion('type', [
    ...CLOCK_ACTION_SCHEMAS,
    setScoreActionSchema,
    z.object({ type: z.literal(['period_start', 'period_end', 'hold_switch', 'hold_cancel']) }),
    z.object({ type: z.literal(['hold_start', 'hold_end', 'decision']), sideIndex: twoSidedIndexSchema }),
    z.object({
      type: z.literal('score'),
      sideIndex: twoSidedIndexSchema,
      value: z.literal(Object.values(SCORE_VALUES)),
    }),
    z.object({
      type: z.literal('foul'),
      sideIndex: twoSidedIndexSchema,
      detail: z.object({ penalty: z.literal(PENALTIES) }),
    }),
  ]),

  createInitialState: createJudoState,
  validateEvent: validateJudoEvent,
  applyEvent: applyJudoEvent,

  getMatchResult,
  getRunningScore: (state, rules) => {
    const points = getTechnicalPoints(state, rules);
    return { scoreTexts: points.map(String), lead: getItem(points, 0) - getItem(points, 1) };
  },
  getPeriodLabel: (periodIndex) =>
    createJudoLabel(periodIndex === 0 ? 'period.regular' : 'period.goldenScore'),
  getResultColumnIndex: () => -1,
  getEventLabel: describeJudoEvent,
  getRulesSummary: getJudoRulesSummary,
  getCorrectionChoices: getJudoCorrectionChoices,
  getScoreForm: ({ state, rules }) => getJudoForm(state, rules),

  createClock: (rules) => createClock('down', rules.boutDurationMs),
  getNextClockState: getNextJudoClock,
  getExpiryEvent: getJudoExpiry,

  getPlayerCredit: (event, rules, { before }) => {
    const sideIndex = event.type === 'foul' ? event.sideIndex : findAward(before, event, rules)?.sideIndex;
    const prompt = createJudoLabel(event.type === 'foul' ? 'credit.penalty' : 'credit.score');
    return sideIndex === undefined ? null : { sideIndex, prompt, suggestsPreviousPlayer: true };
  },
  getPlayerTallies: (event, rules, { before }): Record<string, number> => {
    const award = findAward(before, event, rules);
    return award ? { points: SCORE_VALUES[award.score], [award.score]: 1 } : { fouls: 1 };
  },
};
