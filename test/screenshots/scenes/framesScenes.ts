import type { MatchSide } from '../../../src/domain/match/match';
import { createSides, MatchDriver } from '../../support/MatchDriver';
import { createBoardScene, createControlScene, createMatchScenes, LONG_NAMES, type Scene } from '../scene';

const createScore = (sideIndex: number, value: number) => ({ type: 'score', sideIndex, value });
const createWin = (sideIndex: number, winType: string) => ({ type: 'score', sideIndex, detail: { winType } });

function playSnookerBreak(sides: MatchSide[], points: number[]) {
  const detail = { framesWon: [1, 0], points, redCount: [5], lowestColor: [2], striker: [0] };
  return new MatchDriver('snooker', { sides }).recordActions(
    { type: 'set_score', detail },
    ...[1, 7, 1, 6, 1].map((value) => createScore(0, value)),
  );
}

function playEnds(driver: MatchDriver) {
  return driver.recordActions(
    createScore(0, 2),
    createScore(1, 1),
    createScore(1, 4),
    { type: 'void_end' },
    createScore(0, 6),
    createScore(0, 3),
  );
}

function playGames(sides: MatchSide[]) {
  return new MatchDriver('backgammon', { sides }).recordActions(
    createWin(0, 'single'),
    createWin(1, 'gammon'),
    { type: 'double_offer', sideIndex: 0 },
    { type: 'double_take', sideIndex: 1 },
  );
}

export const scenes: Scene[] = [
  ...createMatchScenes('snooker', (sides) => playSnookerBreak(sides, [58, 21])),
  ...createMatchScenes('snooker-won', (_sides, language) =>
    playSnookerBreak(createSides(2, LONG_NAMES[language]), [108, 21]).recordActions({
      type: 'frame_conceded',
      sideIndex: 1,
    }),
  ),
  ...createMatchScenes('petanque', (sides) => playEnds(new MatchDriver('petanque', { sides }))),
  createBoardScene('petanque-timed-board', (sides) =>
    playEnds(
      new MatchDriver('petanque', { sides, rules: { timeLimitMs: 3_600_000 } }).recordActions({
        type: 'clock_start',
      }),
    ).advanceTime(2_500_000),
  ),
  ...createMatchScenes('backgammon', playGames),
  createControlScene('backgammon-double-control', playGames, 'double-button-1'),
];
