import { LicensesScreen } from './LicensesScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  Licenses: undefined;
};

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  Licenses: LicensesScreen,
};
