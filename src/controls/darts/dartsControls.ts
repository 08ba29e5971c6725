import { defineControls } from '../controlDef';

export const dartsControls = defineControls({ Panel: () => null, minHeight: 320 });
