import { getItem, replaceItem } from '../../core/arrays';
import { createLabelFactory } from '../../core/label';
import { getOpponentIndex } from '../../core/sides';
import { SCORE_VALUES, type JudoRules, type JudoScore } from './judoRules';

export const createJudoLabel = createLabelFactory('judo');

interface Judoka extends Record<JudoScore, number> {
  shido: number;
  hasDirectHansokuMake: boolean;
}

export interface Hold {
  sideIndex: number;
  startPlayedTimeMs: number;
}

export interface JudoState {
  judokas: Judoka[];
  isGoldenScore: boolean;
  /** True once the current period has ended. */
  isTimeUp: boolean;
  hold: Hold | null;
  /** The winner by the referees' decision. */
  decisionSideIndex: number | null;
}

interface Victory {
  sideIndex: number;
  reason: 'hansokuMake' | 'ippon' | 'wazaAriAwaseteIppon' | 'wazaAri' | 'yuko' | 'decision';
}

export function createJudoState(): JudoState {
  const judoka = { ippon: 0, wazaAri: 0, yuko: 0, shido: 0, hasDirectHansokuMake: false };
  return {
    judokas: [judoka, judoka],
    isGoldenScore: false,
    isTimeUp: false,
    hold: null,
    decisionSideIndex: null,
  };
}

export function updateJudoka(state: JudoState, sideIndex: number, changes: Partial<Judoka>): JudoState {
  const judoka = { ...getItem(state.judokas, sideIndex), ...changes };
  return { ...state, judokas: replaceItem(state.judokas, sideIndex, judoka) };
}

export function addScore(state: JudoState, sideIndex: number, score: JudoScore | 'shido'): JudoState {
  return updateJudoka(state, sideIndex, { [score]: getItem(state.judokas, sideIndex)[score] + 1 });
}

export function isDisqualified(judoka: Judoka, rules: JudoRules): boolean {
  return judoka.hasDirectHansokuMake || judoka.shido >= rules.shidoLimit;
}

/** A victory that ends the bout whatever the clock reads. */
export function findOutrightVictory({ judokas }: JudoState, rules: JudoRules): Victory | null {
  for (let sideIndex = 0; sideIndex < judokas.length; sideIndex++) {
    const judoka = getItem(judokas, sideIndex);
    if (isDisqualified(judoka, rules))
      return { sideIndex: getOpponentIndex(sideIndex), reason: 'hansokuMake' };
    if (judoka.ippon > 0) return { sideIndex, reason: 'ippon' };
    if (rules.wazaAriForIppon > 0 && judoka.wazaAri >= rules.wazaAriForIppon) {
      return { sideIndex, reason: 'wazaAriAwaseteIppon' };
    }
  }
  return null;
}

/** The side that is ahead on waza-ari, or else on yuko. Shido never break a tie. */
export function findScoreLead({ judokas }: JudoState): Victory | null {
  for (const reason of ['wazaAri', 'yuko'] as const) {
    const difference = getItem(judokas, 0)[reason] - getItem(judokas, 1)[reason];
    if (difference !== 0) return { sideIndex: difference > 0 ? 0 : 1, reason };
  }
  return null;
}

export function findVictory(state: JudoState, rules: JudoRules): Victory | null {
  const victory = findOutrightVictory(state, rules);
  if (victory) return victory;
  if (state.decisionSideIndex !== null) return { sideIndex: state.decisionSideIndex, reason: 'decision' };
  return state.isTimeUp || state.isGoldenScore ? findScoreLead(state) : null;
}

export function isGoldenScoreDue(state: JudoState, rules: JudoRules): boolean {
  return state.isTimeUp && rules.hasGoldenScore && !state.isGoldenScore && findVictory(state, rules) === null;
}

/** True when the last period has ended level: a draw, unless the referees decide. */
export function isBoutDrawn(state: JudoState, rules: JudoRules): boolean {
  return state.isTimeUp && findVictory(state, rules) === null && !isGoldenScoreDue(state, rules);
}

/** The scores as a board shows them: combined waza-ari, or the opponent's hansoku-make, read as ippon. */
export function getShownScores(
  state: JudoState,
  rules: JudoRules,
  sideIndex: number,
): Record<JudoScore, number> {
  const { wazaAri, yuko } = getItem(state.judokas, sideIndex);
  const victory = findOutrightVictory(state, rules);
  if (victory?.sideIndex !== sideIndex) return { ippon: 0, wazaAri, yuko };
  return { ippon: 1, wazaAri: victory.reason === 'wazaAriAwaseteIppon' ? 0 : wazaAri, yuko };
}

export function getTechnicalPoints(state: JudoState, rules: JudoRules): number[] {
  return state.judokas.map((_, sideIndex) => {
    const { ippon, wazaAri, yuko } = getShownScores(state, rules, sideIndex);
    return ippon * SCORE_VALUES.ippon + wazaAri * SCORE_VALUES.wazaAri + yuko * SCORE_VALUES.yuko;
  });
}
