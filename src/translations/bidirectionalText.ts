const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;
const LEFT_TO_RIGHT_LETTER = /[A-Za-z\u00C0-\u052F]/;
const SIGNED_NUMBER = /(^|[\s(])([+−-]\d[\d:.]*)/g;

/** Keeps a score line or clock left to right inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_ISOLATE;
}

/** Stops a name in the other script from reordering the text around it. */
export function isolateForeignScript(text: string, isRightToLeft: boolean): string {
  const foreignLetter = isRightToLeft ? LEFT_TO_RIGHT_LETTER : RIGHT_TO_LEFT_LETTER;
  return foreignLetter.test(text) ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE : text;
}

/** Without this, `+2` reads `2+` in right-to-left text. */
export function isolateSignedNumbers(text: string): string {
  return text.replace(
    SIGNED_NUMBER,
    (_, prefix: string, signedNumber: string) => prefix + isolateLeftToRight(signedNumber),
  );
}
