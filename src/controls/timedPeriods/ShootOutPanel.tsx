import type { ReactElement } from 'react';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { SideColumns } from '../parts/SideColumns';
import { CLOCK_ROW_HEIGHT } from './ClockRow';
import { PeriodToolbar } from './PeriodToolbar';

export function ShootOutPanel({ session }: { session: TimedSession }): ReactElement {
  const { translate } = useTranslator();
  const timerLabel = translate('timedPeriods.control.attemptTimer');
  return (
    <>
      <PeriodToolbar session={session} />
      {session.rules.shootOutAttemptMs > 0 && (
        <ButtonRow isInset minHeight={CLOCK_ROW_HEIGHT}>
          <ActionButton
            variant="light"
            icon="timer-play-outline"
            label={timerLabel}
            accessibilityLabel={timerLabel}
            action={{ type: 'shoot_out_timer' }}
            testID="attempt-timer-button"
          />
        </ButtonRow>
      )}
      <SideColumns
        renderColumn={(sideIndex, side) => (
          <>
            <ActionButton
              variant="scoring"
              icon="check-circle"
              label={translate('timedPeriods.choice.kind.goal')}
              accessibilityLabel={translate('timedPeriods.event.shootOutGoal', { side })}
              flex={3}
              action={{ type: 'shoot_out', sideIndex, value: 1 }}
              testID={`shoot-out-goal-button-${sideIndex}`}
            />
            <ActionButton
              variant="scoring"
              icon="close"
              label={translate('timedPeriods.control.miss')}
              accessibilityLabel={translate('timedPeriods.event.shootOutMiss', { side })}
              flex={2}
              action={{ type: 'shoot_out', sideIndex, value: 0 }}
              testID={`shoot-out-miss-button-${sideIndex}`}
            />
          </>
        )}
      />
    </>
  );
}
