import { MatchDriver } from '../../../../test/support/MatchDriver';
import { MINUTE_MS } from '../../core/durations';

const createEnd = (sideIndex, value) => ({ type: 'score', sideIndex, value });

function createGame(rules = {}) {
  return new MatchDriver('petanque', { rules });
}

function runOutOfTime(extraEndCount) {
  return createGame({ timeLimitMs: MINUTE_MS, extraEndCount })
    .recordActions({ type: 'clock_start' })
    .advanceTime(MINUTE_MS);
}

test('the first side to 13 wins without a margin', () => {
  const driver = createGame().recordActions({
    type: 'set_score',
    detail: { points: [12, 12], firstSide: [0] },
  });
  expect(driver.recordActions(createEnd(1, 1)).outcome.winnerSideIndex).toBe(1);
});

test('points beyond the target are not counted', () => {
  expect(createGame().recordActions(...Array(3).fill(createEnd(0, 6))).outcome.scores).toEqual([13, 0]);
});

test('an end cannot score more than a side has boules', () => {
  expect(createGame({ bouleCount: 3 }).tryAction(createEnd(0, 4))?.key).toBe(
    'frames.rejection.tooManyPoints',
  );
});

test('the winner of an end throws the next jack', () => {
  expect(createGame().recordActions(createEnd(1, 2)).state.firstSideIndex).toBe(1);
});

test('an end without a score counts, and the jack stays with the same side', () => {
  const driver = createGame().recordActions(createEnd(1, 2), { type: 'void_end' });
  expect(driver.state).toMatchObject({ roundCount: 2, points: [0, 2], firstSideIndex: 1 });
});

test('after time the current end and the extra ends are played', () => {
  const driver = runOutOfTime(1).recordActions(createEnd(0, 2));
  expect(driver.outcome.isDecided).toBe(false);
  expect(driver.recordActions(createEnd(1, 1)).outcome.winnerSideIndex).toBe(0);
});

test('a timed game that is level goes on until a side scores', () => {
  const driver = runOutOfTime(0).recordActions({ type: 'void_end' });
  expect(driver.outcome.isDecided).toBe(false);
  expect(driver.recordActions(createEnd(1, 1)).outcome.winnerSideIndex).toBe(1);
});
