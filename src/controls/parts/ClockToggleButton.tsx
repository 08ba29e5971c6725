import type { ReactElement } from 'react';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlSession } from '../ControlContext';
import { ActionButton } from './ActionButton';

/** Starts or stops the game clock. */
export function ClockToggleButton({ flex }: { flex?: number }): ReactElement {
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
      flex={flex}
      testID="clock-toggle-button"
    />
  );
}
