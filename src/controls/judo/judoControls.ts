import { defineControls } from '../controlDef';

export const judoControls = defineControls({ Panel: () => null, minHeight: 320 });
