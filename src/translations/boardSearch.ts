import { getItem } from '../domain/core/arrays';
import { createSearchPredicate, normalizeSearchText, searchItems } from '../domain/core/textSearch';
import { getSideNames } from '../domain/match/match';
import type { MatchSummary } from '../domain/match/summary';
import { BOARDS, SPORTS } from '../domain/sports/catalog';
import type { BoardDef } from '../domain/sports/sportDef';
import { TRANSLATORS } from './translator';

/** The board's name and aliases in every language. */
function getBoardSearchText({ nameKey }: BoardDef): string {
  return Object.values(TRANSLATORS)
    .flatMap(({ hasTranslation, translateLabel }) =>
      [nameKey, `${nameKey}Aliases`].filter(hasTranslation).map((key) => translateLabel({ key })),
    )
    .join(' ');
}

export function searchBoards(query: string): readonly BoardDef[] {
  return searchItems(BOARDS, query, getBoardSearchText);
}

function createSearchTexts(summaries: readonly MatchSummary[]): string[] {
  const sportTexts = new Map(
    SPORTS.map((sport) => [sport.id, normalizeSearchText(getBoardSearchText(sport))]),
  );
  return summaries.map(
    (summary) => `${normalizeSearchText(getSideNames(summary).join(' '))} ${sportTexts.get(summary.sportId)}`,
  );
}

/** Returns a search of `summaries` by side name and sport. It indexes them once, at the first query. */
export function createMatchSearch(
  summaries: readonly MatchSummary[],
): (query: string) => readonly MatchSummary[] {
  let searchTexts: string[] | undefined;
  return (query) => {
    if (query.trim() === '') return summaries;
    const texts = (searchTexts ??= createSearchTexts(summaries));
    const isMatch = createSearchPredicate(query);
    return summaries.filter((_, index) => isMatch(getItem(texts, index)));
  };
}
