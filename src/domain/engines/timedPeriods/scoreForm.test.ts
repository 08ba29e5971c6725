import { TimedMatchDriver } from '../../../../test/support/TimedMatchDriver';
import { MINUTE_MS, SECOND_MS } from '../../core/durations';
import { getScoreForm } from './scoreForm';

const THIRD_QUARTER = {
  type: 'set_score',
  detail: {
    period0: [20, 18],
    period1: [15, 22],
    period2: [4, null],
    period3: [null, null],
    fouls: [2, 4],
    timeouts: [1, 0],
  },
};

function startFromThirdQuarter() {
  return new TimedMatchDriver('basketball').recordActions(THIRD_QUARTER);
}

it('sums the periods that were entered', () => {
  expect(startFromThirdQuarter().outcome.scores).toEqual([39, 40]);
});

it('opens the last period with a score, with a full clock', () => {
  const driver = startFromThirdQuarter();
  expect([driver.session.clock.periodIndex, driver.readingMs]).toEqual([2, 10 * MINUTE_MS]);
});

it('sets fouls and timeouts', () => {
  expect(startFromThirdQuarter().state.sides).toMatchObject([
    { foulCount: 2, timeoutCount: 1 },
    { foulCount: 4, timeoutCount: 0 },
  ]);
});

it('leaves the clock running when the period is unchanged', () => {
  const driver = new TimedMatchDriver('basketball').runClock(5 * SECOND_MS);
  driver.recordActions({ type: 'set_score', detail: { period0: [6, 4] } });
  expect(driver.advanceTime(5 * SECOND_MS).readingMs).toBe(590 * SECOND_MS);
});

it('is reversed by one undo', () => {
  const driver = startFromThirdQuarter();
  driver.undoEvent();
  expect([driver.outcome.scores, driver.session.clock.periodIndex]).toEqual([[0, 0], 0]);
});

it('refuses a form with no score', () => {
  const action = { type: 'set_score', detail: { period0: [null, null] } };
  expect(new TimedMatchDriver('basketball').getRejectionReason(action)).toBe('noScoreEntered');
});

it('refuses more timeouts than the half allows', () => {
  const action = { type: 'set_score', detail: { period0: [0, 0], timeouts: [3, 0] } };
  expect(new TimedMatchDriver('basketball').getRejectionReason(action)).toBe('tooManyTimeouts');
});

it('changes nothing when it is saved as shown during a shoot-out', () => {
  const driver = new TimedMatchDriver('football', { tieBreak: 'shootOut' }).skipPeriods(2);
  const stateBefore = driver.recordActions({ type: 'shoot_out', sideIndex: 0, value: 1 }).state;
  const detail = Object.fromEntries(getScoreForm(driver.context).map(({ id, values }) => [id, values]));
  expect(driver.recordActions({ type: 'set_score', detail }).state).toEqual(stateBefore);
});
