import { PlayerStatsScreen } from './PlayerStatsScreen';
import { TeamEditorScreen } from './TeamEditorScreen';
import { TeamsScreen } from './TeamsScreen';

export type TeamsParams = {
  Teams: undefined;
  /** Without `teamId` it creates a team. */
  TeamEditor: { teamId?: string };
  PlayerStats: undefined;
};

export const TEAMS_SCREENS = {
  Teams: TeamsScreen,
  TeamEditor: TeamEditorScreen,
  PlayerStats: PlayerStatsScreen,
};
