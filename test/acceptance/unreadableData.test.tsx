import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchApp, pressButtons, relaunchApp } from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';
import { seedStorage } from '../support/seedStorage';

async function launchWithUnreadableMatch() {
  const { session } = new MatchDriver('basketball');
  const device = new FakeDevice();
  const matchKey = `match:${session.match.id}`;
  await seedStorage(device.storage, { matches: [session] });
  device.storage.items.set(matchKey, 'not JSON');
  await launchApp(device);
  return { device, matchKey };
}

test('a dismissed warning stays away at the next launch', async () => {
  const { device } = await launchWithUnreadableMatch();
  await pressButtons('unreadable-warning-button');
  await relaunchApp(device);
  expect(screen.queryByTestId('unreadable-warning')).toBeNull();
});

test('dismissing the warning leaves the record untouched', async () => {
  const { device, matchKey } = await launchWithUnreadableMatch();
  await pressButtons('unreadable-warning-button');
  await relaunchApp(device);
  expect(device.storage.items.get(matchKey)).toBe('not JSON');
});

test('another unreadable record warns after a dismissal', async () => {
  const { device } = await launchWithUnreadableMatch();
  await pressButtons('unreadable-warning-button');
  device.storage.items.set('team:damaged', 'not JSON');
  await relaunchApp(device);
  expect(screen.getByTestId('unreadable-warning')).toBeOnTheScreen();
});

test('Settings deletes the record after confirmation', async () => {
  const { device, matchKey } = await launchWithUnreadableMatch();
  await pressButtons('settings-button', 'delete-unreadable-button', 'confirm-button');
  expect(device.storage.items.has(matchKey)).toBe(false);
});

test('deleting the record clears the warning', async () => {
  await launchWithUnreadableMatch();
  await pressButtons('settings-button', 'delete-unreadable-button', 'confirm-button');
  expect(screen.queryByTestId('unreadable-warning')).toBeNull();
});
