import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { sharedStyles } from '../../components/sharedStyles';
import { EmptyState } from '../../components/EmptyState';
import { TeamBadge } from '../../components/TeamBadge';
import type { MatchReport } from '../../fileFormats/matchReport';
import { useTranslator } from '../../translations/TranslatorContext';
import { ReportTable } from './ReportTable';

export function PlayersTab({
  report: { playerGroups, tallyHeadings },
}: {
  report: MatchReport;
}): ReactElement {
  const { translate } = useTranslator();
  if (playerGroups.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={translate('report.players.emptyTitle')}
        message={translate('report.players.emptyMessage')}
      />
    );
  }
  return (
    <>
      {playerGroups.map(({ side, players }) => (
        <Card key={side.sideIndex}>
          <View style={sharedStyles.row}>
            <TeamBadge team={side.team} size={28} />
            <AppText role="heading" variant="title" style={sharedStyles.shrink}>
              {side.name}
            </AppText>
          </View>
          <ReportTable
            nameHeading={translate('report.players.player')}
            headings={tallyHeadings}
            rows={players.map(({ name, tallies }) => ({ name, cells: tallies }))}
            testID={`report-players-${side.sideIndex}`}
          />
        </Card>
      ))}
    </>
  );
}
