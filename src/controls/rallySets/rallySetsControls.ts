import { defineControls } from '../controlDef';

export const rallySetsControls = defineControls({ Panel: () => null, minHeight: 320 });
