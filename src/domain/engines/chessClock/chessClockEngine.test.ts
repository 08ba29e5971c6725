import { MatchDriver } from '../../../../test/support/MatchDriver';
import { getRemainingMs } from '../../core/clock';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { BLACK_INDEX, WHITE_INDEX } from './chessRules';
import { getDelayTimer, getLowTimeSignals, getSideTimer } from './chessTimers';

function createGame(rules = {}) {
  return new MatchDriver('chess', { rules: { initialTimeMs: MINUTE_MS, incrementMs: 0, ...rules } });
}

function startGame(rules = {}) {
  return createGame(rules).recordActions({ type: 'clock_start' });
}

function playMove(driver, seconds = 0) {
  driver.advanceTime(seconds * SECOND_MS);
  return driver.recordActions({ type: 'move', sideIndex: driver.state.activeSideIndex });
}

function playMovePairs(driver, pairCount) {
  for (let index = 0; index < 2 * pairCount; index++) playMove(driver);
}

function getSecondsLeft({ session, nowMs }) {
  return session.clock.perSide.map((timer) => getRemainingMs(timer, nowMs) / SECOND_MS);
}

describe('turns', () => {
  test('both clocks show the same time before the first move of a game with an increment', () => {
    const driver = startGame({ initialTimeMs: 30 * MINUTE_MS, incrementMs: 20 * SECOND_MS });
    expect(getSecondsLeft(driver)).toEqual([1800, 1800]);
  });

  test('a move stops the clock of the mover and starts the other', () => {
    expect(getSecondsLeft(playMove(startGame(), 10).advanceTime(3000))).toEqual([50, 57]);
  });

  test('a move on stopped clocks starts the clock of the opponent', () => {
    expect(getSecondsLeft(playMove(createGame()).advanceTime(3000))).toEqual([60, 57]);
  });

  test('the waiting side cannot move', () => {
    expect(startGame().tryAction({ type: 'move', sideIndex: BLACK_INDEX })?.key).toBe(
      'chessClock.rejection.notYourTurn',
    );
  });

  test('moves are counted for each side', () => {
    expect(playMove(playMove(playMove(startGame()))).state.moveCounts).toEqual([2, 1]);
  });

  test('a pause stops both clocks', () => {
    const driver = startGame().advanceTime(5000).recordActions({ type: 'clock_stop' }).advanceTime(MINUTE_MS);
    expect(getSecondsLeft(driver)).toEqual([55, 60]);
  });

  test('a move is logged with the time that the mover had left', () => {
    expect(playMove(startGame({ incrementMs: 5000 }), 12).session.events.at(-1).gameClockMs).toBe(48_000);
  });

  test('undoing a move restores both times and restarts the clock of the mover', () => {
    const driver = playMove(startGame({ incrementMs: 5000 }), 10).advanceTime(4000);
    driver.undoEvent();
    expect(getSecondsLeft(driver.advanceTime(1000))).toEqual([49, 60]);
  });

  test('setting the side to move switches the running clock', () => {
    const detail = { moveCounts: [12, 11], activeSide: [BLACK_INDEX] };
    expect(
      getSecondsLeft(startGame().recordActions({ type: 'set_score', detail }).advanceTime(2000)),
    ).toEqual([60, 58]);
  });
});

describe('timing modes', () => {
  test.each([
    ['fischer', 2, 63],
    ['fischer', 8, 57],
    ['bronstein', 2, 60],
    ['bronstein', 8, 57],
    ['delay', 2, 60],
    ['delay', 8, 57],
    ['none', 2, 58],
  ])('%s of 5 s leaves a move of %d s with %d s', (timingMode, moveSeconds, expectedSeconds) => {
    const driver = playMove(startGame({ timingMode, incrementMs: 5000 }), moveSeconds);
    expect(getSecondsLeft(driver)[WHITE_INDEX]).toBe(expectedSeconds);
  });

  test('the main time stands still while the delay counts down', () => {
    const driver = startGame({ timingMode: 'delay', incrementMs: 5000 }).advanceTime(2000);
    expect(getSecondsLeft(driver)).toEqual([60, 60]);
    expect(getRemainingMs(getDelayTimer(driver.session, WHITE_INDEX), driver.nowMs)).toBe(3000);
  });

  test('a pause does not renew the delay', () => {
    const driver = startGame({ timingMode: 'delay', incrementMs: 5000 }).advanceTime(4000);
    driver.recordActions({ type: 'clock_stop' }, { type: 'clock_start' }).advanceTime(4000);
    expect(getSecondsLeft(driver)).toEqual([57, 60]);
  });

  test('each stage adds its own time', () => {
    const stages = [
      { afterMove: 10, addedTimeMs: 10 * MINUTE_MS },
      { afterMove: 15, addedTimeMs: 5 * MINUTE_MS },
    ];
    const driver = startGame({ initialTimeMs: 20 * MINUTE_MS, stages });
    playMovePairs(driver, 10);
    expect(getSecondsLeft(driver)).toEqual([1800, 1800]);
    playMovePairs(driver, 5);
    expect(getSecondsLeft(driver)).toEqual([2100, 2100]);
  });

  test('time odds give Black its own increment', () => {
    const driver = startGame({ hasTimeOdds: true, blackInitialTimeMs: 30_000, blackIncrementMs: 2000 });
    playMovePairs(driver, 1);
    expect(getSecondsLeft(driver)).toEqual([60, 32]);
  });

  test('the low-time warning sounds when the running side reaches it', () => {
    const driver = startGame({ lowTimeWarningMs: 10_000, soundsLowTimeWarning: true });
    expect(getLowTimeSignals(driver.session)).toEqual([driver.nowMs + 50_000]);
  });
});

describe('flag', () => {
  test('falls at the instant at which the time ran out', () => {
    const driver = startGame();
    const expectedEpochMs = driver.nowMs + MINUTE_MS;
    driver.advanceTime(5 * MINUTE_MS);
    expect(driver.session.events.at(-1)).toMatchObject({
      type: 'flag',
      sideIndex: WHITE_INDEX,
      wallTime: expectedEpochMs,
    });
  });

  test('gives the opponent a win on time', () => {
    expect(startGame().advanceTime(MINUTE_MS).outcome).toMatchObject({
      winnerSideIndex: BLACK_INDEX,
      note: { key: 'chessClock.note.onTime' },
    });
  });

  test('a move after the flag earns no increment', () => {
    const driver = startGame({ incrementMs: 5000 }).advanceTime(MINUTE_MS);
    driver.tryAction({ type: 'move', sideIndex: WHITE_INDEX });
    expect(getSecondsLeft(driver)).toEqual([0, 60]);
  });

  test('a move at zero is refused after the flag is undone', () => {
    const driver = startGame({ incrementMs: 5000 }).advanceTime(MINUTE_MS);
    driver.undoEvent();
    expect(driver.tryAction({ type: 'move', sideIndex: WHITE_INDEX })?.key).toBe(
      'chessClock.rejection.flagged',
    );
  });

  test('giving the flagged side time reopens the game', () => {
    const driver = startGame().advanceTime(MINUTE_MS);
    driver.recordActions({ type: 'clock_adjust', sideIndex: WHITE_INDEX, value: 2 * MINUTE_MS });
    expect(driver.outcome.isDecided).toBe(false);
    expect(getSecondsLeft(driver)).toEqual([120, 60]);
  });

  test('the time of an earlier game cannot end a new one', () => {
    const earlierGame = startGame({ initialTimeMs: 30_000 }).advanceTime(2000);
    const driver = new MatchDriver('chess', { rules: { initialTimeMs: MINUTE_MS } }, earlierGame.nowMs);
    driver.recordActions({ type: 'clock_start' }).advanceTime(35_000);
    expect(driver.state.flaggedSideIndex).toBeNull();
    expect(getSecondsLeft(driver)[WHITE_INDEX]).toBe(25);
  });
});

describe('result', () => {
  test('recording a result stops the clocks', () => {
    const driver = startGame().recordActions({ type: 'game_result', sideIndex: WHITE_INDEX });
    expect(getSideTimer(driver.session.clock, WHITE_INDEX).running).toBe(false);
  });

  test('a recorded draw overrides a flag', () => {
    const driver = startGame().advanceTime(MINUTE_MS).recordActions({ type: 'game_result' });
    expect(driver.outcome).toMatchObject({ isDecided: true, winnerSideIndex: null, scoreTexts: ['½', '½'] });
  });

  test('Black wins a drawn Armageddon game', () => {
    expect(
      startGame({ blackWinsDraw: true }).recordActions({ type: 'game_result' }).outcome.winnerSideIndex,
    ).toBe(BLACK_INDEX);
  });
});

describe('reset', () => {
  test('restores the own starting time of each side', () => {
    const driver = startGame({
      initialTimeMs: 15 * MINUTE_MS,
      hasTimeOdds: true,
      blackInitialTimeMs: 10 * MINUTE_MS,
    });
    playMove(playMove(driver, 20), 30).recordActions({ type: 'reset' });
    expect(getSecondsLeft(driver)).toEqual([900, 600]);
  });

  test('only the highlighted clock runs after a reset on the turn of Black', () => {
    const driver = playMove(startGame(), 5)
      .recordActions({ type: 'reset' }, { type: 'clock_start' })
      .advanceTime(4000);
    expect(driver.session.clock.activeSideIndex).toBe(WHITE_INDEX);
    expect(getSecondsLeft(driver)).toEqual([56, 60]);
  });
});
