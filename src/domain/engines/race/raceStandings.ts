import { createRange } from '../../core/arrays';
import { rankItems } from '../../core/ranking';
import type { MatchResult, PeriodResult } from '../engine';
import type { RaceRules } from './raceRules';
import {
  createRaceLabel,
  getLapCount,
  getSplitMs,
  isRaceOver,
  type Entrant,
  type EntrantStatus,
  type RaceState,
} from './raceState';
import { formatRaceTime } from './raceTime';

export interface Standing {
  sideIndex: number;
  entrant: Entrant;
  /** Null for an entrant that has no time yet, or has withdrawn. */
  rank: number | null;
  /** Null for the leader, and where the two have not been timed at the same point. */
  gap: { timeMs: number } | { lapCount: number } | null;
}

const STATUS_ORDER: Record<EntrantStatus, number> = {
  finished: 0,
  racing: 0,
  didNotFinish: 1,
  disqualified: 2,
  didNotStart: 3,
};

/** The abbreviations of international result lists, which are the same in every language. */
const STATUS_CODES: Partial<Record<EntrantStatus, string>> = {
  didNotFinish: 'DNF',
  disqualified: 'DQ',
  didNotStart: 'DNS',
};

const NO_TIME_TEXT = '–';

function compareEntrants(first: Entrant, second: Entrant): number {
  return (
    STATUS_ORDER[first.status] - STATUS_ORDER[second.status] ||
    getLapCount(second) - getLapCount(first) ||
    getSplitMs(first) - getSplitMs(second)
  );
}

function getGap(entrant: Entrant, leader: Entrant): Standing['gap'] {
  const lapCount = getLapCount(leader) - getLapCount(entrant);
  if (lapCount === 0) return { timeMs: getSplitMs(entrant) - getSplitMs(leader) };
  return entrant.status === 'finished' ? { lapCount } : null;
}

/** Most laps first, then the earlier time, then the withdrawn entrants. Equal official times share a rank. */
export function getStandings(state: RaceState): Standing[] {
  const rankedItems = rankItems(
    state.entrants.map((entrant, sideIndex) => ({ entrant, sideIndex })),
    (first, second) => compareEntrants(first.entrant, second.entrant),
  );
  const leader = rankedItems[0]?.item.entrant;
  return rankedItems.map(({ item, rank }) => {
    const isRanked = STATUS_CODES[item.entrant.status] === undefined && getLapCount(item.entrant) > 0;
    const gap = isRanked && leader && rank > 1 ? getGap(item.entrant, leader) : null;
    return { ...item, rank: isRanked ? rank : null, gap };
  });
}

/** The entrant's last time, or the code of its withdrawal. */
export function formatEntrantTime(entrant: Entrant, rules: RaceRules): string {
  const timeText =
    getLapCount(entrant) > 0 ? formatRaceTime(getSplitMs(entrant), rules.precision) : NO_TIME_TEXT;
  return STATUS_CODES[entrant.status] ?? timeText;
}

function getLapColumns({ entrants }: RaceState, rules: RaceRules): PeriodResult[] {
  const columnCount = Math.max(...entrants.map((entrant) => entrant.reportedLaps.length));
  if (columnCount < 2) return [];
  return createRange(columnCount).map((lapIndex) => {
    const lapTimesMs = entrants.map((entrant) => entrant.reportedLaps[lapIndex]?.lapTimeMs ?? null);
    return {
      label: createRaceLabel('lapNumber', { lapNumber: lapIndex + 1 }),
      scores: lapTimesMs,
      scoreTexts: lapTimesMs.map((timeMs) =>
        timeMs === null ? NO_TIME_TEXT : formatRaceTime(timeMs, rules.precision),
      ),
    };
  });
}

export function getRaceResult(state: RaceState, rules: RaceRules): MatchResult {
  const standings = getStandings(state);
  const [first, second] = standings;
  const ranks = new Map(standings.map(({ sideIndex, rank }) => [sideIndex, rank]));
  const rankColumn = {
    label: createRaceLabel('board.rank'),
    scores: state.entrants.map((_, sideIndex) => ranks.get(sideIndex) ?? null),
  };
  return {
    scores: state.entrants.map(getLapCount),
    scoreTexts: state.entrants.map((entrant) => formatEntrantTime(entrant, rules)),
    periods: [rankColumn, ...getLapColumns(state, rules)],
    finishingOrder: standings.map(({ sideIndex }) => sideIndex),
    isDecided: isRaceOver(state),
    leaderSideIndex: first?.rank === 1 && second?.rank !== 1 ? first.sideIndex : null,
  };
}
