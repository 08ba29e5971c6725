import type { ReactElement } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../domain/core/durations';
import type { IntervalRules } from '../../domain/engines/intervalTimer/intervalRules';
import type { IntervalState } from '../../domain/engines/intervalTimer/intervalState';
import { sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ClockToggleButton } from '../parts/ClockToggleButton';
import { ConfirmedActionTool } from '../parts/ConfirmedActionTool';
import { AdjustClockTool, ControlToolbar } from '../parts/ControlToolbar';

const TOGGLE_FONT_SIZE = 32;
const ADDED_TIMES_MS = [10 * SECOND_MS, MINUTE_MS];

export function IntervalTimerPanel({
  session: { rules, state },
}: PanelProps<IntervalRules, IntervalState>): ReactElement {
  const { translate } = useTranslator();
  const isBeforeRound = state.phase === 'preparation' || state.phase === 'rest';
  const skipLabel = translate(
    isBeforeRound ? 'intervalTimer.control.startRound' : 'intervalTimer.control.endRound',
  );
  return (
    <>
      <ControlToolbar>
        <AdjustClockTool />
        <ConfirmedActionTool
          action={{ type: 'reset' }}
          icon="restore"
          label={translate('intervalTimer.control.reset')}
          title={translate('intervalTimer.control.resetTitle')}
          message={translate('intervalTimer.control.resetMessage')}
          testID="reset-button"
        />
      </ControlToolbar>
      <ButtonRow isInset flex={2} minHeight={sizes.scoringTarget}>
        <ClockToggleButton fontSize={TOGGLE_FONT_SIZE} />
      </ButtonRow>
      <ButtonRow isInset isLeftToRight flex={1} minHeight={sizes.scoringTarget}>
        {ADDED_TIMES_MS.map((durationMs) => (
          <ActionButton
            key={durationMs}
            variant="gradient"
            action={{ type: 'time_added', value: durationMs }}
            icon="plus"
            label={translate('intervalTimer.summary.length', { time: { durationMs } })}
            accessibilityLabel={translate('intervalTimer.control.addTime', { time: { durationMs } })}
            testID={`add-time-button-${durationMs / SECOND_MS}`}
          />
        ))}
      </ButtonRow>
      {rules.roundCount > 1 && (
        <ButtonRow isInset minHeight={sizes.scoringTarget}>
          <ActionButton
            action={{ type: 'period_end' }}
            icon="skip-next"
            label={skipLabel}
            accessibilityLabel={skipLabel}
            testID="skip-phase-button"
          />
        </ButtonRow>
      )}
    </>
  );
}
