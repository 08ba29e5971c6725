import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { sharedStyles } from '../../components/sharedStyles';
import { formatTableValue, type ResultRow, type ResultTable } from '../../domain/competitions/resultTable';
import type { TeamSnapshot } from '../../domain/match/match';
import { colors } from '../../theme/tokens';
import { isolateLeftToRight } from '../../translations/bidirectionalText';
import { useTranslator } from '../../translations/TranslatorContext';
import { RankedName } from './RankedName';
import { tableStyles } from './tableStyles';

const MAX_CAPTION_VALUE_COUNT = 6;

export function RankingHeading({ table }: { table: ResultTable }): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const mainColumn = table.columns.at(-1);
  return (
    <View style={tableStyles.heading}>
      <AppText role="heading" variant="label" style={sharedStyles.fill}>
        {translate('competitions.tab.standings')}
      </AppText>
      {mainColumn && <AppText variant="captionBold">{translateLabel(mainColumn.name)}</AppText>}
    </View>
  );
}

interface RankingRowProps {
  row: ResultRow;
  team: TeamSnapshot;
  isLast: boolean;
  /** Opens the participant's attempts. */
  onPress?: (participantIndex: number) => void;
}

/** A row of a leaderboard, or of a score sheet's standings, with the latest values under the name. */
export const RankingRow = memo(function RankingRow({
  row,
  team,
  isLast,
  onPress,
}: RankingRowProps): ReactElement {
  const { isRightToLeft } = useTranslator();
  const values = row.values.slice(0, -1).filter((value) => value !== null);
  const valueTexts = values
    .slice(-MAX_CAPTION_VALUE_COUNT)
    .map((value) => (isRightToLeft ? isolateLeftToRight(formatTableValue(value)) : formatTableValue(value)));
  const caption = [...(values.length > valueTexts.length ? ['…'] : []), ...valueTexts].join(' · ');
  return (
    <Pressable
      role={onPress && 'button'}
      onPress={onPress && (() => onPress(row.participantIndex))}
      style={({ pressed }) => [
        tableStyles.row,
        sharedStyles.row,
        styles.row,
        row.isHighlighted && tableStyles.highlightedRow,
        isLast && tableStyles.lastRow,
        pressed && onPress && sharedStyles.pressed,
      ]}
      testID={`standings-row-${row.participantIndex}`}
    >
      <RankedName rank={row.rank} team={team} caption={values.length > 1 ? caption : undefined} />
      {(row.rank !== null || !onPress) && (
        <AppText variant="heading" isLeftToRight maxFontSizeMultiplier={1.4} testID="row-result">
          {formatTableValue(row.values.at(-1) ?? null)}
        </AppText>
      )}
      {onPress && <Icon name="plus-circle-outline" size={24} color={colors.primary} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({ row: { minHeight: 54 } });
