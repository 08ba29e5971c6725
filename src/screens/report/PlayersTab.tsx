import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { sharedStyles } from '../../components/sharedStyles';
import { TeamBadge } from '../../components/TeamBadge';
import type { MatchSide } from '../../domain/match/match';
import type { MatchSession } from '../../domain/match/session';
import type { MatchReport } from '../../fileFormats/matchReport';
import { useTranslator } from '../../translations/TranslatorContext';
import { LineUpButton } from './LineUpButton';
import { ReportTable } from './ReportTable';

interface PlayersTabProps {
  session: MatchSession;
  report: MatchReport;
}

/** A card for each side that has players in the report, or a saved team whose line-up can be set. */
export function PlayersTab({
  session,
  report: { playerGroups, tallyHeadings },
}: PlayersTabProps): ReactElement {
  const { translate } = useTranslator();

  function renderSide(side: MatchSide): ReactElement | null {
    const group = playerGroups.find((other) => other.side.sideIndex === side.sideIndex);
    if (!group && side.teamId === undefined) return null;
    return (
      <Card key={side.sideIndex}>
        <View style={sharedStyles.row}>
          <TeamBadge team={side.teamSnapshot} size={28} />
          <View style={[sharedStyles.row, sharedStyles.fill]}>
            <AppText role="heading" variant="title" style={sharedStyles.shrink}>
              {side.teamSnapshot.name}
            </AppText>
          </View>
          <LineUpButton session={session} side={side} />
        </View>
        {group ? (
          <ReportTable
            nameHeading={translate('report.players.player')}
            headings={tallyHeadings}
            rows={group.players.map(({ name, tallies }) => ({ name, cells: tallies }))}
            testID={`report-players-${side.sideIndex}`}
          />
        ) : (
          <AppText variant="caption">{translate('report.players.emptyTitle')}</AppText>
        )}
      </Card>
    );
  }

  const cards = session.match.sides.map(renderSide);
  if (cards.some((card) => card !== null)) return <>{cards}</>;
  return (
    <EmptyState
      icon="account-group-outline"
      title={translate('report.players.emptyTitle')}
      message={translate('report.players.emptyMessage')}
    />
  );
}
