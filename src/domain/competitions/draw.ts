import { createRange, getItem } from '../core/arrays';

/** Participant indexes of a knockout's first round in adjacent pairs; null is a bye. */
export type Draw = (number | null)[];

/** The smallest power of two, at least 2, that holds `entrantCount`. */
function getBracketSize(entrantCount: number): number {
  let bracketSize = 2;
  while (bracketSize < entrantCount) bracketSize *= 2;
  return bracketSize;
}

/** Zero-based seeds by slot, so that the top seeds meet last: 0-7, 3-4, 1-6, 2-5 for `bracketSize` 8. */
function getSeedOrder(bracketSize: number): number[] {
  if (bracketSize === 1) return [0];
  return getSeedOrder(bracketSize / 2).flatMap((seedIndex) => [seedIndex, bracketSize - 1 - seedIndex]);
}

/** `seededEntrants` holds participant indexes, best first. The top seeds get the byes. */
export function createSeededDraw(seededEntrants: readonly number[]): Draw {
  return getSeedOrder(getBracketSize(seededEntrants.length)).map(
    (seedIndex) => seededEntrants[seedIndex] ?? null,
  );
}

/** `getRandom` returns a value in [0, 1), as `Math.random` does. */
export function createRandomDraw(entrantCount: number, getRandom: () => number): Draw {
  const shuffledEntrants = createRange(entrantCount)
    .map((participantIndex) => ({ participantIndex, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ participantIndex }) => participantIndex);
  return createSeededDraw(shuffledEntrants);
}

export function swapItems<Item>(items: readonly Item[], firstIndex: number, secondIndex: number): Item[] {
  const copy = items.slice();
  copy[firstIndex] = getItem(items, secondIndex);
  copy[secondIndex] = getItem(items, firstIndex);
  return copy;
}

/** True when `draw` holds each of `entrantCount` participants once and no pair of two byes. */
export function isValidDraw(draw: Draw, entrantCount: number): boolean {
  return (
    draw.length === getBracketSize(entrantCount) &&
    draw.filter((slot) => slot !== null).length === entrantCount &&
    createRange(entrantCount).every((participantIndex) => draw.includes(participantIndex)) &&
    createRange(draw.length / 2).every((pair) => draw[2 * pair] !== null || draw[2 * pair + 1] !== null)
  );
}
