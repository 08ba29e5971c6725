import { createStore, type StoreApi } from 'zustand';
import { createFileName } from '../fileFormats/fileNames';
import type { FileType } from '../fileFormats/fileTypes';
import type { DataStores } from './dataStores';
import type { Services } from './services';

export interface ExportedFile {
  /** With the date of `epochMs`, it makes the file name. */
  title: string;
  epochMs: number;
  fileType: FileType;
  content: Uint8Array | string;
}

export interface TransferState {
  /** Deletes the exports of earlier launches. */
  load(): Promise<void>;
  /** Writes `file` to the export cache and opens the share sheet. */
  shareFile(file: ExportedFile): Promise<void>;
}

export type TransferStore = StoreApi<TransferState>;

export function createTransferStore({ adapters }: Services, _stores: DataStores): TransferStore {
  const { files, sharing } = adapters;
  return createStore<TransferState>(() => ({
    async load() {
      for (const { fileName } of await files.listFiles('exports'))
        await files.deleteFile('exports', fileName);
    },

    async shareFile({ title, epochMs, fileType: { extension, mimeType, uti }, content }) {
      const fileName = createFileName(title, epochMs, extension);
      await files.writeFile('exports', fileName, content);
      await sharing.shareFile({ uri: files.getFileUri('exports', fileName), fileName, mimeType, uti });
    },
  }));
}
