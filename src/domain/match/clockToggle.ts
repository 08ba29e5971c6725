import type { MatchAction } from '../core/events';
import type { MatchSession } from './session';

/** What the clock button logs now: a stop, a start, or between periods the start of the next period. */
export function getClockToggleAction({ clock, sport, state, rules }: MatchSession): MatchAction {
  if (clock.running) return { type: 'clock_stop' };
  return sport.engine.getStartAction?.(state, rules) ?? { type: 'clock_start' };
}
