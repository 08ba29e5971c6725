import { Fragment, type ReactElement } from 'react';
import type { Fixture } from '../../domain/competitions/fixture';
import type { TournamentState } from '../../domain/competitions/tournament';
import { getItem } from '../../domain/core/arrays';
import { SIDE_INDEXES } from '../../domain/core/sides';
import { formatBooking, formatSideScore, formatSlot } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { useReadingDirection } from '../parts/readingDirection';
import { insetRect } from '../parts/rect';
import { getRowRects, type PageLayout } from './pageLayout';
import { getRowColors } from './rowColors';
import { SizedText } from './SizedText';

interface FixturesPageProps {
  state: TournamentState;
  fixtures: readonly Fixture[];
  layout: PageLayout;
}

/** One row for each fixture: its time and court, or its round, then the two sides and their score. */
export function FixturesPage({ state, fixtures, layout }: FixturesPageProps): ReactElement {
  const translator = useTranslator();
  const { theme } = useBoardAppearance();
  const direction = useReadingDirection();
  const { row, highlightedRow } = getRowColors(theme);
  const rowRects = getRowRects(layout, fixtures.length);
  const fontSize = layout.fontSize * 0.85;

  function renderRow(fixture: Fixture, rowIndex: number): ReactElement {
    const rect = getItem(rowRects, rowIndex);
    const [captionRect, homeRect, scoreRect, awayRect] = direction.splitColumns(
      insetRect(rect, fontSize * 0.4, 0),
      [25, 31, 13, 31],
    );
    const scores = SIDE_INDEXES.map((sideIndex) => formatSideScore(fixture, sideIndex, translator));
    // The score line runs left to right, with each number beside its own side.
    if (translator.isRightToLeft) scores.reverse();
    return (
      <Fragment key={fixture.id}>
        <BoardBox
          rect={rect}
          color={fixture.status === 'live' ? highlightedRow : row}
          radius={fontSize * 0.2}
        />
        <SizedText
          text={formatBooking(state, fixture, translator) ?? translator.translateLabel(fixture.roundLabel)}
          rect={captionRect}
          fontSize={fontSize * 0.75}
          alignment={direction.start}
        />
        {fixture.slots.map((slot, sideIndex) => (
          <SizedText
            key={sideIndex}
            text={formatSlot(state.competition, slot, translator)}
            rect={sideIndex === 0 ? homeRect : awayRect}
            fontSize={fontSize}
            color={typeof slot === 'number' ? theme.accent : theme.label}
            alignment={sideIndex === 0 ? direction.end : direction.start}
            isRegular={typeof slot !== 'number' || fixture.result?.winnerSideIndex === 1 - sideIndex}
            testID="board-fixture-name"
          />
        ))}
        <SizedText
          text={scores.join('–')}
          rect={insetRect(scoreRect, fontSize * 0.2, 0)}
          fontSize={fontSize}
          color={theme.digit}
          isLeftToRight
          testID="board-fixture-score"
        />
      </Fragment>
    );
  }

  return <>{fixtures.map(renderRow)}</>;
}
