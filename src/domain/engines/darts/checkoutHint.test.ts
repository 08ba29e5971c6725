import { parseDart } from '../../../../test/support/dartsNotation';
import { createRange, sumItems } from '../../core/arrays';
import { findCheckout } from './checkoutHint';
import { isFinishingDart } from './dartboard';
import { isPossibleCheckout } from './visitTotals';

const TOTALS = createRange(181).slice(1);
const FORMATS = ['double', 'master', 'straight'].flatMap((outRule) =>
  [1, 2, 3].map((dartCount) => [outRule, dartCount]),
);

it.each([
  [170, 'T20 T20 D25'],
  [100, 'T20 D20'],
  [81, 'T19 D12'],
  [60, 'S20 D20'],
  [50, 'S10 D20'],
  [32, 'D16'],
  [3, 'S1 D1'],
])('suggests the usual route for %i', (remaining, route) => {
  expect(findCheckout(remaining, 3, 'double')).toEqual(route.split(' ').map(parseDart));
});

it('has no double-out route for exactly the bogey numbers up to 170', () => {
  const totals = TOTALS.filter((total) => total <= 170 && !findCheckout(total, 3, 'double'));
  expect(totals).toEqual([1, 159, 162, 163, 165, 166, 168, 169]);
});

it.each(FORMATS)('has a legal route for each possible %s checkout with %i darts', (outRule, dartCount) => {
  const hasLegalRoute = (total) => {
    const darts = findCheckout(total, dartCount, outRule);
    return (
      darts &&
      darts.length <= dartCount &&
      sumItems(darts.map((dart) => dart.points)) === total &&
      isFinishingDart(darts.at(-1), outRule)
    );
  };
  expect(TOTALS.filter(hasLegalRoute)).toEqual(
    TOTALS.filter((total) => isPossibleCheckout(total, dartCount, false, outRule)),
  );
});
