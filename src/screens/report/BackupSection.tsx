import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAdapters } from '../../components/AdaptersContext';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { sharedStyles } from '../../components/sharedStyles';
import { BACKUP_LIMITS, MEGABYTE } from '../../fileFormats/fileLimits';
import { SCOREBEAM_FILE } from '../../fileFormats/fileTypes';
import { measureStorageUsage } from '../../storage/storageUsage';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { colors } from '../../theme/tokens';
import type { Translator } from '../../translations/translator';
import { useTranslator } from '../../translations/TranslatorContext';
import { useShareTask } from '../share/useShareTask';
import { UnreadableDataRow } from './UnreadableDataRow';

function formatByteCount(byteCount: number, { translate }: Translator): string {
  return byteCount < MEGABYTE
    ? translate('sharing.backup.kilobytes', { size: Math.ceil(byteCount / 1024) })
    : translate('sharing.backup.megabytes', { size: (byteCount / MEGABYTE).toFixed(1) });
}

function StorageUsageRow(): ReactElement {
  const { storage, files } = useAdapters();
  const translator = useTranslator();
  const isImporting = useAppStore('transfer', (state) => state.importStatus.kind !== 'idle');
  const [byteCount, setByteCount] = useState<number | null>(null);
  useEffect(() => {
    if (!isImporting) measureStorageUsage(storage, files).then(setByteCount, () => setByteCount(null));
  }, [storage, files, isImporting]);
  return (
    <View accessible style={sharedStyles.row}>
      <AppText style={sharedStyles.fill}>{translator.translate('sharing.backup.storageUsed')}</AppText>
      <AppText variant="label" testID="storage-used">
        {byteCount === null ? '–' : formatByteCount(byteCount, translator)}
      </AppText>
    </View>
  );
}

/** The Settings section with backup, restore and storage used. */
export function BackupSection(): ReactElement {
  const { time } = useAdapters();
  const { transfer } = useStores();
  const { translate } = useTranslator();
  const { runningTaskId, runTask } = useShareTask<'backup'>();
  const [skippedMatchCount, setSkippedMatchCount] = useState(0);
  const isSharing = runningTaskId !== null;

  async function shareBackup(): Promise<void> {
    const { createBackup, shareFile } = transfer.getState();
    const backup = await createBackup();
    setSkippedMatchCount(backup.skippedMatchCount);
    const title = translate('sharing.backup.fileTitle');
    await shareFile({ title, epochMs: time.getNowMs(), fileType: SCOREBEAM_FILE, content: backup.bytes });
  }

  return (
    <>
      <SectionTitle title={translate('sharing.backup.title')} />
      <Card>
        <AppText>{translate('sharing.backup.cloudNote')}</AppText>
        <MenuRow
          icon="export-variant"
          title={translate('sharing.backup.shareTitle')}
          caption={translate(isSharing ? 'sharing.backup.preparing' : 'sharing.backup.shareCaption')}
          trailing={isSharing ? <ActivityIndicator color={colors.primary} aria-hidden /> : undefined}
          onPress={() => void runTask('backup', shareBackup)}
          testID="share-backup-button"
        />
        {skippedMatchCount > 0 && (
          <Notice
            tone="warning"
            message={translate('sharing.backup.skipped', { count: skippedMatchCount })}
          />
        )}
        <Divider />
        <MenuRow
          icon="backup-restore"
          title={translate('sharing.backup.restoreTitle')}
          caption={translate('sharing.backup.restoreCaption')}
          isDisabled={isSharing}
          onPress={() => void transfer.getState().pickFile(BACKUP_LIMITS)}
          testID="restore-backup-button"
        />
        <UnreadableDataRow />
        <Divider />
        <StorageUsageRow />
      </Card>
    </>
  );
}
