import type { ReactElement } from 'react';
import { useTimedValue } from '../components/useClockReading';
import { formatTimeOfDay } from '../translations/formatClock';
import { useTranslator } from '../translations/TranslatorContext';
import { BoardCanvas, type BoardCanvasProps } from './parts/BoardCanvas';
import { BoardText } from './parts/BoardText';
import { Digits } from './parts/Digits';
import { getSafeArea, splitRows, type Rect } from './parts/rect';

function TimeOfDay({ rect }: { rect: Rect }): ReactElement {
  return <Digits text={useTimedValue(formatTimeOfDay)} rect={rect} testID="board-clock" />;
}

/** The TV with nothing open: the app's name and the time of day. */
export function IdleBoard(canvasProps: BoardCanvasProps): ReactElement {
  const { translate } = useTranslator();
  const [, timeRect, , nameRect] = splitRows(
    getSafeArea(canvasProps.width, canvasProps.height),
    [16, 44, 10, 14, 16],
  );
  return (
    <BoardCanvas {...canvasProps}>
      <TimeOfDay rect={timeRect} />
      <BoardText text={translate('common.appName')} rect={nameRect} keepsCase />
    </BoardCanvas>
  );
}
