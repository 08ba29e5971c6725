import { Paths } from 'expo-file-system';
import { files } from './files';

afterEach(() => [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete()));

it('reads back the bytes that it wrote', async () => {
  await files.writeFile('crests', 'lions.png', Uint8Array.of(1, 2, 3));

  expect([...(await files.readFile('crests', 'lions.png'))]).toEqual([1, 2, 3]);
});

it('replaces a file of the same name', async () => {
  await files.writeFile('exports', 'log.csv', 'first export');
  await files.writeFile('exports', 'log.csv', 'second');

  expect(await files.listFiles('exports')).toEqual([{ fileName: 'log.csv', byteCount: 6 }]);
});

it('lists a name with Hebrew, spaces and URI syntax as it was written', async () => {
  await files.writeFile('exports', 'אריות #1 100%.csv', '');

  expect(await files.listFiles('exports')).toEqual([{ fileName: 'אריות #1 100%.csv', byteCount: 0 }]);
});

it('lists nothing before the first write', async () => {
  expect(await files.listFiles('crests')).toEqual([]);
});

it('deletes a file', async () => {
  await files.writeFile('crests', 'lions.png', 'image');

  await files.deleteFile('crests', 'lions.png');

  expect(await files.listFiles('crests')).toEqual([]);
});

it('ignores the deletion of a missing file', async () => {
  await expect(files.deleteFile('crests', 'missing.png')).resolves.toBeUndefined();
});

it('rejects the reading of a missing file', async () => {
  await expect(files.readFile('crests', 'missing.png')).rejects.toThrow();
});

it('keeps crests with the documents and exports in the cache', () => {
  expect(files.getFileUri('crests', 'lions.png')).toBe(`${Paths.document.uri}crests/lions.png`);
  expect(files.getFileUri('exports', 'log.csv')).toBe(`${Paths.cache.uri}exports/log.csv`);
});
