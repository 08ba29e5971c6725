import { Platform, type TextStyle } from 'react-native';
import { PLAIN_LINE_HEIGHT } from '../theme/tokens';

/**
 * The style of Heebo text whose `lineHeight` is below the font's own. Android takes the difference from both
 * edges of a line. iOS takes all of it from the top, which raises the text and clips tall letters.
 */
export function getLineStyle(fontSize: number, lineHeight: number): TextStyle {
  if (Platform.OS !== 'ios') return { fontSize, lineHeight };
  const offset = Math.max(0, fontSize * PLAIN_LINE_HEIGHT - lineHeight) / 2;
  return { fontSize, lineHeight, paddingTop: offset, marginBottom: -offset };
}
