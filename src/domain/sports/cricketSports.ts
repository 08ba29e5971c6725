import { cricketEngine } from '../engines/cricket/cricketEngine';
import { defineSport, TWO_TEAMS, type SportDef } from './sportDef';

export const CRICKET_SPORTS: SportDef[] = [
  defineSport({
    id: 'cricket',
    category: 'team',
    icon: 'cricket',
    engine: cricketEngine,
    boardLayout: 'cricket',
    sides: TWO_TEAMS,
    ruleSchema: [
      'overCount',
      'ballsPerOver',
      'wicketCount',
      'powerplayOverCount',
      'minBowlerCount',
      'wideRuns',
      'noBallRuns',
      'hasFreeHit',
      'hasSuperOver',
    ],
    defaultRules: {
      overCount: 20,
      ballsPerOver: 6,
      wicketCount: 10,
      powerplayOverCount: 6,
      minBowlerCount: 5,
      wideRuns: 1,
      noBallRuns: 1,
      hasFreeHit: true,
      hasSuperOver: true,
    },
    presets: [
      { id: 't20', rules: {} },
      { id: 'overs50', rules: { overCount: 50, powerplayOverCount: 10 } },
      { id: 'overs40', rules: { overCount: 40, powerplayOverCount: 8, hasSuperOver: false } },
      { id: 'overs10', rules: { overCount: 10, powerplayOverCount: 3 } },
      { id: 'overs5', rules: { overCount: 5, powerplayOverCount: 0 } },
      { id: 'sixASide', rules: { overCount: 5, wicketCount: 5, powerplayOverCount: 0, hasFreeHit: false } },
    ],
  }),
];
