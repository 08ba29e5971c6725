import { createStore, type StoreApi } from 'zustand';
import type { Competition } from '../domain/competitions/competition';
import type { EntryAction } from '../domain/competitions/entry';
import { appendEntry } from '../domain/competitions/entryLog';
import { createCompetitionRepository } from '../storage/competitionRepository';
import type { Services } from './services';

interface CompetitionsState {
  /** Newest first. */
  competitions: readonly Competition[];
  load(): Promise<void>;
  /** Adds `competition`, or replaces the one with its id. Its `entries` extend the stored ones or are empty. */
  saveCompetition(competition: Competition): void;
  /** Linked matches stay in the history. */
  deleteCompetition(competitionId: string): void;
  recordEntry(competitionId: string, action: EntryAction): void;
}

export type CompetitionsStore = StoreApi<CompetitionsState>;

export function findCompetition(state: CompetitionsState, competitionId?: string): Competition | undefined {
  return state.competitions.find((competition) => competition.id === competitionId);
}

function sortNewestFirst(competitions: Competition[]): Competition[] {
  return competitions.sort((first, second) => second.createdAt - first.createdAt);
}

export function createCompetitionsStore({ records, saveQueue }: Services): CompetitionsStore {
  const repository = createCompetitionRepository(records);

  return createStore<CompetitionsState>((set, get) => {
    const listOthers = (competitionId: string): Competition[] =>
      get().competitions.filter((competition) => competition.id !== competitionId);

    return {
      competitions: [],

      async load() {
        set({ competitions: sortNewestFirst(await repository.readCompetitions()) });
      },

      saveCompetition(competition) {
        set({ competitions: sortNewestFirst([competition, ...listOthers(competition.id)]) });
        saveQueue.scheduleSave(`competition:${competition.id}`, () =>
          repository.writeCompetition(competition),
        );
      },

      deleteCompetition(competitionId) {
        set({ competitions: listOthers(competitionId) });
        saveQueue.scheduleSave(`competition:${competitionId}`, () =>
          repository.deleteCompetition(competitionId),
        );
      },

      recordEntry(competitionId, action) {
        const competition = findCompetition(get(), competitionId);
        if (competition) get().saveCompetition(appendEntry(competition, action));
      },
    };
  });
}
