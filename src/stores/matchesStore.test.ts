import { FakeDevice } from '../../test/fakes/FakeDevice';
import { launchMatchesStore } from '../../test/support/launchMatchesStore';
import { MatchDriver } from '../../test/support/MatchDriver';
import { seedStorage } from '../../test/support/seedStorage';
import { createRange } from '../domain/core/arrays';
import { createEndAction } from '../domain/match/outcome';
import { RECENT_SUMMARY_COUNT } from './matchesStore';

const BASKET = { type: 'score', sideIndex: 0, value: 2 };

function playMatch(basketCount: number, startEpochMs?: number) {
  return new MatchDriver('basketball', {}, startEpochMs).recordActions(...Array(basketCount).fill(BASKET));
}

function playEndedMatch(basketCount: number, startEpochMs?: number) {
  return playMatch(basketCount, startEpochMs).recordActions(createEndAction()).session;
}

async function createDevice(...matches) {
  const device = new FakeDevice();
  await seedStorage(device.storage, { matches });
  return device;
}

function corruptRecord(device: FakeDevice, keyPrefix: string) {
  const key = [...device.storage.items.keys()].find((storedKey) => storedKey.startsWith(keyPrefix))!;
  device.storage.items.set(key, '{"schemaVersion":1,"data":');
  return key;
}

test('launch reads only the newest summaries', async () => {
  const sessions = createRange(RECENT_SUMMARY_COUNT + 5).map((index) => playEndedMatch(1, 1000 * index));
  const { getState } = await launchMatchesStore(await createDevice(...sessions));

  expect(getState().summaries.map((summary) => summary.id)).toEqual(
    sessions
      .slice(5)
      .reverse()
      .map((session) => session.match.id),
  );
});

test('the older summaries load on demand', async () => {
  const sessions = createRange(RECENT_SUMMARY_COUNT + 5).map((index) => playEndedMatch(1, 1000 * index));
  const { getState } = await launchMatchesStore(await createDevice(...sessions));

  await getState().loadAllSummaries();

  expect(getState().summaries).toHaveLength(sessions.length);
});

test('the bytes written for a tap do not grow with the match', async () => {
  async function measureTapBytes(basketCount: number) {
    const { session } = playMatch(basketCount);
    const device = await createDevice(session);
    const { getState, saveQueue } = await launchMatchesStore(device);
    device.storage.writtenByteCount = 0;
    getState().recordAction(session.match.id, BASKET);
    await saveQueue.flush();
    return device.storage.writtenByteCount;
  }

  expect(await measureTapBytes(2020)).toBeLessThan((await measureTapBytes(120)) * 1.05);
});

test('an unreadable match is reported and left untouched while the others load', async () => {
  const [damaged, intact] = [playMatch(1).session, playMatch(2).session];
  const device = await createDevice(damaged, intact);
  const key = corruptRecord(device, `match:${damaged.match.id}`);
  const itemsBefore = new Map(device.storage.items);

  const { getState, storageStatus, saveQueue } = await launchMatchesStore(device);
  await saveQueue.flush();

  expect(Object.keys(getState().sessions)).toEqual([intact.match.id]);
  expect(storageStatus.getState().unreadableKeys).toEqual([key]);
  expect(device.storage.items).toEqual(itemsBefore);
});

test('a match with an unreadable page is not opened with a wrong score', async () => {
  const session = playEndedMatch(120);
  const device = await createDevice(session);
  corruptRecord(device, 'events:');
  const { getState } = await launchMatchesStore(device);

  expect(await getState().openMatch(session.match.id)).toBeNull();
});

test('a match with an unreadable summary is still listed', async () => {
  const device = await createDevice(playEndedMatch(3));
  corruptRecord(device, 'summary:');
  const { getState } = await launchMatchesStore(device);

  expect(getState().summaries[0].scores).toEqual([6, 0]);
});

test('deleting a match removes all its records', async () => {
  const session = playEndedMatch(120);
  const device = await createDevice(session);
  const { getState, saveQueue } = await launchMatchesStore(device);

  getState().deleteMatch(session.match.id);
  await saveQueue.flush();

  expect([...device.storage.items.keys()]).toEqual([]);
});

test('a match whose deletion is not saved yet cannot be opened', async () => {
  const session = playEndedMatch(1);
  const device = await createDevice(session);
  const { getState } = await launchMatchesStore(device);
  device.storage.shouldFailWrite = () => true;

  getState().deleteMatch(session.match.id);

  expect(await getState().openMatch(session.match.id)).toBeNull();
});

test('a match that is deleted while the older summaries load stays deleted', async () => {
  const sessions = createRange(RECENT_SUMMARY_COUNT + 1).map((index) => playEndedMatch(1, 1000 * index));
  const oldestId = sessions[0].match.id;
  const { getState } = await launchMatchesStore(await createDevice(...sessions));
  await getState().openMatch(oldestId);

  const loading = getState().loadAllSummaries();
  getState().deleteMatch(oldestId);
  await loading;

  expect(getState().summaries.map((summary) => summary.id)).not.toContain(oldestId);
});

test('a deleted match that is added again can be read', async () => {
  const session = playEndedMatch(120);
  const { getState, saveQueue } = await launchMatchesStore(await createDevice(session));

  getState().deleteMatch(session.match.id);
  await saveQueue.flush();
  getState().addMatch(session);
  await saveQueue.flush();

  expect((await getState().readMatch(session.match.id))?.events).toEqual(session.events);
});

test('older matches are listed once the recent ones are deleted', async () => {
  const sessions = createRange(RECENT_SUMMARY_COUNT + 1).map((index) => playEndedMatch(1, 1000 * index));
  const { getState, saveQueue } = await launchMatchesStore(await createDevice(...sessions));

  for (const { match } of sessions.slice(1)) getState().deleteMatch(match.id);
  await saveQueue.flush();

  expect(getState().summaries.map((summary) => summary.id)).toEqual([sessions[0].match.id]);
});

test('a player credited after the tap is stored', async () => {
  const { session } = playMatch(149);
  const device = await createDevice(session);
  const { getState, saveQueue } = await launchMatchesStore(device);

  getState().recordAction(session.match.id, BASKET);
  await saveQueue.flush();
  getState().creditPlayer(session.match.id, 150, { playerId: 'p7', playerSnapshot: { name: 'Guard' } });
  await saveQueue.flush();

  expect((await launchMatchesStore(device)).getState().sessions[session.match.id].events[149].playerId).toBe(
    'p7',
  );
});

test('launch finishes a deletion that a force-quit interrupted', async () => {
  const session = playEndedMatch(120);
  const device = await createDevice(session);
  const firstRun = await launchMatchesStore(device);
  const firstFailingWrite = device.storage.writeCount + 2;
  device.storage.shouldFailWrite = (writeIndex) => writeIndex >= firstFailingWrite;
  firstRun.getState().deleteMatch(session.match.id);
  await firstRun.saveQueue.flush();

  device.storage.shouldFailWrite = () => false;
  await (await launchMatchesStore(device)).saveQueue.flush();

  expect([...device.storage.items.keys()]).toEqual([]);
});
