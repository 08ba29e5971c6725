import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { countUnreadableRecords } from '../../stores/unreadableDataStore';
import { useTranslator } from '../../translations/TranslatorContext';
import { RecordCountList } from './RecordCountList';

/** Offers to delete the stored records that cannot be read, while there are any. */
export function UnreadableDataRow(): ReactElement | null {
  const { translate } = useTranslator();
  const { unreadableData, toast } = useStores();
  const unreadableKeys = useAppStore('storageStatus', (state) => state.unreadableKeys);
  const [isConfirming, setIsConfirming] = useState(false);
  if (unreadableKeys.length === 0) return null;

  const closeDialog = (): void => setIsConfirming(false);

  function deleteRecords(): void {
    closeDialog();
    unreadableData
      .getState()
      .deleteRecords()
      .catch(() => toast.getState().showToast(translate('sharing.unreadableData.failed'), 'danger'));
  }

  const actions = (
    <DialogActions
      confirmLabel={translate('common.delete')}
      isDestructive
      onConfirm={deleteRecords}
      onCancel={closeDialog}
    />
  );
  return (
    <>
      <Divider />
      <MenuRow
        icon="trash-can-outline"
        title={translate('sharing.unreadableData.title')}
        caption={translate('sharing.unreadableData.caption')}
        isDestructive
        onPress={() => setIsConfirming(true)}
        testID="delete-unreadable-button"
      />
      {isConfirming && (
        <Dialog title={translate('sharing.unreadableData.question')} onClose={closeDialog} actions={actions}>
          <AppText>{translate('sharing.unreadableData.message')}</AppText>
          <RecordCountList counts={countUnreadableRecords(unreadableKeys)} />
        </Dialog>
      )}
    </>
  );
}
