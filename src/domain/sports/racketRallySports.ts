import { MINUTE_MS } from '../core/durations';
import { rallySetsEngine } from '../engines/rallySets/rallySetsEngine';
import type { RallyRules } from '../engines/rallySets/rules';
import {
  BASE_RALLY_RULES,
  ENDS_RULES,
  GENERAL_RULES,
  MID_SET_INTERVAL_RULES,
  SERVE_RULES,
  SET_RULES,
  TIMEOUT_RULES,
} from './rallySetsDefaults';
import { defineSport, TWO_PLAYERS, TWO_TEAMS, type SportDef } from './sportDef';

const RACKET_SPORT = {
  engine: rallySetsEngine,
  boardLayout: 'rallySets',
  category: 'racket',
  sides: TWO_PLAYERS,
} as const;

const RACKET_RULES: RallyRules = {
  ...BASE_RALLY_RULES,
  setName: 'game',
  replayCalls: 'let',
  timeoutMs: MINUTE_MS,
};

const BADMINTON_TO_15 = {
  pointsToWinSet: 15,
  pointCap: 21,
  midSetIntervalScore: 8,
  finalSetEndsChangeScore: 8,
};

export const RACKET_RALLY_SPORTS: SportDef[] = [
  defineSport<RallyRules>({
    ...RACKET_SPORT,
    id: 'badminton',
    icon: 'badminton',
    ruleSchema: [
      ...SET_RULES,
      'scoring',
      ...SERVE_RULES,
      'serviceCourt',
      ...ENDS_RULES,
      ...MID_SET_INTERVAL_RULES,
      ...TIMEOUT_RULES,
      ...GENERAL_RULES,
    ],
    defaultRules: {
      ...RACKET_RULES,
      pointsToWinSet: 21,
      pointCap: 30,
      serviceCourt: 'scoreParity',
      nextSetServer: 'setWinner',
      changesEndsAfterSet: true,
      finalSetEndsChangeScore: 11,
      midSetIntervalScore: 11,
      setIntervalMs: 2 * MINUTE_MS,
      warmUpMs: 2 * MINUTE_MS,
    },
    presets: [
      { id: 'to21', rules: {} },
      { id: 'to15', rules: BADMINTON_TO_15 },
      { id: 'doublesTo21', rules: { playerCount: 2 } },
      { id: 'doublesTo15', rules: { ...BADMINTON_TO_15, playerCount: 2 } },
      { id: 'oneGame', rules: { setsToWin: 1 } },
    ],
  }),
  defineSport<RallyRules>({
    ...RACKET_SPORT,
    id: 'tableTennis',
    icon: 'table-tennis',
    ruleSchema: [
      ...SET_RULES,
      'servesPerTurn',
      ...SERVE_RULES,
      ...ENDS_RULES,
      ...TIMEOUT_RULES,
      'towelBreakEveryPoints',
      ...GENERAL_RULES,
    ],
    defaultRules: {
      ...RACKET_RULES,
      setsToWin: 3,
      servesPerTurn: 2,
      changesEndsAfterSet: true,
      finalSetEndsChangeScore: 5,
      timeoutCount: 1,
      timeoutScope: 'match',
      towelBreakEveryPoints: 6,
      warmUpMs: 2 * MINUTE_MS,
    },
    presets: [
      { id: 'bestOf5', rules: {} },
      { id: 'bestOf3', rules: { setsToWin: 2 } },
      { id: 'bestOf7', rules: { setsToWin: 4 } },
      { id: 'doubles', rules: { playerCount: 2 } },
      {
        id: 'to21',
        rules: {
          setsToWin: 2,
          pointsToWinSet: 21,
          servesPerTurn: 5,
          finalSetEndsChangeScore: 10,
          towelBreakEveryPoints: 5,
        },
      },
    ],
  }),
  defineSport<RallyRules>({
    ...RACKET_SPORT,
    id: 'squash',
    icon: 'racquetball',
    ruleSchema: [
      ...SET_RULES,
      'hasDecidingPointChoice',
      'scoring',
      ...SERVE_RULES,
      'serviceCourt',
      ...GENERAL_RULES,
    ],
    defaultRules: {
      ...RACKET_RULES,
      setsToWin: 3,
      serviceCourt: 'alternating',
      nextSetServer: 'setWinner',
      replayCalls: 'letAndStroke',
      setIntervalMs: 2 * MINUTE_MS,
      warmUpMs: 4 * MINUTE_MS,
    },
    presets: [
      { id: 'bestOf5', rules: {} },
      { id: 'bestOf3', rules: { setsToWin: 2 } },
      { id: 'to15', rules: { pointsToWinSet: 15 } },
      {
        id: 'traditional',
        rules: { pointsToWinSet: 9, pointCap: 10, hasDecidingPointChoice: true, scoring: 'sideOut' },
      },
    ],
  }),
  defineSport<RallyRules>({
    ...RACKET_SPORT,
    id: 'pickleball',
    icon: 'tennis-ball-outline',
    sides: TWO_TEAMS,
    ruleSchema: [
      ...SET_RULES,
      'scoring',
      ...SERVE_RULES,
      'serviceCourt',
      ...ENDS_RULES,
      ...TIMEOUT_RULES,
      ...GENERAL_RULES,
    ],
    defaultRules: {
      ...RACKET_RULES,
      scoring: 'sideOut',
      playerCount: 2,
      serviceCourt: 'scoreParity',
      changesEndsAfterSet: true,
      finalSetEndsChangeScore: 6,
      timeoutCount: 2,
      setIntervalMs: 2 * MINUTE_MS,
    },
    presets: [
      { id: 'doubles', rules: {} },
      { id: 'singles', rules: { playerCount: 1 } },
      { id: 'to15', rules: { setsToWin: 1, pointsToWinSet: 15, finalSetEndsChangeScore: 8 } },
      {
        id: 'to21',
        rules: { setsToWin: 1, pointsToWinSet: 21, finalSetEndsChangeScore: 11, timeoutCount: 3 },
      },
      { id: 'rally', rules: { scoring: 'rally', pointsToWinSet: 15, finalSetEndsChangeScore: 8 } },
    ],
  }),
];
