import type { ReactElement } from 'react';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import type { MatchAction } from '../../domain/core/events';
import { isInterval } from '../../domain/engines/timedPeriods/decision';
import { getPeriodLabel } from '../../domain/engines/timedPeriods/periodLabels';
import { fontSizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ClockToggleButton } from '../parts/ClockToggleButton';

export const CLOCK_ROW_HEIGHT = 52;
/** The main button's width, in small buttons. */
const MAIN_BUTTON_FLEX = 3.4;
/** The most small buttons that leave the main button room for its label on a 360-point screen. */
const MAX_INLINE_BUTTON_COUNT = 4;

interface ClockRowProps {
  session: TimedSession;
  /** The sport's small buttons, each with a `key`, while a break counts down or not. */
  listButtons(isBreakCounting: boolean): (ReactElement | false)[];
}

const START_PERIOD: MatchAction = { type: 'period_start' };

/** The one button that starts play: the clock, or between periods the next period. */
function MainButton({
  session: { state, rules, hasGameClock },
}: {
  session: TimedSession;
}): ReactElement | null {
  const { translate } = useTranslator();
  if (!isInterval(state, rules)) return hasGameClock ? <ClockToggleButton flex={MAIN_BUTTON_FLEX} /> : null;
  const label = translate('timedPeriods.control.startPeriod', {
    period: getPeriodLabel(state.periodIndex + 1, rules),
  });
  return (
    <ActionButton
      variant="light"
      icon="play"
      label={label}
      accessibilityLabel={label}
      fontSize={fontSizes.label}
      action={START_PERIOD}
      flex={MAIN_BUTTON_FLEX}
      testID="clock-toggle-button"
    />
  );
}

function EndBreakButton(): ReactElement {
  const { translate } = useTranslator();
  return (
    <ActionButton
      icon="timer-off-outline"
      caption={translate('timedPeriods.control.skip')}
      accessibilityLabel={translate('timedPeriods.control.endBreak')}
      action={{ type: 'break_end' }}
      testID="end-break-button"
    />
  );
}

export function ClockRow({ session, listButtons }: ClockRowProps): ReactElement | null {
  const isBreakCounting = useBreakCountdown(session) !== null;
  const buttons = [
    ...listButtons(isBreakCounting),
    isBreakCounting && <EndBreakButton key="endBreak" />,
  ].filter((button) => button !== false);
  const hasMainButton = session.hasGameClock || isInterval(session.state, session.rules);
  if (!hasMainButton && buttons.length === 0) return null;
  const isInline = buttons.length <= MAX_INLINE_BUTTON_COUNT;
  return (
    <>
      <ButtonRow isInset minHeight={CLOCK_ROW_HEIGHT}>
        <MainButton session={session} />
        {isInline && buttons}
      </ButtonRow>
      {!isInline && <ButtonRow isInset>{buttons}</ButtonRow>}
    </>
  );
}
