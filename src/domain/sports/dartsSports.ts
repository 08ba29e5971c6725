import { dartsEngine } from '../engines/darts/dartsEngine';
import { defineSport, TWO_PLAYERS, type SportDef } from './sportDef';

export const DARTS_SPORTS: SportDef[] = [
  defineSport({
    id: 'darts',
    category: 'target',
    icon: 'bullseye-arrow',
    engine: dartsEngine,
    boardLayout: 'darts',
    sides: { ...TWO_PLAYERS, maxCount: 8 },
    ruleSchema: ['startScore', 'legsToWin', 'setsToWin', 'hasDoubleIn', 'outRule', 'showsCheckoutHints'],
    defaultRules: {
      startScore: 501,
      legsToWin: 3,
      setsToWin: 1,
      hasDoubleIn: false,
      outRule: 'double',
      showsCheckoutHints: true,
    },
    presets: [
      { id: 'from501', rules: {} },
      { id: 'from301', rules: { startScore: 301 } },
      { id: 'from701', rules: { startScore: 701 } },
      { id: 'oneLeg', rules: { legsToWin: 1 } },
      { id: 'doubleIn', rules: { hasDoubleIn: true } },
      { id: 'straightOut', rules: { outRule: 'straight' } },
      { id: 'sets', rules: { setsToWin: 3 } },
    ],
  }),
];
