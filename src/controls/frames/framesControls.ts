import { defineControls } from '../controlDef';

export const framesControls = defineControls({ Panel: () => null, minHeight: 320 });
