import type { ReactElement } from 'react';
import { createRange } from '../../domain/core/arrays';
import { getShootOutRoundCount } from '../../domain/engines/timedPeriods/shootOut';
import { getSide } from '../../domain/engines/timedPeriods/state';
import { useBoardAppearance } from '../parts/BoardCanvas';
import { BoardIcon } from '../parts/BoardIcon';
import { alignRect, splitColumns, type Rect } from '../parts/rect';
import type { TimedSession } from './session';

const MAX_SHOWN_ROUND_COUNT = 8;

interface ShootOutAttemptsProps {
  session: TimedSession;
  sideIndex: number;
  rect: Rect;
}

/** A tick, a cross or an empty ring for each of the side's latest attempts. */
export function ShootOutAttempts({
  session: { state, rules },
  sideIndex,
  rect,
}: ShootOutAttemptsProps): ReactElement {
  const { theme } = useBoardAppearance();
  const attempts = getSide(state, sideIndex).shootOutAttempts;
  const roundCount = getShootOutRoundCount(state, rules);
  const shownCount = Math.min(roundCount, Math.max(MAX_SHOWN_ROUND_COUNT, rules.shootOutAttemptCount));
  const row = alignRect(rect, Math.min(rect.width, shownCount * rect.height * 1.1), rect.height);
  const cells = splitColumns(
    row,
    createRange(shownCount).map(() => 1),
  );
  return (
    <>
      {cells.map((cell, index) => {
        const hasScored = attempts[roundCount - shownCount + index];
        if (hasScored === undefined) return <BoardIcon key={index} icon="circle-outline" rect={cell} />;
        return (
          <BoardIcon
            key={index}
            icon={hasScored ? 'check-circle' : 'close'}
            rect={cell}
            color={hasScored ? theme.accent : theme.alert}
          />
        );
      })}
    </>
  );
}
