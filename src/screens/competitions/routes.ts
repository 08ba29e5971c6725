import type { CompetitionBoardId } from '../../domain/core/boardIds';
import { CompetitionsScreen } from './CompetitionsScreen';
import { CompetitionSetupScreen } from './CompetitionSetupScreen';
import { CompetitionScreen } from './CompetitionScreen';

export type CompetitionParams = {
  Competitions: undefined;
  CompetitionSetup: { boardId: CompetitionBoardId };
  Competition: { competitionId: string };
};

export const COMPETITION_SCREENS = {
  Competitions: CompetitionsScreen,
  CompetitionSetup: CompetitionSetupScreen,
  Competition: CompetitionScreen,
};
