import type { FileStorage, KeyValueStorage } from '../adapters/adapters';
import { sumItems } from '../domain/core/arrays';

/** Reading every log would take many seconds, so the size of a kind with more records is estimated. */
const MAX_SAMPLE_SIZE = 200;

async function measureRecords(storage: KeyValueStorage, keys: readonly string[]): Promise<number> {
  const stride = Math.ceil(keys.length / MAX_SAMPLE_SIZE);
  const values = await storage.getItems(keys.filter((_, index) => index % stride === 0));
  const sampleBytes = sumItems(values.map((value) => new TextEncoder().encode(value ?? '').length));
  return Math.round((sampleBytes * keys.length) / values.length);
}

/** The bytes of the stored records and crests. */
export async function measureStorageUsage(storage: KeyValueStorage, files: FileStorage): Promise<number> {
  const keys = await storage.getAllKeys();
  const getKind = (key: string): string | undefined => key.split(':')[0];
  let byteCount = sumItems((await files.listFiles('crests')).map((file) => file.byteCount));
  for (const kind of new Set(keys.map(getKind))) {
    byteCount += await measureRecords(
      storage,
      keys.filter((key) => getKind(key) === kind),
    );
  }
  return byteCount;
}
