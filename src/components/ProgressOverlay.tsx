import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { ModalLayer } from './ModalHost';
import { sharedStyles } from './sharedStyles';

interface ProgressOverlayProps {
  message: string;
  /** A fraction, or null while it is unknown. */
  progress: number | null;
}

/** Covers the screen and blocks touches while work that must not be disturbed runs. */
export function ProgressOverlay({ message, progress }: ProgressOverlayProps): ReactElement {
  return (
    <ModalLayer>
      <View
        style={[StyleSheet.absoluteFill, sharedStyles.centered, styles.backdrop]}
        testID="progress-overlay"
      >
        <Card style={styles.card}>
          <ActivityIndicator size="large" color={colors.primary} aria-hidden />
          <AppText variant="title" isCentered aria-live="polite">
            {message}
          </AppText>
          {progress !== null && <AppText isLeftToRight>{`${Math.round(progress * 100)}%`}</AppText>}
        </Card>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { padding: spacing.xl, backgroundColor: colors.backdrop },
  card: { alignItems: 'center', padding: spacing.xl },
});
