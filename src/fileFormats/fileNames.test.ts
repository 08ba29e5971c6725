import { createFileName } from './fileNames';

const EPOCH_MS = new Date(2027, 0, 9, 23, 30).getTime();

test('joins the title, the local date and the extension', () => {
  expect(createFileName('Lions vs Hawks', EPOCH_MS, 'pdf')).toBe('Lions vs Hawks 2027-01-09.pdf');
});

test('keeps Hebrew letters and drops direction marks', () => {
  expect(createFileName('\u2068אריות\u2069 נגד נצים', EPOCH_MS, 'csv')).toBe('אריות נגד נצים 2027-01-09.csv');
});

test('removes path separators and reserved characters', () => {
  expect(createFileName('../../<b>A&B</b>: 100%?', EPOCH_MS, 'png')).toBe('b A&B b 100 2027-01-09.png');
});

test('uses the name of the app when nothing of the title remains', () => {
  expect(createFileName('???', EPOCH_MS, 'png')).toBe('Scorebeam 2027-01-09.png');
});

test('fits a file system name with a long title of emoji', () => {
  const fileName = createFileName('🦁'.repeat(90), EPOCH_MS, 'scorebeam');
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
