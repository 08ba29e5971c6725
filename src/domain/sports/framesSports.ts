import { MINUTE_MS } from '../core/durations';
import { backgammonEngine } from '../engines/frames/backgammonEngine';
import { petanqueEngine } from '../engines/frames/petanqueEngine';
import { snookerEngine } from '../engines/frames/snookerEngine';
import { defineSport, TWO_PLAYERS, TWO_TEAMS, type SportDef } from './sportDef';

export const FRAMES_SPORTS: SportDef[] = [
  defineSport({
    id: 'snooker',
    category: 'target',
    icon: 'billiards-rack',
    engine: snookerEngine,
    boardLayout: 'snooker',
    ruleSchema: ['framesToWin', 'redCount', 'minFoulPoints'],
    defaultRules: { framesToWin: 2, redCount: 15, minFoulPoints: 4 },
    presets: [
      { id: 'bestOf3', rules: {} },
      { id: 'oneFrame', rules: { framesToWin: 1 } },
      { id: 'bestOf5', rules: { framesToWin: 3 } },
      { id: 'bestOf7', rules: { framesToWin: 4 } },
      { id: 'sixReds', rules: { redCount: 6 } },
    ],
    sides: TWO_PLAYERS,
  }),
  defineSport({
    id: 'petanque',
    category: 'target',
    icon: 'circle-multiple',
    engine: petanqueEngine,
    boardLayout: 'petanque',
    ruleSchema: ['targetPoints', 'bouleCount', 'timeLimitMs', 'extraEndCount'],
    defaultRules: { targetPoints: 13, bouleCount: 6, timeLimitMs: 0, extraEndCount: 1 },
    presets: [
      { id: 'to13', rules: {} },
      { id: 'singles', rules: { bouleCount: 3 } },
      { id: 'to11', rules: { targetPoints: 11 } },
      { id: 'timed', rules: { timeLimitMs: 60 * MINUTE_MS } },
      { id: 'bocce', rules: { targetPoints: 12, bouleCount: 4 } },
    ],
    sides: TWO_TEAMS,
  }),
  defineSport({
    id: 'backgammon',
    category: 'target',
    icon: 'dice-multiple',
    engine: backgammonEngine,
    boardLayout: 'backgammon',
    ruleSchema: ['targetPoints', 'gammonValue', 'backgammonValue', 'hasCube', 'hasCrawfordRule'],
    defaultRules: {
      targetPoints: 7,
      gammonValue: 2,
      backgammonValue: 3,
      hasCube: true,
      hasCrawfordRule: true,
    },
    presets: [
      { id: 'to7', rules: {} },
      { id: 'to11', rules: { targetPoints: 11 } },
      { id: 'casualTo3', rules: { targetPoints: 3, hasCube: false } },
      { id: 'casualTo5', rules: { targetPoints: 5, hasCube: false } },
    ],
    sides: TWO_PLAYERS,
  }),
];
