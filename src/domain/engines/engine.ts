import type * as z from 'zod';
import type { ClockState, Timer } from '../core/clock';
import type { EventTiming, MatchAction, MatchEvent } from '../core/events';
import type { Label } from '../core/label';
import type { Rules } from './ruleFields';

export type EngineId =
  | 'timedPeriods'
  | 'rallySets'
  | 'tennis'
  | 'darts'
  | 'frames'
  | 'cricket'
  | 'baseball'
  | 'judo'
  | 'chessClock'
  | 'race'
  | 'intervalTimer';

export interface EngineContext<EngineRules = Rules, State = unknown> {
  rules: EngineRules;
  state: State;
  clock: ClockState;
}

/** The engine state on either side of one counted event. */
export interface Transition<State = unknown> {
  before: State;
  after: State;
}

export interface PeriodResult {
  /** A short column heading, such as "Q1". */
  label: Label;
  /** One value for each side; null where the side did not play. */
  scores: (number | null)[];
  /** Shown in place of `scores` where a number is not enough, such as "7 (5)" or "154/6". */
  scoreTexts?: string[];
}

export interface MatchResult {
  /** What a league table counts for each side: goals, points, runs, sets or legs. */
  scores: number[];
  /** `scores` as people write them. */
  scoreTexts: string[];
  periods: PeriodResult[];
  /** True once the rules have decided the match, as a win or a draw. */
  isDecided: boolean;
  /** The side that wins if the match ends now; null for a draw. */
  leaderSideIndex: number | null;
  /** Side indexes, best first, where `scores` does not give the order, as in a race. */
  finishingOrder?: number[];
  /** How it was won, where `scoreTexts` does not say: "by 5 wickets", "4–3 on penalties". */
  note?: Label;
}

export interface RunningScore {
  /** The main number of each side as the board shows it: the points of this set, or "40" and "AD". */
  scoreTexts: string[];
  /** How far side 0 leads side 1, for the report's chart. Null where a lead has no meaning. */
  lead: number | null;
  /** What `scoreTexts` and the match score leave out, such as the games of a tennis set. */
  note?: Label;
}

/** Events of the first three categories can be undone, corrected and added from the Log. */
export type EventCategory = 'score' | 'foul' | 'timeout' | 'clock' | 'other';

export interface EventDescription {
  category: EventCategory;
  /** Short enough for the Undo button: "+2 Lions". */
  title: Label;
  /** The event's effect: "4th team foul", "Set to Lions". */
  caption?: Label;
}

/** One kind of event that the correction dialog offers. */
export interface CorrectionChoice {
  category: 'score' | 'foul' | 'timeout';
  label: Label;
  /** Without `sideIndex`. */
  action: MatchAction;
  /** True when the operator picks the side; false when the engine derives it, as for a darts visit. */
  needsSide: boolean;
  /** Present when the operator types `action.value`. */
  valueRange?: { min: number; max: number };
}

/** One row of the Set Score form. The `set_score` event holds the row's values in `detail[id]`. */
export interface ScoreFormRow {
  id: string;
  label: Label;
  /** `perSide` has one value for each side. The other kinds have one value: a number, a side index or milliseconds. */
  kind: 'perSide' | 'number' | 'side' | 'duration';
  min: number;
  max: number;
  /** The current values; null is an empty field. */
  values: (number | null)[];
  /** True when the fields may stay empty, as for a set that has not been played. */
  isOptional?: boolean;
  /** Names of the values `min`..`max`, where they are a choice: "0", "15", "30", "40", "AD". */
  valueLabels?: Label[];
}

/** A timeout or interval. The board shows it until `timer` expires or play restarts. */
export interface BreakCountdown {
  label: Label;
  timer: Timer;
}

export interface ExpiryEvent {
  action: MatchAction;
  /** The computed instant of the expiry, at or before `nowMs`. */
  epochMs: number;
}

export interface PlayerCredit {
  /** The side whose roster is offered. */
  sideIndex: number;
  /** The sheet's title: "Who scored the +2?". */
  prompt: Label;
  /** True when the player of the previous such event is the likely one, as for free throws. */
  suggestsPreviousPlayer?: boolean;
  /** The player whom the state implies, and the word on that player's tile: "On strike". */
  suggestion?: { playerId: string | undefined; label: Label };
  /** The tally of which the rules allow each player `max`, such as a bowler's overs. */
  quota?: { tally: string; max: number };
  /** What the sheet can correct the event to, such as an own goal. */
  alternative?: { label: Label; action: MatchAction };
}

/** A player whom the rules need before play goes on. `action` is logged with that player. */
export interface PlayerRequest extends PlayerCredit {
  action: MatchAction;
}

/**
 * The rules of one family of sports, as pure functions. The match layer handles `undo`, `redo` and
 * `match_end`; an engine receives every other event. Translation keys start with the engine's `id`.
 */
export interface Engine<EngineRules extends Rules = Rules, State = unknown> {
  id: EngineId;
  /**
   * An object of rules from `ruleFields.ts`. A cross-field refinement has the rule as `path` and a
   * translation key as `message`. A rule's name is `<id>.rule.<rule>`, and a choice's is
   * `<id>.choice.<rule>.<value>`. A table column's name is `<id>.column.<rule>.<column>`, and a choice in that
   * column is `<id>.choice.<column>.<value>`.
   */
  rulesSchema: z.ZodObject<Record<string, z.ZodType>> & z.ZodType<EngineRules>;
  /** Accepts the `type`, `value` and `detail` of each event that the engine knows. Guards imported files. */
  actionSchema: z.ZodType;

  createInitialState(rules: EngineRules, sideCount: number): State;
  /** Why the rules forbid `event`, or null. Replay calls it too, so it cannot read the clock. */
  validateEvent(state: State, event: MatchEvent, rules: EngineRules): Label | null;
  /** Returns a new state, in time that does not grow with the log. Structural events arrive unvalidated in a replay. */
  applyEvent(state: State, event: MatchEvent, rules: EngineRules): State;

  getMatchResult(state: State, rules: EngineRules): MatchResult;
  getRunningScore(state: State, rules: EngineRules): RunningScore;
  /** The score at which a scoring event closed a game, set, leg or frame, whose running score restarts. Otherwise null. */
  getClosingScore?(transition: Transition<State>): readonly number[] | null;
  /** Present where the score alone decides the period, so that a correction can move later events to another one. */
  getPeriodIndex?(state: State, rules: EngineRules): number;
  /** The heading of a period in the Log: "Quarter 3", "Set 2". */
  getPeriodLabel(periodIndex: number, rules: EngineRules): Label;
  /** The index in `MatchResult.periods` of a period's column, where that is not `periodIndex`. */
  getResultColumnIndex?(periodIndex: number): number;
  /** `transition` is absent for an event that does not count. The match layer describes `clock_*` events. */
  getEventLabel(event: MatchEvent, rules: EngineRules, transition?: Transition<State>): EventDescription;
  /** Up to three short phrases: "4 × 10:00", "shot clock 24". */
  getRulesSummary(rules: EngineRules): Label[];
  getCorrectionChoices(rules: EngineRules): CorrectionChoice[];
  /** Absent where there is no score to set. */
  getScoreForm?(context: EngineContext<EngineRules, State>, nowMs: number): ScoreFormRow[];

  /** The clock before any event. Absent, or null, for a match without a game clock. */
  createClock?(rules: EngineRules): ClockState | null;
  /** Replaces the timing that the clock gives a new event, for example with the index of the current innings. */
  getEventTiming?(
    context: EngineContext<EngineRules, State>,
    action: MatchAction,
    timing: EventTiming,
    nowMs: number,
  ): EventTiming;
  /** Why the current clock forbids a new event, or null. Replay does not call it. */
  validateAgainstClock?(context: EngineContext<EngineRules, State>, event: MatchEvent): Label | null;
  /** The clock after `event`, at `event.wallTime`. Returns `clock` itself when the event leaves it unchanged. */
  getNextClockState?(
    clock: ClockState,
    event: MatchEvent,
    rules: EngineRules,
    transition: Transition<State>,
  ): ClockState;
  /** What the clock button logs while the clock is stopped, where that is not always `clock_start`. */
  getStartAction?(state: State, rules: EngineRules): MatchAction;
  /** The earliest event that is due at `nowMs`, or null. Only a running clock expires. */
  getExpiryEvent?(context: EngineContext<EngineRules, State>, nowMs: number): ExpiryEvent | null;
  getBreakCountdown?(state: State, rules: EngineRules): BreakCountdown | null;
  /** Epoch instants at which the horn sounds without an event or break: a shot clock at zero, a warning. */
  getSignalTimes?(context: EngineContext<EngineRules, State>): number[];

  /** True when each side is two players, whose names the serve calls take from the side's name. */
  hasPairs?(rules: EngineRules): boolean;
  /** Who can be credited with `event`, or null. */
  getPlayerCredit?(event: MatchEvent, rules: EngineRules, transition: Transition<State>): PlayerCredit | null;
  /** Asked only in a match with player credit. */
  getPlayerRequest?(state: State, rules: EngineRules): PlayerRequest | null;
  /** What `event` adds to its player. `points` and `fouls` are shared names; each name is `<id>.tally.<name>`. */
  getPlayerTallies?(
    event: MatchEvent,
    rules: EngineRules,
    transition: Transition<State>,
  ): Record<string, number>;
  /** True when a player with `tallies` in this match can take no further part. */
  isPlayerOut?(tallies: Record<string, number>, rules: EngineRules): boolean;
}
