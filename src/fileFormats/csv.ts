import Papa from 'papaparse';

/** Numbers are written as numbers, so a negative one is not mistaken for a formula. */
export type CsvCell = string | number | boolean | null | undefined;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** RFC 4180 text for `rows`, header included. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsv(rows: CsvCell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}
