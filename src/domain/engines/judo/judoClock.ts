import {
  createClock,
  createGameCountdown,
  getEpochMsAtElapsed,
  getExpiryEpochMs,
  getPlayedTimeMs,
  startTimer,
  stopClock,
  type ClockState,
  type Timer,
} from '../../core/clock';
import type { MatchEvent } from '../../core/events';
import { applyClockEvent, getPeriodExpiry } from '../clockEvents';
import type { EngineContext, ExpiryEvent, Transition } from '../engine';
import { getHoldDurationMs, listScores, type JudoRules } from './judoRules';
import { addScore, findVictory, type Hold, type JudoState } from './judoState';

type JudoContext = EngineContext<JudoRules, JudoState>;

/** Counts up from the start of `hold`, and pauses with the bout clock. Its length is that of the winning hold. */
export function getHoldTimer({ rules, state, clock }: JudoContext, hold: Hold): Timer {
  const winningScore = listScores(rules).find((score) =>
    findVictory(addScore(state, hold.sideIndex, score), rules),
  );
  const durationMs = getHoldDurationMs(winningScore ?? 'ippon', rules);
  return { ...createGameCountdown(clock, hold.startPlayedTimeMs, durationMs), direction: 'up' };
}

/** A hold postpones the end of the period, and ends by itself once it is long enough to win. */
export function getJudoExpiry(context: JudoContext, nowMs: number): ExpiryEvent | null {
  const { hold } = context.state;
  if (!hold) return getPeriodExpiry(context.clock, nowMs);
  const epochMs = getExpiryEpochMs(getHoldTimer(context, hold));
  if (epochMs === null || epochMs > nowMs) return null;
  return { action: { type: 'hold_end', sideIndex: hold.sideIndex }, epochMs };
}

function startGoldenScore(clock: ClockState, rules: JudoRules, nowMs: number): ClockState {
  const goldenScoreClock = createClock('up', rules.goldenScoreLimitMs > 0 ? rules.goldenScoreLimitMs : null);
  return startTimer(
    { ...goldenScoreClock, periodIndex: 1, earlierPeriodsMs: getPlayedTimeMs(clock, nowMs) },
    nowMs,
  );
}

/** Re-anchors a clock that a hold carried past its length, so that the period ends now and not in the past. */
function releaseHold(clock: ClockState, nowMs: number): ClockState {
  const endEpochMs = clock.durationMs === null ? null : getEpochMsAtElapsed(clock, clock.durationMs);
  return endEpochMs !== null && endEpochMs < nowMs ? startTimer(stopClock(clock, nowMs), nowMs) : clock;
}

export function getNextJudoClock(
  clock: ClockState,
  event: MatchEvent,
  rules: JudoRules,
  { after }: Transition<JudoState>,
): ClockState {
  const nowMs = event.wallTime;
  if (findVictory(after, rules)) return stopClock(applyClockEvent(clock, event), nowMs);
  switch (event.type) {
    case 'period_start':
      return startGoldenScore(clock, rules, nowMs);
    case 'hold_start':
      return startTimer(clock, nowMs);
    case 'hold_end':
    case 'hold_cancel':
      return releaseHold(clock, nowMs);
    default:
      return applyClockEvent(clock, event);
  }
}
