import { getItem } from '../../core/arrays';
import { getOpponentIndex } from '../../core/sides';
import type { CricketRules } from './cricketRules';
import type { Delivery } from './delivery';

const SUPER_OVER_WICKET_COUNT = 2;
/** The two main innings and nine super overs. A match that is still level then is a tie. */
const MAX_INNINGS_COUNT = 20;

export interface Extras {
  wides: number;
  noBalls: number;
  byes: number;
  legByes: number;
  penalty: number;
}

export interface Over {
  index: number;
  runs: number;
  /** The latest deliveries only, because wides can lengthen an over without limit. */
  deliveries: readonly Delivery[];
}

export interface Innings {
  sideIndex: number;
  runs: number;
  wickets: number;
  /** Legal balls. */
  ballCount: number;
  extras: Extras;
  /** The over of the latest delivery. */
  over: Over;
  overLimit: number;
  wicketLimit: number;
  /** Replaces the first innings' runs plus 1, after an interruption. */
  revisedTarget: number | null;
  isFreeHit: boolean;
  /** True once the operator has ended the innings early. */
  isClosed: boolean;
}

/** Known only from player credit. */
export interface ActivePlayers {
  strikerId?: string;
  nonStrikerId?: string;
  /** The bowler of the current over. */
  bowlerId?: string;
}

export interface CricketState {
  /** In pairs: the main innings, then each super over. Both innings of a pair exist from its start. */
  innings: readonly Innings[];
  inningsIndex: number;
  hasStarted: boolean;
  /** Absent until an event has a player. */
  players?: ActivePlayers;
}

/** `margin` is in runs when the side batting first won, and in wickets otherwise. */
type PairResult = { kind: 'runs' | 'wickets'; winnerSideIndex: number; margin: number } | { kind: 'tie' };

export function createInningsPair(firstSideIndex: number, overLimit: number, wicketLimit: number): Innings[] {
  return [firstSideIndex, getOpponentIndex(firstSideIndex)].map((sideIndex) => ({
    sideIndex,
    runs: 0,
    wickets: 0,
    ballCount: 0,
    extras: { wides: 0, noBalls: 0, byes: 0, legByes: 0, penalty: 0 },
    over: { index: 0, runs: 0, deliveries: [] },
    overLimit,
    wicketLimit,
    revisedTarget: null,
    isFreeHit: false,
    isClosed: false,
  }));
}

export function createSuperOver(firstSideIndex: number, rules: CricketRules): Innings[] {
  return createInningsPair(firstSideIndex, 1, Math.min(SUPER_OVER_WICKET_COUNT, rules.wicketCount));
}

export function createInitialState(rules: CricketRules): CricketState {
  return {
    innings: createInningsPair(0, rules.overCount, rules.wicketCount),
    inningsIndex: 0,
    hasStarted: false,
  };
}

export function getCurrentInnings(state: CricketState): Innings {
  return getItem(state.innings, state.inningsIndex);
}

/** The index of the innings of `sideIndex` in the current pair. */
export function getSideInningsIndex(state: CricketState, sideIndex: number): number {
  return state.innings.findLastIndex((innings) => innings.sideIndex === sideIndex);
}

export function isChasing(state: CricketState): boolean {
  return state.inningsIndex % 2 === 1;
}

export function isSuperOver(inningsIndex: number): boolean {
  return inningsIndex >= 2;
}

/** The runs that win the current pair for the side batting second. */
export function getTarget(state: CricketState): number {
  const lastIndex = state.innings.length - 1;
  return getItem(state.innings, lastIndex).revisedTarget ?? getItem(state.innings, lastIndex - 1).runs + 1;
}

export function getRemainingBallCount(innings: Innings, rules: CricketRules): number {
  return innings.overLimit * rules.ballsPerOver - innings.ballCount;
}

export function isInningsComplete(state: CricketState, rules: CricketRules): boolean {
  const innings = getCurrentInnings(state);
  return (
    innings.isClosed ||
    innings.wickets >= innings.wicketLimit ||
    getRemainingBallCount(innings, rules) <= 0 ||
    (isChasing(state) && innings.runs >= getTarget(state))
  );
}

/** The result of the main innings or of the current super over. Null until both sides have batted. */
export function getPairResult(state: CricketState, rules: CricketRules): PairResult | null {
  if (!isChasing(state) || !isInningsComplete(state, rules)) return null;
  const { runs, sideIndex, wickets, wicketLimit } = getCurrentInnings(state);
  const deficit = getTarget(state) - 1 - runs;
  if (deficit === 0) return { kind: 'tie' };
  return deficit > 0
    ? { kind: 'runs', winnerSideIndex: getOpponentIndex(sideIndex), margin: deficit }
    : { kind: 'wickets', winnerSideIndex: sideIndex, margin: wicketLimit - wickets };
}

export function isSuperOverDue(state: CricketState, rules: CricketRules): boolean {
  return (
    rules.hasSuperOver &&
    state.innings.length < MAX_INNINGS_COUNT &&
    getPairResult(state, rules)?.kind === 'tie'
  );
}

export function isMatchDecided(state: CricketState, rules: CricketRules): boolean {
  return getPairResult(state, rules) !== null && !isSuperOverDue(state, rules);
}
