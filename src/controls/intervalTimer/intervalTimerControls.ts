import { defineControls } from '../controlDef';

export const intervalTimerControls = defineControls({ Panel: () => null, minHeight: 320 });
