import fc from 'fast-check';
import { playerSnapshotSchema } from '../domain/core/events';
import { parseNameList } from './nameList';

const DANA = { name: 'Dana Levi', number: 7 };
const OMAR = { name: 'Omar Haddad', number: 12 };

function getReasons(text, options?) {
  return parseNameList(text, options).skippedRows.map((row) => [
    row.rowNumber,
    row.reason.key.split('.').pop(),
  ]);
}

function createLines(lineCount) {
  return Array.from({ length: lineCount }, (_, index) => `${index},Runner`).join('\n');
}

describe('a roster', () => {
  test.each([
    '7 Dana Levi',
    'Dana Levi 7',
    '#7 Dana Levi',
    'Dana Levi #7',
    'Dana Levi (7)',
    '7. Dana Levi',
    '07 - Dana Levi',
    'Dana Levi - 7',
    'No. 7 Dana Levi',
    '• Dana Levi 7',
    '3. Dana Levi 7',
    '7,Dana Levi',
    'Dana Levi;7',
    'Dana Levi\t#7',
    '"7","Dana Levi"',
    '7.0,Dana,Levi',
    '7,Dana Levi,Guard',
    '\uFEFF7,Dana\u00A0Levi,,',
    '\u200F\u202B7\u202C Dana Levi\u200E',
  ])('reads the name and number of %j', (text) => {
    expect(parseNameList(text)).toEqual({ entries: [DANA], skippedRows: [], refusal: null });
  });

  test.each([
    ['a header', 'Number,Name\r\n7,Dana Levi\r\n12,Omar Haddad\r\n'],
    ['a Hebrew header', 'שם;מס׳ חולצה\nDana Levi;7\nOmar Haddad;12'],
    ['a header separated by a space', 'No. Name\n7 Dana Levi\n12 Omar Haddad'],
    ['a title above a header', 'Haifa Hawks\n\nName\t#\nDana Levi\t7\nOmar Haddad\t12'],
    ['a title', 'Lions roster\n7 Dana Levi\n12 Omar Haddad'],
    ['a Hebrew title', 'סגל האריות\n7 Dana Levi\n12 Omar Haddad'],
    ['blank rows', '\n7,Dana Levi\n,\n\n12,Omar Haddad\n'],
    ['mixed separators', '7,Dana Levi\nOmar Haddad;12'],
    ['one line', '7 Dana Levi, 12 Omar Haddad'],
    ['last and first name columns', 'Last name,First name,No\nLevi,Dana,7\nHaddad,Omar,12'],
    ['a header whose name column has another heading', 'No.,Pupil\n7,Dana Levi\n12,Omar Haddad'],
    ['other columns', '#,Name,Age,Shirt,Notes\n1,Dana Levi,15,7,"a\nb"\n2,Omar Haddad,16,12,'],
  ])('reads a list with %s', (_, text) => {
    expect(parseNameList(text).entries).toEqual([DANA, OMAR]);
  });

  test.each(['Noa', 'Kit', 'ג׳ורג׳ בן-דוד', '"Magic" Johnson', '=1+1', '<b>A&B</b>'])(
    'keeps the name %j',
    (name) => {
      expect(parseNameList(`${name}\n7 Dana Levi`).entries).toEqual([{ name }, DANA]);
    },
  );

  test('has no entry when it is a header alone', () => {
    expect(parseNameList('Number,Name,Position').entries).toEqual([]);
  });

  test('keeps the shirt number 0', () => {
    expect(parseNameList('0 Noa').entries).toEqual([{ name: 'Noa', number: 0 }]);
  });

  test.each([
    ['23', 'noName'],
    ['1000 Noa', 'invalidNumber'],
    ['7.5,Noa', 'invalidNumber'],
    ['-3 Noa', 'invalidNumber'],
    ['N'.repeat(41), 'nameTooLong'],
    ['4 Noa 15', 'severalNumbers'],
    ['Noa Cohen,Yuval Katz', 'severalNames'],
    ['dana levi 7', 'duplicate'],
  ])('reports the row %j as %s', (row, reason) => {
    expect(getReasons(`7 Dana Levi\n\n${row}`)).toEqual([[3, reason]]);
  });

  test('reports title and header rows', () => {
    expect(getReasons('Lions\nName,No\nDana,7')).toEqual([
      [1, 'heading'],
      [2, 'heading'],
    ]);
  });

  test('reads a single cell above a table without a header as a title', () => {
    expect(getReasons('Haifa Hawks\n7,Dana\n8,Omar\n9,Noa')).toEqual([[1, 'heading']]);
  });

  test('reports a row that equals an existing entry', () => {
    expect(getReasons('7 Dana Levi', { existingEntries: [DANA] })).toEqual([[1, 'duplicate']]);
  });

  test('accepts 500 rows below a header', () => {
    expect(parseNameList(`No,Name\n${createLines(500)}`).entries).toHaveLength(500);
  });

  test('refuses 501 rows', () => {
    expect(parseNameList(createLines(501)).refusal.key).toBe('teams.nameList.tooManyRows');
  });

  test('refuses text that was not decoded as UTF-8', () => {
    expect(parseNameList('7,\uFFFD\uFFFD').refusal.key).toBe('teams.nameList.notUtf8');
  });

  test('gives only entries that can be stored, for any text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'ab דנ019#,;\t\n"-.()'), maxLength: 80 });
    fc.assert(
      fc.property(text, (value) => {
        for (const entry of parseNameList(value).entries)
          expect(playerSnapshotSchema.parse(entry)).toEqual(entry);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('a list whose digits belong to the names', () => {
  test.each([
    'Class 7\nTeam 2026',
    '1. Class 7\n2. Team 2026',
    'Seed,Team\n1,Class 7\n2,Team 2026',
    'Teams:\nClass 7\nTeam 2026',
    'Class 7, Team 2026',
  ])('reads %j', (text) => {
    expect(parseNameList(text, { digitsBelongToName: true }).entries).toEqual([
      { name: 'Class 7' },
      { name: 'Team 2026' },
    ]);
  });
});
