import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { sharedStyles } from '../../components/sharedStyles';
import { colors } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

/** Shown after a render error, or when launch could not read the storage. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { translate } = useTranslator();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content} testID="recovery-screen">
      <View style={sharedStyles.content}>
        <EmptyState
          icon="lifebuoy"
          title={translate('common.recovery.title')}
          message={translate('common.recovery.message')}
          action={
            <Button label={translate('common.recovery.action')} onPress={onRetry} testID="recovery-button" />
          }
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
});
