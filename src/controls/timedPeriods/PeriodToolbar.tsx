import type { ReactElement } from 'react';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { isInterval } from '../../domain/engines/timedPeriods/decision';
import { getPeriodKind, getPeriodLabel } from '../../domain/engines/timedPeriods/periodLabels';
import { getLastPeriodIndex } from '../../domain/engines/timedPeriods/periods';
import { isShootOut } from '../../domain/engines/timedPeriods/shootOut';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import { ActionButton } from '../parts/ActionButton';
import { AdjustClockTool, ControlToolbar, SwapColumnsTool, ToolButton } from '../parts/ControlToolbar';

/** End Period; between periods, the button that opens the next one without starting its clock. */
function PeriodTool({ session: { state, rules } }: { session: TimedSession }): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { requestEndPeriod } = useControlCommands();
  if (isInterval(state, rules)) {
    return (
      <ActionButton
        variant="tool"
        icon="skip-next"
        label={translate('timedPeriods.control.nextPeriod')}
        accessibilityLabel={translate('timedPeriods.control.nextPeriodLabel', {
          period: getPeriodLabel(state.periodIndex + 1, rules),
        })}
        action={{ type: 'period_start', detail: { isClockStopped: true } }}
        testID="next-period-button"
      />
    );
  }
  const kind = state.periodIndex < rules.periodCount ? getPeriodKind(state.periodIndex, rules) : 'period';
  return (
    <ToolButton
      icon="flag-checkered"
      label={translateLabel({ key: `timedPeriods.control.endPeriod.${kind}` })}
      isUnavailable={state.isPeriodEnded}
      onPress={requestEndPeriod}
      testID="end-period-button"
    />
  );
}

export function PeriodToolbar({ session }: { session: TimedSession }): ReactElement {
  const { rules, hasGameClock } = session;
  const hasPeriodToEnd = !isShootOut(session) && (hasGameClock || getLastPeriodIndex(rules) > 0);
  return (
    <ControlToolbar>
      {hasGameClock && !isShootOut(session) ? <AdjustClockTool /> : <SwapColumnsTool />}
      {hasPeriodToEnd && <PeriodTool session={session} />}
    </ControlToolbar>
  );
}
