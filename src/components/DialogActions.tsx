import { createContext, useContext, type ReactElement } from 'react';
import { useTranslator } from '../translations/TranslatorContext';
import { Button } from './Button';
import { sharedStyles } from './sharedStyles';

/** Takes the place of `onCancel` while the enclosing `Dialog` must ask before it closes. */
export const RequestCloseContext = createContext<(() => void) | null>(null);

export interface DialogActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

/** Cancel and a confirming button, for `Dialog`'s `actions`. */
export function DialogActions({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isConfirmDisabled,
}: DialogActionsProps): ReactElement {
  const { translate } = useTranslator();
  const requestClose = useContext(RequestCloseContext);
  return (
    <>
      <Button
        variant="secondary"
        label={cancelLabel ?? translate('common.cancel')}
        onPress={requestClose ?? onCancel}
        style={sharedStyles.fill}
        testID="cancel-button"
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
        isDisabled={isConfirmDisabled}
        style={sharedStyles.fill}
        testID="confirm-button"
      />
    </>
  );
}
