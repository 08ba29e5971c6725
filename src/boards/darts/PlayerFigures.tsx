import type { ReactElement } from 'react';
import { memoizeByValue } from '../../components/memoizeByValue';
import { formatAverage, type DartsPlayer } from '../../domain/engines/darts/dartsState';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { alignRect, splitColumns, splitRows, type Rect } from '../parts/rect';

/** A narrower `rect` has the average above the last visit. */
const MIN_SINGLE_LINE_ASPECT_RATIO = 4.5;
/** The height of a single line, at most, as a fraction of its width. */
const MAX_LINE_HEIGHT_RATIO = 0.125;

function splitFigures(rect: Rect, isStacked: boolean): [average: Rect, visit: Rect] {
  if (isStacked) return splitRows(rect, [1, 1]);
  const height = Math.min(rect.height, rect.width * MAX_LINE_HEIGHT_RATIO);
  return splitColumns(alignRect(rect, rect.width, height), [54, 46], rect.width * 0.03);
}

interface PlayerFiguresProps {
  player: DartsPlayer;
  sideIndex: number;
  rect: Rect;
}

/** The three-dart average, and the last visit: its points, a bust or a checkout. */
export const PlayerFigures = memoizeByValue(function PlayerFigures({
  player,
  sideIndex,
  rect,
}: PlayerFiguresProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const isStacked = rect.width / rect.height < MIN_SINGLE_LINE_ASPECT_RATIO;
  const [averageRect, visitRect] = splitFigures(rect, isStacked);
  const { lastVisit } = player;
  const visitProps = {
    rect: visitRect,
    alignment: isStacked ? 'center' : 'right',
    testID: `board-last-visit-${sideIndex}`,
  } as const;
  return (
    <>
      <BoardText
        text={translate('darts.board.average', { average: formatAverage(player) })}
        rect={averageRect}
        alignment={isStacked ? 'center' : 'left'}
        testID={`board-average-${sideIndex}`}
      />
      {lastVisit?.outcome === 'scored' && (
        <BoardText {...visitProps} text={translate('darts.board.lastVisit', { points: lastVisit.points })} />
      )}
      {lastVisit?.outcome === 'bust' && (
        <BoardBanner {...visitProps} text={translate('darts.correction.bust')} color={theme.alert} />
      )}
      {lastVisit?.outcome === 'checkout' && (
        <BoardBanner
          {...visitProps}
          text={translate('darts.board.checkout', { points: lastVisit.points })}
          color={theme.accent}
        />
      )}
    </>
  );
});
