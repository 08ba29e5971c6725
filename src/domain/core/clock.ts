import * as z from 'zod';

const timerSchema = z.object({
  running: z.boolean(),
  /** The instant at which `elapsedAtAnchorMs` was true. Null while stopped, and in a snapshot. */
  anchorEpochMs: z.number().nullable(),
  /** Negative while a countdown waits at full length, as during a chess clock's delay. */
  elapsedAtAnchorMs: z.number(),
  /** Null for a timer without a length. */
  durationMs: z.number().nullable(),
  direction: z.enum(['up', 'down']),
  /** Added to a count-up reading: football's second half starts at 45:00. */
  readingOffsetMs: z.number().optional(),
});

export const clockStateSchema = timerSchema.extend({
  periodIndex: z.int().min(0),
  /** Game time played before the current period. */
  earlierPeriodsMs: z.number(),
  /** One timer for each side, in a chess game. */
  perSide: z.array(timerSchema).max(2).optional(),
  activeSideIndex: z.int().min(0).max(1).optional(),
});

export type Timer = z.infer<typeof timerSchema>;
export type ClockState = z.infer<typeof clockStateSchema>;

export function createTimer(direction: Timer['direction'], durationMs: number | null): Timer {
  return { running: false, anchorEpochMs: null, elapsedAtAnchorMs: 0, durationMs, direction };
}

/** A stopped clock at the start of the first period. */
export function createClock(direction: Timer['direction'], durationMs: number | null): ClockState {
  return { ...createTimer(direction, durationMs), periodIndex: 0, earlierPeriodsMs: 0 };
}

/** Never below `elapsedAtAnchorMs`, even when the device clock moved back. It can exceed `durationMs`. */
export function getElapsedMs(timer: Timer, nowMs: number): number {
  if (!timer.running || timer.anchorEpochMs === null) return timer.elapsedAtAnchorMs;
  return timer.elapsedAtAnchorMs + Math.max(0, nowMs - timer.anchorEpochMs);
}

/** Time until `durationMs`, from 0 to `durationMs`. Infinity for a timer without a length. */
export function getRemainingMs(timer: Timer, nowMs: number): number {
  if (timer.durationMs === null) return Infinity;
  return Math.max(0, timer.durationMs - Math.max(0, getElapsedMs(timer, nowMs)));
}

/** The value that the board shows. */
export function getReadingMs(timer: Timer, nowMs: number): number {
  if (timer.direction === 'down' && timer.durationMs !== null) return getRemainingMs(timer, nowMs);
  return getElapsedMs(timer, nowMs) + (timer.readingOffsetMs ?? 0);
}

/** Elapsed game time, earlier periods included. */
export function getPlayedTimeMs(clock: ClockState, nowMs: number): number {
  return clock.earlierPeriodsMs + getElapsedMs(clock, nowMs);
}

/** The instant at which a running timer reaches `elapsedMs`. Null while it is stopped. */
export function getEpochMsAtElapsed(timer: Timer, elapsedMs: number): number | null {
  if (!timer.running || timer.anchorEpochMs === null) return null;
  return timer.anchorEpochMs + elapsedMs - timer.elapsedAtAnchorMs;
}

/** The instant at which a running timer reaches `durationMs`. Null while it is stopped or has no length. */
export function getExpiryEpochMs(timer: Timer): number | null {
  if (timer.durationMs === null) return null;
  return getEpochMsAtElapsed(timer, Math.max(timer.durationMs, timer.elapsedAtAnchorMs));
}

/** Returns `timer` itself when it is already running. */
export function startTimer<T extends Timer>(timer: T, nowMs: number): T {
  return timer.running ? timer : { ...timer, running: true, anchorEpochMs: nowMs };
}

/** Returns `timer` itself when it is already stopped. */
export function stopTimer<T extends Timer>(timer: T, nowMs: number): T {
  if (!timer.running) return timer;
  return { ...timer, running: false, anchorEpochMs: null, elapsedAtAnchorMs: getElapsedMs(timer, nowMs) };
}

/** Sets the value that the board shows, and keeps the running state. */
export function setReading<T extends Timer>(timer: T, readingMs: number, nowMs: number): T {
  const elapsedMs =
    timer.direction === 'down' && timer.durationMs !== null
      ? timer.durationMs - readingMs
      : readingMs - (timer.readingOffsetMs ?? 0);
  return { ...timer, elapsedAtAnchorMs: Math.max(0, elapsedMs), anchorEpochMs: timer.running ? nowMs : null };
}

/** A countdown that started at `startEpochMs`, for timeouts, intervals and play clocks. */
export function createWallCountdown(startEpochMs: number, durationMs: number): Timer {
  return startTimer(createTimer('down', durationMs), startEpochMs);
}

/** A countdown that started at `startPlayedTimeMs` and follows `clock`, for shot clocks and suspensions. */
export function createGameCountdown(clock: ClockState, startPlayedTimeMs: number, durationMs: number): Timer {
  const elapsedMs = clock.earlierPeriodsMs + clock.elapsedAtAnchorMs - startPlayedTimeMs;
  const anchorEpochMs = clock.anchorEpochMs === null ? null : clock.anchorEpochMs - Math.min(0, elapsedMs);
  return {
    running: clock.running,
    anchorEpochMs,
    elapsedAtAnchorMs: Math.max(0, elapsedMs),
    durationMs,
    direction: 'down',
  };
}

function mapTimers(clock: ClockState, mapTimer: <T extends Timer>(timer: T) => T): ClockState {
  const mappedClock = mapTimer(clock);
  return clock.perSide ? { ...mappedClock, perSide: clock.perSide.map(mapTimer) } : mappedClock;
}

/** Stops the clock and each side's timer. Returns `clock` itself when it is already stopped. */
export function stopClock(clock: ClockState, nowMs: number): ClockState {
  return clock.running ? mapTimers(clock, (timer) => stopTimer(timer, nowMs)) : clock;
}

/** Every reading and running flag at `nowMs`, without anchors. */
export function createClockSnapshot(clock: ClockState, nowMs: number): ClockState {
  return mapTimers(clock, (timer) => ({ ...stopTimer(timer, nowMs), running: timer.running }));
}

/** Continues from `snapshot`, with its running timers anchored at `nowMs`. */
export function restoreClockSnapshot(snapshot: ClockState, nowMs: number): ClockState {
  return mapTimers(snapshot, (timer) => ({ ...timer, anchorEpochMs: timer.running ? nowMs : null }));
}
