import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ScreenStackItem } from 'react-native-screens';
import { FakeDevice } from '../fakes/FakeDevice';
import {
  pressButtons,
  readBoardScores,
  readBoardText,
  readStoredMatches,
  resizeWindow,
  resumeMatch,
} from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';
import { createCreditedMatch } from '../support/savedTeams';

const turnToLandscape = () => resizeWindow(844, 390);
const turnUpright = () => resizeWindow(390, 844);
const tapRightHalf = () =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('fullscreen-tap'), [{ state: State.ACTIVE, x: 700, y: 200 }]),
  );
const pressAndHold = () => act(async () => fireGestureHandler(getByGestureTestId('fullscreen-long-press')));

test('turning the phone fills it with the board', async () => {
  await resumeMatch(new MatchDriver('basketball'));
  await turnToLandscape();
  expect(screen.getByTestId('fullscreen-board')).toHaveStyle({ width: 844, height: 390 });
});

test('the player sheet is still open after turning the phone and back', async () => {
  await resumeMatch(createCreditedMatch());
  await pressButtons('score-button-0-2');
  await turnToLandscape();
  await turnUpright();
  expect(screen.getByTestId('player-credit-sheet')).toBeOnTheScreen();
});

test('turning the phone twice changes neither the score, the clock nor the log', async () => {
  const driver = new MatchDriver('basketball').recordActions(
    { type: 'clock_start' },
    { type: 'score', sideIndex: 0, value: 3 },
  );
  const device = await resumeMatch(driver.advanceTime(5000));
  await turnToLandscape();
  await turnUpright();

  expect([...readBoardScores(), readBoardText('board-clock')]).toEqual(['3', '0', '9:55']);
  expect((await readStoredMatches(device))[0].events).toHaveLength(2);
});

test('the button opens the board without a rotation, and asks for landscape', async () => {
  const device = await resumeMatch(new MatchDriver('basketball'));
  await pressButtons('fullscreen-button');
  expect(screen.getByTestId('fullscreen-board')).toBeOnTheScreen();
  expect(device.orientationLock).toBe('landscape');
});

test('a long press returns to Control while the phone is still in landscape', async () => {
  await resumeMatch(new MatchDriver('basketball'));
  await turnToLandscape();
  await pressAndHold();
  expect(screen.getByTestId('score-button-0-2')).toBeOnTheScreen();
});

test('by default a tap does not score', async () => {
  await resumeMatch(new MatchDriver('volleyball'));
  await turnToLandscape();
  await tapRightHalf();
  expect(readBoardScores('fullscreen-board')).toEqual(['0', '0']);
});

test('in tap-to-score mode a tap scores for that side', async () => {
  await resumeMatch(new MatchDriver('volleyball'), new FakeDevice(), { settings: { tapToScore: true } });
  await turnToLandscape();
  await tapRightHalf();
  expect(readBoardScores('fullscreen-board')).toEqual(['0', '1']);
});

describe("Android's navigation bar", () => {
  const isBarHidden = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.navigationBarHidden;

  test('is hidden on the fullscreen board', async () => {
    await resumeMatch(new MatchDriver('basketball'));
    await turnToLandscape();
    expect(isBarHidden()).toBe(true);
  });

  test('returns with Control', async () => {
    await resumeMatch(new MatchDriver('basketball'));
    await turnToLandscape();
    await turnUpright();
    expect(isBarHidden()).toBe(false);
  });
});
