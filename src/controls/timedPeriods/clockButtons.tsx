import type { ReactElement } from 'react';
import type { TimedSession } from '../../boards/timedPeriods/session';
import { SECOND_MS } from '../../domain/core/durations';
import { getSideNames } from '../../domain/match/match';
import { fontSizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';

const COUNTDOWNS = {
  shot_clock_reset: { labelKey: 'timedPeriods.control.resetShotClock', testIdPrefix: 'shot-clock-button' },
  play_clock: { labelKey: 'timedPeriods.control.startPlayClock', testIdPrefix: 'play-clock-button' },
} as const;

/** Restarts the shot clock or the play clock from `durationMs`. */
export function CountdownButton({
  type,
  durationMs,
}: {
  type: keyof typeof COUNTDOWNS;
  durationMs: number;
}): ReactElement {
  const { translate } = useTranslator();
  const { labelKey, testIdPrefix } = COUNTDOWNS[type];
  const seconds = durationMs / SECOND_MS;
  return (
    <ActionButton
      label={String(seconds)}
      fontSize={fontSizes.heading}
      accessibilityLabel={translate(labelKey, { seconds })}
      action={{ type, value: durationMs }}
      testID={`${testIdPrefix}-${seconds}`}
    />
  );
}

export function HoldShotClockButton({ isHeld }: { isHeld: boolean }): ReactElement {
  const { translate } = useTranslator();
  return (
    <ActionButton
      icon="timer-pause-outline"
      caption={translate(isHeld ? 'timedPeriods.control.held' : 'timedPeriods.control.hold')}
      accessibilityLabel={translate(
        isHeld ? 'timedPeriods.control.resumeShotClock' : 'timedPeriods.control.holdShotClock',
      )}
      isSelected={isHeld}
      action={{ type: isHeld ? 'shot_clock_resume' : 'shot_clock_hold' }}
      testID="hold-shot-clock-button"
    />
  );
}

const ARROW_ICONS = ['arrow-left-bold', 'arrow-right-bold'] as const;

/** Shows the arrow as the board does. A press turns it; the first press points it at the home side. */
export function PossessionArrowButton({
  session: { state, rules, match },
}: {
  session: TimedSession;
}): ReactElement {
  const { translateLabel } = useTranslator();
  const sideIndex = state.possessionSideIndex === 0 ? 1 : 0;
  return (
    <ActionButton
      icon={ARROW_ICONS[state.possessionSideIndex ?? -1] ?? 'arrow-left-right-bold'}
      fontSize={fontSizes.display}
      accessibilityLabel={translateLabel(
        { key: `timedPeriods.event.${rules.possessionMarker}`, sideIndex },
        getSideNames(match),
      )}
      action={{ type: 'possession', sideIndex }}
      testID="possession-button"
    />
  );
}
