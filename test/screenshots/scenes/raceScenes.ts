import { createRange } from '../../../src/domain/core/arrays';
import type { Language } from '../../../src/translations/translator';
import { createSides, MatchDriver } from '../../support/MatchDriver';
import { createControlScene, createMatchScenes, LONG_NAMES, type Scene } from '../scene';

const LANE_NAMES = { en: 'Lane', he: 'מסלול' };

function startRace(language: Language, sideCount: number, rules = {}, firstNames: string[] = []) {
  const names = createRange(sideCount).map(
    (index) => firstNames[index] ?? `${LANE_NAMES[language]} ${index + 1}`,
  );
  return new MatchDriver('race', { sides: createSides(sideCount, names), rules }).recordActions({
    type: 'clock_start',
  });
}

function recordLaps(driver: MatchDriver, firstDelayMs: number, sideIndexes: number[]) {
  driver.advanceTime(firstDelayMs);
  for (const sideIndex of sideIndexes)
    driver.advanceTime(170 + 90 * sideIndex).recordActions({ type: 'lap', sideIndex });
  return driver;
}

export const scenes: Scene[] = [
  ...createMatchScenes('race', (_sides, language) =>
    recordLaps(startRace(language, 8), 52_000, [3, 4, 1, 5, 2]).recordActions({
      type: 'withdrawal',
      sideIndex: 7,
      detail: { reason: 'disqualified' },
    }),
  ),
  ...createMatchScenes('race-laps', (_sides, language) =>
    recordLaps(
      recordLaps(startRace(language, 4, { lapCount: 4 }, LONG_NAMES[language]), 64_000, [1, 0, 3, 2]),
      66_000,
      [1, 3],
    ),
  ),
  ...createMatchScenes('race-stopwatch', (_sides, language) =>
    [41_000, 39_300, 42_800]
      .reduce((driver, lapMs) => recordLaps(driver, lapMs, [0]), startRace(language, 1, { lapCount: 0 }))
      .advanceTime(12_340),
  ),
  createControlScene('race-mass-finish-control', (_sides, language) =>
    recordLaps(startRace(language, 20, { precision: 'seconds', hasFinishQueue: true }), 1_104_000, [4])
      .advanceTime(9000)
      .recordActions({ type: 'time_queued' }),
  ),
  createControlScene(
    'race-entrant-menu',
    (_sides, language) => recordLaps(startRace(language, 4), 12_000, [1]),
    'entrant-status-button',
    'entrant-button-1',
  ),
];
