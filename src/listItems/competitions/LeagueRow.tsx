import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { sharedStyles } from '../../components/sharedStyles';
import { formatTableValue, type ResultRow, type ResultTable } from '../../domain/competitions/resultTable';
import type { TeamSnapshot } from '../../domain/match/match';
import { colors, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { RankedName } from './RankedName';
import { MAX_CELL_FONT_SCALE, tableStyles } from './tableStyles';

const FORM_ICONS = {
  won: { name: 'check-circle', color: colors.success },
  drawn: { name: 'minus-circle', color: colors.caption },
  lost: { name: 'close-circle', color: colors.danger },
} as const;

/** The width of each column of `table`, from its longest value. */
export function getColumnWidths({ columns, rows }: ResultTable): number[] {
  return columns.map(({ isSigned, role }, columnIndex) => {
    const lengths = rows.map((row) => formatTableValue(row.values[columnIndex] ?? null, isSigned).length);
    return role === 'main'
      ? Math.max(38, 12 * Math.max(...lengths) + 6)
      : Math.max(27, 8 * Math.max(...lengths) + 6);
  });
}

export function LeagueHeading({
  table,
  widths,
}: {
  table: ResultTable;
  widths: readonly number[];
}): ReactElement {
  const { translate, translateLabel } = useTranslator();
  return (
    <View style={tableStyles.heading}>
      <AppText
        role="heading"
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={sharedStyles.fill}
      >
        {table.title ? translateLabel(table.title) : translate('competitions.tab.table')}
      </AppText>
      {table.columns.map(({ heading, isSigned }, columnIndex) => (
        <AppText
          key={columnIndex}
          variant="captionBold"
          isCentered
          isLeftToRight={isSigned}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={{ width: widths[columnIndex] }}
        >
          {translateLabel(heading)}
        </AppText>
      ))}
    </View>
  );
}

interface LeagueRowProps {
  table: ResultTable;
  row: ResultRow;
  team: TeamSnapshot;
  widths: readonly number[];
  onPress: (participantIndex: number) => void;
}

/** Two lines, so that a phone has room for the whole name, the recent form and every column. */
export const LeagueRow = memo(function LeagueRow({
  table,
  row,
  team,
  widths,
  onPress,
}: LeagueRowProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { form = [], adjustment = 0 } = row;
  const texts = table.columns.map(({ isSigned }, index) =>
    formatTableValue(row.values[index] ?? null, isSigned),
  );
  const adjustmentText =
    adjustment === 0
      ? ''
      : translate('competitions.adjustment.note', { points: formatTableValue(adjustment, true) });
  const description = [
    formatTableValue(row.rank),
    team.name,
    ...table.columns.map(({ name }, index) => `${translateLabel(name)} ${texts[index]}`),
    ...(form.length > 0 ? [translate('competitions.column.form')] : []),
    ...form.map((outcome) => translate(`competitions.outcome.${outcome}`)),
  ];
  return (
    <Pressable
      role="button"
      accessibilityLabel={description.join(', ')}
      accessibilityHint={translate('competitions.adjustment.title')}
      onPress={() => onPress(row.participantIndex)}
      style={({ pressed }) => [
        tableStyles.row,
        tableStyles.cells,
        row.isHighlighted && tableStyles.highlightedRow,
        row === table.rows.at(-1) && tableStyles.lastRow,
        pressed && sharedStyles.pressed,
      ]}
      testID={`standings-row-${row.participantIndex}`}
    >
      <View style={styles.lines}>
        <View style={tableStyles.cells}>
          <RankedName rank={row.rank} team={team} caption={adjustmentText} />
        </View>
        <View style={tableStyles.cells}>
          <View style={styles.form}>
            {form.map((outcome, index) => (
              <Icon key={index} size={12} {...FORM_ICONS[outcome]} />
            ))}
          </View>
          {texts.slice(0, -1).map((text, index) => (
            <AppText
              key={index}
              isCentered
              isLeftToRight
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={{ width: widths[index] }}
            >
              {text}
            </AppText>
          ))}
        </View>
      </View>
      <AppText
        variant="heading"
        isCentered
        isLeftToRight
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={{ width: widths.at(-1) }}
        testID="row-result"
      >
        {texts.at(-1)}
      </AppText>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.xs / 2, paddingVertical: spacing.xs },
  form: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
