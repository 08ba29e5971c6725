import { createStore, type StoreApi } from 'zustand';
import type { Competition } from '../domain/competitions/competition';
import type { MatchHeader, TeamSnapshot } from '../domain/match/match';
import { playerSchema, teamSchema, type Player, type Team } from '../domain/teams/team';
import { createCollection } from '../storage/collection';
import type { CompetitionsStore } from './competitionsStore';
import type { MatchesStore } from './matchesStore';
import type { Services } from './services';

interface TeamsState {
  /** By name. */
  teams: readonly Team[];
  /** Team members and individual players, in no particular order. */
  players: readonly Player[];

  load(): Promise<void>;
  /** Adds `team`, or replaces the one with its id. */
  saveTeam(team: Team): void;
  /** Deletes the team and its roster. Matches keep their snapshots. */
  deleteTeam(teamId: string): void;
  /** Adds each of `players`, or replaces the one with its id. */
  savePlayers(players: readonly Player[]): void;
  deletePlayers(playerIds: readonly string[]): void;
  /** Makes `roster` the team's players, and writes only those that changed. */
  replaceRoster(teamId: string, roster: readonly Player[]): void;
  /** Writes a new crest file, and returns its name. A crest file never changes. */
  addCrest(pngBytes: Uint8Array): Promise<string>;
  /** Deletes those of `fileNames` that no team, match or competition refers to. Never rejects. */
  releaseCrests(fileNames: readonly string[]): Promise<void>;
  /** Releases every crest file, for those that a force-quit or a failed save left behind. Never rejects. */
  sweepCrests(): Promise<void>;
}

export type TeamsStore = StoreApi<TeamsState>;

function sortByName(teams: Team[]): Team[] {
  return teams.sort((first, second) => first.name.localeCompare(second.name));
}

function getCrestFileNames(teams: readonly TeamSnapshot[]): string[] {
  return teams.flatMap((team) => team.crestFileName ?? []);
}

function getMatchTeams(matches: readonly MatchHeader[]): TeamSnapshot[] {
  return matches.flatMap((match) => match.sides.map((side) => side.teamSnapshot));
}

function getCompetitionTeams(competitions: readonly Competition[]): TeamSnapshot[] {
  return competitions.flatMap(({ participants }) => participants.map(({ teamSnapshot }) => teamSnapshot));
}

export function createTeamsStore(
  services: Services,
  { matches, competitions }: { matches: MatchesStore; competitions: CompetitionsStore },
): TeamsStore {
  const { adapters, saveQueue, storageStatus } = services;
  const teamCollection = createCollection(services, 'team', teamSchema);
  const playerCollection = createCollection(services, 'player', playerSchema);

  function listReferencedCrests(): string[] {
    return getCrestFileNames([
      ...store.getState().teams,
      ...getMatchTeams(matches.getState().summaries),
      ...getCompetitionTeams(competitions.getState().competitions),
    ]);
  }

  async function deleteUnreferencedCrests(fileNames: readonly string[]): Promise<void> {
    await matches.getState().loadAllSummaries();
    // A stored record can still refer to a file while a change is unsaved, or when the record is unreadable.
    const isSaved = await saveQueue.flush();
    if (!isSaved || storageStatus.getState().unreadableKeys.length > 0) return;
    for (const fileName of fileNames) {
      if (!listReferencedCrests().includes(fileName)) await adapters.files.deleteFile('crests', fileName);
    }
  }

  const store = createStore<TeamsState>((set, get) => ({
    teams: [],
    players: [],

    async load() {
      const [teams, players] = await Promise.all([teamCollection.loadAll(), playerCollection.loadAll()]);
      set({ teams: sortByName(teams), players });
    },

    saveTeam(team) {
      const replacedTeams = get().teams.filter(({ id }) => id === team.id);
      set({ teams: sortByName([...get().teams.filter(({ id }) => id !== team.id), team]) });
      teamCollection.saveItem(team);
      void get().releaseCrests(getCrestFileNames(replacedTeams));
    },

    deleteTeam(teamId) {
      const deletedTeams = get().teams.filter(({ id }) => id === teamId);
      get().replaceRoster(teamId, []);
      set({ teams: get().teams.filter(({ id }) => id !== teamId) });
      teamCollection.removeItem(teamId);
      void get().releaseCrests(getCrestFileNames(deletedTeams));
    },

    savePlayers(players) {
      const savedIds = new Set(players.map(({ id }) => id));
      set({ players: [...get().players.filter(({ id }) => !savedIds.has(id)), ...players] });
      players.forEach(playerCollection.saveItem);
    },

    deletePlayers(playerIds) {
      const deletedIds = new Set(playerIds);
      set({ players: get().players.filter(({ id }) => !deletedIds.has(id)) });
      playerIds.forEach(playerCollection.removeItem);
    },

    replaceRoster(teamId, roster) {
      const storedRoster = new Set(get().players.filter((player) => player.teamId === teamId));
      const keptIds = new Set(roster.map(({ id }) => id));
      get().savePlayers(roster.filter((player) => !storedRoster.has(player)));
      get().deletePlayers([...storedRoster].map(({ id }) => id).filter((id) => !keptIds.has(id)));
    },

    async addCrest(pngBytes) {
      const fileName = `${adapters.createId()}.png`;
      await adapters.files.writeFile('crests', fileName, pngBytes);
      return fileName;
    },

    async releaseCrests(fileNames) {
      if (fileNames.length === 0) return;
      const referencedCrests = new Set(listReferencedCrests());
      const candidates = [...new Set(fileNames)].filter((fileName) => !referencedCrests.has(fileName));
      // A file that could not be deleted only takes up space.
      if (candidates.length > 0) await deleteUnreferencedCrests(candidates).catch(() => undefined);
    },

    async sweepCrests() {
      const storedFiles = await adapters.files.listFiles('crests').catch(() => []);
      await get().releaseCrests(storedFiles.map(({ fileName }) => fileName));
    },
  }));

  matches.subscribe(({ summaries }, previous) => {
    if (summaries.length >= previous.summaries.length) return;
    void store.getState().releaseCrests(getCrestFileNames(getMatchTeams(previous.summaries)));
  });
  competitions.subscribe((state, previous) => {
    if (state.competitions.length >= previous.competitions.length) return;
    void store.getState().releaseCrests(getCrestFileNames(getCompetitionTeams(previous.competitions)));
  });
  return store;
}
