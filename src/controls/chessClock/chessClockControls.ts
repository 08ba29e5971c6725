import { defineControls } from '../controlDef';

export const chessClockControls = defineControls({ Panel: () => null, minHeight: 320 });
