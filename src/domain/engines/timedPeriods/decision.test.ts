import { getPreset, TimedMatchDriver } from '../../../../test/support/TimedMatchDriver';
import { createRange } from '../../core/arrays';

function startShootOut() {
  return new TimedMatchDriver('football', { tieBreak: 'shootOut' }).skipPeriods(2);
}

/** `attempts` alternates from the home side: 1 is a goal and 0 a miss. */
function takeAttempts(attempts: string) {
  return startShootOut().recordActions(
    ...[...attempts].map((value, index) => ({
      type: 'shoot_out',
      sideIndex: index % 2,
      value: Number(value),
    })),
  );
}

describe('full time', () => {
  it('gives the match to the leader', () => {
    const driver = new TimedMatchDriver('basketball').addScore(1, 3).skipPeriods(3).endPeriod();
    expect(driver.outcome).toMatchObject({ isDecided: true, winnerSideIndex: 1 });
  });

  it('is a draw when the rules have no overtime', () => {
    const driver = new TimedMatchDriver('football').skipPeriods(1).endPeriod();
    expect(driver.outcome).toMatchObject({ isDecided: true, winnerSideIndex: null });
  });

  it('is undone by an equaliser at the horn', () => {
    const driver = new TimedMatchDriver('basketball')
      .addScore(1, 2)
      .skipPeriods(3)
      .endPeriod()
      .addScore(0, 2);
    expect(driver.outcome.isDecided).toBe(false);
  });

  it('allows no further period', () => {
    const driver = new TimedMatchDriver('basketball').addScore(1, 2).skipPeriods(3).endPeriod();
    expect(driver.getRejectionReason({ type: 'period_start' })).toBe('decided');
  });
});

describe('score target', () => {
  const playTo20 = () =>
    new TimedMatchDriver('basketball3x3').repeatAction(10, { type: 'score', sideIndex: 0, value: 2 });

  it('wins the match and stops the clock', () => {
    const driver = playTo20().runClock(1000).addScore(0, 1);
    expect([driver.outcome.winnerSideIndex, driver.session.clock.running]).toEqual([0, false]);
  });

  it('refuses a score after it', () => {
    expect(playTo20().addScore(0, 2).getRejectionReason({ type: 'score', sideIndex: 1, value: 1 })).toBe(
      'decided',
    );
  });

  it('waits for a lead of two when the rules ask for it', () => {
    const driver = new TimedMatchDriver('general', { targetScore: 2, winByTwo: true })
      .addScore(0)
      .addScore(1)
      .addScore(0);
    expect([driver.outcome.isDecided, driver.addScore(0).outcome.isDecided]).toEqual([false, true]);
  });
});

describe('overtime', () => {
  it('repeats in basketball until a side leads', () => {
    const driver = new TimedMatchDriver('basketball').skipPeriods(6).addScore(0, 1).endPeriod();
    expect(driver.outcome).toMatchObject({ winnerSideIndex: 0, note: { key: 'timedPeriods.note.overtime' } });
    expect(driver.outcome.periods).toHaveLength(7);
  });

  it('plays both halves of extra time whatever the score', () => {
    const driver = new TimedMatchDriver('football', getPreset('football', 'knockout')).skipPeriods(2);
    expect(driver.addScore(0).endPeriod().outcome.isDecided).toBe(false);
  });

  it('ends on a golden goal', () => {
    expect(new TimedMatchDriver('iceHockey').skipPeriods(3).addScore(1).outcome.winnerSideIndex).toBe(1);
  });

  it('goes to the first side with two points in 3x3', () => {
    const driver = new TimedMatchDriver('basketball3x3').addScore(0, 2).addScore(1, 2).skipPeriods(1);
    driver.addScore(0).addScore(1);
    expect([driver.outcome.isDecided, driver.addScore(1).outcome.winnerSideIndex]).toEqual([false, 1]);
  });

  it('plays a second round in handball before the shoot-out', () => {
    const driver = new TimedMatchDriver('handball', getPreset('handball', 'knockout')).skipPeriods(6);
    expect([driver.outcome.periods.length, driver.outcome.note?.key]).toEqual([
      6,
      'timedPeriods.note.shootOut',
    ]);
  });

  it('plays on to a two-goal lead in netball', () => {
    const driver = new TimedMatchDriver('netball', getPreset('netball', 'knockout'))
      .skipPeriods(6)
      .addScore(0);
    expect([driver.outcome.isDecided, driver.addScore(0).outcome.isDecided]).toEqual([false, true]);
  });
});

describe('shoot-out', () => {
  it('keeps its goals out of the score', () => {
    expect(takeAttempts('1110').outcome).toMatchObject({
      scores: [0, 0],
      note: { params: { scores: { scores: [2, 1] } } },
    });
  });

  it.each([
    ['10101', null],
    ['101010', 0],
    ['111111110', null],
    ['1111111101', 1],
    ['11111111111', null],
    ['111111111100', null],
    ['111111111110', 0],
  ])('after attempts %s has the winner %s', (attempts, expected) => {
    expect(takeAttempts(attempts).outcome.winnerSideIndex).toBe(expected);
  });

  it('refuses a second attempt before the other side has had one', () => {
    expect(takeAttempts('1').getRejectionReason({ type: 'shoot_out', sideIndex: 0, value: 1 })).toBe(
      'otherSideShoots',
    );
  });

  it('lets either side open a round', () => {
    expect(takeAttempts('11').getRejectionReason({ type: 'shoot_out', sideIndex: 1, value: 1 })).toBeNull();
  });

  it('refuses an ordinary goal', () => {
    expect(startShootOut().getRejectionReason({ type: 'score', sideIndex: 0, value: 1 })).toBe('inShootOut');
  });

  it('does not start the game clock', () => {
    const driver = new TimedMatchDriver('fieldHockey', { periodCount: 1, tieBreak: 'shootOut' }).endPeriod();
    expect(driver.recordActions({ type: 'period_start' }).session.clock.running).toBe(false);
  });

  it('times an attempt in field hockey', () => {
    const driver = new TimedMatchDriver('fieldHockey', getPreset('fieldHockey', 'knockout')).skipPeriods(4);
    expect(driver.readTimer(driver.recordActions({ type: 'shoot_out_timer' }).breakCountdown?.timer)).toBe(
      8000,
    );
  });
});

it('ignores period starts beyond the last period in a replayed log', () => {
  const { session, context } = new TimedMatchDriver('football').skipPeriods(1);
  const periodStart = session.events[1];
  const state = createRange(50).reduce(
    (current) => session.sport.engine.applyEvent(current, periodStart, context.rules),
    session.state,
  );
  expect(state).toMatchObject({ periodIndex: 1 });
});
