import type { SportId } from '../../src/domain/core/boardIds';
import { getPlayedTimeMs, getReadingMs, type Timer } from '../../src/domain/core/clock';
import type { MatchAction } from '../../src/domain/core/events';
import { getBreakCountdown } from '../../src/domain/engines/timedPeriods/gameClock';
import type { TimedPeriodsRules } from '../../src/domain/engines/timedPeriods/rules';
import type { TimedPeriodsContext, TimedPeriodsState } from '../../src/domain/engines/timedPeriods/state';
import { getSport } from '../../src/domain/sports/catalog';
import { createSides, MatchDriver } from './MatchDriver';

export function getPreset(sportId: SportId, presetId: string) {
  return getSport(sportId).presets.find(({ id }) => id === presetId)!.rules;
}

/** A `MatchDriver` with the actions and readings of the timed-periods engine. */
export class TimedMatchDriver extends MatchDriver<TimedPeriodsState> {
  constructor(sportId: SportId, rules: Partial<TimedPeriodsRules> = {}, sides = createSides(2)) {
    super(sportId, { rules, sides });
  }

  get context() {
    return this.session as unknown as TimedPeriodsContext;
  }

  get readingMs() {
    return getReadingMs(this.session.clock, this.nowMs);
  }

  get playedTimeMs() {
    return getPlayedTimeMs(this.session.clock, this.nowMs);
  }

  get breakCountdown() {
    return getBreakCountdown(this.state, this.context.rules);
  }

  readTimer(timer: Timer | null | undefined) {
    return timer ? getReadingMs(timer, this.nowMs) : null;
  }

  /** The last part of the rejection's key, or null when `action` was logged. */
  getRejectionReason(action: MatchAction) {
    return this.tryAction(action)?.key.split('.').at(-1) ?? null;
  }

  addScore(sideIndex: number, value = 1, scoreType?: string) {
    return this.recordActions({
      type: 'score',
      sideIndex,
      value,
      detail: scoreType ? { scoreType } : undefined,
    });
  }

  addPenalty(sideIndex: number, penaltyType: string, playerNumber?: number) {
    const player = playerNumber && {
      playerId: `player-${playerNumber}`,
      playerSnapshot: { name: 'Dana', number: playerNumber },
    };
    return this.recordActions({ type: 'penalty', sideIndex, detail: { penaltyType }, ...player });
  }

  repeatAction(count: number, action: MatchAction) {
    return this.recordActions(...Array.from({ length: count }, () => action));
  }

  /** Starts the clock if it is stopped, and lets `durationMs` pass. */
  runClock(durationMs: number) {
    if (!this.session.clock.running) this.recordActions({ type: 'clock_start' });
    return this.advanceTime(durationMs);
  }

  setClock(readingMs: number) {
    return this.recordActions({ type: 'clock_adjust', value: readingMs });
  }

  endPeriod() {
    return this.recordActions({ type: 'period_end' });
  }

  /** Ends `count` periods, and leaves the next one open with its clock stopped. */
  skipPeriods(count: number) {
    for (let index = 0; index < count; index++) {
      this.endPeriod().recordActions({ type: 'period_start', detail: { isClockStopped: true } });
    }
    return this;
  }
}
