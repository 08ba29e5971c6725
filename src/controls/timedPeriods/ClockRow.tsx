import type { ReactElement } from 'react';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import { isInterval } from '../../domain/engines/timedPeriods/decision';
import { getPeriodLabel } from '../../domain/engines/timedPeriods/periodLabels';
import { getPeriodDurationMs } from '../../domain/engines/timedPeriods/periods';
import { getClockToggleAction } from '../../domain/match/clockToggle';
import { fontSizes } from '../../theme/tokens';
import { formatDuration } from '../../translations/formatClock';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ClockToggleButton } from '../parts/ClockToggleButton';

export const CLOCK_ROW_HEIGHT = 52;
/** The main button's width, in small buttons. */
const MAIN_BUTTON_FLEX = 3.4;
/** The most small buttons that leave the main button room for its label on a 360-point screen. */
const MAX_BUTTON_COUNT_BESIDE_LABEL = 4;

const NARROW_FONT_SIZE = 18;

interface ClockRowProps {
  session: TimedSession;
  /** The sport's small buttons, each with a `key`. `skipBreakButton` is given while a break counts down. */
  listButtons(skipBreakButton: ReactElement | false): (ReactElement | false)[];
}

/** The one button that starts play: the clock, or between periods the next period. */
function MainButton({ session, buttonCount }: { session: TimedSession; buttonCount: number }): ReactElement {
  const { translate } = useTranslator();
  const { state, rules, clock } = session;
  const isCompact = buttonCount > MAX_BUTTON_COUNT_BESIDE_LABEL;
  const flex = isCompact ? 1 : MAIN_BUTTON_FLEX;
  const commonProps = { variant: 'light', flex, testID: 'clock-toggle-button' } as const;
  if (isInterval(state, rules)) {
    const periodIndex = state.periodIndex + 1;
    const durationMs = getPeriodDurationMs(periodIndex, rules);
    const label = translate('timedPeriods.control.startPeriod', {
      period: getPeriodLabel(periodIndex, rules),
    });
    return (
      <ActionButton
        {...commonProps}
        icon="play"
        label={label}
        caption={durationMs === null ? undefined : formatDuration(durationMs)}
        accessibilityLabel={label}
        fontSize={fontSizes.label}
        action={getClockToggleAction(session)}
      />
    );
  }
  if (!isCompact) {
    const isNarrow = buttonCount === MAX_BUTTON_COUNT_BESIDE_LABEL;
    return <ClockToggleButton flex={flex} fontSize={isNarrow ? NARROW_FONT_SIZE : undefined} />;
  }
  return (
    <ActionButton
      {...commonProps}
      icon={clock.running ? 'pause' : 'play'}
      accessibilityLabel={translate(clock.running ? 'control.stopClock' : 'control.startClock')}
      action={getClockToggleAction(session)}
    />
  );
}

function SkipBreakButton(): ReactElement {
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
  const buttons = listButtons(isBreakCounting && <SkipBreakButton key="endBreak" />).filter(
    (button) => button !== false,
  );
  const hasMainButton = session.hasGameClock || isInterval(session.state, session.rules);
  if (!hasMainButton && buttons.length === 0) return null;
  return (
    <ButtonRow isInset minHeight={CLOCK_ROW_HEIGHT}>
      {hasMainButton && <MainButton session={session} buttonCount={buttons.length} />}
      {buttons}
    </ButtonRow>
  );
}
