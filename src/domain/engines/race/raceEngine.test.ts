import { createSides, MatchDriver } from '../../../../test/support/MatchDriver';
import { getStandings } from './raceStandings';
import { formatRaceGap, formatRaceTime } from './raceTime';

function startRace(rules = {}, sideCount = 3) {
  return new MatchDriver('race', { rules, sides: createSides(sideCount) }).recordActions({
    type: 'clock_start',
  });
}

/** Each crossing is a side index and the time since the previous crossing. */
function recordLaps(driver, ...crossings) {
  for (const [sideIndex, delayMs] of crossings)
    driver.advanceTime(delayMs).recordActions({ type: 'lap', sideIndex });
  return driver;
}

function createWithdrawal(sideIndex, reason) {
  return { type: 'withdrawal', sideIndex, detail: { reason } };
}

function getRanks(driver) {
  return getStandings(driver.state).map(({ sideIndex, rank }) => [sideIndex, rank]);
}

describe('finish order', () => {
  test('entrants rank in the order of their times', () => {
    expect(getRanks(recordLaps(startRace(), [2, 10_000], [0, 420], [1, 80]))).toEqual([
      [2, 1],
      [0, 2],
      [1, 3],
    ]);
  });

  test('equal official times share a rank', () => {
    const driver = recordLaps(startRace({ precision: 'tenths' }), [0, 10_010], [1, 80], [2, 500]);
    expect(getRanks(driver)).toEqual([
      [0, 1],
      [1, 1],
      [2, 3],
    ]);
  });

  test('a dead heat has no winner', () => {
    expect(recordLaps(startRace({}, 2), [0, 10_000], [1, 0]).outcome.winnerSideIndex).toBeNull();
  });

  test('a gap is the time behind the leader', () => {
    const [, second] = getStandings(recordLaps(startRace(), [2, 10_000], [0, 420]).state);
    expect(second.gap).toEqual({ timeMs: 420 });
  });

  test('a lapped finisher is a number of laps behind', () => {
    const driver = recordLaps(startRace({ lapCount: 2 }, 2), [0, 1000], [0, 1000]);
    driver.advanceTime(500).recordActions({ type: 'finish', sideIndex: 1 });
    expect(getStandings(driver.state)[1].gap).toEqual({ lapCount: 1 });
  });

  test('disqualifying the winner promotes the runner-up', () => {
    const driver = recordLaps(startRace({}, 2), [0, 10_000], [1, 300]).recordActions(
      createWithdrawal(0, 'disqualified'),
    );
    expect(driver.outcome).toMatchObject({ winnerSideIndex: 1, scoreTexts: ['DQ', '0:10.30'] });
  });

  test('an entrant that did not finish has no rank, whatever its laps', () => {
    const driver = recordLaps(startRace({ lapCount: 5 }, 2), [0, 1000], [0, 1000], [1, 1000]);
    expect(getRanks(driver.recordActions(createWithdrawal(0, 'didNotFinish')))).toEqual([
      [1, 1],
      [0, null],
    ]);
  });

  test('correcting the lane of a finish keeps its time', () => {
    const driver = recordLaps(startRace(), [0, 12_340]).advanceTime(5000);
    driver.correctEvent({ kind: 'replace', seq: 2, action: { type: 'finish', sideIndex: 1 } });
    expect(driver.outcome.scoreTexts).toEqual(['–', '0:12.34', '–']);
  });
});

describe('laps', () => {
  test('a lap has its own time and the split', () => {
    const driver = recordLaps(startRace({ lapCount: 3 }), [0, 61_000], [0, 59_500]);
    expect(driver.state.entrants[0].recentLaps[0]).toEqual({
      lapNumber: 2,
      lapTimeMs: 59_500,
      splitMs: 120_500,
    });
  });

  test('the last lap finishes the entrant', () => {
    const driver = recordLaps(startRace({ lapCount: 2 }), [0, 1000], [0, 1000]).advanceTime(1000);
    expect(driver.tryAction({ type: 'lap', sideIndex: 0 })?.key).toBe('race.rejection.notRacing');
  });

  test('an intermediate split does not count as a lap', () => {
    expect(
      startRace().advanceTime(5000).recordActions({ type: 'split', sideIndex: 0 }).outcome.scores,
    ).toEqual([0, 0, 0]);
  });

  test('a lap before the start is refused', () => {
    expect(new MatchDriver('race').tryAction({ type: 'lap', sideIndex: 0 })?.key).toBe(
      'race.rejection.notStarted',
    );
  });

  test('a lap earlier than the previous split is refused', () => {
    const driver = recordLaps(startRace({ lapCount: 0 }), [0, 9000]).recordActions({
      type: 'clock_adjust',
      value: 4000,
    });
    expect(driver.tryAction({ type: 'lap', sideIndex: 0 })?.key).toBe('race.rejection.noTimeSinceLap');
  });
});

describe('clock', () => {
  test('undoing a mistaken last finish loses no race time', () => {
    const driver = recordLaps(startRace({}, 1), [0, 1000]).advanceTime(3000);
    driver.undoEvent();
    expect(recordLaps(driver, [0, 1000]).outcome.scoreTexts).toEqual(['0:05.00']);
  });

  test('a reset returns to the state before the start', () => {
    const { state, clock } = recordLaps(startRace({}, 4), [0, 1000]).recordActions({ type: 'reset' }).session;
    expect(new MatchDriver('race').session).toMatchObject({ state, clock });
  });
});

describe('finish queue', () => {
  function queueTimes(...delaysMs) {
    const driver = startRace({ hasFinishQueue: true }, 2);
    for (const delayMs of delaysMs) driver.advanceTime(delayMs).recordActions({ type: 'time_queued' });
    return driver;
  }

  test('queued times go to entrants in the order in which they are named', () => {
    const driver = recordLaps(queueTimes(10_000, 1000), [1, 30_000], [0, 5000]);
    expect(driver.outcome.scoreTexts).toEqual(['0:11.00', '0:10.00']);
  });

  test('discarding drops the oldest time', () => {
    expect(queueTimes(10_000, 1000).recordActions({ type: 'time_discarded' }).state.queuedTimesMs).toEqual([
      11_000,
    ]);
  });

  test('holds no more times than there are entrants racing', () => {
    expect(queueTimes(1000, 1000).tryAction({ type: 'time_queued' })?.key).toBe('race.rejection.queueFull');
  });
});

describe('times', () => {
  test('a hand time rounds up to the next tenth', () => {
    expect(recordLaps(startRace({ precision: 'tenths' }, 1), [0, 10_110]).outcome.scoreTexts).toEqual([
      '0:10.2',
    ]);
  });

  test.each([
    [9580, 'hundredths', '0:09.58'],
    [755_400, 'tenths', '12:35.4'],
    [7_235_000, 'seconds', '2:00:35'],
  ])('%d ms in %s reads %s', (timeMs, precision, expected) => {
    expect(formatRaceTime(timeMs, precision)).toBe(expected);
  });

  test.each([
    [420, '+0.42'],
    [10_000, '+10.00'],
    [63_200, '+1:03.20'],
  ])('a gap of %d ms reads %s', (gapMs, expected) => {
    expect(formatRaceGap(gapMs, 'hundredths')).toBe(expected);
  });
});
