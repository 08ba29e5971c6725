import { MINUTE_MS, SECOND_MS } from '../core/durations';
import type { IntervalRules } from '../engines/intervalTimer/intervalRules';
import { intervalTimerEngine } from '../engines/intervalTimer/intervalTimerEngine';
import { defineSport, type SideSetup, type SportDef } from './sportDef';

const NO_SIDES: SideSetup = { kind: 'player', minCount: 0, maxCount: 0, defaultCount: 0 };

const COUNTDOWN_RULES: IntervalRules = {
  roundCount: 1,
  durationMs: 5 * MINUTE_MS,
  restMs: 0,
  preparationMs: 0,
  warningMs: MINUTE_MS,
  signalReadingsMs: [],
  allowsOverrun: false,
  showTenths: false,
};

export const INTERVAL_TIMER_SPORTS: SportDef[] = [
  defineSport({
    id: 'countdown',
    category: 'timing',
    icon: 'timer-sand',
    engine: intervalTimerEngine,
    boardLayout: 'intervalTimer',
    ruleSchema: ['durationMs', 'warningMs', 'signalReadingsMs', 'allowsOverrun', 'showTenths'],
    defaultRules: COUNTDOWN_RULES,
    presets: [
      { id: 'fiveMinutes', rules: {} },
      { id: 'warmUp', rules: { durationMs: 10 * MINUTE_MS } },
      {
        id: 'halfTime',
        rules: { durationMs: 15 * MINUTE_MS, warningMs: 3 * MINUTE_MS, allowsOverrun: true },
      },
      {
        id: 'sailingStart',
        rules: { signalReadingsMs: [5 * MINUTE_MS, 4 * MINUTE_MS], allowsOverrun: true },
      },
    ],
    sides: NO_SIDES,
  }),
  defineSport({
    id: 'roundTimer',
    category: 'timing',
    icon: 'boxing-glove',
    engine: intervalTimerEngine,
    boardLayout: 'intervalTimer',
    ruleSchema: [
      'roundCount',
      'durationMs',
      'restMs',
      'preparationMs',
      'warningMs',
      'signalReadingsMs',
      'showTenths',
    ],
    defaultRules: {
      ...COUNTDOWN_RULES,
      roundCount: 3,
      durationMs: 3 * MINUTE_MS,
      restMs: MINUTE_MS,
      warningMs: 10 * SECOND_MS,
    },
    presets: [
      { id: 'amateurBoxing', rules: {} },
      { id: 'professionalBoxing', rules: { roundCount: 12 } },
      { id: 'mma', rules: { durationMs: 5 * MINUTE_MS } },
      {
        id: 'tabata',
        rules: {
          roundCount: 8,
          durationMs: 20 * SECOND_MS,
          restMs: 10 * SECOND_MS,
          preparationMs: 10 * SECOND_MS,
          warningMs: 0,
        },
      },
      { id: 'wrestling', rules: { roundCount: 2, restMs: 30 * SECOND_MS, warningMs: 0 } },
    ],
    sides: NO_SIDES,
  }),
];
