import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CompetitionParams } from './competitions/routes';
import type { ReportParams } from './report/routes';
import type { SettingsParams } from './settings/routes';
import type { SetupParams } from './setup/routes';
import type { TeamsParams } from './teams/routes';

type MatchParams = {
  Control: { matchId: string };
  Log: { matchId: string };
};

/** Every route of the one native stack, with its parameters. */
export type RootStackParams = SetupParams &
  MatchParams &
  ReportParams &
  TeamsParams &
  CompetitionParams &
  SettingsParams;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RootStackParams>;
