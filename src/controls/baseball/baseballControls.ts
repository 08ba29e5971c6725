import { defineControls } from '../controlDef';

export const baseballControls = defineControls({ Panel: () => null, minHeight: 320 });
