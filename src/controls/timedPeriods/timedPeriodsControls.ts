import type { TimedSession } from '../../boards/timedPeriods/session';
import { createRange, getItem } from '../../domain/core/arrays';
import type { MatchAction } from '../../domain/core/events';
import { isEndsChangeAfter } from '../../domain/engines/timedPeriods/periods';
import { createScoreAction } from '../../domain/engines/timedPeriods/scoring';
import { isShootOut } from '../../domain/engines/timedPeriods/shootOut';
import { defineControls } from '../controlDef';
import { getScoreRows } from './ScoreButtons';
import { TimedPeriodsPanel } from './TimedPeriodsPanel';

function areEndsSwapped({ state, rules }: TimedSession): boolean {
  return (
    createRange(state.periodIndex).filter((periodIndex) => isEndsChangeAfter(periodIndex, rules)).length %
      2 ===
    1
  );
}

/** What the side's largest button logs. */
function getTapAction(session: TimedSession, sideIndex: number): MatchAction {
  if (isShootOut(session)) return { type: 'shoot_out', sideIndex, value: 1 };
  const [scoreType = getItem(session.rules.scoreTypes, 0)] = getScoreRows(session, sideIndex).mainTypes;
  return createScoreAction(scoreType, sideIndex);
}

/** What the engine's two panels have in common. */
export const SHARED_CONTROLS = { hasSideColumns: true, areEndsSwapped, getTapAction };

export const timedPeriodsControls = defineControls({
  ...SHARED_CONTROLS,
  Panel: TimedPeriodsPanel,
  minHeight: 330,
});
