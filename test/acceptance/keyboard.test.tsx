import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { launchApp, pressButtons } from '../support/appHarness';
import { createTeamRecords, LIONS } from '../support/savedTeams';
import { spacing } from '../../src/theme/tokens';

const KEYBOARD_HEIGHT = 300;

async function openTeamEditorWithKeyboard() {
  await launchApp(undefined, { records: createTeamRecords([LIONS], []) });
  await pressButtons('teams-button', 'team-card-lions');
  await act(async () => {
    const event = { endCoordinates: { height: KEYBOARD_HEIGHT } };
    DeviceEventEmitter.emit('keyboardWillShow', event);
    DeviceEventEmitter.emit('keyboardDidShow', event);
  });
}

test('a screen ends above the keyboard', async () => {
  await openTeamEditorWithKeyboard();
  expect(screen.getByTestId('team-editor-screen')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test('a dialog opens above a keyboard that is already open', async () => {
  await openTeamEditorWithKeyboard();
  await pressButtons('add-player-button');
  expect(screen.getByTestId('modal-wrapper')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT + spacing.sm });
});

test('opening a dialog dismisses the keyboard of the covered screen', async () => {
  await openTeamEditorWithKeyboard();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await pressButtons('delete-team-button');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
