import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { launchApp, pressButtons, typeText } from '../support/appHarness';
import { createTeamRecords, LIONS } from '../support/savedTeams';

// Android's stack has no swipe, and always passes `false`.
const readGestureEnabled = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled;

async function openPlayerDialog() {
  await launchApp(undefined, { records: createTeamRecords([LIONS], []) });
  await pressButtons('teams-button', 'team-card-lions', 'add-player-button');
  typeText('player-name-input', 'Dana');
}

test('the back swipe is off under a dialog that holds typed text', async () => {
  await openPlayerDialog();
  expect(readGestureEnabled()).toBe(false);
});

test('the back swipe returns on iOS when the dialog closes', async () => {
  await openPlayerDialog();
  await pressButtons('dialog-close-button', 'confirm-button');
  expect(readGestureEnabled()).toBe(Platform.OS === 'ios');
});
