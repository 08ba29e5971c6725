import type { KeyValueStorage } from '../../src/adapters/adapters';

export class FakeStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  writeCount = 0;
  writtenByteCount = 0;
  /** Decides, from its 0-based index, whether a write or removal fails and changes nothing. */
  shouldFailWrite: (writeIndex: number) => boolean = () => false;
  shouldFailRead = false;

  constructor(items: Iterable<[string, string]> = []) {
    this.items = new Map(items);
  }

  private beginWrite() {
    if (this.shouldFailWrite(this.writeCount++)) throw new Error('simulated write failure');
  }

  async getAllKeys() {
    if (this.shouldFailRead) throw new Error('simulated read failure');
    return [...this.items.keys()];
  }

  async getItems(keys: readonly string[]) {
    if (this.shouldFailRead) throw new Error('simulated read failure');
    return keys.map((key) => this.items.get(key) ?? null);
  }

  async setItem(key: string, value: string) {
    this.beginWrite();
    this.writtenByteCount += value.length;
    this.items.set(key, value);
  }

  async removeItems(keys: readonly string[]) {
    this.beginWrite();
    for (const key of keys) this.items.delete(key);
  }
}
