import { createStore, type StoreApi } from 'zustand';
import type { MatchesStore } from './matchesStore';
import type { Services } from './services';

export interface CompetitionsState {
  load(): Promise<void>;
}

export type CompetitionsStore = StoreApi<CompetitionsState>;

export function createCompetitionsStore(_services: Services, _matches: MatchesStore): CompetitionsStore {
  return createStore<CompetitionsState>(() => ({ load: async () => {} }));
}
