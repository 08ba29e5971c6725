import { createCompetitionsStore, type CompetitionsStore } from './competitionsStore';
import { createMatchesStore, type MatchesStore } from './matchesStore';
import { createPresetsStore, type PresetsStore } from './presetsStore';
import type { Services } from './services';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTeamsStore, type TeamsStore } from './teamsStore';

/** The stores of everything that a backup holds. */
export interface DataStores {
  settings: SettingsStore;
  matches: MatchesStore;
  presets: PresetsStore;
  competitions: CompetitionsStore;
  teams: TeamsStore;
}

export function createDataStores(services: Services): DataStores {
  const matches = createMatchesStore(services, () => teams.getState().players);
  const competitions = createCompetitionsStore(services);
  const teams = createTeamsStore(services, { matches, competitions });
  return {
    settings: createSettingsStore(services),
    matches,
    presets: createPresetsStore(services),
    competitions,
    teams,
  };
}
