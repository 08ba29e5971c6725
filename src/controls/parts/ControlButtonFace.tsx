import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { getLineStyle } from '../../components/getLineStyle';
import { Icon, type IconName } from '../../components/Icon';
import { memoizeByValue } from '../../components/memoizeByValue';
import { sharedStyles } from '../../components/sharedStyles';
import { useWindowSize } from '../../components/WindowSizeProvider';
import { colors, darkColors, fontSizes, gradients, radii, sizes, spacing } from '../../theme/tokens';

const GRADIENT_PROPS = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 }, style: StyleSheet.absoluteFill };
// Constant elements, which React skips when a button's label or availability changes.
const GRADIENT = <LinearGradient colors={gradients.scoring} {...GRADIENT_PROPS} />;
const PRESSED_GRADIENT = <LinearGradient colors={gradients.scoringPressed} {...GRADIENT_PROPS} />;

/** The growth of labels on a tablet, where scoring buttons grow far more than the others. */
const TABLET_SCALES = { scoring: 1.75, other: 1.2 };

const VARIANTS = {
  /** A scoring button on a team colour. */
  scoring: {
    hasGradient: true,
    fontSize: 28,
    surface: { borderColor: colors.white, minHeight: sizes.scoringTarget },
  },
  /** A scoring button on the dark page. */
  gradient: {
    hasGradient: true,
    fontSize: fontSizes.display,
    surface: { borderColor: darkColors.gradientBorder, minHeight: sizes.scoringTarget },
  },
  /** A toolbar button: the icon above a small label. */
  tool: {
    hasGradient: true,
    fontSize: fontSizes.caption,
    surface: { borderColor: darkColors.gradientBorder },
  },
  /** A secondary action. */
  flat: {
    hasGradient: false,
    fontSize: fontSizes.body,
    surface: { borderColor: darkColors.border, backgroundColor: darkColors.button },
  },
  /** The one primary action, or a selected toggle. */
  light: {
    hasGradient: false,
    fontSize: fontSizes.heading,
    surface: { borderColor: colors.white, backgroundColor: colors.white },
  },
};

export interface ControlButtonFaceProps {
  /** Names the action and its side: "Add 2 points for Lions". */
  accessibilityLabel: string;
  label?: string;
  /** A second, smaller line. */
  caption?: string;
  icon?: IconName;
  iconColor?: string;
  variant?: keyof typeof VARIANTS;
  fontSize?: number;
  /** The share of its row or column; 1 by default, and 0 for the size of its content. */
  flex?: number;
  /** Plain values, which are compared one by one. */
  style?: ViewStyle;
  /** Dims the button. It still reports presses, so that the reason can be shown. */
  isUnavailable?: boolean;
  isSelected?: boolean;
  children?: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  testID?: string;
}

export const ControlButtonFace = memoizeByValue(function ControlButtonFace(
  props: ControlButtonFaceProps,
): ReactElement {
  // Android enables a view again when `isUnavailable` is `false`, but not when it is `undefined`.
  const { label, caption, icon, variant = 'flat', flex = 1, isUnavailable = false, isSelected } = props;
  const look = VARIANTS[isSelected ? 'light' : variant];
  const color = look === VARIANTS.light ? colors.black : colors.white;
  const { width, height } = useWindowSize();
  const isTablet = Math.min(width, height) >= sizes.tabletShortSide;
  const scale = isTablet ? TABLET_SCALES[variant === 'scoring' ? 'scoring' : 'other'] : 1;
  const fontSize = (props.fontSize ?? VARIANTS[variant].fontSize) * scale;
  const isTool = variant === 'tool';
  const content = (
    <View aria-disabled={isUnavailable} style={[styles.content, isUnavailable && sharedStyles.disabled]}>
      <View style={isTool ? sharedStyles.centered : styles.labelRow}>
        {icon && (
          <Icon name={icon} size={isTool ? 20 : Math.max(22, fontSize)} color={props.iconColor ?? color} />
        )}
        {label !== undefined && (
          <AppText
            variant="label"
            color={color}
            isCentered
            isLeftToRight={/^[+−-]\d+$/.test(label)}
            allowFontScaling={false}
            numberOfLines={isTool ? 1 : 2}
            style={[sharedStyles.shrink, getLineStyle(fontSize, fontSize * 1.25)]}
          >
            {label}
          </AppText>
        )}
      </View>
      {caption !== undefined && (
        <AppText variant="captionBold" color={color} isCentered allowFontScaling={false} numberOfLines={1}>
          {caption}
        </AppText>
      )}
      {props.children}
    </View>
  );
  return (
    <Pressable
      role="button"
      accessibilityLabel={props.accessibilityLabel}
      accessibilityState={{ disabled: isUnavailable, selected: isSelected }}
      onPress={props.onPress}
      onLongPress={props.onLongPress}
      testID={props.testID}
      style={({ pressed }) => [
        styles.button,
        look.surface,
        flex > 0 && { flex },
        pressed && !look.hasGradient && (look === VARIANTS.light ? sharedStyles.pressed : styles.pressed),
        props.style,
      ]}
    >
      {({ pressed }) => (
        <>
          {look.hasGradient && GRADIENT}
          {/* A layer of its own: on iOS a change of `colors` would rasterise the gradient in the score's frame. */}
          {look.hasGradient && pressed && PRESSED_GRADIENT}
          {content}
        </>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.scoring,
  },
  pressed: { backgroundColor: darkColors.buttonPressed },
  content: { alignItems: 'center', paddingHorizontal: 2 },
  labelRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: 2,
  },
});
