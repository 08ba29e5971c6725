import type { ReactElement } from 'react';
import type { TimedPeriodsRules } from '../../domain/engines/timedPeriods/rules';
import { isShootOut } from '../../domain/engines/timedPeriods/shootOut';
import type { TimedPeriodsState } from '../../domain/engines/timedPeriods/state';
import type { BoardProps } from '../boardProps';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { alignRect } from '../parts/rect';
import { getTwoSidedLayout, type TwoSidedLayout } from '../parts/twoSidedLayout';
import { BoardFrame } from './BoardFrame';
import { ShootOutAttempts } from './ShootOutAttempts';
import { SideCounters } from './SideCounters';

/** The triangle takes less than half of its icon's box. */
const ARROW_SCALE = 2;

function PossessionArrow({ sideIndex, layout }: { sideIndex: number; layout: TwoSidedLayout }): ReactElement {
  const { theme } = useBoardAppearance();
  const [homeIcon, awayIcon] = layout.isStacked
    ? (['menu-up', 'menu-down'] as const)
    : (['menu-left', 'menu-right'] as const);
  const size = layout.center.height * ARROW_SCALE;
  return (
    <BoardIcon
      icon={sideIndex === 0 ? homeIcon : awayIcon}
      rect={alignRect(layout.center, size, size)}
      color={theme.accent}
      testID={`board-possession-${sideIndex}`}
    />
  );
}

export function TimedPeriodsBoard({
  session,
  area,
}: BoardProps<TimedPeriodsRules, TimedPeriodsState>): ReactElement {
  const layout = getTwoSidedLayout(area);
  const { possessionSideIndex } = session.state;
  const Counters = isShootOut(session) ? ShootOutAttempts : SideCounters;
  return (
    <>
      <BoardFrame session={session} layout={layout}>
        {layout.sides.map(({ counters }, sideIndex) => (
          <Counters key={sideIndex} session={session} sideIndex={sideIndex} rect={counters} />
        ))}
      </BoardFrame>
      {possessionSideIndex !== null && <PossessionArrow sideIndex={possessionSideIndex} layout={layout} />}
    </>
  );
}
