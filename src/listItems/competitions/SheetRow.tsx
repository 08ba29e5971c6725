import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { sharedStyles } from '../../components/sharedStyles';
import type { GridState } from '../../domain/competitions/grid';
import { formatTableValue } from '../../domain/competitions/resultTable';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatSlot } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';
import { MAX_CELL_FONT_SCALE, tableStyles } from './tableStyles';

const CELL_TEXT_PROPS = { isCentered: true, numberOfLines: 1, maxFontSizeMultiplier: MAX_CELL_FONT_SCALE };

interface SheetColumnsProps {
  state: GridState;
  /** The participants whose columns are shown. */
  participantIndexes: readonly number[];
}

/** Each participant's name and total. */
export function SheetHeading({ state, participantIndexes }: SheetColumnsProps): ReactElement {
  return (
    <View style={[tableStyles.heading, styles.heading]}>
      <View style={styles.roundNumber} />
      {participantIndexes.map((participantIndex) => {
        const team = state.competition.participants[participantIndex]?.teamSnapshot;
        const row = state.rows.find((candidate) => candidate.participantIndex === participantIndex);
        return (
          <View key={participantIndex} style={styles.cell}>
            <View style={[styles.stripe, { backgroundColor: team?.colorPrimary }]} />
            <AppText variant="captionBold" color={colors.title} {...CELL_TEXT_PROPS}>
              {team?.name}
            </AppText>
            <AppText
              variant="heading"
              color={row?.rank === 1 ? colors.primary : colors.title}
              isLeftToRight
              adjustsFontSizeToFit
              {...CELL_TEXT_PROPS}
              testID={`sheet-total-${participantIndex}`}
            >
              {formatTableValue(row?.result ?? 0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

interface SheetRowProps extends SheetColumnsProps {
  roundIndex: number;
  isLast: boolean;
  onPress: (roundIndex: number) => void;
}

/** One round: each value, with the running total beneath it. */
export const SheetRow = memo(function SheetRow({
  state,
  participantIndexes,
  roundIndex,
  isLast,
  onPress,
}: SheetRowProps): ReactElement {
  const translator = useTranslator();
  const getValueText = (participantIndex: number): string =>
    formatTableValue(state.values[participantIndex]?.[roundIndex] ?? null);
  const description = [
    translator.translate('competitions.column.round', { number: roundIndex + 1 }),
    ...participantIndexes.map(
      (index) => `${formatSlot(state.competition, index, translator)} ${getValueText(index)}`,
    ),
  ];
  return (
    <Pressable
      role="button"
      accessibilityLabel={description.join(', ')}
      onPress={() => onPress(roundIndex)}
      style={({ pressed }) => [
        tableStyles.row,
        tableStyles.cells,
        isLast && tableStyles.lastRow,
        pressed && sharedStyles.pressed,
      ]}
      testID={`sheet-round-${roundIndex}`}
    >
      <AppText variant="captionBold" {...CELL_TEXT_PROPS} style={styles.roundNumber}>
        {roundIndex + 1}
      </AppText>
      {participantIndexes.map((participantIndex) => (
        <View key={participantIndex} style={styles.cell}>
          <AppText variant="large" isLeftToRight adjustsFontSizeToFit {...CELL_TEXT_PROPS}>
            {getValueText(participantIndex)}
          </AppText>
          <AppText variant="caption" isLeftToRight {...CELL_TEXT_PROPS}>
            {formatTableValue(state.runningTotals[participantIndex]?.[roundIndex] ?? null)}
          </AppText>
        </View>
      ))}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  roundNumber: { width: 26 },
  cell: { flex: 1, paddingHorizontal: spacing.xs / 2 },
  stripe: { width: 24, height: 4, alignSelf: 'center', marginBottom: spacing.xs, borderRadius: radii.pill },
});
