import { MINUTE_MS, SECOND_MS } from '../core/durations';
import { judoEngine } from '../engines/judo/judoEngine';
import { defineSport, TWO_PLAYERS, type SportDef } from './sportDef';

export const JUDO_SPORTS: SportDef[] = [
  defineSport({
    id: 'judo',
    category: 'timing',
    icon: 'karate',
    engine: judoEngine,
    boardLayout: 'judo',
    ruleSchema: [
      'boutDurationMs',
      'hasGoldenScore',
      'goldenScoreLimitMs',
      'wazaAriForIppon',
      'shidoLimit',
      'hasYuko',
      'yukoHoldMs',
      'wazaAriHoldMs',
      'ipponHoldMs',
    ],
    defaultRules: {
      boutDurationMs: 4 * MINUTE_MS,
      hasGoldenScore: true,
      goldenScoreLimitMs: 0,
      wazaAriForIppon: 2,
      shidoLimit: 3,
      hasYuko: true,
      yukoHoldMs: 5 * SECOND_MS,
      wazaAriHoldMs: 10 * SECOND_MS,
      ipponHoldMs: 20 * SECOND_MS,
    },
    presets: [
      { id: 'ijf', rules: {} },
      { id: 'youth', rules: { boutDurationMs: 3 * MINUTE_MS } },
      { id: 'children', rules: { boutDurationMs: 2 * MINUTE_MS, hasGoldenScore: false } },
    ],
    sides: {
      ...TWO_PLAYERS,
      defaults: [
        { nameKey: 'judo.side.white', color: '#F4F4F5' },
        { nameKey: 'judo.side.blue', color: '#1D4ED8' },
      ],
    },
  }),
];
