import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../core/durations';
import { getSport } from './catalog';

test.each([
  ['basketball', 'periodCount', 1, 10],
  ['basketball', 'periodDurationMs', SECOND_MS, 99 * MINUTE_MS],
  ['volleyball', 'setsToWin', 1, 5],
  ['volleyball', 'pointsToWinSet', 1, 99],
  ['tennis', 'setsToWin', 1, 5],
  ['darts', 'setsToWin', 1, 5],
  ['cricket', 'overCount', 1, 50],
  ['chess', 'initialTimeMs', SECOND_MS, 10 * HOUR_MS],
  ['chess', 'incrementMs', 0, 60 * SECOND_MS],
] as const)('%s accepts %s from %i to %i only', (sportId, ruleName, min, max) => {
  const schema = getSport(sportId).engine.rulesSchema.shape[ruleName];
  const acceptedValues = [min - 1, min, max, max + 1].filter((value) => schema.safeParse(value).success);
  expect(acceptedValues).toEqual([min, max]);
});
