import {
  createFullSeed,
  createSeededDevice,
  launchStores,
  readDeviceContent,
} from '../../test/support/transferDevice';

function corruptRecord({ storage }, keyPrefix) {
  const key = [...storage.items.keys()].find((other) => other.startsWith(keyPrefix));
  storage.items.set(key, 'not JSON');
}

async function launchWithCorruptRecords(...keyPrefixes) {
  const device = await createSeededDevice(createFullSeed());
  for (const keyPrefix of keyPrefixes) corruptRecord(device, keyPrefix);
  return launchStores(device);
}

async function deleteRecords({ unreadableData, saveQueue }) {
  await unreadableData.getState().deleteRecords();
  await saveQueue.flush();
}

test.each(['team:', 'player:', 'preset:', 'competition:', 'summary:', 'settings'])(
  'a launch after deleting an unreadable %s record reports nothing',
  async (keyPrefix) => {
    const app = await launchWithCorruptRecords(keyPrefix);
    await deleteRecords(app);
    expect((await launchStores(app.device)).storageStatus.getState().unreadableKeys).toEqual([]);
  },
);

test('an unreadable match is deleted with its pages and summary', async () => {
  const app = await launchWithCorruptRecords('match:', 'summary:');
  await deleteRecords(app);
  expect(
    [...app.device.storage.items.keys()].filter((key) => /^(match|events|summary|stale)/.test(key)),
  ).toEqual([]);
});

test('a match whose summary alone is unreadable is kept', async () => {
  const app = await launchWithCorruptRecords('summary:');
  await deleteRecords(app);
  expect((await readDeviceContent(app.device)).matches).toHaveLength(1);
});

test('usage statistics stay off after unreadable settings are deleted', async () => {
  const app = await launchWithCorruptRecords('settings');
  await deleteRecords(app);
  expect((await readDeviceContent(app.device)).settings.usageStatsOn).toBe(false);
});

test('a record that a restore has replaced is kept', async () => {
  const backupBytes = await (await launchWithCorruptRecords()).createBackupBytes();
  const app = await launchWithCorruptRecords('team:');
  await app.restoreFile(backupBytes);
  await deleteRecords(app);
  expect((await readDeviceContent(app.device)).teams).toHaveLength(2);
});

test('a dismissal ends when its record is rewritten', async () => {
  const { unreadableData, settings, saveQueue } = await launchWithCorruptRecords('settings');
  unreadableData.getState().dismissWarning();
  settings.getState().updateSettings({ sound: true });
  await saveQueue.flush();
  expect(unreadableData.getState().dismissedKeys).toEqual([]);
});
