import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { IconName } from '../../components/Icon';
import type { MatchAction } from '../../domain/core/events';
import { useControlCommands } from '../ControlContext';
import { ToolButton } from './ControlToolbar';

interface ConfirmedActionToolProps {
  action: MatchAction;
  icon: IconName;
  /** Of the tool, and of the confirming button. */
  label: string;
  title: string;
  message: string;
  testID: string;
}

/** A toolbar button that asks before it logs `action`. */
export function ConfirmedActionTool({
  action,
  icon,
  label,
  title,
  message,
  testID,
}: ConfirmedActionToolProps): ReactElement {
  const { dispatchAction } = useControlCommands();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(): void {
    setIsOpen(false);
    dispatchAction(action);
  }

  return (
    <>
      <ToolButton icon={icon} label={label} onPress={() => setIsOpen(true)} testID={testID} />
      {isOpen && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={label}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
