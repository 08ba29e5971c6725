import { createRange, getItem } from '../core/arrays';
import { rankItems } from '../core/ranking';
import type { GridCompetition } from './competition';
import { MAX_ROUND_COUNT } from './competitionRules';
import type { Cell } from './entry';
import { getLiveEntries } from './entryLog';

/** Values have at most three decimal places. */
const VALUE_PRECISION = 1000;

interface GridRow {
  participantIndex: number;
  /** Null for a participant without a value. */
  rank: number | null;
  /** The total or the best attempt; null for a participant without a value. */
  result: number | null;
  valueCount: number;
}

/** Everything that a leaderboard or score sheet shows, computed from its entries. */
export interface GridState {
  type: 'grid';
  competition: GridCompetition;
  /** The number of rounds up to the last one that has a value. */
  roundCount: number;
  /** By participant index, then round index. Null is an empty cell. */
  values: (number | null)[][];
  /** In the shape of `values`: each participant's total after each round. */
  runningTotals: number[][];
  /** Best first; participants without a value come last. */
  rows: GridRow[];
  /** Empty until the competition is finished. */
  winnerIndexes: number[];
  isFinished: boolean;
}

function collectValues(competition: GridCompetition): { values: (number | null)[][]; isClosed: boolean } {
  const valuesByRound = competition.participants.map(() => new Map<number, number>());
  let isClosed = false;
  for (const entry of getLiveEntries(competition)) {
    isClosed = entry.type === 'finish';
    if (entry.type !== 'cells') continue;
    for (const { participantIndex, roundIndex, value } of entry.cells) {
      if (value === null) valuesByRound[participantIndex]?.delete(roundIndex);
      else valuesByRound[participantIndex]?.set(roundIndex, value);
    }
  }
  const roundCount = Math.max(0, ...valuesByRound.map((rounds) => Math.max(-1, ...rounds.keys()) + 1));
  const roundIndexes = createRange(roundCount);
  const values = valuesByRound.map((rounds) =>
    roundIndexes.map((roundIndex) => rounds.get(roundIndex) ?? null),
  );
  return { values, isClosed };
}

/** Sums in thousandths, so that 0.1 + 0.2 ties with 0.3. */
function getRunningTotals(values: readonly (number | null)[]): number[] {
  let scaledTotal = 0;
  return values.map((value) => {
    scaledTotal += Math.round((value ?? 0) * VALUE_PRECISION);
    return scaledTotal / VALUE_PRECISION;
  });
}

function rankParticipants(
  competition: GridCompetition,
  values: GridState['values'],
  runningTotals: GridState['runningTotals'],
): GridRow[] {
  const isHighestFirst = competition.rules.order === 'highest';
  const isBestAttempt = competition.kind === 'leaderboard' && competition.rules.aggregate === 'best';
  const scoredRows: Omit<GridRow & { result: number }, 'rank'>[] = [];
  const emptyRows: GridRow[] = [];
  values.forEach((cells, participantIndex) => {
    const attempts = cells.filter((value) => value !== null);
    if (attempts.length === 0) {
      emptyRows.push({ participantIndex, rank: null, result: null, valueCount: 0 });
      return;
    }
    const best = isHighestFirst ? Math.max(...attempts) : Math.min(...attempts);
    const total = getItem(getItem(runningTotals, participantIndex), cells.length - 1);
    scoredRows.push({ participantIndex, result: isBestAttempt ? best : total, valueCount: attempts.length });
  });
  const rankedRows = rankItems(scoredRows, (first, second) =>
    isHighestFirst ? second.result - first.result : first.result - second.result,
  );
  return [...rankedRows.map(({ item, rank }) => ({ ...item, rank })), ...emptyRows];
}

function hasReachedLimit(competition: GridCompetition, rows: readonly GridRow[]): boolean {
  if (competition.kind !== 'sheet') return false;
  const { totalLimit, roundLimit } = competition.rules;
  return (
    (totalLimit > 0 && rows.some((row) => row.result !== null && row.result >= totalLimit)) ||
    (roundLimit > 0 && rows.every((row) => row.valueCount >= roundLimit))
  );
}

export function resolveGrid(competition: GridCompetition): GridState {
  const { values, isClosed } = collectValues(competition);
  const runningTotals = values.map(getRunningTotals);
  const rows = rankParticipants(competition, values, runningTotals);
  const isFinished = isClosed || hasReachedLimit(competition, rows);
  return {
    type: 'grid',
    competition,
    roundCount: values[0]?.length ?? 0,
    values,
    runningTotals,
    rows,
    winnerIndexes: isFinished ? rows.filter((row) => row.rank === 1).map((row) => row.participantIndex) : [],
    isFinished,
  };
}

export function getValueKind(competition: GridCompetition): 'points' | 'time' {
  return competition.kind === 'leaderboard' ? competition.rules.valueKind : 'points';
}

/** The round to enter next: a new one or, at the round limit, the first with an empty cell. Null when none is left. */
export function getNextRoundIndex({ competition, roundCount, values }: GridState): number | null {
  const roundLimit = (competition.kind === 'sheet' && competition.rules.roundLimit) || MAX_ROUND_COUNT;
  if (roundCount < roundLimit) return roundCount;
  return (
    createRange(roundCount).find((roundIndex) => values.some((cells) => cells[roundIndex] === null)) ?? null
  );
}

/** Every participant's cell in one round. */
export function listRoundCells({ values }: GridState, roundIndex: number): Cell[] {
  return values.map((cells, participantIndex) => ({
    participantIndex,
    roundIndex,
    value: cells[roundIndex] ?? null,
  }));
}

/** An empty cell for the participant's next attempt, then the earlier attempts, newest first. */
export function listAttemptCells({ values }: GridState, participantIndex: number): Cell[] {
  const cells = getItem(values, participantIndex);
  const attemptCount = cells.findLastIndex((value) => value !== null) + 1;
  return createRange(Math.min(attemptCount + 1, MAX_ROUND_COUNT))
    .reverse()
    .map((roundIndex) => ({ participantIndex, roundIndex, value: cells[roundIndex] ?? null }));
}
