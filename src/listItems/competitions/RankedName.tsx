import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { sharedStyles } from '../../components/sharedStyles';
import { TeamBadge } from '../../components/TeamBadge';
import { formatTableValue } from '../../domain/competitions/resultTable';
import type { TeamSnapshot } from '../../domain/match/match';
import { MAX_CELL_FONT_SCALE } from './tableStyles';

interface RankedNameProps {
  rank: number | null;
  team: TeamSnapshot;
  caption?: string;
}

/** The start of a table row: rank, badge and name. It takes the row's free width. */
export function RankedName({ rank, team, caption }: RankedNameProps): ReactElement {
  return (
    <View style={[sharedStyles.row, sharedStyles.fill]}>
      <AppText variant="label" isCentered maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.rank}>
        {formatTableValue(rank)}
      </AppText>
      <TeamBadge team={team} size={24} />
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={2} testID="row-name">
          {team.name}
        </AppText>
        {caption ? (
          <AppText variant="caption" numberOfLines={2}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 20 }, texts: { flex: 1, alignItems: 'flex-start' } });
