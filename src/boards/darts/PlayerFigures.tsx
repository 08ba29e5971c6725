import type { ReactElement } from 'react';
import { formatAverage, type DartsPlayer } from '../../domain/engines/darts/dartsState';
import { useTranslator } from '../../translations/TranslatorContext';
import { BoardBanner } from '../parts/BoardBanner';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { splitColumns, type Rect } from '../parts/rect';

interface PlayerFiguresProps {
  player: DartsPlayer;
  sideIndex: number;
  rect: Rect;
}

/** The three-dart average, and the last visit: its points, a bust or a checkout. */
export function PlayerFigures({ player, sideIndex, rect }: PlayerFiguresProps): ReactElement {
  const { theme } = useBoardAppearance();
  const { translate } = useTranslator();
  const [averageRect, visitRect] = splitColumns(rect, [1, 1], rect.width * 0.06);
  const { lastVisit } = player;
  const visitProps = {
    rect: visitRect,
    alignment: 'right',
    testID: `board-last-visit-${sideIndex}`,
  } as const;
  return (
    <>
      <BoardText
        text={translate('darts.board.average', { average: formatAverage(player) })}
        rect={averageRect}
        alignment="left"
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
}
