import { createStore, type StoreApi } from 'zustand';
import type { ExternalFile } from '../adapters/adapters';
import type { Backup } from '../fileFormats/backupFile';
import { FileError, type FileErrorReason } from '../fileFormats/fileError';
import type { ArchiveLimits } from '../fileFormats/fileLimits';
import { createFileName } from '../fileFormats/fileNames';
import type { FileType } from '../fileFormats/fileTypes';
import { loadBackupFile, loadMatchFile, loadZipArchive } from '../fileFormats/onDemand';
import type { DataStores } from './dataStores';
import type { Services } from './services';
import { createBackup, type CreatedBackup } from './transfer/createBackup';
import { importMatch } from './transfer/importMatch';
import { restoreBackup, type RestoreResult } from './transfer/restoreBackup';
import { yieldToRenderer } from './transfer/yieldToRenderer';

/** How many matches of a backup are validated between two paints. */
const VALIDATION_BATCH_SIZE = 10;

interface ExportedFile {
  /** With the date of `epochMs`, it makes the file name. */
  title: string;
  epochMs: number;
  fileType: FileType;
  content: Uint8Array | string;
}

/** `progress` is a fraction, or null while it is unknown. */
type ImportStatus =
  | { kind: 'idle' }
  | { kind: 'opening' | 'restoring'; progress: number | null }
  | { kind: 'refused'; reason: FileErrorReason | 'unreadable' }
  | { kind: 'matchOpened'; matchId: string }
  | { kind: 'backupOpened'; backup: Backup }
  | ({ kind: 'restored' } & RestoreResult)
  | { kind: 'restoreInterrupted' };

interface TransferState {
  importStatus: ImportStatus;

  /** Deletes the exports of earlier launches, and the crests that nothing refers to. */
  load(): Promise<void>;
  /** Writes `file` to the export cache and opens the share sheet. */
  shareFile(file: ExportedFile): Promise<void>;
  createBackup(): Promise<CreatedBackup>;

  /** These three never reject; each leaves its result in `importStatus`. */
  openFile(file: ExternalFile, limits: ArchiveLimits): Promise<void>;
  pickFile(limits: ArchiveLimits): Promise<void>;
  restoreBackup(backup: Backup): Promise<void>;
  dismissImport(): void;
}

export type TransferStore = StoreApi<TransferState>;

export function createTransferStore(services: Services, stores: DataStores): TransferStore {
  const { files, sharing, pickers } = services.adapters;
  let lastImport = Promise.resolve();

  return createStore<TransferState>((set, get) => {
    /** Imports run one at a time, so a file that arrives twice is stored once. */
    function enqueueImport(
      kind: 'opening' | 'restoring',
      runImport: () => Promise<ImportStatus>,
    ): Promise<void> {
      lastImport = lastImport.then(async () => {
        set({ importStatus: { kind, progress: null } });
        await yieldToRenderer();
        set({ importStatus: await runImport() });
      });
      return lastImport;
    }

    /** Reads every match once, so that a damaged backup is refused before anything is written. */
    async function validateMatches({ manifest: { matchIds }, readMatch }: Backup): Promise<void> {
      for (const [index, matchId] of matchIds.entries()) {
        await readMatch(matchId);
        if ((index + 1) % VALIDATION_BATCH_SIZE !== 0) continue;
        set({ importStatus: { kind: 'opening', progress: index / matchIds.length } });
        await yieldToRenderer();
      }
    }

    async function readFile(file: ExternalFile, limits: ArchiveLimits): Promise<ImportStatus> {
      if ((file.byteCount ?? 0) > limits.maxFileBytes) return { kind: 'refused', reason: 'tooLarge' };
      const bytes = await file.readBytes();
      const backup = await loadBackupFile().readBackup(await loadZipArchive().openZip(bytes, limits));
      if (backup) {
        await validateMatches(backup);
        return { kind: 'backupOpened', backup };
      }
      const { matchId } = await importMatch(services, stores, await loadMatchFile().readMatchFile(bytes));
      return { kind: 'matchOpened', matchId };
    }

    const toRefusal = (error: unknown): ImportStatus => ({
      kind: 'refused',
      reason: error instanceof FileError ? error.reason : 'unreadable',
    });

    return {
      importStatus: { kind: 'idle' },

      async load() {
        // An import writes its crests before the records that refer to them, so the two never overlap.
        lastImport = lastImport.then(stores.teams.getState().sweepCrests);
        for (const { fileName } of await files.listFiles('exports'))
          await files.deleteFile('exports', fileName);
      },

      async shareFile({ title, epochMs, fileType: { extension, mimeType, uti }, content }) {
        const fileName = createFileName(title, epochMs, extension);
        await files.writeFile('exports', fileName, content);
        await sharing.shareFile({ uri: files.getFileUri('exports', fileName), fileName, mimeType, uti });
      },

      createBackup: () => createBackup(services, stores),

      openFile: (file, limits) => enqueueImport('opening', () => readFile(file, limits).catch(toRefusal)),

      async pickFile(limits) {
        try {
          const file = await pickers.pickFile();
          if (file) await get().openFile(file, limits);
        } catch (error) {
          set({ importStatus: toRefusal(error) });
        }
      },

      restoreBackup: (backup) =>
        enqueueImport('restoring', () =>
          restoreBackup(services, stores, backup, (progress) =>
            set({ importStatus: { kind: 'restoring', progress } }),
          ).then(
            (result) => ({ kind: 'restored', ...result }),
            () => ({ kind: 'restoreInterrupted' }),
          ),
        ),

      dismissImport: () => set({ importStatus: { kind: 'idle' } }),
    };
  });
}
