import { createScoreAction } from '../../src/domain/engines/timedPeriods/scoring';
import { getSport } from '../../src/domain/sports/catalog';

/** The action of basketball's `+value` button. */
export function createBasket(sideIndex: number, value: number) {
  const scoreTypes = getSport('basketball').defaultRules.scoreTypes as any[];
  return createScoreAction(
    scoreTypes.find((scoreType) => scoreType.value === value),
    sideIndex,
  );
}
