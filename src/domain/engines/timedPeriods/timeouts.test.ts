import { getPreset, TimedMatchDriver } from '../../../../test/support/TimedMatchDriver';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { getRemainingTimeoutCount } from './timeouts';

const HOME_TIMEOUT = { type: 'timeout', sideIndex: 0 };
const AWAY_TIMEOUT = { type: 'timeout', sideIndex: 1 };

function countRemaining(driver: TimedMatchDriver, sideIndex = 0) {
  return getRemainingTimeoutCount(driver.state, sideIndex, driver.playedTimeMs, driver.context.rules);
}

it('stops the game clock', () => {
  const driver = new TimedMatchDriver('basketball').runClock(SECOND_MS).recordActions(HOME_TIMEOUT);
  expect(driver.session.clock.running).toBe(false);
});

it('ends when the game clock restarts', () => {
  const driver = new TimedMatchDriver('basketball').recordActions(HOME_TIMEOUT).advanceTime(20 * SECOND_MS);
  expect(driver.runClock(0).breakCountdown).toBeNull();
});

it('starts at its full length after one that was cut short', () => {
  const driver = new TimedMatchDriver('basketball').recordActions(HOME_TIMEOUT).advanceTime(20 * SECOND_MS);
  driver.runClock(10 * SECOND_MS).recordActions(AWAY_TIMEOUT);
  expect(driver.readTimer(driver.breakCountdown?.timer)).toBe(MINUTE_MS);
});

describe('added from the Log during play', () => {
  function addMissedTimeout() {
    const driver = new TimedMatchDriver('basketball').recordActions(
      { type: 'clock_start' },
      { type: 'score', sideIndex: 0, value: 2 },
    );
    driver.correctEvent({ kind: 'insertBefore', seq: 2, action: HOME_TIMEOUT });
    return driver;
  }

  it('is charged to its side', () => {
    expect(countRemaining(addMissedTimeout())).toBe(1);
  });

  it('starts no countdown', () => {
    expect(addMissedTimeout().breakCountdown).toBeNull();
  });

  it('starts no countdown when it is corrected', () => {
    const driver = addMissedTimeout();
    driver.correctEvent({ kind: 'replace', seq: 3, action: AWAY_TIMEOUT });
    expect(driver.breakCountdown).toBeNull();
  });
});

it('charges back-to-back timeouts to each side', () => {
  const driver = new TimedMatchDriver('basketball').recordActions(HOME_TIMEOUT, AWAY_TIMEOUT);
  expect([driver.session.events.length, countRemaining(driver, 0), countRemaining(driver, 1)]).toEqual([
    2, 1, 1,
  ]);
});

it('ends with the next score in a match without a clock', () => {
  const driver = new TimedMatchDriver('general', getPreset('general', 'ultimate')).recordActions(
    HOME_TIMEOUT,
  );
  expect(driver.addScore(1).breakCountdown).toBeNull();
});

it('refuses a third in the first half of basketball', () => {
  const driver = new TimedMatchDriver('basketball')
    .recordActions(HOME_TIMEOUT)
    .skipPeriods(1)
    .recordActions(HOME_TIMEOUT);
  expect(driver.getRejectionReason(HOME_TIMEOUT)).toBe('noTimeouts');
});

it('gives three in the second half, with no carry-over', () => {
  expect(countRemaining(new TimedMatchDriver('basketball').skipPeriods(2))).toBe(3);
});

it('allows only two in the last two minutes', () => {
  const driver = new TimedMatchDriver('basketball')
    .skipPeriods(3)
    .setClock(2 * MINUTE_MS)
    .repeatAction(2, HOME_TIMEOUT);
  expect(driver.getRejectionReason(HOME_TIMEOUT)).toBe('noTimeouts');
});

it('gives one in each overtime', () => {
  const driver = new TimedMatchDriver('basketball').skipPeriods(4).recordActions(HOME_TIMEOUT);
  expect([countRemaining(driver), countRemaining(driver.skipPeriods(1))]).toEqual([0, 1]);
});

it('allows two of handball’s three in one half', () => {
  const driver = new TimedMatchDriver('handball').repeatAction(2, HOME_TIMEOUT);
  expect([countRemaining(driver), countRemaining(driver.skipPeriods(1))]).toEqual([0, 1]);
});

it('allows one in the last five minutes of handball', () => {
  expect(countRemaining(new TimedMatchDriver('handball').skipPeriods(1).setClock(25 * MINUTE_MS))).toBe(1);
});

it('gives none in futsal’s extra time', () => {
  expect(countRemaining(new TimedMatchDriver('futsal', getPreset('futsal', 'knockout')).skipPeriods(2))).toBe(
    0,
  );
});

it('carries ice hockey’s unused timeout into overtime', () => {
  const driver = new TimedMatchDriver('iceHockey').recordActions(AWAY_TIMEOUT).skipPeriods(3);
  expect([countRemaining(driver, 0), countRemaining(driver, 1)]).toEqual([1, 0]);
});

it('is refused in a sport without timeouts', () => {
  expect(new TimedMatchDriver('football').getRejectionReason(HOME_TIMEOUT)).toBe('notInRules');
});
