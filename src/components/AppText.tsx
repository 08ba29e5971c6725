import { useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fonts, fontSizes } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { MaxFontScaleContext } from './fontScale';

const variants = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: fontSizes.display, color: colors.title },
  heading: { fontFamily: fonts.bold, fontSize: fontSizes.heading, color: colors.title },
  title: { fontFamily: fonts.bold, fontSize: fontSizes.label, color: colors.title },
  large: { fontFamily: fonts.regular, fontSize: fontSizes.label, color: colors.title },
  label: { fontFamily: fonts.bold, fontSize: fontSizes.body, color: colors.title },
  body: { fontFamily: fonts.regular, fontSize: fontSizes.body, color: colors.body },
  caption: { fontFamily: fonts.regular, fontSize: fontSizes.caption, color: colors.caption },
  captionBold: { fontFamily: fonts.bold, fontSize: fontSizes.caption, color: colors.caption },
});

/** As in the platforms' own type scales, large text grows less than body text, which doubles. */
export const MAX_FONT_SCALES = {
  display: 1.5,
  heading: 1.6,
  title: 1.8,
  large: 1.8,
  label: 2,
  body: 2,
  caption: 2,
  captionBold: 2,
} satisfies Record<keyof typeof variants, number>;

const styles = StyleSheet.create({
  leftToRight: { writingDirection: 'ltr', includeFontPadding: false },
  rightToLeft: { writingDirection: 'rtl', includeFontPadding: false },
  centered: { textAlign: 'center' },
});

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: string;
  isCentered?: boolean;
  /** For a score, clock or signed number that stands alone. */
  isLeftToRight?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  isLeftToRight,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { isRightToLeft } = useTranslator();
  const maxFontScale = Math.min(MAX_FONT_SCALES[variant], useContext(MaxFontScaleContext));
  const direction = isRightToLeft && !isLeftToRight ? styles.rightToLeft : styles.leftToRight;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        variants[variant],
        direction,
        isCentered && styles.centered,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}
