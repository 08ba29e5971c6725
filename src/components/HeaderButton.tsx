import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, darkColors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { sharedStyles } from './sharedStyles';

interface HeaderButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  label?: string;
  iconColor?: string;
  testID?: string;
}

export function HeaderButton({
  icon,
  accessibilityLabel,
  onPress,
  label,
  iconColor = colors.white,
  testID,
}: HeaderButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [styles.button, pressed && sharedStyles.pressed]}
    >
      <Icon name={icon} size={22} color={iconColor} />
      {label !== undefined && (
        <AppText variant="captionBold" color={colors.white} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: darkColors.headerButtonBorder,
    backgroundColor: darkColors.headerButton,
  },
});
