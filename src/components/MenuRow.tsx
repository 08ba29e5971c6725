import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { sharedStyles } from './sharedStyles';

interface MenuRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  /** In place of the icon tile. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  testID?: string;
}

/** A row of a card or dialog that leads somewhere: icon tile, title, caption and chevron. */
export function MenuRow({
  title,
  caption,
  icon,
  leading,
  trailing,
  isDestructive,
  isDisabled = false,
  onPress,
  testID,
}: MenuRowProps): ReactElement {
  const color = isDestructive ? colors.danger : colors.title;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        styles.row,
        pressed && sharedStyles.pressed,
        isDisabled && sharedStyles.disabled,
      ]}
    >
      {leading ?? (icon && <IconTile icon={icon} color={color} />)}
      <View style={sharedStyles.fill}>
        <AppText variant="title" color={color}>
          {title}
        </AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
      {trailing ?? <Icon name="chevron-right" color={colors.caption} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
