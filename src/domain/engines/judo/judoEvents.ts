import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { getOpponentIndex } from '../../core/sides';
import type { ScoreFormRow } from '../engine';
import { areFormValuesValid, getFormValue } from '../scoreFormRows';
import {
  findHoldScore,
  isScoreAllowed,
  JUDO_SCORES,
  SCORE_VALUES,
  type JudoRules,
  type JudoScore,
  type Penalty,
} from './judoRules';
import {
  addScore,
  createJudoLabel,
  findOutrightVictory,
  findScoreLead,
  findVictory,
  isBoutDrawn,
  isGoldenScoreDue,
  updateJudoka,
  type JudoState,
} from './judoState';

const MAX_FORM_SCORE_COUNT = 99;

export function findEventScore(event: MatchEvent): JudoScore | undefined {
  return JUDO_SCORES.find((score) => SCORE_VALUES[score] === event.value);
}

export function getEventPenalty(event: MatchEvent): Penalty {
  return event.detail?.penalty === 'hansokuMake' ? 'hansokuMake' : 'shido';
}

/** The score that `event`, a `score` or a `hold_end`, awards in `state`. */
export function findAward(
  state: JudoState,
  event: MatchEvent,
  rules: JudoRules,
): { sideIndex: number; score: JudoScore } | null {
  if (event.type === 'hold_end' && state.hold) {
    const score = findHoldScore(event.playedTimeMs - state.hold.startPlayedTimeMs, rules);
    return score ? { sideIndex: state.hold.sideIndex, score } : null;
  }
  const score = event.type === 'score' ? findEventScore(event) : undefined;
  return score && event.sideIndex !== undefined ? { sideIndex: event.sideIndex, score } : null;
}

export function getJudoForm(state: JudoState, rules: JudoRules): ScoreFormRow[] {
  const createRow = (id: JudoScore | 'shido', max: number): ScoreFormRow => ({
    id,
    label: createJudoLabel(`term.${id}`),
    kind: 'perSide',
    min: 0,
    max,
    values: state.judokas.map((judoka) => Math.min(max, judoka[id])),
  });
  return [
    createRow('wazaAri', rules.wazaAriForIppon > 0 ? rules.wazaAriForIppon - 1 : MAX_FORM_SCORE_COUNT),
    ...(rules.hasYuko ? [createRow('yuko', MAX_FORM_SCORE_COUNT)] : []),
    createRow('shido', rules.shidoLimit - 1),
  ];
}

/** A lead at time stays open to a late call, since a throw that began before the signal counts. */
function isClosedToCalls(state: JudoState, rules: JudoRules): boolean {
  if (findOutrightVictory(state, rules) !== null || state.decisionSideIndex !== null) return true;
  return state.isGoldenScore && findScoreLead(state) !== null;
}

function findFightingRejection(state: JudoState, rules: JudoRules): string | null {
  if (findVictory(state, rules)) return 'boutOver';
  return state.isTimeUp ? 'timeUp' : null;
}

function findRejection(state: JudoState, event: MatchEvent, rules: JudoRules): string | null {
  switch (event.type) {
    case 'score':
      if (!isScoreAllowed(findEventScore(event), rules)) return 'unknownScore';
      return isClosedToCalls(state, rules) ? 'boutOver' : null;
    case 'foul':
      return isClosedToCalls(state, rules) ? 'boutOver' : null;
    case 'hold_start':
    case 'period_end':
      return state.hold ? 'holdInProgress' : findFightingRejection(state, rules);
    case 'hold_end':
    case 'hold_cancel':
    case 'hold_switch':
      return state.hold ? null : 'noHold';
    case 'clock_start':
      return findFightingRejection(state, rules);
    case 'clock_adjust':
      return state.hold ? 'holdInProgress' : null;
    case 'period_start':
      return isGoldenScoreDue(state, rules) ? null : 'noGoldenScore';
    case 'decision':
      return isBoutDrawn(state, rules) ? null : 'noDecision';
    case 'set_score':
      return areFormValuesValid(event, getJudoForm(state, rules)) ? null : 'invalidForm';
    default:
      return null;
  }
}

export function validateJudoEvent(state: JudoState, event: MatchEvent, rules: JudoRules): Label | null {
  const rejection = findRejection(state, event, rules);
  return rejection === null ? null : createJudoLabel(`rejection.${rejection}`);
}

function applyScoreForm(state: JudoState, event: MatchEvent, rules: JudoRules): JudoState {
  const judokas = state.judokas.map((_, sideIndex) => ({
    ippon: 0,
    wazaAri: getFormValue(event, 'wazaAri', sideIndex),
    yuko: rules.hasYuko ? getFormValue(event, 'yuko', sideIndex) : 0,
    shido: getFormValue(event, 'shido', sideIndex),
    hasDirectHansokuMake: false,
  }));
  return { ...state, judokas, decisionSideIndex: null };
}

function applyCall(state: JudoState, event: MatchEvent, rules: JudoRules): JudoState {
  const sideIndex = event.sideIndex ?? 0;
  switch (event.type) {
    case 'score':
    case 'hold_end': {
      const award = findAward(state, event, rules);
      const scoredState = award ? addScore(state, award.sideIndex, award.score) : state;
      return event.type === 'hold_end' ? { ...scoredState, hold: null } : scoredState;
    }
    case 'foul':
      return getEventPenalty(event) === 'shido'
        ? addScore(state, sideIndex, 'shido')
        : updateJudoka(state, sideIndex, { hasDirectHansokuMake: true });
    case 'hold_start':
      return { ...state, hold: { sideIndex, startPlayedTimeMs: event.playedTimeMs } };
    case 'hold_switch':
      return {
        ...state,
        hold: state.hold && { ...state.hold, sideIndex: getOpponentIndex(state.hold.sideIndex) },
      };
    case 'hold_cancel':
      return { ...state, hold: null };
    case 'period_end':
      return { ...state, isTimeUp: true, hold: null };
    case 'period_start':
      return isGoldenScoreDue(state, rules) ? { ...state, isGoldenScore: true, isTimeUp: false } : state;
    case 'clock_adjust':
      return event.value === 0 && !state.isGoldenScore ? state : { ...state, isTimeUp: false };
    case 'decision':
      return { ...state, decisionSideIndex: sideIndex };
    case 'set_score':
      return applyScoreForm(state, event, rules);
    default:
      return state;
  }
}

/** A victory also ends a hold that is in progress. */
export function applyJudoEvent(state: JudoState, event: MatchEvent, rules: JudoRules): JudoState {
  const nextState = applyCall(state, event, rules);
  return nextState.hold && findVictory(nextState, rules) ? { ...nextState, hold: null } : nextState;
}
