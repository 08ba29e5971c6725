import { createClock, createGameCountdown, getReadingMs, setReading, startTimer, stopTimer } from './clock';

const runningClock = startTimer(createClock('down', 600_000), 1_000_000);

test('a running countdown is computed from its anchor', () => {
  expect(getReadingMs(runningClock, 1_121_000)).toBe(479_000);
});

test('a countdown never reads below zero', () => {
  expect(getReadingMs(runningClock, 9_000_000)).toBe(0);
});

test('a countdown never reads above its length after the device clock moves back', () => {
  expect(getReadingMs(runningClock, 0)).toBe(600_000);
});

test('stopping stores the elapsed time and clears the anchor', () => {
  expect(stopTimer(runningClock, 1_005_000)).toMatchObject({
    running: false,
    anchorEpochMs: null,
    elapsedAtAnchorMs: 5000,
  });
});

test('setting the reading keeps the clock running', () => {
  expect(getReadingMs(setReading(runningClock, 30_000, 1_005_000), 1_006_000)).toBe(29_000);
});

test('a game countdown starts at its own game time, after the clock was anchored', () => {
  expect(getReadingMs(createGameCountdown(runningClock, 10_000, 24_000), 1_014_000)).toBe(20_000);
});
