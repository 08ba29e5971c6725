import { Fragment, type ReactElement } from 'react';
import { createRange } from '../../domain/core/arrays';
import type { Over } from '../../domain/engines/cricket/cricketState';
import { formatDelivery, getBatterRuns, type Delivery } from '../../domain/engines/cricket/delivery';
import type { BoardTheme } from '../../theme/boardThemes';
import { BoardBox } from '../parts/BoardBox';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardText } from '../parts/BoardText';
import { insetRect, splitColumns, type Rect } from '../parts/rect';

const BOUNDARY_RUNS = 4;

interface OverStripProps {
  over: Over;
  /** The legal balls still to come in `over`, which are drawn as empty cells. */
  remainingBallCount: number;
  rect: Rect;
}

function getHighlightColor(delivery: Delivery, theme: BoardTheme): string | undefined {
  if (delivery.dismissal) return theme.alert;
  return getBatterRuns(delivery) >= BOUNDARY_RUNS ? theme.digit : undefined;
}

/** The deliveries of the current over, with wickets and boundaries filled. */
export function OverStrip({ over, remainingBallCount, rect }: OverStripProps): ReactElement {
  const { theme } = useBoardAppearance();
  const weights = createRange(over.deliveries.length + remainingBallCount).map(() => 1);
  return (
    <>
      {splitColumns(rect, weights, rect.height * 0.12).map((cell, index) => {
        const delivery = over.deliveries[index];
        const highlightColor = delivery && getHighlightColor(delivery, theme);
        return (
          <Fragment key={index}>
            <BoardBox rect={cell} color={highlightColor ?? theme.unlitDigit} />
            {delivery && (
              <BoardText
                text={formatDelivery(delivery)}
                rect={insetRect(cell, cell.width * 0.06, cell.height * 0.04)}
                color={highlightColor ? theme.bg : theme.accent}
                keepsCase
                isLeftToRight
                testID={`board-delivery-${index}`}
              />
            )}
          </Fragment>
        );
      })}
    </>
  );
}
