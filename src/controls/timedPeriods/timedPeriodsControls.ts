import { defineControls } from '../controlDef';

export const timedPeriodsControls = defineControls({ Panel: () => null, minHeight: 320 });
