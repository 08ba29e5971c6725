import { defineControls } from '../controlDef';
import { BackgammonPanel } from './BackgammonPanel';
import { PetanquePanel } from './PetanquePanel';
import { SnookerPanel } from './SnookerPanel';

export const snookerControls = defineControls({ Panel: SnookerPanel, minHeight: 372, decidedMinHeight: 270 });
export const petanqueControls = defineControls({
  Panel: PetanquePanel,
  minHeight: 330,
  hasSideColumns: true,
});
export const backgammonControls = defineControls({
  Panel: BackgammonPanel,
  minHeight: 320,
  hasSideColumns: true,
});
