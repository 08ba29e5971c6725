import { MINUTE_MS, SECOND_MS } from '../domain/core/durations';
import { padDigits } from '../domain/core/timeText';
import { getSideNames } from '../domain/match/match';
import { getUncountedSeqs, listEventsWithReplayedPeriods } from '../domain/match/replay';
import type { MatchSession } from '../domain/match/session';
import { formatCsv } from './csv';

const COLUMNS = ['seq', 'wallTime', 'gameClock', 'period', 'type', 'side', 'player', 'value', 'undone'];

/** `mm:ss.t`, truncated. Minutes take more digits from 100 on. */
function formatGameClock(gameClockMs: number): string {
  const readingMs = Math.max(0, gameClockMs);
  const minutes = padDigits(readingMs / MINUTE_MS, 2);
  const seconds = padDigits((readingMs % MINUTE_MS) / SECOND_MS, 2);
  return `${minutes}:${seconds}.${Math.floor((readingMs % SECOND_MS) / 100)}`;
}

/** One row for each event of the log. The content does not depend on the language. */
export function formatEventCsv(session: MatchSession): string {
  const sideNames = getSideNames(session.match);
  const uncountedSeqs = getUncountedSeqs(session);
  const rows = listEventsWithReplayedPeriods(session).map((event) => [
    event.seq,
    new Date(event.wallTime).toISOString(),
    formatGameClock(event.gameClockMs),
    event.periodIndex + 1,
    event.type,
    event.sideIndex === undefined ? undefined : sideNames[event.sideIndex],
    event.playerSnapshot?.name,
    event.value,
    uncountedSeqs.has(event.seq),
  ]);
  return formatCsv([COLUMNS, ...rows]);
}
