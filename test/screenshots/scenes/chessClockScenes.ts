import { MINUTE_MS } from '../../../src/domain/core/durations';
import { TRANSLATORS, type Language } from '../../../src/translations/translator';
import { getSport } from '../../../src/domain/sports/catalog';
import { createSides, MatchDriver } from '../../support/MatchDriver';
import { createBoardScene, createControlScene, createMatchScenes, LONG_NAMES, type Scene } from '../scene';

function startGame(language: Language, rules = {}, names?: string[]) {
  const sides = createSides(2, names).map((side, sideIndex) => {
    const { nameKey, color } = getSport('chess').sides.defaults![sideIndex];
    const name = names?.[sideIndex] ?? TRANSLATORS[language].translateLabel({ key: nameKey });
    return { ...side, teamSnapshot: { ...side.teamSnapshot, name, colorPrimary: color } };
  });
  return new MatchDriver('chess', { sides, rules }).recordActions({ type: 'clock_start' });
}

function playMoves(driver: MatchDriver, moveCount: number) {
  for (let index = 0; index < moveCount; index++) {
    driver
      .advanceTime(index % 2 === 0 ? 21_000 : 17_000)
      .recordActions({ type: 'move', sideIndex: index % 2 });
  }
  return driver;
}

const DELAY_RULES = { initialTimeMs: 120 * MINUTE_MS, timingMode: 'delay', incrementMs: 5000 };

export const scenes: Scene[] = [
  ...createMatchScenes('chess', (_sides, language) => playMoves(startGame(language), 46)),
  ...createMatchScenes('chess-flag', (_sides, language) =>
    playMoves(startGame(language), 9).advanceTime(30 * MINUTE_MS),
  ),
  createBoardScene('chess-long-board', (_sides, language) =>
    playMoves(startGame(language, DELAY_RULES, LONG_NAMES[language]), 3),
  ),
  createControlScene('chess-long-control', (_sides, language) =>
    playMoves(startGame(language, DELAY_RULES, LONG_NAMES[language]), 4),
  ),
  createControlScene('chess-result-menu', (_sides, language) => startGame(language), 'chess-result-button'),
];
