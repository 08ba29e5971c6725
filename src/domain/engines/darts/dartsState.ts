import { createRange, getItem } from '../../core/arrays';
import { findCheckout } from './checkoutHint';
import { DARTS_PER_VISIT, type Dart } from './dartboard';
import { hasSets, type DartsRules } from './dartsRules';

export interface Visit {
  /** Empty for a visit that was entered as a total. */
  darts: readonly Dart[];
  dartCount: number;
  /** 0 after a bust. */
  points: number;
  outcome: 'inProgress' | 'scored' | 'bust' | 'checkout';
}

export interface DartsPlayer {
  remaining: number;
  /** Legs won in the current set. */
  legCount: number;
  setCount: number;
  /** The points and darts of the player's completed visits in the match. */
  totalPoints: number;
  totalDartCount: number;
  lastVisit: Visit | null;
}

/** A completed leg with each side's points or, in a match of sets, a completed set with each side's legs. */
interface CompletedPeriod {
  periodIndex: number;
  scores: number[];
}

export interface DartsState {
  players: readonly DartsPlayer[];
  throwerIndex: number;
  legStarterIndex: number;
  setStarterIndex: number;
  /** The thrower's visit. Its points are already subtracted from `remaining`. */
  visit: Visit;
  completedPeriods: readonly CompletedPeriod[];
  hasStarted: boolean;
  winnerIndex: number | null;
}

export const EMPTY_VISIT: Visit = { darts: [], dartCount: 0, points: 0, outcome: 'inProgress' };

export function createInitialState(rules: DartsRules, sideCount: number): DartsState {
  return {
    players: createRange(sideCount).map(() => ({
      remaining: rules.startScore,
      legCount: 0,
      setCount: 0,
      totalPoints: 0,
      totalDartCount: 0,
      lastVisit: null,
    })),
    throwerIndex: 0,
    legStarterIndex: 0,
    setStarterIndex: 0,
    visit: EMPTY_VISIT,
    completedPeriods: [],
    hasStarted: false,
    winnerIndex: null,
  };
}

export function getThrower(state: DartsState): DartsPlayer {
  return getItem(state.players, state.throwerIndex);
}

/** Each side's sets or, in a match of legs only, its legs. */
export function getMatchScores(state: DartsState, rules: DartsRules): number[] {
  return state.players.map((player) => (hasSets(rules) ? player.setCount : player.legCount));
}

/** The index of the current set or, in a match of legs only, of the current leg. */
export function getPeriodIndex(state: DartsState, rules: DartsRules): number {
  const countName = hasSets(rules) ? 'setCount' : 'legCount';
  let completedCount = 0;
  for (const player of state.players) completedCount += player[countName];
  return state.winnerIndex === null ? completedCount : completedCount - 1;
}

/** True while the thrower's darts score nothing until one hits a double. */
export function needsDoubleIn(state: DartsState, rules: DartsRules): boolean {
  return rules.hasDoubleIn && getThrower(state).remaining === rules.startScore;
}

/** Points per three darts over the completed visits. Null before the first one. */
export function getThreeDartAverage(player: DartsPlayer): number | null {
  return player.totalDartCount === 0 ? null : (player.totalPoints / player.totalDartCount) * DARTS_PER_VISIT;
}

/** The three-dart average to one decimal, or a dash before the first visit. */
export function formatAverage(player: DartsPlayer): string {
  return getThreeDartAverage(player)?.toFixed(1) ?? '–';
}

/** The suggested finish for `sideIndex`, with the darts left in the visit when that side is throwing. */
export function getCheckoutHint(state: DartsState, sideIndex: number, rules: DartsRules): Dart[] | null {
  const { remaining } = getItem(state.players, sideIndex);
  if (!rules.showsCheckoutHints || state.winnerIndex !== null) return null;
  if (rules.hasDoubleIn && remaining === rules.startScore) return null;
  const thrownCount = sideIndex === state.throwerIndex ? state.visit.dartCount : 0;
  return findCheckout(remaining, DARTS_PER_VISIT - thrownCount, rules.outRule);
}
