import { createRallyAction } from '../../domain/engines/rallySets/actions';
import type { RallyRules } from '../../domain/engines/rallySets/rules';
import type { RallyState } from '../../domain/engines/rallySets/state';
import { defineControls } from '../controlDef';
import { RallySetsPanel } from './RallySetsPanel';

export const rallySetsControls = defineControls<RallyRules, RallyState>({
  Panel: RallySetsPanel,
  minHeight: 340,
  hasSideColumns: true,
  areEndsSwapped: ({ state }) => state.areEndsSwapped,
  getTapAction: ({ state, rules }, sideIndex) => createRallyAction(state, sideIndex, rules),
});
