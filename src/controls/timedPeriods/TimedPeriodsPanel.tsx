import type { ReactElement } from 'react';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { hasAddedTime, hasShotClock } from '../../domain/engines/timedPeriods/rules';
import { isShootOut } from '../../domain/engines/timedPeriods/shootOut';
import { SideColumns } from '../parts/SideColumns';
import { AddedTimeButton } from './AddedTimeButton';
import { CountdownButton, HoldShotClockButton, PossessionArrowButton } from './clockButtons';
import { ClockRow } from './ClockRow';
import { DisciplineButtons } from './DisciplineButtons';
import { PeriodToolbar } from './PeriodToolbar';
import { ScoreButtons } from './ScoreButtons';
import { ShootOutPanel } from './ShootOutPanel';
import { SuspensionsButton } from './SuspensionsButton';

function listClockButtons(
  session: TimedSession,
  skipBreakButton: ReactElement | false,
): (ReactElement | false)[] {
  const { state, rules, hasGameClock } = session;
  const showsShotClock = hasShotClock(rules) && !state.isPeriodEnded;
  const hasSuspensions = hasGameClock && rules.penaltyTypes.some(({ durationMs }) => durationMs > 0);
  return [
    showsShotClock && <CountdownButton key="full" type="shot_clock_reset" durationMs={rules.shotClockMs} />,
    showsShotClock && rules.shortShotClockMs > 0 && (
      <CountdownButton key="short" type="shot_clock_reset" durationMs={rules.shortShotClockMs} />
    ),
    skipBreakButton ||
      (showsShotClock && <HoldShotClockButton key="hold" isHeld={state.shotClock.heldReadingMs !== null} />),
    hasAddedTime(rules) && !state.isPeriodEnded && (
      <AddedTimeButton key="addedTime" addedMinutes={state.addedMinutes} />
    ),
    hasSuspensions && <SuspensionsButton key="suspensions" session={session} />,
    rules.possessionMarker !== 'none' && <PossessionArrowButton key="arrow" session={session} />,
  ];
}

export function TimedPeriodsPanel({ session }: { session: TimedSession }): ReactElement {
  if (isShootOut(session)) return <ShootOutPanel session={session} />;
  return (
    <>
      <PeriodToolbar session={session} />
      <ClockRow
        session={session}
        listButtons={(skipBreakButton) => listClockButtons(session, skipBreakButton)}
      />
      <SideColumns
        renderColumn={(sideIndex, sideName) => (
          <>
            <ScoreButtons session={session} sideIndex={sideIndex} sideName={sideName} />
            <DisciplineButtons session={session} sideIndex={sideIndex} sideName={sideName} />
          </>
        )}
      />
    </>
  );
}
