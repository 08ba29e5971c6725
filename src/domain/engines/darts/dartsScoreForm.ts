import { sumItems } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { ScoreFormRow } from '../engine';
import { areFormValuesValid, createRowFactory, getFormValue } from '../scoreFormRows';
import { getLowestCheckout, hasSets, type DartsRules } from './dartsRules';
import { EMPTY_VISIT, getPeriodIndex, type DartsState } from './dartsState';

const createRow = createRowFactory('darts');

export function getScoreForm(state: DartsState, rules: DartsRules): ScoreFormRow[] {
  const { players } = state;
  const setCounts = players.map((player) => player.setCount);
  const legCounts = players.map((player) => player.legCount);
  const remainingScores = players.map((player) => player.remaining);
  return [
    ...(hasSets(rules) ? [createRow('sets', 'perSide', 0, rules.setsToWin - 1, setCounts)] : []),
    createRow('legs', 'perSide', 0, rules.legsToWin - 1, legCounts),
    createRow('remaining', 'perSide', getLowestCheckout(rules), rules.startScore, remainingScores),
    createRow('thrower', 'side', 0, players.length - 1, [state.throwerIndex]),
    createRow('legStarter', 'side', 0, players.length - 1, [state.legStarterIndex]),
  ];
}

export function validateSetScore(state: DartsState, event: MatchEvent, rules: DartsRules): Label | null {
  const isValid = areFormValuesValid(event, getScoreForm(state, rules));
  return isValid ? null : { key: 'darts.rejection.invalidScore' };
}

export function applySetScore(state: DartsState, event: MatchEvent, rules: DartsRules): DartsState {
  const sideCount = state.players.length;
  const legStarterIndex = getFormValue(event, 'legStarter');
  const playedLegCount = sumItems(
    state.players.map((_, sideIndex) => getFormValue(event, 'legs', sideIndex)),
  );
  const nextState: DartsState = {
    ...state,
    players: state.players.map((player, sideIndex) => ({
      ...player,
      remaining: getFormValue(event, 'remaining', sideIndex),
      legCount: getFormValue(event, 'legs', sideIndex),
      setCount: hasSets(rules) ? getFormValue(event, 'sets', sideIndex) : 0,
      lastVisit: null,
    })),
    throwerIndex: getFormValue(event, 'thrower'),
    legStarterIndex,
    setStarterIndex: (legStarterIndex + sideCount - (playedLegCount % sideCount)) % sideCount,
    visit: EMPTY_VISIT,
    hasStarted: true,
    winnerIndex: null,
  };
  const periodIndex = getPeriodIndex(nextState, rules);
  const completedPeriods = state.completedPeriods.filter((period) => period.periodIndex < periodIndex);
  return { ...nextState, completedPeriods };
}
