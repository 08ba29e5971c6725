import { createStore, type StoreApi } from 'zustand';
import type { DataStores } from './dataStores';
import type { Services } from './services';

export interface TransferState {
  load(): Promise<void>;
}

export type TransferStore = StoreApi<TransferState>;

export function createTransferStore(_services: Services, _stores: DataStores): TransferStore {
  return createStore<TransferState>(() => ({ load: async () => {} }));
}
