import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { sharedStyles } from '../../components/sharedStyles';
import { RECORD_KINDS, type RecordCounts } from '../../stores/transfer/restoreBackup';
import { colors, radii, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

/** How many records of each kind a backup holds or added. */
export function RecordCountList({ counts }: { counts: RecordCounts }): ReactElement {
  const { translate } = useTranslator();
  return (
    <View style={styles.list}>
      {RECORD_KINDS.map((kind) => (
        <View key={kind} accessible style={sharedStyles.row} testID={`backup-count-${kind}`}>
          <AppText style={sharedStyles.fill}>{translate(`sharing.backup.count.${kind}`)}</AppText>
          <AppText variant="label">{counts[kind]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.inset },
});
