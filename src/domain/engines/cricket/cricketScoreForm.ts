import { getItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import { getOpponentIndex, SIDE_INDEXES } from '../../core/sides';
import type { ScoreFormRow } from '../engine';
import { areFormValuesValid, createRowFactory, getFormValue } from '../scoreFormRows';
import type { CricketRules } from './cricketRules';
import {
  getCurrentInnings,
  getSideInningsIndex,
  isChasing,
  isSuperOver,
  type CricketState,
  type Innings,
} from './cricketState';

const MAX_RUNS = 999;

const createRow = createRowFactory('cricket');

/** The form edits the current pair of innings: the main ones, or the super over in progress. */
export function getScoreForm(state: CricketState, rules: CricketRules): ScoreFormRow[] {
  const { ballsPerOver } = rules;
  const current = getCurrentInnings(state);
  const maxOverCount = isSuperOver(state.inningsIndex) ? 1 : rules.overCount;
  const sideInnings = SIDE_INDEXES.map((sideIndex) =>
    getItem(state.innings, getSideInningsIndex(state, sideIndex)),
  );
  const createSideRow = (id: string, min: number, max: number, getValue: (innings: Innings) => number) =>
    createRow(id, 'perSide', min, max, sideInnings.map(getValue));
  return [
    {
      ...createRow('innings', 'number', 0, 1, [isChasing(state) ? 1 : 0]),
      valueLabels: [{ key: 'cricket.period.first' }, { key: 'cricket.period.second' }],
    },
    createRow('battingSide', 'side', 0, 1, [current.sideIndex]),
    createSideRow('runs', 0, MAX_RUNS, (innings) => innings.runs),
    createSideRow('wickets', 0, current.wicketLimit, (innings) => innings.wickets),
    createSideRow('overs', 0, maxOverCount, (innings) => Math.floor(innings.ballCount / ballsPerOver)),
    createSideRow('balls', 0, ballsPerOver - 1, (innings) => innings.ballCount % ballsPerOver),
    createSideRow('overLimit', 1, maxOverCount, (innings) => innings.overLimit),
    {
      ...createRow('revisedTarget', 'number', 0, MAX_RUNS, [state.innings.at(-1)?.revisedTarget ?? null]),
      isOptional: true,
    },
  ];
}

export function applySetScore(state: CricketState, event: MatchEvent, rules: CricketRules): CricketState {
  const indexInPair = getFormValue(event, 'innings');
  const battingSideIndex = getFormValue(event, 'battingSide');
  const firstSideIndex = indexInPair === 0 ? battingSideIndex : getOpponentIndex(battingSideIndex);
  const pair = [firstSideIndex, getOpponentIndex(firstSideIndex)].map((sideIndex): Innings => {
    const previous = getItem(state.innings, getSideInningsIndex(state, sideIndex));
    const overIndex = getFormValue(event, 'overs', sideIndex);
    const ballCount = overIndex * rules.ballsPerOver + getFormValue(event, 'balls', sideIndex);
    const isSameBall = ballCount === previous.ballCount;
    return {
      ...previous,
      runs: getFormValue(event, 'runs', sideIndex),
      wickets: getFormValue(event, 'wickets', sideIndex),
      ballCount,
      over: isSameBall ? previous.over : { index: overIndex, runs: 0, deliveries: [] },
      overLimit: getFormValue(event, 'overLimit', sideIndex),
      revisedTarget: sideIndex === firstSideIndex ? null : getFormValue(event, 'revisedTarget') || null,
      isFreeHit: isSameBall && previous.isFreeHit,
      isClosed: false,
    };
  });
  const earlierInnings = state.innings.slice(0, -2);
  return {
    innings: [...earlierInnings, ...pair],
    inningsIndex: earlierInnings.length + indexInPair,
    hasStarted: true,
  };
}

export function validateSetScore(state: CricketState, event: MatchEvent, rules: CricketRules): Label | null {
  if (!areFormValuesValid(event, getScoreForm(state, rules))) {
    return { key: 'cricket.rejection.invalidScore' };
  }
  const { innings, inningsIndex } = applySetScore(state, event, rules);
  if (innings.some(({ ballCount, overLimit }) => ballCount > overLimit * rules.ballsPerOver)) {
    return { key: 'cricket.rejection.tooManyOvers' };
  }
  const waitingInnings = innings[inningsIndex + 1];
  const hasBattedEarly = waitingInnings && waitingInnings.ballCount + waitingInnings.wickets > 0;
  return hasBattedEarly ? { key: 'cricket.rejection.notBattedYet' } : null;
}
