import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButtons,
  readBoardScores,
  readBoardText,
  resumeMatch,
  startNewMatch,
} from '../support/appHarness';
import { createSides, MatchDriver } from '../support/MatchDriver';

function startRace(sideCount: number, rules = {}) {
  return new MatchDriver('race', { sides: createSides(sideCount), rules }).recordActions({
    type: 'clock_start',
  });
}

test('a race is timed from New Match to its results', async () => {
  const device = await startNewMatch('race');
  await pressButtons('clock-toggle-button');
  await advanceTime(device, 12_340);
  await pressButtons('entrant-button-1');
  await advanceTime(device, 420);
  await pressButtons('entrant-button-0', 'entrant-button-2');
  await pressButtons('entrant-status-button', 'entrant-button-3', 'withdrawal-button-didNotFinish');
  expect(readBoardText('board-gap-0')).toBe('+0.42');
  await pressButtons('end-match-button');
  expect(screen.getByTestId('report-score')).toHaveTextContent(/0:12\.34/);
});

test('the stopwatch lists the time of each lap', async () => {
  const device = await resumeMatch(startRace(1, { lapCount: 0 }).advanceTime(30_000));
  await pressButtons('lap-button');
  await advanceTime(device, 28_500);
  await pressButtons('finish-button');
  expect([readBoardText('board-lap-1'), readBoardText('board-lap-2')]).toEqual(['0:30.00', '0:28.50']);
});

test('in finish mode a tap finishes an entrant that has laps left', async () => {
  await resumeMatch(startRace(2, { lapCount: 10 }).advanceTime(30_000));
  await pressButtons('finish-mode-button', 'entrant-button-0');
  expect(screen.getByTestId('entrant-button-0')).toHaveTextContent(/0:30\.00/);
});

test('a time taken at the line goes to the entrant that is tapped later', async () => {
  const device = await resumeMatch(startRace(2, { hasFinishQueue: true }).advanceTime(30_000));
  await pressButtons('take-time-button');
  await advanceTime(device, 8000);
  await pressButtons('entrant-button-1');
  expect(readBoardScores()).toEqual(['–', '0:30.00']);
});

test('the board pages through a field that does not fit', async () => {
  const driver = startRace(9);
  for (const { sideIndex } of driver.session.match.sides)
    driver.advanceTime(4000).recordActions({ type: 'finish', sideIndex });
  const device = await resumeMatch(driver);
  expect(screen.queryByTestId('board-rank-8')).toBeNull();
  await advanceTime(device, 6000);
  expect(readBoardText('board-rank-8')).toBe('9');
});
