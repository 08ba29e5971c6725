import { createStore, type StoreApi } from 'zustand';
import { createDefaultSettings, SETTINGS_KEY, settingsSchema, type Settings } from '../storage/settings';
import type { Services } from './services';

interface SettingsState {
  settings: Settings;
  load(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({
  adapters,
  records,
  saveQueue,
  storageStatus,
}: Services): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: createDefaultSettings(adapters.createId()),

    async load() {
      const [settings] = await records.readRecords([SETTINGS_KEY], settingsSchema);
      if (settings) {
        set({ settings });
      } else if (storageStatus.getState().unreadableKeys.includes(SETTINGS_KEY)) {
        // The unreadable record may hold an opt-out.
        set({ settings: { ...get().settings, usageStatsOn: false } });
      } else {
        get().updateSettings({});
      }
    },

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      saveQueue.scheduleSave(SETTINGS_KEY, () => records.writeRecord(SETTINGS_KEY, settings));
    },
  }));
}
