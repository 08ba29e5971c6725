import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { colors } from './tokens';

extend([a11yPlugin]);

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  return colord(firstColor).contrast(secondColor);
}

/** Black or white, whichever contrasts more with `backgroundColor`. */
export function getTextColorOn(backgroundColor: string): string {
  const isWhiteClearer =
    getContrastRatio(backgroundColor, colors.white) >= getContrastRatio(backgroundColor, colors.black);
  return isWhiteClearer ? colors.white : colors.black;
}
