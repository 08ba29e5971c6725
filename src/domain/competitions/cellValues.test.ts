import { formatCellValue, parseCellValue } from './cellValues';

it.each([
  ['12', 12],
  [' -7 ', -7],
  ['5.42', 5.42],
  ['5,42', 5.42],
  ['-0', 0],
  ['', null],
  ['1,000', undefined],
  ['1e3', undefined],
  ['1234567', undefined],
  ['-', undefined],
])('reads the points "%s" as %s', (text, expected) => {
  expect(parseCellValue(text, 'points')).toBe(expected);
});

it.each([
  ['12.3', 12_300],
  ['1:23.45', 83_450],
  ['1:02:03', 3_723_000],
  ['1:75', undefined],
  ['-5', undefined],
])('reads the time "%s" as %s', (text, expected) => {
  expect(parseCellValue(text, 'time')).toBe(expected);
});

it.each([
  [9580, '0:09.58'],
  [83_456, '1:23.456'],
  [3_723_000, '1:02:03.00'],
])('writes %i ms as %s', (durationMs, expected) => {
  expect(formatCellValue(durationMs, 'time')).toBe(expected);
});
