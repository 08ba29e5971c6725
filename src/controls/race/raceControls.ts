import { defineControls } from '../controlDef';
import { RacePanel } from './RacePanel';

export const raceControls = defineControls({ Panel: RacePanel, minHeight: 350 });
