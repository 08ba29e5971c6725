import { getItem } from '../core/arrays';
import type { Label } from '../core/label';
import { formatCellValue } from './cellValues';
import type { CompetitionState } from './competitionState';
import { getGroupLabel } from './fixture';
import { getValueKind, type GridState } from './grid';
import type { Outcome, StandingsRow } from './standings';
import type { TournamentState } from './tournament';

interface ResultColumn {
  /** The short heading. */
  heading: Label;
  /** The full name, for screen readers and CSV. */
  name: Label;
  /** The `main` column decides the rank. Where width is short, `detail` and early `round` columns are left out. */
  role: 'main' | 'summary' | 'detail' | 'round';
  isSigned?: boolean;
}

export interface ResultRow {
  participantIndex: number;
  rank: number | null;
  /** One for each column: a number, a formatted time, or null for no value. */
  values: (number | string | null)[];
  /** A leader, or a participant in a qualifying position. */
  isHighlighted: boolean;
  form?: Outcome[];
  adjustment?: number;
}

/** A ranked table in one shape for the phone, the boards and the exports. The main column is the last. */
export interface ResultTable {
  title: Label | null;
  columns: ResultColumn[];
  rows: ResultRow[];
}

function createColumn(id: string, role: ResultColumn['role'], params?: Label['params']): ResultColumn {
  const heading = { key: `competitions.heading.${id}`, params };
  return { heading, name: { key: `competitions.column.${id}`, params }, role };
}

const LEAGUE_COLUMNS: ResultColumn[] = [
  createColumn('played', 'summary'),
  createColumn('won', 'summary'),
  createColumn('drawn', 'summary'),
  createColumn('lost', 'summary'),
  createColumn('scored', 'detail'),
  createColumn('conceded', 'detail'),
  { ...createColumn('difference', 'summary'), isSigned: true },
  createColumn('points', 'main'),
];

function createLeagueTables({ tables, bracket, qualifiedIndexes }: TournamentState): ResultTable[] {
  return tables.map((rows, groupIndex) => {
    const hasResults = rows.some((row) => row.played > 0);
    const isHighlighted = (row: StandingsRow): boolean =>
      hasResults && (bracket ? qualifiedIndexes.has(row.participantIndex) : row.rank === 1);
    return {
      title: tables.length > 1 ? getGroupLabel(groupIndex) : null,
      columns: LEAGUE_COLUMNS,
      rows: rows.map((row) => {
        const { participantIndex, played, won, drawn, lost, scored, conceded, points, form, adjustment } =
          row;
        return {
          participantIndex,
          rank: hasResults ? row.rank : null,
          values: [played, won, drawn, lost, scored, conceded, scored - conceded, points],
          isHighlighted: isHighlighted(row),
          form,
          adjustment,
        };
      }),
    };
  });
}

function createGridTable({ competition, rows, values, roundCount }: GridState): ResultTable {
  const isTime = getValueKind(competition) === 'time';
  const convertValue = (value: number | null): number | string | null =>
    isTime && value !== null ? formatCellValue(value, 'time') : value;
  const roundColumnId = competition.kind === 'sheet' ? 'round' : 'attempt';
  const mainColumnId = competition.kind === 'sheet' ? 'total' : competition.rules.aggregate;
  return {
    title: null,
    columns: [
      ...Array.from({ length: roundCount }, (_, index) =>
        createColumn(roundColumnId, 'round', { number: index + 1 }),
      ),
      createColumn(mainColumnId, 'main'),
    ],
    rows: rows.map(({ participantIndex, rank, result }) => ({
      participantIndex,
      rank,
      values: [...getItem(values, participantIndex), result].map(convertValue),
      isHighlighted: rank === 1,
    })),
  };
}

/** One table for each group of a league, one for a leaderboard or score sheet, and none for a knockout. */
export function createResultTables(state: CompetitionState): ResultTable[] {
  return state.type === 'grid' ? [createGridTable(state)] : createLeagueTables(state);
}

/** `value` as people read it, with a typographic minus sign. */
export function formatTableValue(value: number | string | null, isSigned = false): string {
  if (typeof value !== 'number') return value ?? '–';
  if (value < 0) return `−${-value}`;
  return isSigned && value > 0 ? `+${value}` : String(value);
}
