import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactElement } from 'react';
import glyphMap from '../../assets/fonts/Icons.json';
import { colors, fonts } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { sharedStyles } from './sharedStyles';

/** A MaterialCommunityIcons name. After using a new one, run `npm run generate:icon-font`. */
export type IconName = keyof typeof glyphMap;

const Glyph = createIconSet<IconName, string>(glyphMap, fonts.icons, require('../../assets/fonts/Icons.ttf'));

/** Icons that point along the reading direction. */
const DIRECTIONAL_ICONS: ReadonlySet<IconName> = new Set([
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'undo',
  'redo',
  'format-list-bulleted',
]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon; the control that holds it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.title }: IconProps): ReactElement {
  const { isRightToLeft } = useTranslator();
  const style = isRightToLeft && DIRECTIONAL_ICONS.has(name) ? sharedStyles.mirrored : undefined;
  return <Glyph name={name} size={size} color={color} style={style} aria-hidden />;
});

/** The domain names icons as plain strings; a test checks that each exists. */
export function toIconName(name: string): IconName {
  return name as IconName;
}
