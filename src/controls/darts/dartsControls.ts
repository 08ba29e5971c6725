import { defineControls } from '../controlDef';
import { DartsPanel } from './DartsPanel';

export const dartsControls = defineControls({ Panel: DartsPanel, minHeight: 394, decidedMinHeight: 270 });
