import { baseballEngine } from '../engines/baseball/baseballEngine';
import { defineSport, TWO_TEAMS, type SportDef } from './sportDef';

export const BASEBALL_SPORTS: SportDef[] = [
  defineSport({
    id: 'baseball',
    category: 'team',
    icon: 'baseball',
    engine: baseballEngine,
    boardLayout: 'baseball',
    sides: TWO_TEAMS,
    ruleSchema: [
      'inningCount',
      'outsPerHalfInning',
      'ballsPerWalk',
      'strikesPerOut',
      'hasExtraInnings',
      'hasExtraInningRunner',
      'mercyRules',
      'runLimit',
    ],
    defaultRules: {
      inningCount: 9,
      outsPerHalfInning: 3,
      ballsPerWalk: 4,
      strikesPerOut: 3,
      hasExtraInnings: true,
      hasExtraInningRunner: false,
      mercyRules: [],
      runLimit: 0,
    },
    presets: [
      { id: 'innings9', rules: {} },
      {
        id: 'international',
        rules: {
          mercyRules: [
            { inning: 5, lead: 15 },
            { inning: 7, lead: 10 },
          ],
        },
      },
      { id: 'innings7', rules: { inningCount: 7, mercyRules: [{ inning: 5, lead: 10 }] } },
      {
        id: 'youth',
        rules: {
          inningCount: 6,
          mercyRules: [
            { inning: 3, lead: 15 },
            { inning: 4, lead: 10 },
          ],
        },
      },
      {
        id: 'softball',
        rules: {
          inningCount: 7,
          hasExtraInningRunner: true,
          mercyRules: [
            { inning: 3, lead: 15 },
            { inning: 4, lead: 10 },
            { inning: 5, lead: 7 },
          ],
        },
      },
    ],
  }),
];
