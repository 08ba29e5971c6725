import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { sharedStyles } from './sharedStyles';
import { TONES } from './tones';

interface NoticeProps {
  message: string;
  tone?: 'accent' | 'success' | 'warning' | 'danger';
  /** A button at the end edge. */
  action?: ReactNode;
  testID?: string;
}

const ICONS = {
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

/** A message that stays in the layout: a note, a warning or an error. */
export function Notice({ message, tone = 'accent', action, testID }: NoticeProps): ReactElement {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
      testID={testID}
    >
      <Icon name={ICONS[tone]} color={color} />
      <AppText color={color} style={[sharedStyles.fill, styles.message]}>
        {message}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  message: { paddingVertical: spacing.sm },
});
