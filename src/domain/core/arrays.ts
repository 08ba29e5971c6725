/** Returns `items[index]`, and throws when `index` is out of range. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return item;
}

/** Returns a copy of `items` with `item` at `index`. */
export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  const copy = items.slice();
  copy[index] = item;
  return copy;
}

/** Returns a copy of `counts` with `amount` added at `index`. */
export function incrementItem(counts: readonly number[], index: number, amount = 1): number[] {
  return replaceItem(counts, index, getItem(counts, index) + amount);
}

export function sumItems(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `[0, 1, ..., length - 1]`. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Returns a copy of `items` followed by `item`. Concatenating two arrays is a block copy, unlike a spread. */
export function appendItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.concat([item]);
}
