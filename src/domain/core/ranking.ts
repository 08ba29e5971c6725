interface RankedItem<Item> {
  item: Item;
  /** 1-based. Tied items share a rank and the following ranks are skipped: 1, 2, 2, 4. */
  rank: number;
}

/** Sorts `items` by `compareItems`, best first. Items that compare as 0 keep their order and share a rank. */
export function rankItems<Item>(
  items: readonly Item[],
  compareItems: (first: Item, second: Item) => number,
): RankedItem<Item>[] {
  const rankedItems: RankedItem<Item>[] = [];
  for (const item of items.slice().sort(compareItems)) {
    const previous = rankedItems.at(-1);
    const isTied = previous !== undefined && compareItems(previous.item, item) === 0;
    rankedItems.push({ item, rank: isTied ? previous.rank : rankedItems.length + 1 });
  }
  return rankedItems;
}
