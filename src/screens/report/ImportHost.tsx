import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { DialogActions } from '../../components/DialogActions';
import { Notice } from '../../components/Notice';
import { ProgressOverlay } from '../../components/ProgressOverlay';
import { sharedStyles } from '../../components/sharedStyles';
import { MATCH_FILE_LIMITS } from '../../fileFormats/fileLimits';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { countBackupRecords } from '../../stores/transfer/restoreBackup';
import { useTranslator } from '../../translations/TranslatorContext';
import type { AppNavigation } from '../navigation';
import { RecordCountList } from './RecordCountList';

function ResultDialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const { translate } = useTranslator();
  const okButton = (
    <Button label={translate('common.ok')} onPress={onClose} style={sharedStyles.fill} testID="ok-button" />
  );
  return (
    <Dialog title={title} onClose={onClose} actions={okButton} testID="import-result-dialog">
      {children}
    </Dialog>
  );
}

/** Mounted beside the stack, inside the navigation container: opens incoming files and shows import progress and errors. */
export function ImportHost(): ReactElement | null {
  const navigation = useNavigation<AppNavigation>();
  const { incomingFiles } = useAdapters();
  const { transfer } = useStores();
  const { translate, formatDate } = useTranslator();
  const status = useAppStore('transfer', (state) => state.importStatus);
  const { openFile, restoreBackup, dismissImport } = transfer.getState();

  useEffect(
    () => incomingFiles.subscribe((file) => void openFile(file, MATCH_FILE_LIMITS)),
    [incomingFiles, openFile],
  );

  useEffect(() => {
    if (status.kind !== 'matchOpened') return;
    dismissImport();
    navigation.navigate('MatchReport', { matchId: status.matchId });
  }, [status, dismissImport, navigation]);

  switch (status.kind) {
    case 'idle':
    case 'matchOpened':
      return null;
    case 'opening':
      return <ProgressOverlay message={translate('sharing.opening')} progress={status.progress} />;
    case 'restoring':
      return <ProgressOverlay message={translate('sharing.backup.restoring')} progress={status.progress} />;
    case 'refused':
      return (
        <ResultDialog title={translate('sharing.cannotOpen')} onClose={dismissImport}>
          <Notice tone="danger" message={translate(`sharing.fileError.${status.reason}`)} />
        </ResultDialog>
      );
    case 'backupOpened': {
      const { manifest } = status.backup;
      const actions = (
        <DialogActions
          confirmLabel={translate('sharing.backup.confirm')}
          onConfirm={() => void restoreBackup(status.backup)}
          onCancel={dismissImport}
        />
      );
      return (
        <Dialog
          title={translate('sharing.backup.question')}
          onClose={dismissImport}
          actions={actions}
          testID="restore-dialog"
        >
          <AppText>{translate('sharing.backup.createdOn', { date: formatDate(manifest.createdAt) })}</AppText>
          <RecordCountList counts={countBackupRecords(manifest)} />
          <Notice message={translate('sharing.backup.mergeNote')} />
        </Dialog>
      );
    }
    case 'restored': {
      const copiedNames = status.copiedCompetitionNames;
      const hasAdded = Object.values(status.addedCounts).some((count) => count > 0);
      return (
        <ResultDialog title={translate('sharing.backup.restored')} onClose={dismissImport}>
          <AppText>
            {translate(hasAdded ? 'sharing.backup.addedNote' : 'sharing.backup.nothingAdded')}
          </AppText>
          {hasAdded && <RecordCountList counts={status.addedCounts} />}
          {copiedNames.length > 0 && (
            <Notice
              tone="warning"
              message={translate('sharing.backup.keptBoth', {
                count: copiedNames.length,
                names: copiedNames.join(', '),
              })}
              testID="kept-both-notice"
            />
          )}
        </ResultDialog>
      );
    }
    case 'restoreInterrupted':
      return (
        <ResultDialog title={translate('sharing.backup.interrupted')} onClose={dismissImport}>
          <Notice tone="warning" message={translate('sharing.backup.interruptedMessage')} />
        </ResultDialog>
      );
  }
}
