import type { ReactElement } from 'react';
import { useBreakCountdown } from '../../components/useBreakCountdown';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands, useControlSession } from '../ControlContext';
import { ControlButton, type ControlButtonProps } from '../parts/ControlButton';
import { LabelledActionButton } from './LabelledActionButton';

/** Stays in place between breaks, dimmed, so that a break that expires moves no button under the thumb. */
export function EndBreakButton({ variant }: Pick<ControlButtonProps, 'variant'>): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const isBreakRunning = useBreakCountdown(useControlSession()) !== null;

  function handlePress(): void {
    if (isBreakRunning) dispatchAction({ type: 'break_end' });
  }

  return (
    <ControlButton
      variant={variant}
      icon="play"
      label={translate('rallySets.control.resume')}
      accessibilityLabel={translate('rallySets.control.endBreak')}
      isUnavailable={!isBreakRunning}
      onPress={handlePress}
      testID="end-break-button"
    />
  );
}

export function WarmUpButton(): ReactElement {
  return (
    <LabelledActionButton
      action={{ type: 'warm_up' }}
      icon="timer-outline"
      labelKey="rallySets.control.warmUp"
      testID="warm-up-button"
    />
  );
}
