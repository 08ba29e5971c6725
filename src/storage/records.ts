import * as z from 'zod';
import type { KeyValueStorage } from '../adapters/adapters';

const SCHEMA_VERSION = 1;

const envelopeSchema = z.compile(z.object({ schemaVersion: z.literal(SCHEMA_VERSION), data: z.unknown() }));

/** Versioned JSON records, one for each key. */
export interface RecordStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** One entry for each of `keys`: the record, or null when it is missing or unreadable. */
  readRecords<Data>(keys: readonly string[], schema: z.ZodType<Data>): Promise<(Data | null)[]>;
  writeRecord(key: string, data: unknown): Promise<void>;
  removeRecords(keys: readonly string[]): Promise<void>;
  reportUnreadable(key: string): void;
}

/**
 * `onUnreadable` receives the key of each record that fails validation, and `onReplaced` the keys of each
 * successful write or removal. Reading never changes a record.
 */
export function createRecordStorage(
  storage: KeyValueStorage,
  onUnreadable: (key: string) => void,
  onReplaced?: (keys: readonly string[]) => void,
): RecordStorage {
  function parseRecord<Data>(key: string, text: string, schema: z.ZodType<Data>): Data | null {
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
    } catch {
      onUnreadable(key);
      return null;
    }
  }

  return {
    listKeys: async (prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    async readRecords(keys, schema) {
      if (keys.length === 0) return [];
      const texts = await storage.getItems(keys);
      return keys.map((key, index) => {
        const text = texts[index];
        return typeof text === 'string' ? parseRecord(key, text, schema) : null;
      });
    },
    async writeRecord(key, data) {
      await storage.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, data }));
      onReplaced?.([key]);
    },
    async removeRecords(keys) {
      if (keys.length === 0) return;
      await storage.removeItems(keys);
      onReplaced?.(keys);
    },
    reportUnreadable: onUnreadable,
  };
}
