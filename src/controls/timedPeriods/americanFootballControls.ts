import { defineControls } from '../controlDef';
import { AmericanFootballPanel } from './AmericanFootballPanel';
import { SHARED_CONTROLS } from './timedPeriodsControls';

export const americanFootballControls = defineControls({
  ...SHARED_CONTROLS,
  Panel: AmericanFootballPanel,
  minHeight: 372,
});
