import { TimedMatchDriver } from '../../../../test/support/TimedMatchDriver';
import { SECOND_MS } from '../../core/durations';
import { createDriveAction, getYardLine, isGoalToGo } from './drive';
import { getPlayClockTimer } from './gameClock';

function startDrive(ballYards = 25) {
  return new TimedMatchDriver('americanFootball').recordActions(
    createDriveAction(0, { down: 1, distanceYards: 10, ballYards }),
  );
}

function createPlay(gainYards: number, isPenalty = false) {
  return { type: 'play', value: gainYards, detail: { isPenalty } };
}

describe('downs', () => {
  it('moves to the next down after a short gain', () => {
    expect(startDrive().recordActions(createPlay(3)).state.drive).toEqual({
      down: 2,
      distanceYards: 7,
      ballYards: 28,
    });
  });

  it('gives a first down at the line to gain', () => {
    expect(startDrive().recordActions(createPlay(3), createPlay(7)).state.drive).toEqual({
      down: 1,
      distanceYards: 10,
      ballYards: 35,
    });
  });

  it('repeats the down after a penalty', () => {
    expect(startDrive().recordActions(createPlay(-5, true)).state.drive).toEqual({
      down: 1,
      distanceYards: 15,
      ballYards: 20,
    });
  });

  it('turns the ball over where it lies after the fourth down', () => {
    expect(startDrive().repeatAction(4, createPlay(1)).state).toMatchObject({
      possessionSideIndex: 1,
      drive: { down: 1, distanceYards: 10, ballYards: 71 },
    });
  });

  it('is goal to go inside the ten-yard line', () => {
    const { state, context } = startDrive(80).recordActions(createPlay(14));
    expect([
      isGoalToGo(state.drive, context.rules),
      getYardLine(state.drive.ballYards, context.rules),
    ]).toEqual([true, 6]);
  });

  it('refuses a play that ends in the end zone', () => {
    expect(startDrive(95).getRejectionReason(createPlay(5))).toBe('offField');
  });

  it('refuses a play before a side has the ball', () => {
    expect(new TimedMatchDriver('americanFootball').getRejectionReason(createPlay(5))).toBe('noPossession');
  });

  it('continues the drive in the next quarter', () => {
    expect(startDrive().recordActions(createPlay(3)).skipPeriods(1).state).toMatchObject({
      possessionSideIndex: 0,
      drive: { down: 2 },
    });
  });

  it('ends the drive at half-time', () => {
    expect(startDrive().skipPeriods(2).state.possessionSideIndex).toBeNull();
  });
});

describe('scores', () => {
  it('kicks off to the other side after a field goal', () => {
    expect(startDrive(70).addScore(0, 3).state).toMatchObject({
      possessionSideIndex: 1,
      drive: { down: 1, ballYards: 35 },
    });
  });

  it('gives the ball to the side that scored a safety', () => {
    expect(startDrive(2).addScore(1, 2, 'safety').state.possessionSideIndex).toBe(1);
  });

  it('refuses an extra point without a touchdown', () => {
    expect(startDrive().getRejectionReason({ type: 'score', sideIndex: 0, value: 1 })).toBe('noConversion');
  });

  it('kicks off after a missed conversion', () => {
    const driver = startDrive().addScore(0, 6).recordActions({ type: 'conversion_miss', sideIndex: 0 });
    expect(driver.state).toMatchObject({ possessionSideIndex: 1, conversionSideIndex: null });
  });

  it('lets the defence return a conversion, and then receive the kick-off', () => {
    const driver = startDrive().addScore(0, 6).addScore(1, 2, 'twoPointConversion');
    expect([driver.outcome.scores, driver.state.possessionSideIndex]).toEqual([[6, 2], 1]);
  });
});

describe('play clock', () => {
  const readPlayClock = (driver: TimedMatchDriver) => driver.readTimer(getPlayClockTimer(driver.state));

  it('runs from 40 after a play, while the game clock is stopped', () => {
    expect(
      readPlayClock(
        startDrive()
          .recordActions(createPlay(3))
          .advanceTime(5 * SECOND_MS),
      ),
    ).toBe(35 * SECOND_MS);
  });

  it('runs from 25 after a change of possession', () => {
    expect(readPlayClock(startDrive().recordActions({ type: 'possession', sideIndex: 1 }))).toBe(
      25 * SECOND_MS,
    );
  });

  it('ends when the game clock starts', () => {
    expect(readPlayClock(startDrive().recordActions(createPlay(3)).runClock(0))).toBeNull();
  });

  it('ends at the snap', () => {
    expect(
      readPlayClock(startDrive().recordActions(createPlay(3), { type: 'play_clock', value: 0 })),
    ).toBeNull();
  });
});

describe('overtime with a possession for each side', () => {
  const startOvertime = () =>
    new TimedMatchDriver('americanFootball')
      .skipPeriods(4)
      .recordActions({ type: 'possession', sideIndex: 0 });

  it('continues after an opening touchdown', () => {
    expect(startOvertime().addScore(0, 6).addScore(0, 1).outcome.isDecided).toBe(false);
  });

  it('ends when the trailing side loses the ball', () => {
    expect(
      startOvertime().addScore(0, 3).recordActions({ type: 'possession', sideIndex: 0 }).outcome
        .winnerSideIndex,
    ).toBe(0);
  });

  it('ends when the second side takes the lead', () => {
    expect(startOvertime().addScore(0, 3).addScore(1, 6).outcome.winnerSideIndex).toBe(1);
  });

  it('waits for the conversion of a side that trails by one', () => {
    const driver = startOvertime().addScore(0, 6).addScore(0, 1).addScore(1, 6);
    expect([
      driver.outcome.isDecided,
      driver.addScore(1, 2, 'twoPointConversion').outcome.winnerSideIndex,
    ]).toEqual([false, 1]);
  });

  it('ends on a safety in the opening possession', () => {
    expect(startOvertime().addScore(1, 2, 'safety').outcome.winnerSideIndex).toBe(1);
  });

  it('is a tie when time runs out level', () => {
    expect(startOvertime().endPeriod().outcome).toMatchObject({ isDecided: true, winnerSideIndex: null });
  });
});
