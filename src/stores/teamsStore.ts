import { createStore, type StoreApi } from 'zustand';
import type { CompetitionsStore } from './competitionsStore';
import type { MatchesStore } from './matchesStore';
import type { Services } from './services';

export interface TeamsState {
  load(): Promise<void>;
}

export type TeamsStore = StoreApi<TeamsState>;

export function createTeamsStore(
  _services: Services,
  _stores: { matches: MatchesStore; competitions: CompetitionsStore },
): TeamsStore {
  return createStore<TeamsState>(() => ({ load: async () => {} }));
}
