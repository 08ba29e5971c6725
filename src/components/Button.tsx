import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { sharedStyles } from './sharedStyles';

const VARIANTS = {
  primary: { backgroundColor: colors.black, borderColor: colors.black, textColor: colors.white },
  secondary: { backgroundColor: colors.card, borderColor: colors.primaryBorder, textColor: colors.primary },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger, textColor: colors.white },
  dangerOutline: { backgroundColor: colors.card, borderColor: colors.border, textColor: colors.danger },
  text: { backgroundColor: colors.transparent, borderColor: colors.transparent, textColor: colors.primary },
  /** On a dark surface. */
  light: { backgroundColor: colors.white, borderColor: colors.white, textColor: colors.black },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { textColor, ...surface } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      // Android enables a view again for `false`, but not for `undefined`.
      disabled={isDisabled || isBusy}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        variant === 'text' && styles.textButton,
        surface,
        pressed && sharedStyles.pressed,
        isDisabled && sharedStyles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={textColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={textColor} />
      )}
      <AppText
        variant={variant === 'text' ? 'label' : 'title'}
        color={textColor}
        isCentered
        style={sharedStyles.shrink}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  textButton: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
