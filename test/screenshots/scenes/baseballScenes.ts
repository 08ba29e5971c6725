import type { MatchSide } from '../../../src/domain/match/match';
import type { Language } from '../../../src/translations/translator';
import { recordPlays } from '../../support/baseballNotation';
import { createSetScoreAction } from '../../support/createSetScoreAction';
import { createSides, MatchDriver } from '../../support/MatchDriver';
import { createControlScene, createMatchScenes, LONG_NAMES, type Scene } from '../scene';

function startFrom(sides: MatchSide[], score: Record<string, number[]>) {
  const driver = new MatchDriver('baseball', { sides });
  return driver.recordActions(createSetScoreAction(driver.session, score));
}

function playSixthInning(sides: MatchSide[]) {
  const score = {
    inning: [6],
    battingSide: [0],
    runs0: [0, 2],
    runs2: [3, 0],
    runs4: [0, 1],
    hits: [5, 7],
    errors: [1, 0],
  };
  return recordPlays(startFrom(sides, score), 'double out homeRun triple walk ball strike ball foul_ball');
}

function playWalkOff(_: MatchSide[], language: Language) {
  const score = {
    inning: [12],
    battingSide: [0],
    runs3: [11, 2],
    runs6: [1, 10],
    hits: [16, 14],
    errors: [2, 1],
  };
  return recordPlays(startFrom(createSides(2, LONG_NAMES[language]), score), 'walk homeRun');
}

export const scenes: Scene[] = [
  ...createMatchScenes('baseball', playSixthInning),
  createControlScene('baseball-plays-control', playSixthInning, 'other-plays-button'),
  ...createMatchScenes('baseball-result', playWalkOff),
];
