import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { sharedStyles } from '../components/sharedStyles';
import { TeamBadge } from '../components/TeamBadge';
import { getTotalValue, type PlayerTotal, type TotalsSortKey } from '../domain/teams/playerTotals';
import { colors, radii, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

export interface TotalColumn {
  key: Exclude<TotalsSortKey, 'name'>;
  name: string;
}

interface PlayerTotalCardProps {
  total: PlayerTotal;
  columns: readonly TotalColumn[];
  sortKey: TotalsSortKey;
}

export function PlayerTotalCard({ total, columns, sortKey }: PlayerTotalCardProps): ReactElement {
  const { translate } = useTranslator();
  const { playerId, playerSnapshot, teamSnapshot, isIndividual } = total;
  const { name, number } = playerSnapshot;
  const teamName = isIndividual ? translate('teams.individuals.caption') : teamSnapshot.name;
  const mainColumn = columns.find(({ key }) => key === sortKey);
  const getTestId = (column: TotalColumn): string => `total-${playerId}-${column.key}`;
  return (
    <Card style={styles.card} testID={`player-total-${playerId}`}>
      <View style={sharedStyles.row}>
        <TeamBadge team={teamSnapshot} />
        <View style={styles.names}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="caption">
            {number === undefined
              ? teamName
              : translate('teams.stats.teamAndNumber', { team: teamName, number })}
          </AppText>
        </View>
        {mainColumn && (
          <View accessible style={styles.mainTotal}>
            <AppText variant="heading" color={colors.accentText} isLeftToRight testID={getTestId(mainColumn)}>
              {getTotalValue(total, mainColumn.key)}
            </AppText>
            <AppText variant="caption" color={colors.accentText} isCentered>
              {mainColumn.name}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.otherTotals}>
        {columns
          .filter((column) => column !== mainColumn && getTotalValue(total, column.key) !== 0)
          .map((column) => (
            <View key={column.key} accessible style={styles.otherTotal}>
              <AppText variant="caption">{column.name}</AppText>
              <AppText variant="captionBold" color={colors.title} isLeftToRight testID={getTestId(column)}>
                {getTotalValue(total, column.key)}
              </AppText>
            </View>
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  names: { flex: 1, alignItems: 'flex-start' },
  mainTotal: {
    minWidth: 64,
    maxWidth: '40%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: 2,
    borderRadius: radii.card,
    backgroundColor: colors.accentFill,
  },
  otherTotals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  otherTotal: { flexDirection: 'row', gap: spacing.xs },
});
