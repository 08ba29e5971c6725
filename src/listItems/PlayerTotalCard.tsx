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
  return (
    <Card testID={`player-total-${playerId}`}>
      <View style={sharedStyles.row}>
        <TeamBadge team={teamSnapshot} size={36} />
        <View style={styles.names}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="caption">
            {number === undefined
              ? teamName
              : translate('teams.stats.teamAndNumber', { team: teamName, number })}
          </AppText>
        </View>
      </View>
      <View style={styles.cells}>
        {columns.map((column) => {
          const color = column.key === sortKey ? colors.accentText : undefined;
          return (
            <View
              key={column.key}
              accessible
              style={[styles.cell, column.key === sortKey && styles.sortedCell]}
            >
              <AppText variant="title" color={color} isLeftToRight testID={`total-${playerId}-${column.key}`}>
                {getTotalValue(total, column.key)}
              </AppText>
              <AppText variant={column.key === sortKey ? 'captionBold' : 'caption'} color={color} isCentered>
                {column.name}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1, alignItems: 'flex-start' },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  sortedCell: { backgroundColor: colors.accentFill },
});
