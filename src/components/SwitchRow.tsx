import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { sharedStyles } from './sharedStyles';

interface SwitchRowProps {
  title: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ title, caption, value, onChange, testID }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      accessibilityLabel={title}
      accessibilityHint={caption}
      onPress={() => onChange(!value)}
      testID={testID}
      style={({ pressed }) => [styles.row, pressed && sharedStyles.pressed]}
    >
      <View style={sharedStyles.fill}>
        <AppText variant="title">{title}</AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    alignItems: 'flex-start',
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.white },
});
