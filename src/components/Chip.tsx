import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { useIsFontLarge } from './fontScale';
import { Icon, type IconName } from './Icon';
import { sharedStyles } from './sharedStyles';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, as true or false, for a chip that is one of several choices. */
  isSelected?: boolean;
  icon?: IconName;
  testID?: string;
}

export function Chip({ label, onPress, isSelected, icon, testID }: ChipProps): ReactElement {
  const color = isSelected ? colors.white : colors.accentText;
  const isFontLarge = useIsFontLarge();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [styles.chip, isSelected && styles.selected, pressed && sharedStyles.pressed]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} numberOfLines={isFontLarge ? 2 : 1} style={sharedStyles.shrink}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
  },
  selected: { borderColor: colors.black, backgroundColor: colors.black },
});
