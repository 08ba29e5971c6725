import type { MatchSide } from '../../../src/domain/match/match';
import type { Language } from '../../../src/translations/translator';
import { createSetScoreAction } from '../../support/createSetScoreAction';
import { recordDeliveries } from '../../support/cricketNotation';
import { createSides, MatchDriver } from '../../support/MatchDriver';
import { createBoardScene, createControlScene, createMatchScenes, LONG_NAMES, type Scene } from '../scene';

function playChase(sides: MatchSide[]) {
  const driver = new MatchDriver('cricket', { sides });
  const chase = { innings: [1], battingSide: [1], runs: [176, 141], wickets: [7, 4], overs: [20, 17] };
  driver.recordActions(createSetScoreAction(driver.session, chase));
  return recordDeliveries(driver, '1 0 0wd1 4 0W 2nb1');
}

function playPowerplay(sides: MatchSide[]) {
  return recordDeliveries(new MatchDriver('cricket', { sides }), '1 0 4 0 0lb1 6 0 2 0W');
}

function playFirstInnings(sides: MatchSide[]) {
  return recordDeliveries(new MatchDriver('cricket', { sides, rules: { overCount: 1 } }), '1 0 4 0W 0lb1 6');
}

function playToResult(_: MatchSide[], language: Language) {
  return recordDeliveries(playChase(createSides(2, LONG_NAMES[language])), '6 6 0W 0W 0W 0nb1b4 0W 4 6');
}

export const scenes: Scene[] = [
  ...createMatchScenes('cricket', playChase),
  createBoardScene('cricket-powerplay-board', playPowerplay),
  createControlScene('cricket-extras-control', playPowerplay, 'extra-button-noBall', 'extra-button-legBye'),
  createControlScene('cricket-wicket-control', playPowerplay, 'extra-button-wide', 'wicket-button'),
  createControlScene('cricket-break-control', playFirstInnings),
  ...createMatchScenes('cricket-result', playToResult),
];
