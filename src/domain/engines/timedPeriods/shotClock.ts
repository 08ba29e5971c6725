import { createGameCountdown, createTimer, type Timer } from '../../core/clock';
import { getPeriodDurationMs, getStage } from './periods';
import { hasShotClock } from './rules';
import { createShotClock, type ShotClock, type TimedPeriodsContext } from './state';

/** Freezes a running shot clock at its reading, or lets a held one continue. */
export function toggleShotClockHold(shotClock: ShotClock, playedTimeMs: number): ShotClock {
  const { startPlayedTimeMs, durationMs, heldReadingMs } = shotClock;
  if (heldReadingMs !== null) return createShotClock(playedTimeMs - (durationMs - heldReadingMs), durationMs);
  const readingMs = startPlayedTimeMs + durationMs - playedTimeMs;
  return { ...shotClock, heldReadingMs: Math.min(durationMs, Math.max(0, readingMs)) };
}

/** Null while the shot clock is blank: between periods, and when the period ends before it would. */
export function getShotClockTimer({ state, rules, clock }: TimedPeriodsContext): Timer | null {
  if (!hasShotClock(rules) || state.isPeriodEnded || getStage(state.periodIndex, rules) === 'shootOut')
    return null;
  const { startPlayedTimeMs, durationMs, heldReadingMs } = state.shotClock;
  if (heldReadingMs !== null) return createTimer('down', heldReadingMs);
  const periodEndMs =
    state.periodStartPlayedTimeMs + (getPeriodDurationMs(state.periodIndex, rules) ?? Infinity);
  if (startPlayedTimeMs + durationMs > periodEndMs) return null;
  return createGameCountdown(clock, startPlayedTimeMs, durationMs);
}
