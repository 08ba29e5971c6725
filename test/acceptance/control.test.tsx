import { fireEvent, screen } from '@testing-library/react-native';
import { createRange } from '../../src/domain/core/arrays';
import { createEndAction } from '../../src/domain/match/outcome';
import {
  pressButtons,
  readBoardScores,
  readStoredMatches,
  relaunchApp,
  resumeMatch,
  typeText,
} from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';

const resumeBasketball = () => resumeMatch(new MatchDriver('basketball'));

test('Undo names what it takes back', async () => {
  await resumeBasketball();
  await pressButtons('score-button-0-2');
  expect(screen.getByTestId('undo-button')).toHaveAccessibleName('Undo +2 Lions');
});

test('Redo brings an undone basket back', async () => {
  await resumeBasketball();
  await pressButtons('score-button-1-3', 'undo-button', 'redo-button');
  expect(readBoardScores()).toEqual(['0', '3']);
});

test('Redo after reopening ends the match again and shows its report', async () => {
  const driver = new MatchDriver('basketball').recordActions(createEndAction());
  driver.undoEvent();
  await resumeMatch(driver);
  await pressButtons('redo-button');
  expect(screen.getByTestId('match-report-screen')).toBeOnTheScreen();
});

test('a scoring tap gives a haptic', async () => {
  const device = await resumeBasketball();
  await pressButtons('score-button-0-2');
  expect(device.hapticKinds).toEqual(['tap']);
});

test('taps faster than the saves all count', async () => {
  const device = await resumeBasketball();
  createRange(39).forEach(() => fireEvent.press(screen.getByTestId('score-button-0-1')));
  await pressButtons('score-button-0-1');
  expect((await readStoredMatches(device))[0].events).toHaveLength(40);
});

test('locked controls log nothing until unlocked', async () => {
  await resumeBasketball();
  await pressButtons('lock-button', 'score-button-0-2', 'score-button-1-2');
  expect(readBoardScores()).toEqual(['0', '0']);
  await pressButtons('lock-button', 'score-button-0-2');
  expect(readBoardScores()).toEqual(['2', '0']);
});

test('the screen stays on during a match and is released after it', async () => {
  const device = await resumeBasketball();
  expect(device.isKeptAwake).toBe(true);
  await pressButtons('more-button', 'menu-end-match', 'confirm-button');
  expect(device.isKeptAwake).toBe(false);
});

test('End Match records a forfeit', async () => {
  const device = await resumeBasketball();
  await pressButtons('more-button', 'menu-end-match', 'end-reason-forfeit', 'end-side-1', 'confirm-button');
  expect((await readStoredMatches(device))[0].events).toMatchObject([
    { type: 'match_end', sideIndex: 1, detail: { reason: 'forfeit' } },
  ]);
});

describe('Set Score', () => {
  test('is one event that Undo reverses', async () => {
    await resumeBasketball();
    await pressButtons('more-button', 'menu-set-score');
    typeText('set-score-period0-0', '12');
    typeText('set-score-period0-1', '9');
    await pressButtons('confirm-button');
    expect(readBoardScores()).toEqual(['12', '9']);
    await pressButtons('undo-button');
    expect(readBoardScores()).toEqual(['0', '0']);
  });

  test('keeps the form open with a message at an invalid field', async () => {
    await resumeBasketball();
    await pressButtons('more-button', 'menu-set-score');
    typeText('set-score-period0-0', '1x');
    await pressButtons('confirm-button');
    expect(screen.getByText(/^Enter a value from 0 to/)).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  test('shows an error and keeps the score', async () => {
    const device = await resumeBasketball();
    device.storage.shouldFailWrite = () => true;
    await pressButtons('score-button-0-2');
    expect(screen.getByTestId('save-error')).toBeOnTheScreen();
    expect(readBoardScores()).toEqual(['2', '0']);
  });

  test('is saved by Retry', async () => {
    const device = await resumeBasketball();
    device.storage.shouldFailWrite = () => true;
    await pressButtons('score-button-0-2');
    device.storage.shouldFailWrite = () => false;
    await pressButtons('save-error-button');
    expect(screen.queryByTestId('save-error')).toBeNull();

    await relaunchApp(device);
    expect(screen.getByTestId('resume-score')).toHaveTextContent('2–0');
  });
});
