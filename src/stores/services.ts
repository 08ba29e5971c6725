import { createStore, type StoreApi } from 'zustand';
import type { Adapters } from '../adapters/adapters';
import { createRecordStorage, type RecordStorage } from '../storage/records';
import { createSaveQueue, type SaveQueue } from '../storage/saveQueue';

interface StorageStatus {
  /** True from a failed write until nothing is unsaved. */
  hasSaveFailed: boolean;
  /** The keys of stored records that failed validation. */
  unreadableKeys: readonly string[];
}

/** What every store builds on. */
export interface Services {
  adapters: Adapters;
  records: RecordStorage;
  saveQueue: SaveQueue;
  storageStatus: StoreApi<StorageStatus>;
}

export function createServices(adapters: Adapters): Services {
  const storageStatus = createStore<StorageStatus>(() => ({ hasSaveFailed: false, unreadableKeys: [] }));
  const records = createRecordStorage(adapters.storage, (key) => {
    const { unreadableKeys } = storageStatus.getState();
    if (!unreadableKeys.includes(key)) storageStatus.setState({ unreadableKeys: [...unreadableKeys, key] });
  });
  const saveQueue = createSaveQueue((isSaved) => storageStatus.setState({ hasSaveFailed: !isSaved }));
  return { adapters, records, saveQueue, storageStatus };
}
