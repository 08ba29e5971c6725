import type { ReactElement } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import type { MatchAction } from '../../domain/core/events';
import { validateAction } from '../../domain/match/recordAction';
import { useControlCommands, useControlSession } from '../ControlContext';
import { ControlButton, type ControlButtonProps } from './ControlButton';

export interface ActionButtonProps extends Omit<
  ControlButtonProps,
  'onPress' | 'isUnavailable' | 'ignoresLock'
> {
  action: MatchAction;
  /** Called after `action` was logged, for example to close a dialog. */
  onLogged?: () => void;
}

/** Logs `action`. While the rules forbid it the button is dimmed, and a press shows the reason. */
export function ActionButton({ action, onLogged, ...buttonProps }: ActionButtonProps): ReactElement {
  const session = useControlSession();
  const { dispatchAction } = useControlCommands();
  const { time } = useAdapters();
  const isUnavailable = validateAction(session, action, time.getNowMs()) !== null;

  function handlePress(): void {
    if (dispatchAction(action)) onLogged?.();
  }

  return <ControlButton {...buttonProps} isUnavailable={isUnavailable} onPress={handlePress} />;
}
