import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { pressButtons, resumeMatch, typeText } from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

async function typeInDialog() {
  await resumeMatch(new MatchDriver('basketball'));
  await pressButtons('adjust-clock-button');
  typeText('adjust-minutes', '7');
}

test('the back button asks before it discards typed text', async () => {
  await typeInDialog();
  await pressBackButton();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a second press of the back button returns to the typed text', async () => {
  await typeInDialog();
  await pressBackButton();
  await pressBackButton();
  expect(screen.getByTestId('adjust-minutes')).toHaveDisplayValue('7');
});

test('the back button returns from the fullscreen board to Control', async () => {
  await resumeMatch(new MatchDriver('basketball'));
  await pressButtons('fullscreen-button');
  await pressBackButton();
  expect(screen.getByTestId('preview-board')).toBeOnTheScreen();
});
