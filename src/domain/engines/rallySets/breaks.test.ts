import { MatchDriver } from '../../../../test/support/MatchDriver';
import { playRallies, setScore } from '../../../../test/support/playRallies';
import { getRemainingMs } from '../../core/clock';
import { getBreakCountdown } from '../sets/breaks';

const TIMEOUT = { type: 'timeout', sideIndex: 0 };

function getBreak(driver: MatchDriver) {
  const countdown = getBreakCountdown(driver.state);
  return (
    countdown && { key: countdown.label.key, remainingMs: getRemainingMs(countdown.timer, driver.nowMs) }
  );
}

/** Plays `winners`, and returns the 1-based numbers of the rallies after which the board shows `cue`. */
function listCueRallies(driver: MatchDriver, winners: string, cue = 'changeEnds') {
  return [...winners].flatMap((winner, index) =>
    playRallies(driver, winner).state.cue === cue ? [index + 1] : [],
  );
}

describe('changes of ends', () => {
  it('changes after a volleyball set and not during it', () => {
    expect(listCueRallies(new MatchDriver('volleyball'), '0'.repeat(26))).toEqual([25]);
  });

  it('changes once when the leader reaches 8 in the deciding set', () => {
    const driver = setScore(new MatchDriver('catchball'), [
      [25, 0],
      [0, 25],
      [7, 7],
    ]);
    expect(listCueRallies(driver, '0110')).toEqual([1]);
  });

  it('changes every 7 points on the beach', () => {
    expect(listCueRallies(new MatchDriver('beachVolleyball'), '01'.repeat(11))).toEqual([7, 14, 21]);
  });

  it('changes every 5 points in a deciding beach set', () => {
    const driver = setScore(new MatchDriver('beachVolleyball'), [
      [21, 0],
      [0, 21],
    ]);
    expect(listCueRallies(driver, '01'.repeat(6))).toEqual([5, 10]);
  });

  it('does not change after the last point of the match', () => {
    const driver = setScore(new MatchDriver('badminton'), [
      [21, 0],
      [20, 0],
    ]);
    expect(listCueRallies(driver, '0')).toEqual([]);
  });

  it('cues a towel break every 6 points in table tennis', () => {
    expect(listCueRallies(new MatchDriver('tableTennis'), '01'.repeat(7), 'towelBreak')).toEqual([6, 12]);
  });
});

describe('timeouts', () => {
  it('counts down in real time', () => {
    const driver = new MatchDriver('volleyball').recordActions(TIMEOUT).advanceTime(12_000);
    expect(getBreak(driver)).toEqual({ key: 'rallySets.break.timeout', remainingMs: 18_000 });
  });

  it('ends with the next rally', () => {
    expect(getBreak(playRallies(new MatchDriver('volleyball').recordActions(TIMEOUT), '1'))).toBeNull();
  });

  it('ends on request', () => {
    expect(getBreak(new MatchDriver('volleyball').recordActions(TIMEOUT, { type: 'break_end' }))).toBeNull();
  });

  it('refuses one more than the allowance', () => {
    const driver = new MatchDriver('volleyball').recordActions(TIMEOUT, TIMEOUT);
    expect(driver.tryAction(TIMEOUT)?.key).toBe('rallySets.rejection.noTimeoutsLeft');
  });

  it('renews a per-set allowance in the next set', () => {
    const driver = playRallies(new MatchDriver('volleyball').recordActions(TIMEOUT, TIMEOUT), '0'.repeat(25));
    expect(driver.tryAction(TIMEOUT)).toBeNull();
  });

  it('does not renew a per-match allowance', () => {
    const driver = playRallies(new MatchDriver('tableTennis').recordActions(TIMEOUT), '0'.repeat(11));
    expect(driver.tryAction(TIMEOUT)?.key).toBe('rallySets.rejection.noTimeoutsLeft');
  });
});

describe('intervals', () => {
  it('starts when a set ends', () => {
    const driver = playRallies(new MatchDriver('volleyball'), '0'.repeat(25));
    expect(getBreak(driver)).toEqual({ key: 'rallySets.break.interval', remainingMs: 180_000 });
  });

  it('starts when the badminton leader reaches 11', () => {
    const driver = playRallies(new MatchDriver('badminton'), '0'.repeat(11));
    expect(getBreak(driver)).toEqual({ key: 'rallySets.break.interval', remainingMs: 60_000 });
  });

  it('does not start again when the trailing side reaches 11', () => {
    expect(getBreak(playRallies(setScore(new MatchDriver('badminton'), [[11, 10]]), '1'))).toBeNull();
  });

  it('starts a technical timeout at its total', () => {
    const driver = new MatchDriver('beachVolleyball', { rules: { technicalTimeoutPoints: 21 } });
    expect(getBreak(playRallies(setScore(driver, [[10, 10]]), '0'))?.key).toBe(
      'rallySets.break.technicalTimeout',
    );
  });

  it('has no technical timeout in the deciding set', () => {
    const driver = new MatchDriver('beachVolleyball', { rules: { technicalTimeoutPoints: 21 } });
    expect(
      getBreak(
        playRallies(
          setScore(driver, [
            [21, 0],
            [0, 21],
            [10, 10],
          ]),
          '0',
        ),
      ),
    ).toBeNull();
  });

  it('times the warm-up', () => {
    expect(getBreak(new MatchDriver('squash').recordActions({ type: 'warm_up' }))?.remainingMs).toBe(240_000);
  });

  it('refuses a warm-up after the first rally', () => {
    expect(playRallies(new MatchDriver('squash'), '0').tryAction({ type: 'warm_up' })?.key).toBe(
      'rallySets.rejection.playStarted',
    );
  });
});
