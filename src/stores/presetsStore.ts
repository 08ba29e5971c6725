import { createStore, type StoreApi } from 'zustand';
import { rulePresetSchema, type RulePreset } from '../domain/sports/rulePreset';
import { createCollection } from '../storage/collection';
import type { Services } from './services';

interface PresetsState {
  /** Oldest first. */
  presets: readonly RulePreset[];
  load(): Promise<void>;
  /** Returns the id of the new preset. */
  createPreset(fields: Pick<RulePreset, 'sportId' | 'name' | 'rules'>): string;
  /** Adds `preset`, or replaces the one with its id. */
  savePreset(preset: RulePreset): void;
  deletePreset(presetId: string): void;
}

export type PresetsStore = StoreApi<PresetsState>;

function sortByAge(presets: RulePreset[]): RulePreset[] {
  return presets.sort((first, second) => first.createdAt - second.createdAt);
}

export function createPresetsStore(services: Services): PresetsStore {
  const collection = createCollection(services, 'preset', rulePresetSchema);
  const { createId, time } = services.adapters;

  return createStore<PresetsState>((set, get) => ({
    presets: [],

    load: async () => set({ presets: sortByAge(await collection.loadAll()) }),

    createPreset(fields) {
      const id = createId();
      get().savePreset({ ...fields, id, createdAt: time.getNowMs() });
      return id;
    },

    savePreset(preset) {
      set({ presets: sortByAge([...get().presets.filter(({ id }) => id !== preset.id), preset]) });
      collection.saveItem(preset);
    },

    deletePreset(presetId) {
      set({ presets: get().presets.filter(({ id }) => id !== presetId) });
      collection.removeItem(presetId);
    },
  }));
}
