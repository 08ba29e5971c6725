import { screen } from '@testing-library/react-native';
import { advanceTime, pressButtons, relaunchApp, resumeMatch, startNewMatch } from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';

function readTimes() {
  return [0, 1].map((sideIndex) => screen.getByTestId(`chess-time-${sideIndex}`).props.children);
}

test('a chess game is played from New Match to a recorded result', async () => {
  const device = await startNewMatch('chess', 'blitz3');
  await pressButtons('chess-half-1');
  await advanceTime(device, 10_000);
  await pressButtons('chess-half-0');
  await advanceTime(device, 5000);
  expect(readTimes()).toEqual(['2:52', '2:55']);
  await pressButtons('chess-result-button', 'chess-draw-button', 'end-match-button');
  expect(screen.getByTestId('report-score')).toHaveTextContent(/½/);
});

test('a flag that fell during a force-quit shows after the relaunch', async () => {
  const device = await startNewMatch('chess', 'bullet1');
  await pressButtons('clock-toggle-button');
  await relaunchApp(device, 90_000);
  await pressButtons('resume-button');
  expect(screen.getByTestId('chess-half-0')).toHaveTextContent(/Out of time/);
});

test('a new game is not flagged by the clock of the game before it', async () => {
  const earlierGame = new MatchDriver('chess', { rules: { initialTimeMs: 30_000 } }).recordActions({
    type: 'clock_start',
  });
  const device = await resumeMatch(earlierGame);
  await relaunchApp(device, 2000);
  await pressButtons(
    'new-match-button',
    'sport-chess',
    'preset-bullet1',
    'start-match-button',
    'clock-toggle-button',
  );
  await advanceTime(device, 35_000);
  expect(readTimes()).toEqual(['25.0', '1:00']);
});

test('Reset restores both starting times after a confirmation', async () => {
  const device = await startNewMatch('chess', 'armageddon');
  await pressButtons('chess-half-0');
  await advanceTime(device, 20_000);
  await pressButtons('reset-button', 'confirm-button');
  expect(readTimes()).toEqual(['5:00', '4:00']);
});
