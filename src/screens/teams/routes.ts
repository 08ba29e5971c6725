import type { TeamSnapshot } from '../../domain/match/match';
import { PlayerStatsScreen } from './PlayerStatsScreen';
import { TeamEditorScreen } from './TeamEditorScreen';
import { TeamsScreen } from './TeamsScreen';

export type TeamsParams = {
  Teams: undefined;
  /** Unless `teamId` names a saved team it creates one, with that id and the fields of `newTeam` where given. */
  TeamEditor: { teamId?: string; newTeam?: TeamSnapshot };
  PlayerStats: undefined;
};

export const TEAMS_SCREENS = {
  Teams: TeamsScreen,
  TeamEditor: TeamEditorScreen,
  PlayerStats: PlayerStatsScreen,
};
