import type { SportId } from '../../domain/core/boardIds';
import type { Rules } from '../../domain/engines/ruleFields';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { MatchSetupScreen } from './MatchSetupScreen';
import { NewMatchScreen } from './NewMatchScreen';
import { RulesEditorScreen } from './RulesEditorScreen';

export type SetupParams = {
  Home: undefined;
  History: undefined;
  NewMatch: undefined;
  /** `fromMatchId` prefills the rules, sides and theme of an earlier match. */
  MatchSetup: { sportId: SportId; fromMatchId?: string };
  /** Opened by `RulesSection`, which receives the result through the route with `callerRouteKey`. */
  RulesEditor: {
    sportId: SportId;
    rules: Rules;
    presetId?: string;
    callerRouteKey: string;
    isForOneMatch: boolean;
  };
};

export const SETUP_SCREENS = {
  Home: HomeScreen,
  History: HistoryScreen,
  NewMatch: NewMatchScreen,
  MatchSetup: MatchSetupScreen,
  RulesEditor: RulesEditorScreen,
};
