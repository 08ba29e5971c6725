/** Lower case, without accents, Hebrew vowel points, quotes or hyphens. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F\u0591-\u05C7\u200E\u200F'"’׳״.-]/g, '');
}

/** Returns a predicate that accepts normalized text in which every word of `query` occurs. */
export function createSearchPredicate(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** The `items` whose `getText` holds every word of `query`. An empty `query` keeps all. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  if (query.trim() === '') return items;
  const isMatch = createSearchPredicate(query);
  return items.filter((item) => isMatch(normalizeSearchText(getText(item))));
}
