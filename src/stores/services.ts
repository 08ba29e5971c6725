import { createStore, type StoreApi } from 'zustand';
import type { Adapters } from '../adapters/adapters';
import { createRecordStorage, type RecordStorage } from '../storage/records';
import { createSaveQueue, type SaveQueue } from '../storage/saveQueue';

interface StorageStatus {
  /** True from a failed write until nothing is unsaved. */
  hasSaveFailed: boolean;
  /** The keys of stored records that failed validation, until they are rewritten or removed. */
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

  function addUnreadableKey(key: string): void {
    const { unreadableKeys } = storageStatus.getState();
    if (!unreadableKeys.includes(key)) storageStatus.setState({ unreadableKeys: [...unreadableKeys, key] });
  }

  function removeUnreadableKeys(keys: readonly string[]): void {
    const { unreadableKeys } = storageStatus.getState();
    const remainingKeys = unreadableKeys.filter((key) => !keys.includes(key));
    if (remainingKeys.length < unreadableKeys.length)
      storageStatus.setState({ unreadableKeys: remainingKeys });
  }

  const records = createRecordStorage(adapters.storage, addUnreadableKey, removeUnreadableKeys);
  const saveQueue = createSaveQueue((isSaved) => storageStatus.setState({ hasSaveFailed: !isSaved }));
  return { adapters, records, saveQueue, storageStatus };
}
