import { defineControls } from '../controlDef';

export const tennisControls = defineControls({ Panel: () => null, minHeight: 320 });
