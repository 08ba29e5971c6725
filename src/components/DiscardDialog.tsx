import type { ReactElement } from 'react';
import { useTranslator } from '../translations/TranslatorContext';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a screen or dialog with unsaved changes closes. */
export function DiscardDialog({
  onDiscard,
  onKeep,
}: {
  onDiscard: () => void;
  onKeep: () => void;
}): ReactElement {
  const { translate } = useTranslator();
  return (
    <ConfirmDialog
      title={translate('setup.discard.title')}
      message={translate('setup.discard.message')}
      confirmLabel={translate('setup.discard.confirm')}
      cancelLabel={translate('setup.discard.keep')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
