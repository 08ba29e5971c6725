import { MatchDriver } from '../../../test/support/MatchDriver';
import { listPeriodAnchors, previewCorrection } from './correctionPreview';
import { listLogEntries } from './logEntries';
import { getUncountedSeqs } from './replay';

const createScore = (sideIndex: number, value: number) => ({ type: 'score', sideIndex, value });

function playTwoBaskets() {
  return new MatchDriver('basketball').recordActions(createScore(0, 2), createScore(1, 3));
}

test('undoing an earlier basket keeps the later ones', () => {
  const driver = playTwoBaskets();
  driver.correctEvent({ kind: 'undo', seq: 1 });
  expect(driver.outcome.scores).toEqual([0, 3]);
});

test('a correction replaces the original, which then counts as undone', () => {
  const driver = playTwoBaskets();
  driver.correctEvent({ kind: 'replace', seq: 1, action: createScore(1, 1) });
  expect(driver.outcome.scores).toEqual([0, 4]);
  expect(getUncountedSeqs(driver.session)).toEqual(new Set([1]));
});

test('Undo takes back a correction and restores the original', () => {
  const driver = playTwoBaskets();
  driver.correctEvent({ kind: 'replace', seq: 1, action: createScore(1, 1) });
  driver.undoEvent();
  expect(driver.outcome.scores).toEqual([2, 3]);
});

test('correcting a correction leaves only the last version live', () => {
  const driver = playTwoBaskets();
  driver.correctEvent({ kind: 'replace', seq: 1, action: createScore(0, 1) });
  driver.correctEvent({ kind: 'replace', seq: 3, action: createScore(0, 3) });
  expect(driver.outcome.scores).toEqual([3, 3]);
});

test('a missed basket counts in the earlier period', () => {
  const driver = playTwoBaskets().recordActions({ type: 'period_end' }, { type: 'period_start' });
  driver.correctEvent({ kind: 'insertBefore', seq: 3, action: createScore(0, 2) });
  expect(driver.outcome.periods[0].scores).toEqual([4, 3]);
});

test('a period with no event after its start is not offered for a missed event', () => {
  const driver = playTwoBaskets().recordActions({ type: 'period_end' }, { type: 'period_start' });
  expect(listPeriodAnchors(driver.session)).toEqual([{ periodIndex: 0, seq: 3 }]);
});

test('a basket added before the start of a period is logged in the period in which it counts', () => {
  const driver = playTwoBaskets().recordActions({ type: 'period_end' }, { type: 'period_start' });
  driver.correctEvent({ kind: 'insertBefore', seq: 4, action: createScore(0, 2) });
  expect(driver.session.events.at(-1)?.periodIndex).toBe(0);
});

test('undoing an earlier timeout leaves the clock running', () => {
  const driver = new MatchDriver('basketball').recordActions(
    { type: 'clock_start' },
    { type: 'timeout', sideIndex: 0 },
    { type: 'clock_start' },
  );
  const { clock } = driver.advanceTime(5000).session;
  driver.correctEvent({ kind: 'undo', seq: 2 });
  expect(driver.session.clock).toBe(clock);
});

test('a clock event cannot be corrected', () => {
  const driver = new MatchDriver('basketball').recordActions({ type: 'clock_start' });
  expect(driver.correctEvent({ kind: 'undo', seq: 1 })).toEqual({ key: 'match.rejection.notCorrectable' });
});

test('a later point that a correction forbids stays in the log, not counted', () => {
  const rules = { setsToWin: 1, pointsToWinSet: 2, pointsToWinFinalSet: 2, winByTwo: false };
  const driver = new MatchDriver('volleyball', { rules }).recordActions(
    createScore(0, 1),
    createScore(1, 1),
    createScore(1, 1),
  );
  const correction = { kind: 'replace', seq: 2, action: createScore(0, 1) } as const;

  expect(previewCorrection(driver.session, correction, driver.nowMs).uncountedEventCount).toBe(1);
  driver.correctEvent(correction);
  expect(getUncountedSeqs(driver.session)).toEqual(new Set([2, 3]));
});

test('the log lists corrections and missed events where they belong', () => {
  const driver = playTwoBaskets();
  driver.correctEvent({ kind: 'insertBefore', seq: 2, action: createScore(0, 1) });
  driver.correctEvent({ kind: 'replace', seq: 1, action: createScore(0, 3) });
  expect(listLogEntries(driver.session).map((entry) => entry.event.seq)).toEqual([1, 4, 3, 2]);
});

test('a correction that reopens a set moves the later points back into it', () => {
  const setPoints = Array.from({ length: 25 }, () => createScore(0, 1));
  const driver = new MatchDriver('volleyball').recordActions(...setPoints, createScore(1, 1));
  driver.correctEvent({ kind: 'replace', seq: 25, action: createScore(1, 1) });
  expect(listLogEntries(driver.session).at(-1)?.event).toMatchObject({ seq: 26, periodIndex: 0 });
});
