import type * as z from 'zod';
import type { RecordStorage } from './records';
import type { SaveQueue } from './saveQueue';

/** Records of one kind, each under the key `<kind>:<id>`. Writes go through the save queue. */
interface Collection<Item extends { id: string }> {
  loadAll(): Promise<Item[]>;
  saveItem(item: Item): void;
  removeItem(id: string): void;
}

export function createCollection<Item extends { id: string }>(
  { records, saveQueue }: { records: RecordStorage; saveQueue: SaveQueue },
  kind: string,
  schema: z.ZodType<Item>,
): Collection<Item> {
  return {
    async loadAll() {
      const items = await records.readRecords(await records.listKeys(`${kind}:`), schema);
      return items.filter((item) => item !== null);
    },
    saveItem(item) {
      const key = `${kind}:${item.id}`;
      saveQueue.scheduleSave(key, () => records.writeRecord(key, item));
    },
    removeItem(id) {
      const key = `${kind}:${id}`;
      saveQueue.scheduleSave(key, () => records.removeRecords([key]));
    },
  };
}
