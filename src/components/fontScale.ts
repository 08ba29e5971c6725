import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The limit for text that stays on screen or shares one line: headers, pinned buttons, banners and score lines. */
export const COMPACT_FONT_SCALE = 1.3;

/** Limits the font scale of each `AppText` below it, unless that sets `maxFontSizeMultiplier`. */
export const MaxFontScaleContext = createContext(Infinity);

/** True when the system's font is so large that what shares a row needs a row of its own. */
export function useIsFontLarge(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
