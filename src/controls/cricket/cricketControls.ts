import { defineControls } from '../controlDef';
import { CricketPanel } from './CricketPanel';

export const cricketControls = defineControls({ Panel: CricketPanel, minHeight: 320, decidedMinHeight: 270 });
