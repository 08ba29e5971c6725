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
import { defineSport, TWO_TEAMS, type SportDef } from './sportDef';

const NET_SPORT = {
  engine: rallySetsEngine,
  boardLayout: 'rallySets',
  category: 'racket',
  sides: TWO_TEAMS,
} as const;

const INDOOR_RULE_SCHEMA = [
  ...SET_RULES,
  'scoring',
  ...SERVE_RULES,
  'hasFinalSetToss',
  ...ENDS_RULES,
  ...TIMEOUT_RULES,
  ...MID_SET_INTERVAL_RULES,
  ...GENERAL_RULES,
] as const;

const SAND_RULE_SCHEMA = [
  ...SET_RULES,
  ...SERVE_RULES,
  'hasFinalSetToss',
  'endsChangeEveryPoints',
  'finalSetEndsChangeEveryPoints',
  'changesEndsAfterSet',
  ...TIMEOUT_RULES,
  'technicalTimeoutPoints',
  'technicalTimeoutMs',
  ...GENERAL_RULES,
] as const;

const INDOOR_RULES: RallyRules = {
  ...BASE_RALLY_RULES,
  pointsToWinSet: 25,
  pointsToWinFinalSet: 15,
  playerCount: 6,
  hasFinalSetToss: true,
  changesEndsAfterSet: true,
  finalSetEndsChangeScore: 8,
  timeoutCount: 2,
  setIntervalMs: 3 * MINUTE_MS,
};

const SAND_RULES: RallyRules = {
  ...BASE_RALLY_RULES,
  pointsToWinFinalSet: 15,
  playerCount: 2,
  hasFinalSetToss: true,
  finalSetEndsChangeEveryPoints: 5,
  timeoutCount: 1,
};

export const VOLLEYBALL_SPORTS: SportDef[] = [
  defineSport<RallyRules>({
    ...NET_SPORT,
    id: 'volleyball',
    icon: 'volleyball',
    ruleSchema: INDOOR_RULE_SCHEMA,
    defaultRules: { ...INDOOR_RULES, setsToWin: 3 },
    presets: [
      { id: 'bestOf5', rules: {} },
      { id: 'bestOf3', rules: { setsToWin: 2 } },
      { id: 'oneSet', rules: { setsToWin: 1, finalSetEndsChangeScore: 13 } },
      {
        id: 'twoSets',
        rules: {
          fixedSetCount: 2,
          pointsToWinFinalSet: 0,
          hasFinalSetToss: false,
          finalSetEndsChangeScore: 0,
        },
      },
      { id: 'threeSets', rules: { fixedSetCount: 3, pointsToWinFinalSet: 0, finalSetEndsChangeScore: 13 } },
    ],
  }),
  defineSport<RallyRules>({
    ...NET_SPORT,
    id: 'beachVolleyball',
    icon: 'beach',
    ruleSchema: SAND_RULE_SCHEMA,
    defaultRules: { ...SAND_RULES, pointsToWinSet: 21, endsChangeEveryPoints: 7 },
    presets: [
      { id: 'bestOf3', rules: {} },
      { id: 'fivb', rules: { technicalTimeoutPoints: 21 } },
      { id: 'oneSetTo21', rules: { setsToWin: 1 } },
      { id: 'oneSetTo15', rules: { setsToWin: 1, pointsToWinSet: 15, endsChangeEveryPoints: 5 } },
    ],
  }),
  defineSport<RallyRules>({
    ...NET_SPORT,
    id: 'catchball',
    icon: 'hand-back-right',
    ruleSchema: INDOOR_RULE_SCHEMA,
    defaultRules: INDOOR_RULES,
    presets: [
      { id: 'bestOf3', rules: {} },
      { id: 'mamanet', rules: { pointsToWinSet: 21 } },
      { id: 'oneSet', rules: { setsToWin: 1, finalSetEndsChangeScore: 13 } },
    ],
  }),
  defineSport<RallyRules>({
    ...NET_SPORT,
    id: 'footvolley',
    icon: 'shoe-print',
    ruleSchema: SAND_RULE_SCHEMA,
    defaultRules: { ...SAND_RULES, pointsToWinSet: 18, endsChangeEveryPoints: 6 },
    presets: [
      { id: 'bestOf3', rules: {} },
      { id: 'oneSetTo18', rules: { setsToWin: 1 } },
      {
        id: 'setsTo15',
        rules: {
          pointsToWinSet: 15,
          pointsToWinFinalSet: 12,
          endsChangeEveryPoints: 5,
          finalSetEndsChangeEveryPoints: 4,
        },
      },
      { id: 'oneSetTo21', rules: { setsToWin: 1, pointsToWinSet: 21, endsChangeEveryPoints: 7 } },
    ],
  }),
];
