import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../components/AdaptersContext';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, toIconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { sharedStyles } from '../../components/sharedStyles';
import { getCompetitionBoard, isTournament, type Competition } from '../../domain/competitions/competition';
import { resolveCompetition } from '../../domain/competitions/competitionState';
import { isSettled } from '../../domain/competitions/fixture';
import type { MatchSummary } from '../../domain/match/summary';
import { getSport } from '../../domain/sports/catalog';
import { colors } from '../../theme/tokens';
import { formatProgress, formatWinners, joinCaptions } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';

interface CompetitionListItemProps {
  competition: Competition;
  summaries: readonly MatchSummary[];
  onPress: (competitionId: string) => void;
}

export const CompetitionListItem = memo(function CompetitionListItem({
  competition,
  summaries,
  onPress,
}: CompetitionListItemProps): ReactElement {
  const translator = useTranslator();
  const { translate, translateLabel, formatRelativeDate } = translator;
  const { time } = useAdapters();
  const state = useMemo(() => resolveCompetition(competition, summaries), [competition, summaries]);
  const board = getCompetitionBoard(competition.kind);
  const status = formatWinners(state, translator) ?? formatProgress(state, translator);
  const caption = joinCaptions([
    translateLabel({ key: board.nameKey }),
    isTournament(competition) && translateLabel({ key: getSport(competition.sportId).nameKey }),
    formatRelativeDate(competition.createdAt, time.getNowMs()),
  ]);
  return (
    <Card onPress={() => onPress(competition.id)} testID={`competition-card-${competition.id}`}>
      <View style={sharedStyles.row}>
        <IconTile icon={toIconName(board.icon)} />
        <View style={sharedStyles.fill}>
          <AppText variant="title">{competition.name}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
        <Icon name="chevron-right" color={colors.caption} />
      </View>
      <View style={sharedStyles.wrappingRow}>
        {competition.backupCopy && <Pill label={translate('competitions.fromBackup')} tone="warning" />}
        {status !== '' && <Pill label={status} tone={state.isFinished ? 'success' : 'accent'} />}
        <Pill
          label={translate('competitions.participantCount', { count: competition.participants.length })}
          tone="neutral"
        />
        {state.type === 'tournament' && !state.isFinished && (
          <Pill
            label={translate('competitions.playedCount', {
              played: state.fixtures.filter(isSettled).length,
              total: state.fixtures.length,
            })}
            tone="neutral"
          />
        )}
      </View>
    </Card>
  );
});
