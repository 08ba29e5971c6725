import Papa from 'papaparse';
import { MAX_NAME_LENGTH, MAX_SHIRT_NUMBER } from '../domain/core/fieldSchemas';
import type { Label } from '../domain/core/label';
import { findHeaderColumns, hasNumberHeading, isTitle, type HeaderColumns } from './nameListHeadings';
import {
  isNumberCell,
  readHeadedRow,
  readNameRow,
  readNumberedRow,
  type RowReading,
  type RowError,
} from './nameListRows';

const MAX_NAME_LIST_ROW_COUNT = 500;
/** Far above 500 rows of a spreadsheet. Check a file's size against it before reading the file. */
export const MAX_NAME_LIST_BYTE_COUNT = 1_000_000;
const MAX_HEADING_ROW_COUNT = 6;
const MIN_TABLE_ROW_COUNT = 3;
const DELIMITERS = ['\t', ';', ',', '|'];

export interface NameEntry {
  name: string;
  number?: number;
}

interface SkippedRow {
  /** 1-based, counting blank rows. */
  rowNumber: number;
  text: string;
  /** True for a title or header row, which is not an error. */
  isHeading: boolean;
  reason: Label;
}

/** Each row that is not blank is in `entries` or in `skippedRows`. Both are empty when `refusal` is set. */
interface NameList {
  entries: NameEntry[];
  skippedRows: SkippedRow[];
  refusal: Label | null;
}

export interface NameListOptions {
  /** Reads "Class 7" as a name, and gives no entry a `number`. */
  digitsBelongToName?: boolean;
  /** A row equal to one of these is skipped as a duplicate. */
  existingEntries?: readonly NameEntry[];
}

interface Row {
  rowNumber: number;
  cells: string[];
}

export const TOO_MANY_ROWS: Label = {
  key: 'teams.nameList.tooManyRows',
  params: { max: MAX_NAME_LIST_ROW_COUNT },
};

/** Removes byte-order, direction and zero-width marks and Markdown fences, and unifies line endings. */
function normalizeText(text: string): string {
  return text
    .replace(/[\uFEFF\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/^```\w*$/gm, '')
    .normalize('NFKC');
}

/** The delimiter that occurs on most lines. Papa's own guess fails on title rows and single columns. */
function findDelimiter(text: string): string {
  const lines = text.replace(/"[^"\n]*"/g, '').split('\n');
  const lineCounts = DELIMITERS.map((delimiter) => lines.filter((line) => line.includes(delimiter)).length);
  return DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))] ?? ',';
}

function splitRows(text: string): Row[] {
  const delimiter = findDelimiter(text);
  const csv = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // In pasted text such as `"Magic" Johnson` the quotes belong to the name; `fastMode` keeps them.
  const { data } =
    csv.errors.length === 0 ? csv : Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode: true });
  const rows = data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()),
    }))
    .filter((row) => row.cells.some((cell) => cell !== ''));
  const [onlyRow] = rows;
  if (!onlyRow || rows.length > 1) return rows;
  const isOneLineList = !onlyRow.cells.some(isNumberCell) && findHeaderColumns(onlyRow.cells) === null;
  return isOneLineList
    ? onlyRow.cells.filter((cell) => cell !== '').map((cell) => ({ ...onlyRow, cells: [cell] }))
    : rows;
}

function getRowText(row: Row): string {
  return row.cells.filter((cell) => cell !== '').join(', ');
}

/** Counts the leading rows that lack a name in the name column of a table whose every row has a number. */
function countTitlesAboveTable(rows: Row[]): number {
  const isTableRow = (row: Row): boolean => row.cells.length > 1 && row.cells.some(isNumberCell);
  const tableIndex = rows.findIndex(isTableRow);
  const tableRows = rows.slice(tableIndex);
  if (tableIndex < 1 || tableIndex > MAX_HEADING_ROW_COUNT) return 0;
  if (tableRows.length < MIN_TABLE_ROW_COUNT || !tableRows.every(isTableRow)) return 0;
  const nameIndex = tableRows[0]?.cells.findIndex((cell) => !isNumberCell(cell)) ?? 0;
  const isTitleRow = ({ cells }: Row): boolean =>
    (cells.length === 1 || !cells[nameIndex]) && !('number' in readNumberedRow(cells));
  return rows.slice(0, tableIndex).every(isTitleRow) ? tableIndex : 0;
}

/** How many leading rows are titles or a header, and the header's columns. */
function findHeading(rows: Row[], hasNumbers: boolean): { rowCount: number; columns: HeaderColumns | null } {
  const leadingRows = rows.slice(0, MAX_HEADING_ROW_COUNT);
  for (const [index, row] of leadingRows.entries()) {
    const columns = findHeaderColumns(row.cells);
    if (columns) return { rowCount: index + 1, columns: row.cells.length > 1 ? columns : null };
  }
  if (hasNumberHeading(rows[0]?.cells ?? [], rows[1]?.cells ?? [])) return { rowCount: 1, columns: null };
  const titleCount = countTitlesAboveTable(rows);
  if (titleCount > 0) return { rowCount: titleCount, columns: null };
  const firstNameIndex = leadingRows.findIndex((row) => !isTitle(getRowText(row), hasNumbers));
  return { rowCount: firstNameIndex === -1 ? leadingRows.length : firstNameIndex, columns: null };
}

function validateReading(reading: RowReading): RowReading {
  if ('error' in reading) return reading;
  if (reading.name === '') return { error: 'noName' };
  if (reading.name.length > MAX_NAME_LENGTH) return { error: 'nameTooLong' };
  return (reading.number ?? 0) > MAX_SHIRT_NUMBER ? { error: 'invalidNumber' } : reading;
}

function getEntryKey(entry: NameEntry): string {
  return `${entry.number ?? ''}:${entry.name.toLowerCase()}`;
}

function createSkippedRow(row: Row, cause: RowError | 'heading' | 'duplicate'): SkippedRow {
  const params = { maxLength: MAX_NAME_LENGTH, maxNumber: MAX_SHIRT_NUMBER };
  return {
    rowNumber: row.rowNumber,
    text: getRowText(row),
    isHeading: cause === 'heading',
    reason: { key: `teams.nameList.${cause}`, params },
  };
}

/** Reads names, and optional shirt numbers, from pasted text or the content of a CSV file. */
export function parseNameList(text: string, options: NameListOptions = {}): NameList {
  const { digitsBelongToName = false, existingEntries = [] } = options;
  const emptyList = { entries: [], skippedRows: [] };
  if (text.length > MAX_NAME_LIST_BYTE_COUNT) return { ...emptyList, refusal: TOO_MANY_ROWS };
  if (text.includes('\uFFFD') || text.includes('\0')) {
    return { ...emptyList, refusal: { key: 'teams.nameList.notUtf8' } };
  }
  const rows = splitRows(normalizeText(text));
  const heading = findHeading(rows, !digitsBelongToName);
  const nameRows = rows.slice(heading.rowCount);
  if (nameRows.length > MAX_NAME_LIST_ROW_COUNT) return { ...emptyList, refusal: TOO_MANY_ROWS };

  const readRow = (cells: string[]): RowReading => {
    if (heading.columns) return readHeadedRow(cells, heading.columns, digitsBelongToName);
    return digitsBelongToName ? readNameRow(cells) : readNumberedRow(cells);
  };
  const entries: NameEntry[] = [];
  const skippedRows = rows.slice(0, heading.rowCount).map((row) => createSkippedRow(row, 'heading'));
  const entryKeys = new Set(existingEntries.map(getEntryKey));
  for (const row of nameRows) {
    const reading = validateReading(readRow(row.cells));
    if (findHeaderColumns(row.cells)) {
      skippedRows.push(createSkippedRow(row, 'heading'));
    } else if ('error' in reading) {
      skippedRows.push(createSkippedRow(row, reading.error));
    } else if (entryKeys.has(getEntryKey(reading))) {
      skippedRows.push(createSkippedRow(row, 'duplicate'));
    } else {
      entryKeys.add(getEntryKey(reading));
      entries.push(reading);
    }
  }
  return { entries, skippedRows, refusal: null };
}
