import type { MatchSide } from '../../src/domain/match/match';
import { createEndAction } from '../../src/domain/match/outcome';
import { creditPlayer } from '../../src/domain/match/playerCredit';
import { createTeamSide } from '../../src/domain/teams/sideDraft';
import type { Player, Team } from '../../src/domain/teams/team';
import { MatchDriver, START_EPOCH_MS } from './MatchDriver';

export function createTeam(id: string, name: string, overrides: Partial<Team> = {}): Team {
  return {
    id,
    name,
    colorPrimary: '#DC2626',
    colorSecondary: '#FFFFFF',
    createdAt: START_EPOCH_MS,
    updatedAt: START_EPOCH_MS,
    ...overrides,
  };
}

export const LIONS = createTeam('lions', 'Lions');
export const HAWKS = createTeam('hawks', 'Hawks', { colorPrimary: '#0F766E' });
export const DANA: Player = { id: 'dana', teamId: LIONS.id, name: 'Dana Levi', number: 7 };
export const OMAR: Player = { id: 'omar', teamId: LIONS.id, name: 'Omar Haddad', number: 12 };

/** The `records` of a `StorageSeed`. */
export function createTeamRecords(teams: Team[], players: Player[] = []) {
  return Object.fromEntries([
    ...teams.map((team) => [`team:${team.id}`, team]),
    ...players.map((player) => [`player:${player.id}`, player]),
  ]);
}

export function createTeamSides(...teams: Team[]): MatchSide[] {
  return teams.map((team, sideIndex) => ({ ...createTeamSide(team), sideIndex }));
}

/** A basketball match of `teams` with player credit on. */
export function createCreditedMatch(teams = [LIONS, HAWKS], startEpochMs = START_EPOCH_MS) {
  return new MatchDriver(
    'basketball',
    { sides: createTeamSides(...teams), playerCreditOn: true },
    startEpochMs,
  );
}

/** Logs `action` for side 0 and credits it to `player`. */
export function recordCredited(driver: MatchDriver, { id, name, number }: Player, action) {
  driver.recordActions({ sideIndex: 0, ...action });
  const player = { playerId: id, playerSnapshot: { name, number } };
  driver.session = creditPlayer(driver.session, driver.session.events.length, player);
  return driver;
}

export function endMatch(driver: MatchDriver) {
  return driver.recordActions(createEndAction()).session;
}
