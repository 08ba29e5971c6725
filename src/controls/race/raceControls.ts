import { defineControls } from '../controlDef';

export const raceControls = defineControls({ Panel: () => null, minHeight: 320 });
