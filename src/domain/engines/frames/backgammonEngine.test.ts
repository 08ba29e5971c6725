import { MatchDriver } from '../../../../test/support/MatchDriver';

const createWin = (sideIndex, winType = 'single') => ({ type: 'score', sideIndex, detail: { winType } });
const createOffer = (sideIndex) => ({ type: 'double_offer', sideIndex });
const createTakenDouble = (sideIndex) => [
  createOffer(sideIndex),
  { type: 'double_take', sideIndex: 1 - sideIndex },
];

function createMatch(rules = {}) {
  return new MatchDriver('backgammon', { rules });
}

function createCrawfordGame(rules = {}) {
  return createMatch({ targetPoints: 4, ...rules }).recordActions(createWin(0, 'backgammon'));
}

describe('cube', () => {
  test.each([
    ['single', 2],
    ['gammon', 4],
    ['backgammon', 6],
  ])('a %s with the cube at 2 scores %d', (winType, expected) => {
    expect(
      createMatch().recordActions(...createTakenDouble(0), createWin(1, winType)).outcome.scores,
    ).toEqual([0, expected]);
  });

  test('a dropped redouble scores the value before it', () => {
    const driver = createMatch().recordActions(...createTakenDouble(0), createOffer(1), createWin(1, 'drop'));
    expect(driver.outcome.scores).toEqual([0, 2]);
  });

  test('only the owner can redouble', () => {
    expect(
      createMatch()
        .recordActions(...createTakenDouble(0))
        .tryAction(createOffer(0))?.key,
    ).toBe('frames.rejection.opponentOwnsCube');
  });

  test('a game cannot end while a double is unanswered', () => {
    expect(createMatch().recordActions(createOffer(0)).tryAction(createWin(0))?.key).toBe(
      'frames.rejection.doubleUnanswered',
    );
  });

  test('the cube is centred for each new game', () => {
    expect(createMatch().recordActions(...createTakenDouble(0), createWin(0)).state).toMatchObject({
      cubeValue: 1,
      cubeOwnerIndex: null,
    });
  });

  test('a player who would already win the match cannot double', () => {
    expect(createCrawfordGame({ hasCrawfordRule: false }).tryAction(createOffer(0))?.key).toBe(
      'frames.rejection.deadCube',
    );
  });

  test('a casual match has no doubles', () => {
    expect(createMatch({ hasCube: false }).tryAction(createOffer(0))?.key).toBe('frames.rejection.noCube');
  });
});

describe('Crawford rule', () => {
  test('nobody doubles in the game after a player comes within one point', () => {
    expect(createCrawfordGame().tryAction(createOffer(1))?.key).toBe('frames.rejection.crawfordGame');
  });

  test('the cube returns after that game', () => {
    expect(createCrawfordGame().recordActions(createWin(1)).tryAction(createOffer(1))).toBeNull();
  });

  test('there is no second Crawford game when the other player comes within one point', () => {
    expect(createCrawfordGame().recordActions(createWin(1, 'backgammon')).state.isCrawfordGame).toBe(false);
  });

  test('Set Score can start at the Crawford game', () => {
    const driver = createMatch().recordActions({
      type: 'set_score',
      detail: { points: [6, 2], crawford: [1] },
    });
    expect(driver.state.isCrawfordGame).toBe(true);
  });
});

test('the match is won on reaching the target', () => {
  expect(createCrawfordGame().recordActions(createWin(0, 'gammon')).outcome).toMatchObject({
    winnerSideIndex: 0,
    scores: [5, 0],
  });
});
