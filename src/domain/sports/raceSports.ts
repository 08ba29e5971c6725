import { MAX_SIDE_COUNT } from '../core/events';
import { raceEngine } from '../engines/race/raceEngine';
import { defineSport, type SportDef } from './sportDef';

export const RACE_SPORTS: SportDef[] = [
  defineSport({
    id: 'race',
    category: 'timing',
    icon: 'flag-checkered',
    engine: raceEngine,
    boardLayout: 'race',
    ruleSchema: ['lapCount', 'precision', 'hasFinishQueue'],
    defaultRules: { lapCount: 1, precision: 'hundredths', hasFinishQueue: false },
    presets: [
      { id: 'fourLanes', rules: {}, sideCount: 4 },
      { id: 'stopwatch', rules: { lapCount: 0 }, sideCount: 1 },
      { id: 'eightLanes', rules: {}, sideCount: 8 },
      { id: 'handTimed', rules: { precision: 'tenths' }, sideCount: 8 },
      { id: 'lapRace', rules: { lapCount: 4 }, sideCount: 6 },
      { id: 'massFinish', rules: { precision: 'seconds', hasFinishQueue: true }, sideCount: 20 },
    ],
    sides: { kind: 'lane', minCount: 1, maxCount: MAX_SIDE_COUNT, defaultCount: 4 },
  }),
];
