import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { sharedStyles } from './sharedStyles';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: string;
  isOutlined?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = colors.title,
  isOutlined,
  isDisabled = false,
  testID,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        isOutlined && styles.outlined,
        pressed && sharedStyles.pressed,
        isDisabled && sharedStyles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
