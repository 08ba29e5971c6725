import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import type { Label } from '../../core/label';
import { createBooleanRule, createChoiceRule, createDurationRule, createIntegerRule } from '../ruleFields';
import type { WinCondition } from '../sets/scorePairs';

const POINTS = { min: 1, max: 99 };
const GAMES = { min: 1, max: 24 };
const OPTIONAL_BREAK_LENGTH = { min: SECOND_MS, max: 30 * MINUTE_MS, canBeOff: true };

/** The points that win a game with a lead of two. One fewer is "40". */
export const GAME_POINT_COUNT = 4;

/** The deuce at which one point decides the game. */
const DECIDING_DEUCE_NUMBERS = { advantage: Infinity, noAd: 1, goldenPoint: 1, silverPoint: 2, starPoint: 3 };

export const tennisRulesSchema = z
  .object({
    setsToWin: createIntegerRule({ min: 1, max: 5 }),
    gamesPerSet: createIntegerRule(GAMES),
    deuceRule: createChoiceRule(['advantage', 'noAd', 'goldenPoint', 'silverPoint', 'starPoint']),
    /** 0 means advantage sets. */
    tiebreakAtGames: createIntegerRule({ ...GAMES, canBeOff: true }),
    tiebreakPoints: createIntegerRule({ ...POINTS, dependsOn: 'tiebreakAtGames' }),
    /** The Fast4 tie-break: no lead of two, two serves each from the start, and one change of ends. */
    hasShortTiebreak: createBooleanRule({ dependsOn: 'tiebreakAtGames' }),
    finalSet: createChoiceRule(['regular', 'tiebreak', 'advantage', 'matchTiebreak']),
    /** Applies when `finalSet` is `tiebreak`. */
    finalSetTiebreakAtGames: createIntegerRule(GAMES),
    /** Applies when `finalSet` is `tiebreak` or `matchTiebreak`. */
    finalSetTiebreakPoints: createIntegerRule(POINTS),
    /** Replaces games and sets: exactly this many points are played, so an even total can end in a draw. */
    americanoPoints: createIntegerRule({ ...POINTS, canBeOff: true }),
    americanoServesPerTurn: createIntegerRule({ min: 1, max: 10, dependsOn: 'americanoPoints' }),
    isDoubles: createBooleanRule(),
    changeoverMs: createDurationRule(OPTIONAL_BREAK_LENGTH),
    setBreakMs: createDurationRule(OPTIONAL_BREAK_LENGTH),
    serveClockMs: createDurationRule({ ...OPTIONAL_BREAK_LENGTH, max: MINUTE_MS }),
    warmUpMs: createDurationRule(OPTIONAL_BREAK_LENGTH),
  })
  .refine((rules) => rules.tiebreakAtGames === 0 || rules.tiebreakAtGames >= rules.gamesPerSet - 1, {
    path: ['tiebreakAtGames'],
    message: 'tennis.ruleError.tiebreakTooEarly',
  })
  .refine(
    (rules) => rules.finalSet !== 'tiebreak' || rules.finalSetTiebreakAtGames >= rules.gamesPerSet - 1,
    {
      path: ['finalSetTiebreakAtGames'],
      message: 'tennis.ruleError.tiebreakTooEarly',
    },
  );

export type TennisRules = z.infer<typeof tennisRulesSchema>;

/** The format of one set. */
export interface SetFormat {
  /** Infinity for an advantage set, and 0 for a match tie-break. */
  tiebreakAtGames: number;
  tiebreakPoints: number;
  hasShortTiebreak: boolean;
}

export function isAmericano(rules: TennisRules): boolean {
  return rules.americanoPoints > 0;
}

export function getMaxSetCount(rules: TennisRules): number {
  return 2 * rules.setsToWin - 1;
}

export function getSetFormat(setIndex: number, rules: TennisRules): SetFormat {
  if (rules.finalSet === 'regular' || setIndex < getMaxSetCount(rules) - 1) {
    const { tiebreakPoints, hasShortTiebreak } = rules;
    return { tiebreakAtGames: rules.tiebreakAtGames || Infinity, tiebreakPoints, hasShortTiebreak };
  }
  const tiebreakAtGames = { tiebreak: rules.finalSetTiebreakAtGames, advantage: Infinity, matchTiebreak: 0 }[
    rules.finalSet
  ];
  return { tiebreakAtGames, tiebreakPoints: rules.finalSetTiebreakPoints, hasShortTiebreak: false };
}

/** In games. The winner of the tie-break wins the set by one game. */
export function getSetCondition(format: SetFormat, rules: TennisRules): WinCondition {
  return { target: rules.gamesPerSet, cap: format.tiebreakAtGames + 1 };
}

export function getTiebreakCondition({ tiebreakPoints, hasShortTiebreak }: SetFormat): WinCondition {
  return { target: tiebreakPoints, cap: hasShortTiebreak ? tiebreakPoints : Infinity };
}

export function getGameCondition(rules: TennisRules): WinCondition {
  return { target: GAME_POINT_COUNT, cap: GAME_POINT_COUNT - 1 + DECIDING_DEUCE_NUMBERS[rules.deuceRule] };
}

export function getSetLabel(setIndex: number, rules: TennisRules): Label {
  if (isAmericano(rules)) return { key: 'tennis.americano' };
  if (getSetFormat(setIndex, rules).tiebreakAtGames === 0) return { key: 'tennis.matchTiebreak' };
  return { key: 'tennis.set', params: { number: setIndex + 1 } };
}
