import JSZip from 'jszip';
import { MATCH_FILE_LIMITS, MEGABYTE } from './fileLimits';
import { createZipWriter, encodeJson, openZip } from './zipArchive';

const SMALL_LIMITS = { maxFileBytes: 1000, maxInflatedBytes: 5000, maxEntryCount: 2 };
const DIRECTORY_HEADER = Buffer.from('PK\x01\x02');

async function createTestZip(entries, limits = MATCH_FILE_LIMITS) {
  const zip = createZipWriter(limits);
  for (const [entryName, content] of Object.entries(entries)) await zip.addEntry(entryName, content);
  return zip.finish();
}

const readEntry = async (bytes, entryName) => (await openZip(bytes, MATCH_FILE_LIMITS)).readEntry(entryName);

test('reads back a JSON entry with Hebrew and emoji', async () => {
  const zip = await openZip(await createTestZip({ 'a.json': encodeJson(['אריות 🦁']) }), MATCH_FILE_LIMITS);
  expect(await zip.readJsonEntry('a.json')).toEqual(['אריות 🦁']);
});

test('finds the directory of the shallowest entry with a name', async () => {
  const entries = {
    'Final/old/a.json': encodeJson(1),
    'Final/a.json': encodeJson(2),
    'ba.json': encodeJson(3),
  };
  const zip = await openZip(await createTestZip(entries), MATCH_FILE_LIMITS);
  expect(zip.findDirectory('a.json')).toBe('Final/');
});

test('opens a zip with a comment and data descriptors', async () => {
  const bytes = await new JSZip()
    .file('a.json', '7')
    .generateAsync({ type: 'uint8array', comment: 'Sent from a laptop', streamFiles: true });
  expect(await readEntry(bytes, 'a.json')).toEqual(encodeJson(7));
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a text file', encodeJson('not a zip at all, only some text')],
])('refuses %s as the wrong type', async (_, bytes) => {
  await expect(openZip(bytes, MATCH_FILE_LIMITS)).rejects.toMatchObject({ reason: 'wrongType' });
});

test('refuses a truncated zip as damaged', async () => {
  const bytes = await createTestZip({ 'a.json': encodeJson(1) });
  await expect(openZip(bytes.slice(0, -30), MATCH_FILE_LIMITS)).rejects.toMatchObject({ reason: 'damaged' });
});

test('refuses an entry whose content does not match its checksum', async () => {
  const bytes = Buffer.from(await createTestZip({ 'a.png': encodeJson('score 81') }));
  bytes.write('9', bytes.indexOf('score 81') + 6);
  await expect(readEntry(bytes, 'a.png')).rejects.toMatchObject({ reason: 'damaged' });
});

test('stops inflating an entry that is larger than declared', async () => {
  const bytes = Buffer.from(await createTestZip({ 'a.json': new Uint8Array(2 * MEGABYTE) }));
  bytes.writeUInt32LE(100, bytes.indexOf(DIRECTORY_HEADER) + 24);
  await expect(readEntry(bytes, 'a.json')).rejects.toThrow('inflates past the declared 100 bytes');
});

test('refuses a ZIP64 archive', async () => {
  const bytes = Buffer.from(await createTestZip({ 'a.json': encodeJson(1) }));
  bytes.writeUInt32LE(0xffffffff, bytes.length - 6);
  await expect(openZip(bytes, MATCH_FILE_LIMITS)).rejects.toMatchObject({ reason: 'damaged' });
});

describe.each([
  ['file size', { 'a.png': new Uint8Array(2000) }],
  ['inflated size', { 'a.json': new Uint8Array(3000), 'b.json': new Uint8Array(3000) }],
  ['entry count', { a: encodeJson(1), b: encodeJson(2), c: encodeJson(3) }],
])('past the limit on %s', (_, entries) => {
  test('a zip is not opened', async () => {
    const bytes = await createTestZip(entries);
    await expect(openZip(bytes, SMALL_LIMITS)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('a zip is not written', async () => {
    const zipPromise = createTestZip(entries, SMALL_LIMITS);
    await expect(zipPromise).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});
