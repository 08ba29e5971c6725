/** The height of a Heebo digit or capital, in em. */
export const PLAIN_CAP_HEIGHT = 0.711;

/** Upper bounds of Heebo Bold's advance widths, in em. */
const CHARACTER_WIDTHS: readonly [characters: RegExp, width: number][] = [
  [/[\d+]/, 0.575],
  [/[\u2066-\u2069]/, 0],
  [/[ \u00A0.,:;'!|·()Iijlויןנ׳]/, 0.34],
  [/[frt/\-גז]/, 0.44],
  [/[MWmw@%—ש]/, 0.9],
  [/[a-z]/, 0.57],
  [/[\u0020-\u05FF–−×]/, 0.69],
];
const OTHER_CHARACTER_WIDTH = 1.2;

/** The width of `text` in the plain face at font size 1. Boards fit text without measuring, in a single render. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width +=
      CHARACTER_WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? OTHER_CHARACTER_WIDTH;
  }
  return width;
}

/** The two lines, split at a space, whose longer one is shortest. One line when `text` has no space. */
export function splitIntoTwoLines(text: string): string[] {
  const words = text.split(' ');
  const candidates = words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')]);
  return candidates.reduce(
    (best, lines) => (estimateBlockWidth(lines) < estimateBlockWidth(best) ? lines : best),
    [text],
  );
}

export function estimateBlockWidth(lines: readonly string[]): number {
  return Math.max(...lines.map(estimateTextWidth));
}
