import { TeamsScreen } from './TeamsScreen';

export type TeamsParams = {
  Teams: undefined;
};

export const TEAMS_SCREENS = {
  Teams: TeamsScreen,
};
