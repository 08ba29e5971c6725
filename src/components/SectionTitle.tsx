import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { sharedStyles } from './sharedStyles';

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View style={[sharedStyles.row, styles.container]}>
      <AppText role="heading" variant="title" style={sharedStyles.fill}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.xs } });
