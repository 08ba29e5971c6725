import type { MatchEvent } from '../core/events';
import type { Label } from '../core/label';
import type { EngineContext, Transition } from '../engines/engine';
import type { Rules } from '../engines/ruleFields';
import type { SportDef } from '../sports/sportDef';
import type { Match } from './match';

/** One live event in replay order. */
export interface ReplayStep<State = unknown> extends Transition<State> {
  event: MatchEvent;
  /** Null when the event counts. Otherwise why the rules forbid it after a correction; `after` is then `before`. */
  rejection: Label | null;
}

/** A match, its log, and what replay derives from them. Immutable: each action returns a new session. */
export interface MatchSession<SessionRules = Rules, State = unknown> extends EngineContext<
  SessionRules,
  State
> {
  match: Match;
  sport: SportDef;
  hasGameClock: boolean;
  events: readonly MatchEvent[];
  /** For the `seq` of each event that is not live, the undo or correction that took it back. */
  undoneBy: ReadonlyMap<number, MatchEvent>;
  steps: readonly ReplayStep<State>[];
}

/** The inputs of an action that the domain cannot read itself. */
export interface ActionEnvironment {
  nowMs: number;
  createId: () => string;
}

/** `session` is current in both cases: an expiry can be due before a refused action. */
export interface ActionResult {
  session: MatchSession;
  /** Why the action changed nothing, or null. */
  rejection: Label | null;
}
