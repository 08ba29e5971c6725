import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { MatchReport } from '../../fileFormats/matchReport';
import { colors, radii, spacing } from '../../theme/tokens';
import { ResultBackdrop } from './ResultBackdrop';
import { ResultHeadline } from './ResultHeadline';

const PODIUM_SIZE = 3;

export function ReportHero({ report }: { report: MatchReport }): ReactElement {
  return (
    <ResultBackdrop report={report} style={styles.hero}>
      <AppText variant="caption" color={colors.white} isCentered>
        {report.caption}
      </AppText>
      <ResultHeadline report={report} maxSideCount={PODIUM_SIZE} testID="report-score" />
      {report.resultText !== '' && (
        <AppText variant="captionBold" color={colors.white} isCentered testID="report-result">
          {report.resultText}
        </AppText>
      )}
    </ResultBackdrop>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.card },
});
