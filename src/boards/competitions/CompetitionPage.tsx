import { memo, type ReactElement } from 'react';
import type { CompetitionState } from '../../domain/competitions/competitionState';
import { getItem } from '../../domain/core/arrays';
import { getBoardTheme } from '../../theme/boardThemes';
import { formatProgress, joinCaptions } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardCanvas } from '../parts/BoardCanvas';
import { useReadingDirection, type ReadingDirection } from '../parts/readingDirection';
import { alignRect } from '../parts/rect';
import type { BoardPage } from './boardPages';
import { layOutBracket } from './bracketLayout';
import { BracketTree } from './BracketTree';
import { FixturesPage } from './FixturesPage';
import { getPageLayout, type PageLayout } from './pageLayout';
import { PodiumPage } from './PodiumPage';
import { SizedText } from './SizedText';
import { TablePage } from './TablePage';

function renderPageBody(
  { competition }: CompetitionState,
  page: BoardPage,
  layout: PageLayout,
  direction: ReadingDirection,
): ReactElement {
  const { participants } = competition;
  switch (page.type) {
    case 'table':
      return <TablePage table={page.table} rows={page.rows} participants={participants} layout={layout} />;
    case 'fixtures':
      return <FixturesPage state={page.state} fixtures={page.fixtures} layout={layout} />;
    case 'podium': {
      const podium = page.participantIndexes.map((participantIndex) =>
        getItem(participants, participantIndex),
      );
      return <PodiumPage participants={podium} layout={layout} />;
    }
    case 'bracket':
      return (
        <BracketTree
          competition={competition}
          section={page.section}
          layout={layOutBracket(page.section, layout.bracket, layout.fontSize, direction)}
          headings={layout.headings}
        />
      );
  }
}

interface CompetitionPageProps {
  state: CompetitionState;
  pages: readonly BoardPage[];
  pageIndex: number;
  width: number;
  height: number;
  testID?: string;
}

/** One page of a competition's board, fitted to `width` and `height`. */
export const CompetitionPage = memo(function CompetitionPage({
  state,
  pages,
  pageIndex,
  ...canvasProps
}: CompetitionPageProps): ReactElement {
  const translator = useTranslator();
  const { translate, translateLabel } = translator;
  const theme = getBoardTheme(state.competition.themeId);
  const layout = getPageLayout(canvasProps.width, canvasProps.height);
  const { headings } = layout;
  const direction = useReadingDirection();
  const page = getItem(pages, pageIndex);
  const caption = joinCaptions([
    formatProgress(state, translator),
    pages.length > 1 && translate('competitions.page', { number: pageIndex + 1, total: pages.length }),
  ]);
  const subtitle =
    page.type === 'fixtures'
      ? translate(page.state.competition.schedule ? 'competitions.tab.schedule' : 'competitions.tab.matches')
      : page.type === 'table' && page.table.title && translateLabel(page.table.title);
  return (
    <BoardCanvas {...canvasProps} theme={theme} isSevenSegment={false} isAnimated={false}>
      <SizedText
        text={state.competition.name}
        rect={direction.orientRect(layout.title, headings)}
        fontSize={layout.fontSize * 1.1}
        color={theme.accent}
        alignment={direction.start}
      />
      {caption !== '' && (
        <SizedText
          text={caption}
          rect={direction.orientRect(layout.caption, headings)}
          fontSize={layout.fontSize * 0.68}
          alignment={layout.isUpright ? direction.start : direction.end}
          testID="board-caption"
        />
      )}
      {subtitle ? (
        <SizedText
          text={subtitle}
          rect={alignRect(headings, headings.width * 0.35, headings.height, direction.start)}
          fontSize={layout.fontSize * 0.78}
          color={theme.digit}
          alignment={direction.start}
          testID="board-subtitle"
        />
      ) : null}
      {renderPageBody(state, page, layout, direction)}
    </BoardCanvas>
  );
});
