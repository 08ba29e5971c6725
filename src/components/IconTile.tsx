import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  size = 44,
  color,
}: {
  icon: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.58)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFill,
  },
});
