import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

const MAX_FONT_SCALE = 1.6;

/** A small read-only status or count. */
export function Pill({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <AppText variant="captionBold" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: spacing.sm + 2, paddingVertical: 2, borderRadius: radii.pill },
});
