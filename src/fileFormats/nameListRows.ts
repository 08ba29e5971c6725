import { MAX_NAME_LENGTH } from '../domain/core/fieldSchemas';
import type { HeaderColumns } from './nameListHeadings';

export type RowError = 'noName' | 'nameTooLong' | 'invalidNumber' | 'severalNumbers' | 'severalNames';
export type RowReading = { name: string; number?: number } | { error: RowError };

/** "7", "#7", "No. 7", and a spreadsheet's "7.0" or "'7". */
const NUMBER_CELL = /^(?:#|no\.?|')? ?(\d+)(?:[.,]0*)?$/i;
const NUMBER_BEFORE_NAME = /^(?:#|no\.? ?|מס['׳]? ?)?\(? ?(\d+)(?:[ #.,;:)\]–—-]+|(?=[^\d\w]))(.*)$/i;
const NUMBER_AFTER_NAME = /^(.*?)(?:[ ,;:(#–—-]+(?:no\.? ?|מס['׳]? ?)?)(\d+)[)#]?$/i;
const BULLET = /^[-–—•·*▪◦] /;
const LIST_INDEX = /^\d+[.)] /;
/** What a spreadsheet holds in place of a missing number. */
const MISSING_VALUE = /^(|[-–—?]|#?n\/?a|null|none)$/i;
const NUMERIC_TEXT = /^[-+#\d .,/:]+$/;

export function isNumberCell(cell: string): boolean {
  return NUMERIC_TEXT.test(cell) || NUMBER_CELL.test(cell);
}

function readNumberCell(name: string, cell: string): RowReading {
  const digits = NUMBER_CELL.exec(cell)?.[1];
  return digits === undefined ? { error: 'invalidNumber' } : { name, number: Number(digits) };
}

/** One cell that holds a name and perhaps a number: "7 Dana", "Dana #7", "3. Dana (7)". */
function readNumberedText(cell: string): RowReading {
  // The patterns below take quadratic time in the length of the cell.
  if (cell.length > 2 * MAX_NAME_LENGTH) return { error: 'nameTooLong' };
  const text = cell.replace(BULLET, '');
  if (NUMERIC_TEXT.test(text)) return { error: 'noName' };
  if (/^-\d|\d[.,]\d/.test(text)) return { error: 'invalidNumber' };
  const [, nameBefore, trailingDigits] = NUMBER_AFTER_NAME.exec(text.replace(LIST_INDEX, '')) ?? [];
  if (nameBefore !== undefined) {
    const hasOtherNumber = NUMBER_BEFORE_NAME.test(nameBefore) || NUMBER_AFTER_NAME.test(nameBefore);
    return hasOtherNumber
      ? { error: 'severalNumbers' }
      : { name: nameBefore, number: Number(trailingDigits) };
  }
  const [, leadingDigits, nameAfter] = NUMBER_BEFORE_NAME.exec(text) ?? [];
  return nameAfter === undefined ? { name: text } : { name: nameAfter, number: Number(leadingDigits) };
}

/** Two single words are a first and a last name. Other combinations are ambiguous, and give null. */
function joinNameCells(cells: string[]): string | null {
  const isOneName = cells.length <= 1 || (cells.length === 2 && cells.every((cell) => !cell.includes(' ')));
  return isOneName ? cells.join(' ') : null;
}

/** A roster row without a header. */
export function readNumberedRow(cells: string[]): RowReading {
  const filledCells = cells.filter((cell) => !MISSING_VALUE.test(cell));
  const [numberCell, ...otherNumberCells] = filledCells.filter(isNumberCell);
  const textCells = filledCells.filter((cell) => !isNumberCell(cell));
  if (otherNumberCells.length > 0) return { error: 'severalNumbers' };
  const name = joinNameCells(textCells);
  if (numberCell === undefined) return name === null ? { error: 'severalNames' } : readNumberedText(name);
  // Beside a number, the columns after a full name hold details such as the position.
  const fullName = name ?? textCells.find((cell, index) => index === 0 && cell.includes(' '));
  return fullName === undefined ? { error: 'severalNames' } : readNumberCell(fullName, numberCell);
}

/** A row without a header, in a list whose digits belong to the names. A column of seeds is ignored. */
export function readNameRow(cells: string[]): RowReading {
  const filledCells = cells.filter((cell) => cell !== '');
  const textCells =
    filledCells.length > 1 ? filledCells.filter((cell) => !NUMBER_CELL.test(cell)) : filledCells;
  if (textCells.length > 1) return { error: 'severalNames' };
  return { name: (textCells[0] ?? '').replace(BULLET, '').replace(LIST_INDEX, '') };
}

/** A row below a header. Columns that the header does not name as a name or number are ignored. */
export function readHeadedRow(
  cells: string[],
  columns: HeaderColumns,
  digitsBelongToName: boolean,
): RowReading {
  const name = columns.nameIndexes
    .map((index) => cells[index] ?? '')
    .join(' ')
    .trim();
  if (digitsBelongToName) return { name };
  if (columns.numberIndex === null) return readNumberedText(name);
  const numberCell = cells[columns.numberIndex] ?? '';
  return MISSING_VALUE.test(numberCell) ? { name } : readNumberCell(name, numberCell);
}
