import { defineControls } from '../controlDef';
import { IntervalTimerPanel } from './IntervalTimerPanel';

export const intervalTimerControls = defineControls({ Panel: IntervalTimerPanel, minHeight: 240 });
