import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { sharedStyles } from '../../components/sharedStyles';
import type { MatchSession } from '../../domain/match/session';
import { createLeadChart } from '../../fileFormats/leadChart';
import type { MatchReport } from '../../fileFormats/matchReport';
import { useTranslator } from '../../translations/TranslatorContext';
import { LeadChartCard } from './LeadChartCard';
import { ReportTable } from './ReportTable';

export function SummaryTab({
  session,
  report,
}: {
  session: MatchSession;
  report: MatchReport;
}): ReactElement {
  const translator = useTranslator();
  const chart = useMemo(() => createLeadChart(session, translator), [session, translator]);
  const { sides, headToHead, periodHeadings, facts } = report;
  const hasBreakdown = headToHead ? periodHeadings.length > 0 : sides.length > 0;
  return (
    <>
      {hasBreakdown && (
        <Card>
          <ReportTable
            headings={periodHeadings}
            totalHeading={translator.translate('report.total')}
            rows={sides.map((side) => ({
              name: side.name,
              cells: side.periodTexts,
              total: side.scoreText,
            }))}
            testID="report-breakdown"
          />
        </Card>
      )}
      {chart && <LeadChartCard chart={chart} teams={session.match.sides.map((side) => side.teamSnapshot)} />}
      <Card style={[sharedStyles.wrappingRow, styles.facts]}>
        {facts.map(({ name, value }) => (
          <View key={name} accessible style={sharedStyles.centered}>
            <AppText variant="caption">{name}</AppText>
            <AppText variant="title">{value}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ facts: { justifyContent: 'space-around' } });
