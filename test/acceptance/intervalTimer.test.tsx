import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/core/durations';
import { advanceTime, pressButtons, readBoardText, relaunchApp, startNewMatch } from '../support/appHarness';

function readBoard() {
  return [readBoardText('board-phase'), readBoardText('board-clock')];
}

test('a countdown runs from New Match to its report', async () => {
  const device = await startNewMatch('countdown');
  await pressButtons('clock-toggle-button', 'add-time-button-60');
  await advanceTime(device, 6 * MINUTE_MS);
  expect(readBoard()).toEqual(['Time up', '0:00']);
  await pressButtons('end-match-button');
  expect(screen.getByTestId('share-button')).toBeOnTheScreen();
});

test('a round timer runs from New Match to its report', async () => {
  const device = await startNewMatch('roundTimer', 'wrestling');
  await pressButtons('clock-toggle-button', 'skip-phase-button');
  expect(readBoard()).toEqual(['Rest', '0:30']);
  await advanceTime(device, 3.5 * MINUTE_MS);
  await pressButtons('end-match-button');
  expect(screen.getByText(/2 of 2 rounds/)).toBeOnTheScreen();
});

test('the round timer is in the right round after a force-quit', async () => {
  const device = await startNewMatch('roundTimer');
  await pressButtons('clock-toggle-button');
  await relaunchApp(device, 9 * MINUTE_MS);
  await pressButtons('resume-button');
  expect(readBoard()).toEqual(['Round 3 of 3', '2:00']);
});
