import type { ReactElement } from 'react';
import { useTranslator } from '../translations/TranslatorContext';
import { Button } from './Button';
import { sharedStyles } from './sharedStyles';

export interface DialogActionsProps {
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

/** Cancel and a confirming button, for `Dialog`'s `actions`. */
export function DialogActions({
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isConfirmDisabled,
}: DialogActionsProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <>
      <Button
        variant="secondary"
        label={translate('common.cancel')}
        onPress={onCancel}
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
