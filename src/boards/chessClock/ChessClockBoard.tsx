import type { ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import type { ChessRules } from '../../domain/engines/chessClock/chessRules';
import type { ChessState } from '../../domain/engines/chessClock/chessState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { BoardProps } from '../boardProps';
import { BoardBanner } from '../parts/BoardBanner';
import { BoardText } from '../parts/BoardText';
import { alignRect, splitRows } from '../parts/rect';
import { useResultText } from '../parts/useResultText';
import { ChessPlayerRow } from './ChessPlayerRow';

/** A taller board is laid out at this ratio and centred, since its clocks are limited by the width. */
const MIN_ASPECT_RATIO = 0.68;

/** The time control or the result, above one row for each player. */
export function ChessClockBoard({ session, area }: BoardProps<ChessRules, ChessState>): ReactElement {
  const { translateLabel } = useTranslator();
  const resultText = useResultText(session);
  const content = alignRect(area, area.width, Math.min(area.height, area.width / MIN_ASPECT_RATIO));
  const [header, ...rows] = splitRows(content, [11, 43, 43], content.height * 0.025);
  const summary = session.sport.engine
    .getRulesSummary(session.rules)
    .slice(0, 2)
    .map((label) => translateLabel(label));
  return (
    <>
      {resultText === null ? (
        <BoardText text={summary.join(' · ')} rect={header} keepsCase />
      ) : (
        <BoardBanner text={resultText} rect={header} testID="board-result" />
      )}
      {session.match.sides.map(({ sideIndex }) => (
        <ChessPlayerRow
          key={sideIndex}
          session={session}
          sideIndex={sideIndex}
          area={getItem(rows, sideIndex)}
          isStacked={area.height > area.width}
        />
      ))}
    </>
  );
}
