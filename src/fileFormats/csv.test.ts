import Papa from 'papaparse';
import { formatCsv } from './csv';

const parseRows = (csv) => Papa.parse(csv, { skipEmptyLines: true }).data;

test('starts with a byte-order mark, so that Excel reads Hebrew', () => {
  expect(formatCsv([['אריות']])).toBe('\uFEFFאריות\r\n');
});

test('keeps commas, quotes and line breaks inside their cell', () => {
  const row = ['Lions, B', 'The "Hawks"', 'two\nlines'];
  expect(parseRows(formatCsv([row]))).toEqual([row]);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '=1\n+1'])('writes the text %j as text', (text) => {
  expect(parseRows(formatCsv([[text, 1]]))).toEqual([[`'${text}`, '1']]);
});

test('writes a negative number as a number', () => {
  expect(formatCsv([[-3]])).toBe('\uFEFF-3\r\n');
});

test('writes a missing value as an empty cell', () => {
  expect(formatCsv([[1, undefined, null, false]])).toBe('\uFEFF1,,,false\r\n');
});
