import { MatchDriver } from '../../../test/support/MatchDriver';
import { getLeadHistory } from './leadHistory';

const createScore = (sideIndex, value) => ({ type: 'score', sideIndex, value });
const playBasketball = (...actions) => new MatchDriver('basketball').recordActions(...actions);

test('lists the lead after each score', () => {
  const { session } = playBasketball(createScore(0, 2), { type: 'clock_start' }, createScore(1, 3));
  expect(getLeadHistory(session).leads).toEqual([2, -1]);
});

test('does not count a return to the lead after a tie as a lead change', () => {
  const { session } = playBasketball(
    createScore(0, 2),
    createScore(1, 2),
    createScore(0, 1),
    createScore(1, 3),
  );
  expect(getLeadHistory(session).leadChangeCount).toBe(1);
});

test('takes the biggest lead from either side', () => {
  const { session } = playBasketball(createScore(0, 1), createScore(1, 3), createScore(1, 3));
  expect(getLeadHistory(session).biggestLead).toBe(5);
});

test('groups the leads by period', () => {
  const nextPeriod = [{ type: 'period_end' }, { type: 'period_start' }];
  const { session } = playBasketball(createScore(0, 2), createScore(0, 2), ...nextPeriod, createScore(1, 1));
  expect(getLeadHistory(session).periods).toEqual([
    { periodIndex: 0, startIndex: 0, endIndex: 2 },
    { periodIndex: 1, startIndex: 2, endIndex: 3 },
  ]);
});

test('is absent when the only score was undone', () => {
  const driver = playBasketball(createScore(0, 2));
  driver.undoEvent();
  expect(getLeadHistory(driver.session)).toBeNull();
});
