import { FakeFiles } from '../../test/fakes/FakeFiles';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { createRange } from '../domain/core/arrays';
import { measureStorageUsage } from './storageUsage';

test('adds the UTF-8 bytes of the records to those of the crests', async () => {
  const files = new FakeFiles();
  await files.writeFile('crests', 'lions.png', new Uint8Array(100));
  const storage = new FakeStorage([
    ['team:1', 'אב'],
    ['settings', 'abc'],
  ]);
  expect(await measureStorageUsage(storage, files)).toBe(107);
});

test('estimates a kind with many records from a sample', async () => {
  const storage = new FakeStorage(createRange(5000).map((index) => [`events:${index}`, '0123456789']));
  const getItems = jest.spyOn(storage, 'getItems');
  expect(await measureStorageUsage(storage, new FakeFiles())).toBe(50_000);
  expect(getItems.mock.calls[0][0]).toHaveLength(200);
});
