import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fonts } from '../../src/theme/tokens';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchApp, pressButtons, readStoredMatches, relaunchApp } from '../support/appHarness';

const startBasketball = () => pressButtons('new-match-button', 'sport-basketball', 'start-match-button');

/** Presses the buttons in Settings, then launches again, so that only stored settings have an effect. */
async function changeSettings(testIds: string[], device = new FakeDevice()) {
  await launchApp(device);
  await pressButtons('settings-button', ...testIds);
  await relaunchApp(device);
  return device;
}

/** The layout direction that `element` sets or inherits from a view; undefined when it follows the app's. */
function getLayoutDirection(element) {
  return (
    element && (StyleSheet.flatten(element.props.style)?.direction ?? getLayoutDirection(element.parent))
  );
}

describe('switching to Hebrew', () => {
  it('reloads the app once, mirrored and in Hebrew', async () => {
    const device = await changeSettings(['language-he']);

    expect(device).toMatchObject({ isRightToLeft: true, reloadCount: 1 });
    expect(screen.getByTestId('new-match-button')).toHaveTextContent(/משחק חדש/);
  });

  it('leaves the board’s digits left to right', async () => {
    await changeSettings(['language-he']);

    await startBasketball();

    const board = within(screen.getByTestId('preview-board'));
    expect(board.getByTestId('board-clock')).toHaveTextContent('10:00');
    for (const testId of ['board-clock', 'board-score-0', 'board-score-1']) {
      expect(board.getByTestId(testId)).toHaveStyle({ writingDirection: 'ltr' });
      expect(getLayoutDirection(board.getByTestId(testId))).toBe('ltr');
    }
  });
});

it('switches to English, unmirrored, on a Hebrew phone', async () => {
  const hebrewPhone = new FakeDevice({ systemLanguageCode: 'iw', isRightToLeft: true });

  const device = await changeSettings(['language-en'], hebrewPhone);

  expect(device.isRightToLeft).toBe(false);
  expect(screen.getByTestId('new-match-button')).toHaveTextContent(/New Match/i);
});

it('starts a new match with the default theme', async () => {
  const device = await changeSettings(['theme-daylight']);

  await startBasketball();

  expect((await readStoredMatches(device))[0].match.themeId).toBe('daylight');
});

it('draws plain digits when the seven-segment face is off', async () => {
  await changeSettings(['sevenSegment-switch']);

  await startBasketball();

  expect(screen.getByTestId('board-score-0')).toHaveStyle({ fontFamily: fonts.bold });
});

it('remembers each switch', async () => {
  await changeSettings(['sound-switch', 'tapToScore-switch', 'followEnds-switch']);

  await pressButtons('settings-button');

  expect(screen.getByTestId('sound-switch')).not.toBeChecked();
  expect(screen.getByTestId('tapToScore-switch')).toBeChecked();
  expect(screen.getByTestId('followEnds-switch')).toBeChecked();
});

it('shows the version', async () => {
  await launchApp();

  await pressButtons('settings-button');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it('shows a font’s copyright and licence text', async () => {
  await launchApp();

  await pressButtons('settings-button', 'licenses-button', 'license-Heebo');

  expect(screen.getByText(/The Heebo Project Authors/)).toBeOnTheScreen();
  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});
