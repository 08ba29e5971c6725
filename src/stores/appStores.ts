import type { Adapters } from '../adapters/adapters';
import { createClockMonitorStore, type ClockMonitorStore } from './clockMonitorStore';
import { createDataStores, type DataStores } from './dataStores';
import { createDisplayStore, type DisplayStore } from './displayStore';
import { createServices, type Services } from './services';
import { createToastStore, type ToastStore } from './toastStore';
import { createTransferStore, type TransferStore } from './transferStore';
import { createUnreadableDataStore, type UnreadableDataStore } from './unreadableDataStore';
import { createUsageStatsStore, type UsageStatsStore } from './usageStatsStore';

export interface AppStores extends DataStores, Pick<Services, 'storageStatus' | 'saveQueue'> {
  toast: ToastStore;
  display: DisplayStore;
  clockMonitor: ClockMonitorStore;
  usageStats: UsageStatsStore;
  transfer: TransferStore;
  unreadableData: UnreadableDataStore;
}

export function createAppStores(adapters: Adapters): AppStores {
  const services = createServices(adapters);
  const dataStores = createDataStores(services);
  const { matches, settings } = dataStores;
  const display = createDisplayStore();
  return {
    ...dataStores,
    storageStatus: services.storageStatus,
    saveQueue: services.saveQueue,
    toast: createToastStore(),
    display,
    clockMonitor: createClockMonitorStore(services, matches, settings, display),
    usageStats: createUsageStatsStore(services, { ...dataStores, display }),
    transfer: createTransferStore(services, dataStores),
    unreadableData: createUnreadableDataStore(services, dataStores),
  };
}

/** Reads what the screens need, then starts the work that no screen waits for. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  const { settings, matches, presets, competitions, teams, unreadableData } = stores;
  await Promise.all(
    [settings, matches, presets, competitions, teams, unreadableData].map((store) => store.getState().load()),
  );
  void Promise.allSettled([stores.usageStats.getState().load(), stores.transfer.getState().load()]);
}
