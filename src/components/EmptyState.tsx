import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button that says what to do next. */
  action?: ReactNode;
  testID?: string;
}

export function EmptyState({ icon, title, message, action, testID }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card} testID={testID}>
      <IconTile icon={icon} size={56} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{message}</AppText>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  action: { alignSelf: 'stretch', marginTop: spacing.sm, gap: spacing.sm },
});
