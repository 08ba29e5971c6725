import { defineControls } from '../controlDef';

export const cricketControls = defineControls({ Panel: () => null, minHeight: 320 });
