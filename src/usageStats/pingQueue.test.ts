import { FAKE_TIMEOUT_MS, FakeStatsClient } from '../../test/fakes/FakeStatsClient';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import { createRange } from '../domain/core/arrays';
import { loadPingQueue, PING_QUEUE_KEY } from './pingQueue';

let storage;

/** Pings are told apart by the last number of their version. */
function createPing(pingNumber) {
  return {
    installId: '3f2b8c1e-7a54-4d09-9c36-5e1f0a2b4c6d',
    appVersion: `1.0.${pingNumber}`,
    event: 'app_open',
    sportId: null,
  };
}

/** Loads the queue as a launch does, adds the pings, and lets everything that needs no timer finish. */
async function launchQueue(behavior, pingNumbers) {
  const client = new FakeStatsClient(behavior);
  const queue = await loadPingQueue(storage, client);
  for (const pingNumber of pingNumbers) queue.addPing(createPing(pingNumber));
  await jest.advanceTimersByTimeAsync(0);
  return { client, queue };
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = new FakeStorage();
});

it('sends each ping once, in order', async () => {
  const { client } = await launchQueue('accept', [1, 2, 3]);

  expect(client.acceptedPings).toEqual([1, 2, 3].map(createPing));
});

it('stores nothing once every ping is delivered', async () => {
  await launchQueue('accept', [1, 2]);

  expect(storage.items.size).toBe(0);
});

it.each(['timeOut', 'serverError', 'refuse'])(
  'sends a ping at the next launch after %s',
  async (behavior) => {
    await launchQueue(behavior, [1]);
    await jest.advanceTimersByTimeAsync(FAKE_TIMEOUT_MS);

    const { client } = await launchQueue('accept', [2]);

    expect(client.acceptedPings).toEqual([1, 2].map(createPing));
  },
);

it('stops at the first failure', async () => {
  const { client } = await launchQueue('serverError', [1, 2, 3]);

  expect(client.calls).toHaveLength(1);
});

it('keeps the newest 50 pings', async () => {
  await launchQueue('refuse', createRange(60));

  const { client } = await launchQueue('accept', [60]);

  expect(client.acceptedPings).toEqual(createRange(61).slice(11).map(createPing));
});

it('loses no newer ping when the ping in flight is dropped as the oldest', async () => {
  const { client } = await launchQueue('accept', createRange(51));

  expect(client.acceptedPings).toEqual(createRange(51).map(createPing));
});

it('drops a ping that the server rejects', async () => {
  await launchQueue('reject', [1]);

  const { client } = await launchQueue('accept', [2]);

  expect(client.acceptedPings).toEqual([createPing(2)]);
});

it('starts empty when the stored queue is unreadable', async () => {
  storage.items.set(PING_QUEUE_KEY, '{"schemaVersion":1,"data":[{"teamName":"Lions"}]}');

  const { client } = await launchQueue('accept', [1]);

  expect(client.acceptedPings).toEqual([createPing(1)]);
});

it('sends although the queue cannot be stored', async () => {
  storage.shouldFailWrite = () => true;

  const { client } = await launchQueue('accept', [1]);

  expect(client.acceptedPings).toEqual([createPing(1)]);
});

describe('clearPings', () => {
  async function clearDuringRequest() {
    const { client, queue } = await launchQueue('timeOut', [1, 2]);
    queue.clearPings();
    await jest.advanceTimersByTimeAsync(0);
    return { client, queue };
  }

  it('cancels the request in flight and starts no other', async () => {
    const { client } = await clearDuringRequest();

    expect(client.calls.map(({ signal }) => signal.aborted)).toEqual([true]);
  });

  it('deletes the stored queue', async () => {
    await clearDuringRequest();

    expect(storage.items.size).toBe(0);
  });

  it('lets later pings through', async () => {
    const { client, queue } = await clearDuringRequest();
    client.behavior = 'accept';

    queue.addPing(createPing(3));

    expect(client.acceptedPings).toEqual([createPing(3)]);
  });
});
