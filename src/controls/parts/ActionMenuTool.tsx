import { useState, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { ActionMenuDialog, type ActionMenuDialogProps } from './ActionMenuDialog';
import { ToolButton } from './ControlToolbar';

interface ActionMenuToolProps extends Omit<ActionMenuDialogProps, 'onClose'> {
  icon: IconName;
  label: string;
  testID: string;
}

/** A toolbar button that opens a menu of rarely used actions. */
export function ActionMenuTool({ title, choices, ...toolProps }: ActionMenuToolProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolButton {...toolProps} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionMenuDialog title={title} choices={choices} onClose={() => setIsOpen(false)} />}
    </>
  );
}
