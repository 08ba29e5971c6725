import { getPressAction } from '../../domain/engines/chessClock/chessTimers';
import { defineControls } from '../controlDef';
import { ChessClockPanel } from './ChessClockPanel';

export const chessClockControls = defineControls({
  Panel: ChessClockPanel,
  minHeight: 400,
  hidesPreview: true,
  getTapAction: getPressAction,
});
