import { defineControls } from '../controlDef';

export const americanFootballControls = defineControls({ Panel: () => null, minHeight: 320 });
