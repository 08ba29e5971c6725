import { defineControls } from '../controlDef';
import { BaseballPanel } from './BaseballPanel';

export const baseballControls = defineControls({
  Panel: BaseballPanel,
  minHeight: 382,
  decidedMinHeight: 270,
});
