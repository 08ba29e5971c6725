import type { RecordPlayer } from '../recordedMatch';
import { playAmericanFootballRecord } from './americanFootball';
import { playBadmintonRecord } from './badminton';
import { playBaseballRecord } from './baseball';
import { playBasketballRecord } from './basketball';
import { playChessRecord } from './chess';
import { playCricketRecord } from './cricket';
import { playDartsRecord } from './darts';
import { playKnockoutRecord } from './knockout';
import { playLeagueRecord } from './league';
import { playTableTennisRecord } from './tableTennis';
import { playTennisRecord } from './tennis';
import { playVolleyballRecord } from './volleyball';

export const RECORD_PLAYERS: Record<string, RecordPlayer> = {
  americanFootball: playAmericanFootballRecord,
  badminton: playBadmintonRecord,
  baseball: playBaseballRecord,
  basketball: playBasketballRecord,
  chess: playChessRecord,
  cricket: playCricketRecord,
  darts: playDartsRecord,
  knockout: playKnockoutRecord,
  league: playLeagueRecord,
  tableTennis: playTableTennisRecord,
  tennis: playTennisRecord,
  volleyball: playVolleyballRecord,
};
