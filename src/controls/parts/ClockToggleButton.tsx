import type { ReactElement } from 'react';
import { getClockToggleAction } from '../../domain/match/clockToggle';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlSession } from '../ControlContext';
import { ActionButton, type ActionButtonProps } from './ActionButton';

/** Starts or stops the game clock. */
export function ClockToggleButton(sizeProps: Pick<ActionButtonProps, 'flex' | 'fontSize'>): ReactElement {
  const { translate } = useTranslator();
  const session = useControlSession();
  const { running } = session.clock;
  const label = translate(running ? 'control.stopClock' : 'control.startClock');
  return (
    <ActionButton
      variant="light"
      action={getClockToggleAction(session)}
      icon={running ? 'pause' : 'play'}
      label={label}
      accessibilityLabel={label}
      {...sizeProps}
      testID="clock-toggle-button"
    />
  );
}
