import type { SportId } from '../../../src/domain/core/boardIds';
import { MatchDriver } from '../../support/MatchDriver';
import { createBoardScene, createMatchScenes, type Scene } from '../scene';

function runTimer(sportId: SportId, durationMs: number, rules = {}) {
  return () =>
    new MatchDriver(sportId, { rules }).recordActions({ type: 'clock_start' }).advanceTime(durationMs);
}

export const scenes: Scene[] = [
  ...createMatchScenes('countdown', runTimer('countdown', 72_000)),
  createBoardScene('countdown-overrun-board', runTimer('countdown', 347_000, { allowsOverrun: true })),
  ...createMatchScenes('round-timer', runTimer('roundTimer', 1_002_000, { roundCount: 12 })),
  createBoardScene('round-timer-rest-board', runTimer('roundTimer', 195_000)),
];
