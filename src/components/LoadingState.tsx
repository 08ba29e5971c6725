import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

export function LoadingState(): ReactElement {
  const { translate } = useTranslator();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      accessibilityLabel={translate('common.loading')}
      style={styles.indicator}
      testID="loading-state"
    />
  );
}

const styles = StyleSheet.create({ indicator: { padding: spacing.xxl } });
