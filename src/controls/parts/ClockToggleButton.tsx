import type { ReactElement } from 'react';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlSession } from '../ControlContext';
import { ActionButton, type ActionButtonProps } from './ActionButton';

/** Starts or stops the game clock. */
export function ClockToggleButton(sizeProps: Pick<ActionButtonProps, 'flex' | 'fontSize'>): ReactElement {
  const { translate } = useTranslator();
  const { running } = useControlSession().clock;
  const label = translate(running ? 'control.stopClock' : 'control.startClock');
  return (
    <ActionButton
      variant="light"
      action={{ type: running ? 'clock_stop' : 'clock_start' }}
      icon={running ? 'pause' : 'play'}
      label={label}
      accessibilityLabel={label}
      {...sizeProps}
      testID="clock-toggle-button"
    />
  );
}
