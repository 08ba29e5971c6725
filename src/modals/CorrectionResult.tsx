import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Notice } from '../components/Notice';
import { ScoreLine } from '../components/ScoreLine';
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
  const { engine } = session.sport;
  const { scoreTexts } = engine.getRunningScore(session.state, session.rules);
  const matchScores = engine.getMatchResult(session.state, session.rules).scoreTexts;
  return (
    <>
      <View style={styles.result}>
        <AppText variant="captionBold" color={colors.accentText} isCentered>
          {translate('log.correction.result')}
        </AppText>
        <ScoreLine sides={session.match.sides} scoreTexts={scoreTexts} testID="correction-score" />
        {matchScores.length === 2 && matchScores.join() !== scoreTexts.join() && (
          <AppText variant="caption" isCentered>
            {translate('log.correction.matchScore', { score: { scores: matchScores } })}
          </AppText>
        )}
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
