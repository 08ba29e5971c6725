import type { SportId } from '../../domain/core/boardIds';
import { HomeScreen } from './HomeScreen';
import { NewMatchScreen } from './NewMatchScreen';
import { MatchSetupScreen } from './MatchSetupScreen';

export type SetupParams = {
  Home: undefined;
  NewMatch: undefined;
  /** `fromMatchId` prefills the rules, sides and theme of an earlier match. */
  MatchSetup: { sportId: SportId; fromMatchId?: string };
};

export const SETUP_SCREENS = {
  Home: HomeScreen,
  NewMatch: NewMatchScreen,
  MatchSetup: MatchSetupScreen,
};
