import { MatchDriver } from '../../../test/support/MatchDriver';
import { getReadingMs } from '../core/clock';
import { MINUTE_MS } from '../core/durations';
import { reopenMatch } from './lifecycle';
import { createEndAction } from './outcome';

const BASKET = { type: 'score', sideIndex: 0, value: 2 };
const startClock = () => new MatchDriver('basketball').recordActions({ type: 'clock_start' });

test('Undo appends an event that targets the last live event', () => {
  const driver = new MatchDriver('basketball').recordActions(BASKET, BASKET);
  driver.undoEvent();
  driver.undoEvent();
  expect(driver.session.events.slice(2)).toMatchObject([
    { type: 'undo', targetSeq: 2 },
    { type: 'undo', targetSeq: 1 },
  ]);
});

test('undoing a basket leaves the clock running', () => {
  const driver = startClock().recordActions(BASKET).advanceTime(5000);
  driver.undoEvent();
  expect(getReadingMs(driver.session.clock, driver.nowMs + 1000)).toBe(10 * MINUTE_MS - 6000);
});

test('undoing a stop continues from the reading at the stop', () => {
  const driver = startClock().advanceTime(5000).recordActions({ type: 'clock_stop' }).advanceTime(MINUTE_MS);
  driver.undoEvent();
  expect(getReadingMs(driver.session.clock, driver.nowMs + 1000)).toBe(10 * MINUTE_MS - 6000);
});

test('undoing an automatic period end leaves the clock stopped at zero', () => {
  const driver = startClock().advanceTime(11 * MINUTE_MS);
  driver.undoEvent();
  expect(driver.session.clock).toMatchObject({ running: false, elapsedAtAnchorMs: 10 * MINUTE_MS });
});

test('a new action ends the chance to redo', () => {
  const driver = new MatchDriver('basketball').recordActions(BASKET);
  driver.undoEvent();
  driver.recordActions(BASKET);
  expect(driver.redoEvent()).toEqual({ key: 'match.rejection.nothingToRedo' });
});

test('reopening a match undoes its end and leaves the clock stopped', () => {
  const driver = startClock().advanceTime(5000).recordActions(createEndAction());
  const { match, events } = reopenMatch(driver.session, driver.environment);
  expect(events.at(-1)).toMatchObject({ type: 'undo', targetSeq: 2 });
  expect(match).toMatchObject({ state: 'paused', endedAt: undefined });
});

test('a forfeit gives the win to the side that is behind', () => {
  const driver = new MatchDriver('basketball').recordActions(BASKET, createEndAction('forfeit', 0));
  expect(driver.outcome.winnerSideIndex).toBe(1);
});
