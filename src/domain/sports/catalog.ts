import type { SportId } from '../core/boardIds';
import { TIMED_PERIODS_SPORTS } from './timedPeriodsSports';
import { RALLY_SETS_SPORTS } from './rallySetsSports';
import { TENNIS_SPORTS } from './tennisSports';
import { DARTS_SPORTS } from './dartsSports';
import { FRAMES_SPORTS } from './framesSports';
import { CRICKET_SPORTS } from './cricketSports';
import { BASEBALL_SPORTS } from './baseballSports';
import { JUDO_SPORTS } from './judoSports';
import { CHESS_CLOCK_SPORTS } from './chessClockSports';
import { RACE_SPORTS } from './raceSports';
import { INTERVAL_TIMER_SPORTS } from './intervalTimerSports';
import type { BoardDef, SportDef } from './sportDef';

export const SPORTS: readonly SportDef[] = [
  ...TIMED_PERIODS_SPORTS,
  ...RALLY_SETS_SPORTS,
  ...TENNIS_SPORTS,
  ...DARTS_SPORTS,
  ...FRAMES_SPORTS,
  ...CRICKET_SPORTS,
  ...BASEBALL_SPORTS,
  ...JUDO_SPORTS,
  ...CHESS_CLOCK_SPORTS,
  ...RACE_SPORTS,
  ...INTERVAL_TIMER_SPORTS,
];

export const COMPETITION_BOARDS: readonly BoardDef[] = [
  { id: 'league', nameKey: 'competitions.board.league', category: 'competition', icon: 'table-large' },
  { id: 'knockout', nameKey: 'competitions.board.knockout', category: 'competition', icon: 'tournament' },
  { id: 'leaderboard', nameKey: 'competitions.board.leaderboard', category: 'competition', icon: 'podium' },
  {
    id: 'scoreSheet',
    nameKey: 'competitions.board.scoreSheet',
    category: 'competition',
    icon: 'clipboard-text-outline',
  },
];

export const BOARDS: readonly BoardDef[] = [...SPORTS, ...COMPETITION_BOARDS];

const sportsById = new Map(SPORTS.map((sport) => [sport.id, sport]));

export function getSport(sportId: SportId): SportDef {
  const sport = sportsById.get(sportId);
  if (sport === undefined) throw new Error(`no SportDef has the id "${sportId}"`);
  return sport;
}
