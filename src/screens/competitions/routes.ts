import type { CompetitionBoardId } from '../../domain/core/boardIds';
import { CompetitionEditScreen } from './CompetitionEditScreen';
import { CompetitionScreen } from './CompetitionScreen';
import { CompetitionSetupScreen } from './CompetitionSetupScreen';
import { CompetitionShareScreen } from './CompetitionShareScreen';
import { CompetitionsScreen } from './CompetitionsScreen';

export type CompetitionParams = {
  Competitions: undefined;
  CompetitionSetup: { boardId: CompetitionBoardId };
  Competition: { competitionId: string };
  CompetitionEdit: { competitionId: string };
  CompetitionShare: { competitionId: string };
};

export const COMPETITION_SCREENS = {
  Competitions: CompetitionsScreen,
  CompetitionSetup: CompetitionSetupScreen,
  Competition: CompetitionScreen,
  CompetitionEdit: CompetitionEditScreen,
  CompetitionShare: CompetitionShareScreen,
};
