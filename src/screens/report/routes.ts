import { MatchReportScreen } from './MatchReportScreen';
import { ShareScreen } from './ShareScreen';

export type ReportParams = {
  MatchReport: { matchId: string };
  Share: { matchId: string };
};

export const REPORT_SCREENS = {
  MatchReport: MatchReportScreen,
  Share: ShareScreen,
};
