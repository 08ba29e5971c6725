import { MatchDriver } from '../../../../test/support/MatchDriver';
import { getBallOnValue, getRemainingPoints, getRequiredSnookerCount } from './snookerState';

const COLOR_VALUES = [2, 3, 4, 5, 6, 7];

function createMatch(rules = {}) {
  return new MatchDriver('snooker', { rules });
}

function recordForStriker(driver, action) {
  return driver.recordActions({ ...action, sideIndex: driver.state.frame.strikerIndex });
}

function potBalls(driver, ...values) {
  for (const value of values) recordForStriker(driver, { type: 'score', value });
  return driver;
}

const commitFoul = (driver, value = 4) => recordForStriker(driver, { type: 'foul', value });
const potFreeBall = (driver, value) =>
  recordForStriker(driver, { type: 'score', value, detail: { isFreeBall: true } });

function createColorsPosition(lowestColorValue, points = [0, 0]) {
  const detail = { framesWon: [0, 0], points, redCount: [0], lowestColor: [lowestColorValue], striker: [0] };
  return createMatch().recordActions({ type: 'set_score', detail });
}

describe('pots', () => {
  test('a maximum break scores 147 and wins the frame', () => {
    const driver = potBalls(createMatch(), ...Array(15).fill([1, 7]).flat(), ...COLOR_VALUES);
    expect(driver.state).toMatchObject({ framesWon: [1, 0], highestBreaks: [147, 0] });
  });

  test('a colour is refused while a red is on', () => {
    expect(createMatch().tryAction({ type: 'score', sideIndex: 0, value: 7 })?.key).toBe(
      'frames.rejection.ballOn',
    );
  });

  test('two reds in one stroke both count', () => {
    expect(potBalls(createMatch(), 1, 1).state.frame).toMatchObject({ points: [2, 0], redCount: 13 });
  });

  test('the colour after the last red is re-spotted', () => {
    expect(getBallOnValue(potBalls(createMatch({ redCount: 1 }), 1, 2).state.frame)).toBe(2);
  });

  test('the player who is not at the table cannot pot', () => {
    expect(createMatch().tryAction({ type: 'score', sideIndex: 1, value: 1 })?.key).toBe(
      'frames.rejection.notStriker',
    );
  });

  test('the end of a visit ends the break and puts the opponent on a red', () => {
    const driver = recordForStriker(potBalls(createMatch(), 1), { type: 'turn_end' });
    expect(driver.state.frame).toMatchObject({ strikerIndex: 1, breakPoints: 0, isOnAnyColor: false });
  });
});

describe('points remaining', () => {
  test.each([
    [[], 147],
    [[1], 146],
    [[1, 2], 139],
  ])('after potting %j, %d remain', (values, expected) => {
    expect(getRemainingPoints(potBalls(createMatch(), ...values).state.frame)).toBe(expected);
  });

  test('a player 24 behind on the blue needs two snookers', () => {
    const { state, session } = createColorsPosition(5, [40, 64]);
    expect(getRequiredSnookerCount(state.frame, session.rules, 0)).toBe(2);
  });
});

describe('fouls', () => {
  test('a foul gives the opponent its value and the table', () => {
    expect(commitFoul(createMatch(), 6).state.frame).toMatchObject({ points: [0, 6], strikerIndex: 1 });
  });

  test('a foul costs at least the value of the ball on', () => {
    expect(createColorsPosition(6).tryAction({ type: 'foul', sideIndex: 0, value: 5 })?.key).toBe(
      'frames.rejection.foulTooLow',
    );
  });

  test('an offender who plays again is on a red', () => {
    const driver = commitFoul(potBalls(createMatch(), 1)).recordActions({ type: 'play_again' });
    expect(driver.state.frame).toMatchObject({ strikerIndex: 0, isOnAnyColor: false });
  });

  test('an offender whose balls are replaced is still on a colour', () => {
    const driver = commitFoul(potBalls(createMatch(), 1)).recordActions({ type: 'balls_replaced' });
    expect(driver.state.frame).toMatchObject({ strikerIndex: 0, isOnAnyColor: true });
  });

  test('a red potted in a foul leaves the table without scoring', () => {
    const driver = commitFoul(createMatch()).recordActions({ type: 'red_removed' });
    expect(driver.state.frame).toMatchObject({ points: [0, 4], redCount: 14 });
  });

  test('a free ball as a red scores 1 and leaves every red', () => {
    expect(potFreeBall(commitFoul(createMatch()), 1).state.frame).toMatchObject({
      points: [0, 5],
      redCount: 15,
      isOnAnyColor: true,
    });
  });

  test('a free ball as a colour leaves that colour on', () => {
    expect(getBallOnValue(potFreeBall(commitFoul(createColorsPosition(4)), 4).state.frame)).toBe(4);
  });

  test('a free ball needs a foul', () => {
    const action = { type: 'score', sideIndex: 0, value: 1, detail: { isFreeBall: true } };
    expect(createMatch().tryAction(action)?.key).toBe('frames.rejection.noFoul');
  });
});

describe('end of a frame', () => {
  test('a foul on the final black ends the frame', () => {
    expect(commitFoul(createColorsPosition(7, [50, 46]), 7).state.framesWon).toEqual([0, 1]);
  });

  test('a level score re-spots the black', () => {
    expect(potBalls(createColorsPosition(7, [43, 50]), 7).state).toMatchObject({
      framesWon: [0, 0],
      frame: { isRespottedBlack: true },
    });
  });

  test('either player can play first at the re-spotted black and win with it', () => {
    const driver = potBalls(createColorsPosition(7, [43, 50]), 7).recordActions({
      type: 'first_side',
      sideIndex: 1,
    });
    expect(potBalls(driver, 7).state.completedFrames).toEqual([{ frameIndex: 0, points: [50, 57] }]);
  });

  test('a conceded frame goes to the opponent, whatever the points', () => {
    expect(
      potBalls(createMatch(), 1).recordActions({ type: 'frame_conceded', sideIndex: 0 }).state.framesWon,
    ).toEqual([0, 1]);
  });

  test('the break-off alternates from the chosen first player', () => {
    const driver = createMatch().recordActions(
      { type: 'first_side', sideIndex: 1 },
      { type: 'frame_conceded', sideIndex: 0 },
    );
    expect(driver.state.frame.strikerIndex).toBe(0);
  });

  test('a frame that Set Score skipped has an empty column in the result', () => {
    const detail = { framesWon: [1, 0], points: [12, 30], redCount: [9], lowestColor: [2], striker: [0] };
    const { periods } = createMatch().recordActions({ type: 'set_score', detail }).outcome;
    expect(periods.map(({ scores }) => scores)).toEqual([
      [null, null],
      [12, 30],
    ]);
  });

  test('the match is won on the required frames', () => {
    const concession = { type: 'frame_conceded', sideIndex: 0 };
    expect(createMatch().recordActions(concession, concession).outcome).toMatchObject({
      winnerSideIndex: 1,
      scores: [0, 2],
    });
  });
});
