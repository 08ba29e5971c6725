import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchApp, pressButtons } from '../support/appHarness';

test('a storage read failure at launch offers a retry', async () => {
  const device = new FakeDevice();
  device.storage.shouldFailRead = true;
  await launchApp(device);

  device.storage.shouldFailRead = false;
  await pressButtons('recovery-button');

  expect(screen.getByTestId('app-root')).toBeOnTheScreen();
});
