import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { DialogActions, type DialogActionsProps } from './DialogActions';
import { DialogFrame } from './DialogFrame';

interface ConfirmDialogProps extends DialogActionsProps {
  title: string;
  message: string;
}

export function ConfirmDialog({ title, message, ...actionProps }: ConfirmDialogProps): ReactElement {
  return (
    <DialogFrame
      title={title}
      onClose={actionProps.onCancel}
      actions={<DialogActions {...actionProps} />}
      testID="confirm-dialog"
    >
      <AppText>{message}</AppText>
    </DialogFrame>
  );
}
