import { createRange } from '../core/arrays';

/** Splits `items` into the fewest pages of at most `maxLength` items, as evenly as equal pages allow. */
export function paginateItems<Item>(items: readonly Item[], maxLength: number): Item[][] {
  const pageCount = Math.ceil(items.length / maxLength);
  const length = Math.ceil(items.length / pageCount);
  return createRange(pageCount).map((pageIndex) => items.slice(pageIndex * length, (pageIndex + 1) * length));
}
