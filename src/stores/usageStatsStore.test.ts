import { FakeDevice } from '../../test/fakes/FakeDevice';
import { FakeStatsClient } from '../../test/fakes/FakeStatsClient';
import { CompetitionDriver } from '../../test/support/CompetitionDriver';
import { createSetup } from '../../test/support/MatchDriver';
import { seedStorage } from '../../test/support/seedStorage';
import { SETTINGS_KEY } from '../storage/settings';
import { PING_QUEUE_KEY } from '../usageStats/pingQueue';
import { createAppStores, loadAppStores } from './appStores';
import { NEW_OPEN_AFTER_MS } from './usageStatsStore';

let client, device;

const flushPromises = () => new Promise(setImmediate);

async function launchStores() {
  const stores = createAppStores(device.createAdapters());
  await loadAppStores(stores);
  await flushPromises();
  return stores;
}

async function getSentEvents() {
  await flushPromises();
  return client.calls.map(({ ping }) => ping.sportId ?? ping.event);
}

function showMatch(stores, matchId) {
  stores.display.getState().showBoard({ kind: 'match', id: matchId });
}

beforeEach(() => {
  client = new FakeStatsClient();
  device = new FakeDevice({ statsClient: client });
});

it('reports a launch with exactly the four fields', async () => {
  const { installId } = (await launchStores()).settings.getState().settings;

  expect(client.acceptedPings).toStrictEqual([
    { installId, appVersion: '1.0.0', event: 'app_open', sportId: null },
  ]);
});

it('keeps the install id across launches', async () => {
  await launchStores();
  await launchStores();

  expect(client.acceptedPings[1].installId).toBe(client.acceptedPings[0].installId);
});

it('reports a match’s board once, however often it is shown', async () => {
  const stores = await launchStores();
  const matchId = stores.matches.getState().startMatch(createSetup('basketball'));

  showMatch(stores, matchId);
  showMatch(stores, matchId);

  expect(await getSentEvents()).toEqual(['app_open', 'basketball']);
});

it('reports a competition’s board', async () => {
  const stores = await launchStores();
  const { competition } = new CompetitionDriver('sheet', 4);
  stores.competitions.getState().saveCompetition(competition);

  stores.display.getState().showBoard({ kind: 'competition', id: competition.id });

  expect(await getSentEvents()).toEqual(['app_open', 'scoreSheet']);
});

it.each([
  [NEW_OPEN_AFTER_MS - 1, ['app_open']],
  [NEW_OPEN_AFTER_MS, ['app_open', 'app_open']],
])('counts opens after %i ms in the background as %j', async (backgroundMs, expectedEvents) => {
  await launchStores();

  device.setForeground(false);
  device.nowMs += backgroundMs;
  device.setForeground(true);

  expect(await getSentEvents()).toEqual(expectedEvents);
});

it('sends nothing at a launch after an opt-out', async () => {
  await seedStorage(device.storage, { settings: { usageStatsOn: false } });

  await launchStores();

  expect(await getSentEvents()).toEqual([]);
});

it('sends nothing when the stored setting is unreadable', async () => {
  device.storage.items.set(SETTINGS_KEY, '{');

  await launchStores();

  expect(await getSentEvents()).toEqual([]);
});

it('deletes a queue that outlived an opt-out', async () => {
  client.behavior = 'refuse';
  await launchStores();
  await seedStorage(device.storage, { settings: { usageStatsOn: false } });

  await launchStores();

  expect(device.storage.items.has(PING_QUEUE_KEY)).toBe(false);
});

it('reports again after statistics are switched back on', async () => {
  await seedStorage(device.storage, { settings: { usageStatsOn: false } });
  const stores = await launchStores();

  stores.settings.getState().updateSettings({ usageStatsOn: true });
  showMatch(stores, stores.matches.getState().startMatch(createSetup('tennis')));

  expect(await getSentEvents()).toEqual(['tennis']);
});

it('queues nothing in a build without a statistics address', async () => {
  device.statsClient = null;

  await launchStores();

  expect(device.storage.items.has(PING_QUEUE_KEY)).toBe(false);
});
