import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
};

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
};
