import * as z from 'zod';
import type { KeyValueStorage, StatsClient } from '../adapters/adapters';
import { pingSchema, type Ping } from '../domain/core/ping';
import { createRecordStorage } from '../storage/records';
import { createSaveQueue } from '../storage/saveQueue';

export const PING_QUEUE_KEY = 'pingQueue';
const MAX_QUEUE_LENGTH = 50;

/** Pings that wait for the server, stored across launches. No function throws or waits for the network. */
export interface PingQueue {
  /** Appends `ping`, dropping the oldest past the limit, then sends the queue in order until one fails. */
  addPing(ping: Ping): void;
  /** Cancels the request in flight and deletes every queued ping. */
  clearPings(): void;
}

export async function loadPingQueue(storage: KeyValueStorage, client: StatsClient): Promise<PingQueue> {
  // Separate from the app's own storage services: losing a ping must not show an error or delay a match's save.
  const records = createRecordStorage(storage, () => {});
  const saveQueue = createSaveQueue(() => {});

  const [storedPings] = await records.readRecords([PING_QUEUE_KEY], z.array(pingSchema));
  let pings = storedPings ?? [];
  let activeUpload: AbortController | null = null;

  function setPings(nextPings: Ping[]): void {
    pings = nextPings;
    saveQueue.scheduleSave(PING_QUEUE_KEY, () =>
      pings.length > 0 ? records.writeRecord(PING_QUEUE_KEY, pings) : records.removeRecords([PING_QUEUE_KEY]),
    );
  }

  async function uploadPings(signal: AbortSignal): Promise<void> {
    while (pings[0]) {
      const oldestPing = pings[0];
      const result = await client.sendPing(oldestPing, signal);
      if (signal.aborted) return;
      if (result === 'failed') break;
      // A rejected ping is removed too, or it would block the rest forever.
      setPings(pings.filter((ping) => ping !== oldestPing));
    }
    activeUpload = null;
  }

  return {
    addPing(ping) {
      setPings([...pings, { ...ping }].slice(-MAX_QUEUE_LENGTH));
      if (activeUpload) return;
      activeUpload = new AbortController();
      void uploadPings(activeUpload.signal);
    },
    clearPings() {
      activeUpload?.abort();
      activeUpload = null;
      setPings([]);
    },
  };
}
