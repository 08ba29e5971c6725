import { createDurationDraft, parseDurationDraft, parseWholeNumber } from './parseNumbers';

test.each([
  ['7', '42', 462_000],
  ['', '1,5', 1500],
  [' 10 ', '', 600_000],
])('minutes "%s" and seconds "%s" are %i ms', (minutes, seconds, expected) => {
  expect(parseDurationDraft({ minutes, seconds })).toBe(expected);
});

test.each([
  ['', ''],
  ['1', '60'],
  ['1.5', '0'],
  ['x', '0'],
])('minutes "%s" and seconds "%s" are refused', (minutes, seconds) => {
  expect(parseDurationDraft({ minutes, seconds })).toBeNull();
});

test('a draft of a reading parses back to the same tenth', () => {
  expect(parseDurationDraft(createDurationDraft(59_960))).toBe(60_000);
});

test.each(['', '1.5', '100', '1e1'])('"%s" is not a whole number from 0 to 99', (text) => {
  expect(parseWholeNumber(text, 0, 99)).toBeNull();
});
