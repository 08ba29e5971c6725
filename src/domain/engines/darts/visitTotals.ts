import { isFinishingDart, MISS, SCORING_DARTS, type Dart } from './dartboard';
import type { OutRule } from './dartsRules';

/** Each sum of one of `totals` and one of `darts`. */
function addDart(totals: Iterable<number>, darts: readonly Dart[]): Set<number> {
  const sums = new Set<number>();
  for (const total of totals) for (const dart of darts) sums.add(total + dart.points);
  return sums;
}

/** The totals of 0, 1, 2 and 3 darts, misses included, when only a dart of `openingDarts` starts the scoring. */
function listTotalsByDartCount(openingDarts: readonly Dart[]): Set<number>[] {
  const addNextDart = (totals: Set<number>): Set<number> => {
    const openedTotals = [...totals].filter((total) => total > 0);
    return new Set([
      ...addDart([0], [MISS, ...openingDarts]),
      ...addDart(openedTotals, [MISS, ...SCORING_DARTS]),
    ]);
  };
  const noDarts = new Set([0]);
  const oneDart = addNextDart(noDarts);
  const twoDarts = addNextDart(oneDart);
  return [noDarts, oneDart, twoDarts, addNextDart(twoDarts)];
}

const STRAIGHT_IN_TOTALS = listTotalsByDartCount(SCORING_DARTS);
const DOUBLE_IN_TOTALS = listTotalsByDartCount(SCORING_DARTS.filter((dart) => dart.ring === 'double'));

/** True when `dartCount` darts can score `total`. With `needsDoubleIn`, darts before the first double score 0. */
export function isPossibleTotal(total: number, dartCount: number, needsDoubleIn: boolean): boolean {
  return (needsDoubleIn ? DOUBLE_IN_TOTALS : STRAIGHT_IN_TOTALS)[dartCount]?.has(total) ?? false;
}

/** True when `dartCount` darts can score `total` with a last dart that satisfies `outRule`. */
export function isPossibleCheckout(
  total: number,
  dartCount: number,
  needsDoubleIn: boolean,
  outRule: OutRule,
): boolean {
  return SCORING_DARTS.some(
    (dart) =>
      isFinishingDart(dart, outRule) && isPossibleTotal(total - dart.points, dartCount - 1, needsDoubleIn),
  );
}
