import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import { createExternalFile } from '../fakes/FakeFiles';
import {
  INCLUDE_HIDDEN,
  launchApp,
  pressButtons,
  resizeWindow,
  resumeMatch,
  typeText,
} from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';
import { createTeamRecords, LIONS } from '../support/savedTeams';
import { waitForTransfer } from '../support/waitForTransfer';

const queryDiscardQuestion = () => screen.queryByText('Discard your changes?');

async function openPlayerDialog(typedName?: string) {
  await launchApp(undefined, { records: createTeamRecords([LIONS], []) });
  await pressButtons('teams-button', 'team-card-lions', 'add-player-button');
  if (typedName) typeText('player-name-input', typedName);
}

async function rotateAndReturn() {
  await resizeWindow(844, 390);
  await resizeWindow(390, 844);
}

describe('closing a form dialog', () => {
  const CLOSING_CONTROLS = ['dialog-close-button', 'cancel-button', 'modal-backdrop'];

  test.each(CLOSING_CONTROLS)('%s closes an untouched form at once', async (testId) => {
    await openPlayerDialog();
    await pressButtons(testId);
    expect(screen.queryByTestId('player-dialog', INCLUDE_HIDDEN)).toBeNull();
  });

  test.each(CLOSING_CONTROLS)('%s asks before it discards typed text', async (testId) => {
    await openPlayerDialog('Dana');
    await pressButtons(testId);
    expect(queryDiscardQuestion()).toBeOnTheScreen();
  });

  test('Keep editing returns to the typed text', async () => {
    await openPlayerDialog('Dana');
    await pressButtons('dialog-close-button', 'cancel-button');
    expect(screen.getByTestId('player-name-input')).toHaveDisplayValue('Dana');
  });

  test('Discard returns to the screen without saving', async () => {
    await openPlayerDialog('Dana');
    await pressButtons('dialog-close-button', 'confirm-button');
    expect(screen.getByTestId('team-editor-screen')).not.toHaveTextContent(/Dana/);
  });

  test('text that was typed and deleted again needs no question', async () => {
    await openPlayerDialog('Dana');
    typeText('player-name-input', '');
    await pressButtons('dialog-close-button');
    expect(queryDiscardQuestion()).toBeNull();
  });

  test.each([
    ['set-score-period0-0', ['more-button', 'menu-set-score']],
    ['adjust-minutes', ['adjust-clock-button']],
  ])('Control asks before it discards %s', async (fieldId, buttonIds) => {
    await resumeMatch(new MatchDriver('basketball'));
    await pressButtons(...buttonIds);
    typeText(fieldId, '7');
    await pressButtons('dialog-close-button');
    expect(queryDiscardQuestion()).toBeOnTheScreen();
  });
});

describe('a rotation', () => {
  test('keeps the text in a dialog of Control', async () => {
    await resumeMatch(new MatchDriver('basketball'));
    await pressButtons('adjust-clock-button');
    typeText('adjust-minutes', '7');
    await rotateAndReturn();
    expect(screen.getByTestId('adjust-minutes')).toHaveDisplayValue('7');
  });

  test('keeps the text in a dialog that a scoring panel opened', async () => {
    await resumeMatch(new MatchDriver('americanFootball'));
    await pressButtons('set-down-button');
    typeText('drive-distance-field', '7');
    await rotateAndReturn();
    expect(screen.getByTestId('drive-distance-field')).toHaveDisplayValue('7');
  });
});

// The queries of React Native Testing Library find only what a screen reader can reach.
describe('a screen reader', () => {
  test('cannot reach the screen behind a dialog', async () => {
    await openPlayerDialog();
    expect(screen.queryByTestId('save-team-button')).toBeNull();
  });

  test('reaches the screen again after the dialog closes', async () => {
    await openPlayerDialog();
    await pressButtons('dialog-close-button');
    expect(screen.getByTestId('save-team-button')).toBeOnTheScreen();
  });

  test('cannot reach a dialog behind another', async () => {
    await openPlayerDialog('Dana');
    await pressButtons('dialog-close-button');
    expect(screen.queryByTestId('player-name-input')).toBeNull();
  });

  test('cannot reach the scoring buttons behind a dialog of Control', async () => {
    await resumeMatch(new MatchDriver('basketball'));
    await pressButtons('more-button');
    expect(screen.queryByTestId('score-button-0-2')).toBeNull();
  });

  test('cannot reach the stack behind the dialog of a refused file', async () => {
    await launchApp(new FakeDevice({ launchFile: createExternalFile(Buffer.from('not a match file')) }));
    await waitForTransfer(() => screen.getByTestId('import-result-dialog'));
    expect(screen.queryByTestId('new-match-button')).toBeNull();
  });

  test('reaches the scoring buttons beside the player sheet', async () => {
    await resumeMatch(new MatchDriver('basketball', { playerCreditOn: true }));
    await pressButtons('score-button-0-2');
    expect(screen.getByTestId('player-credit-sheet')).toBeOnTheScreen();
    expect(screen.getByTestId('score-button-1-2')).toBeOnTheScreen();
  });
});
