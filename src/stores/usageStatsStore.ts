import { createStore, type StoreApi } from 'zustand';
import type { DisplayStore } from './displayStore';
import type { SettingsStore } from './settingsStore';
import type { Services } from './services';

export interface UsageStatsState {
  load(): Promise<void>;
}

export type UsageStatsStore = StoreApi<UsageStatsState>;

export function createUsageStatsStore(
  _services: Services,
  _stores: { settings: SettingsStore; display: DisplayStore },
): UsageStatsStore {
  return createStore<UsageStatsState>(() => ({ load: async () => {} }));
}
