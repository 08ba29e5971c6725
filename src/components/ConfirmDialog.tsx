import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { DialogActions, type DialogActionsProps } from './DialogActions';

interface ConfirmDialogProps extends DialogActionsProps {
  title: string;
  message: string;
}

export function ConfirmDialog({ title, message, ...actionProps }: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      onClose={actionProps.onCancel}
      actions={<DialogActions {...actionProps} />}
      testID="confirm-dialog"
    >
      <AppText>{message}</AppText>
    </Dialog>
  );
}
