import { createStore, type StoreApi } from 'zustand';

import type { Services } from './services';

export interface PresetsState {
  load(): Promise<void>;
}

export type PresetsStore = StoreApi<PresetsState>;

export function createPresetsStore(_services: Services): PresetsStore {
  return createStore<PresetsState>(() => ({ load: async () => {} }));
}
