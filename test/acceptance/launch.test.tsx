import { screen } from '@testing-library/react-native';
import { CONTROL_DEFS } from '../../src/controls/controlDefs';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchApp, pressButtons, readBoardScores, resumeMatch } from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';

afterEach(() => jest.restoreAllMocks());

test('a storage read failure at launch offers a retry', async () => {
  const device = new FakeDevice();
  device.storage.shouldFailRead = true;
  await launchApp(device);

  device.storage.shouldFailRead = false;
  await pressButtons('recovery-button');

  expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
});

test('an unreadable record is reported, and the app works', async () => {
  const device = new FakeDevice();
  device.storage.items.set('team:damaged', 'not JSON');
  await launchApp(device);

  expect(screen.getByTestId('unreadable-warning')).toBeOnTheScreen();
  expect(screen.getByTestId('new-match-button')).toBeOnTheScreen();
});

test('a render error shows the recovery screen, and the match survives', async () => {
  await resumeMatch(new MatchDriver('basketball'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const panelSpy = jest.spyOn(CONTROL_DEFS.timedPeriods, 'Panel').mockImplementation(() => {
    throw new Error('simulated render error');
  });
  await pressButtons('score-button-0-2');
  expect(screen.getByTestId('recovery-screen')).toBeOnTheScreen();

  panelSpy.mockRestore();
  await pressButtons('recovery-button', 'resume-button');
  expect(readBoardScores()).toEqual(['2', '0']);
});
