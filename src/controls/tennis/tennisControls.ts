import { createPointAction } from '../../domain/engines/tennis/actions';
import type { TennisRules } from '../../domain/engines/tennis/rules';
import type { TennisState } from '../../domain/engines/tennis/state';
import { defineControls } from '../controlDef';
import { TennisPanel } from './TennisPanel';

export const tennisControls = defineControls<TennisRules, TennisState>({
  Panel: TennisPanel,
  minHeight: 310,
  hasSideColumns: true,
  areEndsSwapped: ({ state }) => state.areEndsSwapped,
  getTapAction: (_session, sideIndex) => createPointAction(sideIndex),
});
