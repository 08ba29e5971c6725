import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { sharedStyles } from '../../components/sharedStyles';
import type { MatchSession } from '../../domain/match/session';
import { colors, spacing } from '../../theme/tokens';
import { formatRuleRows } from '../../translations/ruleRows';
import { useTranslator } from '../../translations/TranslatorContext';

export function RulesTab({ session }: { session: MatchSession }): ReactElement {
  const translator = useTranslator();
  return (
    <>
      <Card style={styles.card} testID="report-rules">
        {formatRuleRows(session.sport, session.rules, translator).map(({ name, value }, index) => (
          <View
            key={index}
            accessible
            style={[sharedStyles.wrappingRow, styles.row, index > 0 && styles.divided]}
            testID="report-rule"
          >
            <AppText style={sharedStyles.shrink}>{name}</AppText>
            <AppText variant="label" style={sharedStyles.shrink}>
              {value}
            </AppText>
          </View>
        ))}
      </Card>
      <Notice message={translator.translate('report.rules.frozenNote')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { justifyContent: 'space-between', rowGap: 0, paddingVertical: spacing.sm },
  divided: { borderTopWidth: 1, borderColor: colors.border },
});
