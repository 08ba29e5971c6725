import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { TeamBadge } from '../../components/TeamBadge';
import type { Participant } from '../../domain/competitions/competition';
import { formatTableValue, type ResultRow, type ResultTable } from '../../domain/competitions/resultTable';
import { getItem, sumItems } from '../../domain/core/arrays';
import type { Translator } from '../../translations/translator';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { useReadingDirection } from '../parts/readingDirection';
import { alignRect, getRectStyle, type Rect } from '../parts/rect';
import { estimateBlockWidth, estimateTextWidth } from '../parts/textMetrics';
import { getRowRects, type PageLayout } from './pageLayout';
import { getRowColors } from './rowColors';
import { SizedText } from './SizedText';

/** In multiples of the font size. */
const HEADING_SIZE = 0.62;
const COLUMN_PADDING = 0.55;
const BADGE_WIDTH = 1.35;
const MIN_NAME_WIDTH = 7;
const MAX_ROUND_COLUMN_COUNT = 10;

interface ShownColumn {
  columnIndex: number;
  /** In multiples of the font size. */
  width: number;
}

/** The main and summary columns, then the details if all fit, and as many of the latest rounds as fit. */
function selectColumns(table: ResultTable, availableWidth: number, translator: Translator): ShownColumn[] {
  const columns = table.columns
    .map((column, columnIndex) => ({ ...column, columnIndex }))
    .slice(-MAX_ROUND_COLUMN_COUNT - 1)
    .map(({ role, columnIndex, heading, isSigned }) => {
      const texts = table.rows.map((row) => formatTableValue(row.values[columnIndex] ?? null, isSigned));
      const headingWidth = estimateTextWidth(translator.translateLabel(heading)) * HEADING_SIZE;
      return {
        role,
        columnIndex,
        width: Math.max(estimateBlockWidth(texts), headingWidth, 0.8) + COLUMN_PADDING,
      };
    });
  const isTooWide = (shown: ShownColumn[]): boolean =>
    sumItems(shown.map(({ width }) => width)) > availableWidth;
  let shownColumns = isTooWide(columns) ? columns.filter(({ role }) => role !== 'detail') : columns;
  while (isTooWide(shownColumns) && shownColumns[0]?.role === 'round') shownColumns = shownColumns.slice(1);
  return shownColumns;
}

interface TablePageProps {
  table: ResultTable;
  /** The rows of `table` on this page. */
  rows: readonly ResultRow[];
  participants: readonly Participant[];
  layout: PageLayout;
}

export function TablePage({ table, rows, participants, layout }: TablePageProps): ReactElement {
  const translator = useTranslator();
  const { theme } = useBoardAppearance();
  const direction = useReadingDirection();
  const rowColors = getRowColors(theme);
  const { fontSize } = layout;
  const rankWidth = estimateTextWidth(String(table.rows.length)) + COLUMN_PADDING + 0.2;
  const flexibleWidth = layout.body.width / fontSize - rankWidth - BADGE_WIDTH - 0.2;
  const columns = selectColumns(table, flexibleWidth - MIN_NAME_WIDTH, translator);
  const columnWidths = columns.map(({ width }) => width);
  const nameWidth = Math.max(MIN_NAME_WIDTH / 2, flexibleWidth - sumItems(columnWidths));
  const splitRow = (rect: Rect): [Rect, Rect, Rect, ...Rect[]] =>
    direction.splitColumns(rect, [rankWidth, BADGE_WIDTH, nameWidth, ...columnWidths, 0.2]);
  const [, , , ...headingRects] = splitRow(layout.headings);
  const rowRects = getRowRects(layout, rows.length);

  function renderRow(row: ResultRow, rowIndex: number): ReactElement {
    const rowRect = getItem(rowRects, rowIndex);
    const [rankRect, badgeRect, nameRect, ...valueRects] = splitRow(rowRect);
    const team = getItem(participants, row.participantIndex).teamSnapshot;
    const textProps = { fontSize, color: theme.accent };
    return (
      <Fragment key={row.participantIndex}>
        <BoardBox
          rect={rowRect}
          color={row.isHighlighted ? rowColors.highlightedRow : rowColors.row}
          radius={fontSize * 0.2}
        />
        <SizedText {...textProps} text={formatTableValue(row.rank)} rect={rankRect} isRegular />
        <View style={getRectStyle(alignRect(badgeRect, fontSize, fontSize, direction.start))}>
          <TeamBadge team={team} size={fontSize} />
        </View>
        <SizedText
          {...textProps}
          text={team.name}
          rect={nameRect}
          alignment={direction.start}
          testID="board-row-name"
        />
        {columns.map(({ columnIndex }, index) => {
          const { role, isSigned } = getItem(table.columns, columnIndex);
          return (
            <SizedText
              key={columnIndex}
              text={formatTableValue(row.values[columnIndex] ?? null, isSigned)}
              rect={getItem(valueRects, index)}
              fontSize={fontSize}
              color={role === 'main' ? theme.digit : theme.accent}
              isRegular={role !== 'main'}
              isLeftToRight
              testID={role === 'main' ? 'board-row-result' : undefined}
            />
          );
        })}
      </Fragment>
    );
  }

  return (
    <>
      {columns.map(({ columnIndex }, index) => {
        const { heading, role, isSigned } = getItem(table.columns, columnIndex);
        return (
          <SizedText
            key={columnIndex}
            text={translator.translateLabel(heading)}
            rect={getItem(headingRects, index)}
            fontSize={fontSize * HEADING_SIZE}
            isRegular={role !== 'main'}
            isLeftToRight={isSigned}
          />
        );
      })}
      {rows.map(renderRow)}
    </>
  );
}
