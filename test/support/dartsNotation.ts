import { createDart, MISS, type Dart, type Ring } from '../../src/domain/engines/darts/dartboard';
import { createDartAction, createVisitAction } from '../../src/domain/engines/darts/dartsActions';
import type { DartsState } from '../../src/domain/engines/darts/dartsState';
import type { MatchDriver } from './MatchDriver';

/** `X` is a recorded bust whose ring is unknown. It busts in any ring. */
const RINGS_BY_LETTER: Record<string, Ring> = { S: 'single', D: 'double', T: 'treble', X: 'single' };

/** Parses `S20`, `D16`, `T19`, `S25`, `D25` or `0`. */
export function parseDart(token: string): Dart {
  return token === '0' ? MISS : createDart(RINGS_BY_LETTER[token[0]], Number(token.slice(1)));
}

/** Records the darts of `notation`, separated by spaces or commas, each for the side whose turn it is. */
export function recordDarts(driver: MatchDriver<DartsState>, notation: string) {
  for (const token of notation.split(/[ ,]/)) {
    driver.recordActions(createDartAction(driver.state.throwerIndex, parseDart(token)));
  }
  return driver;
}

export function recordVisits(driver: MatchDriver<DartsState>, ...totals: number[]) {
  for (const total of totals) driver.recordActions(createVisitAction(driver.state.throwerIndex, total));
  return driver;
}
