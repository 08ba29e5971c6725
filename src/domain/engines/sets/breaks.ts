import { createWallCountdown } from '../../core/clock';
import type { Label } from '../../core/label';
import type { BreakCountdown } from '../engine';

/** A timeout or interval. The next rally or a `break_end` event clears it. */
export interface PlayBreak {
  label: Label;
  startEpochMs: number;
  durationMs: number;
}

/** Null when `durationMs` is 0, which means that the rules have no such break. */
export function createBreak(label: Label, startEpochMs: number, durationMs: number): PlayBreak | null {
  return durationMs === 0 ? null : { label, startEpochMs, durationMs };
}

export function getBreakCountdown({ playBreak }: { playBreak: PlayBreak | null }): BreakCountdown | null {
  if (playBreak === null) return null;
  return { label: playBreak.label, timer: createWallCountdown(playBreak.startEpochMs, playBreak.durationMs) };
}
