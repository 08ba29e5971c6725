import type { MatchSide } from '../../../src/domain/match/match';
import { TEAM_COLORS } from '../../../src/theme/tokens';
import type { Language } from '../../../src/translations/translator';
import { recordDarts, recordVisits } from '../../support/dartsNotation';
import { createSides, MatchDriver } from '../../support/MatchDriver';
import { createBoardScene, createControlScene, createMatchScenes, LONG_NAMES, type Scene } from '../scene';

const PLAYER_NAMES = {
  en: ['Dana', 'Omer', 'Maya', 'Noam', 'Yael', 'Alexander', 'Tamar', 'Ben'],
  he: ['דנה', 'עומר', 'מאיה', 'נועם', 'יעל', 'אלכסנדר', 'תמר', 'בן'],
};

function startMatch(names: string[], rules = {}) {
  const sides = createSides(names.length, names).map((side) => ({
    ...side,
    teamSnapshot: { ...side.teamSnapshot, colorPrimary: TEAM_COLORS[side.sideIndex] },
  }));
  return new MatchDriver('darts', { sides, rules });
}

function playCheckout(_: MatchSide[], language: Language) {
  const driver = recordVisits(startMatch(PLAYER_NAMES[language].slice(0, 2)), 180, 60, 140, 100, 141, 45, 40);
  return recordDarts(recordVisits(driver, 85, 140, 100, 140, 134, 100, 41), 'S20');
}

function playSets(_: MatchSide[], language: Language) {
  return recordVisits(
    startMatch(LONG_NAMES[language], { setsToWin: 3, startScore: 301 }),
    180,
    60,
    121,
    140,
    180,
    160,
    81,
    26,
  );
}

function playGroup(playerCount: number, rules = {}) {
  return (_: MatchSide[], language: Language) =>
    recordVisits(
      startMatch(PLAYER_NAMES[language].slice(0, playerCount), { startScore: 301, ...rules }),
      180,
      60,
      45,
      100,
      26,
      85,
      41,
      140,
    );
}

export const scenes: Scene[] = [
  ...createMatchScenes('darts', playCheckout),
  createBoardScene('darts-sets-board', playSets),
  createControlScene('darts-visit-control', playSets, 'digit-button-4', 'digit-button-0'),
  ...createMatchScenes('darts-eight', playGroup(8)),
  ...createMatchScenes('darts-three', playGroup(3, { setsToWin: 2 })),
  createBoardScene('darts-five-board', playGroup(5)),
  createControlScene('darts-result-control', (sides) =>
    recordVisits(new MatchDriver('darts', { sides, rules: { startScore: 170, legsToWin: 1 } }), 170),
  ),
];
