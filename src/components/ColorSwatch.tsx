import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme/tokens';

export function ColorSwatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: {
    width: 28,
    height: 28,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.fieldBorder,
  },
});
