import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CurrentScore } from '../components/CurrentScore';
import { Notice } from '../components/Notice';
import type { CorrectionPreview } from '../domain/match/correctionPreview';
import { getSideNames } from '../domain/match/match';
import { colors, radii, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

/** The score that a correction would leave, or why it is refused. */
export function CorrectionResult({ preview }: { preview: CorrectionPreview }): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { session, rejection, uncountedEventCount } = preview;
  if (rejection)
    return (
      <Notice
        tone="danger"
        message={translateLabel(rejection, getSideNames(session.match))}
        testID="correction-error"
      />
    );
  return (
    <>
      <View style={styles.result}>
        <AppText variant="captionBold" color={colors.accentText} isCentered>
          {translate('log.correction.result')}
        </AppText>
        <CurrentScore session={session} testID="correction-score" />
      </View>
      {uncountedEventCount > 0 && (
        <Notice
          tone="warning"
          message={translate('log.correction.uncounted', { count: uncountedEventCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentFill,
  },
});
