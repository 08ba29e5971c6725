import { fireEvent, screen } from '@testing-library/react-native';
import { pressButtons, readBoardScores, readStoredMatches, resumeMatch } from '../support/appHarness';
import { createBasket } from '../support/createBasket';
import { MatchDriver } from '../support/MatchDriver';

const playFiveThree = () =>
  new MatchDriver('basketball').recordActions(createBasket(0, 2), createBasket(0, 3), createBasket(1, 3));

test('an undone basket is struck through, together with its undo entry', async () => {
  await resumeMatch(playFiveThree());
  await pressButtons('score-button-0-2', 'undo-button');
  expect(readBoardScores()).toEqual(['5', '3']);

  await pressButtons('log-button');
  expect(screen.getByTestId('log-title-4')).toHaveTextContent('+2 Lions');
  expect(screen.getByTestId('log-title-4')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByTestId('log-reversal-5')).toHaveTextContent(/^Undone at/);
});

test('an event shows the game clock and the time of day', async () => {
  const driver = new MatchDriver('basketball', {}, new Date(2027, 0, 10, 19, 41, 0).getTime());
  await resumeMatch(
    driver.recordActions({ type: 'clock_start' }).advanceTime(7000).recordActions(createBasket(0, 2)),
  );
  await pressButtons('log-button');
  expect(screen.getByTestId('log-entry-2')).toHaveTextContent(/9:53.*19:41:07/);
});

test('a correction shows the resulting score before it is confirmed', async () => {
  await resumeMatch(playFiveThree());
  await pressButtons('log-button', 'log-entry-1', 'correct-event-button', 'correction-side-1');
  expect(screen.getByTestId('correction-score')).toHaveTextContent('3–5');

  await pressButtons('confirm-button');
  expect(screen.getByTestId('log-score')).toHaveTextContent('3–5');
});

test('an earlier basket can be undone', async () => {
  await resumeMatch(playFiveThree());
  await pressButtons('log-button', 'log-entry-2', 'undo-event-button', 'confirm-button');
  expect(screen.getByTestId('log-score')).toHaveTextContent('2–3');
});

test('a missed basket can be added to an earlier period', async () => {
  const device = await resumeMatch(
    playFiveThree().recordActions({ type: 'period_end' }, { type: 'period_start' }),
  );
  await pressButtons(
    'log-button',
    'add-missed-event-button',
    'correction-period-4',
    'correction-side-1',
    'confirm-button',
  );
  expect((await readStoredMatches(device))[0].events.at(-1)).toMatchObject({
    type: 'score',
    sideIndex: 1,
    periodIndex: 0,
  });
});

test('a long press on Undo offers the recent events for correction', async () => {
  await resumeMatch(playFiveThree());
  fireEvent(screen.getByTestId('undo-button'), 'longPress');
  await pressButtons('log-entry-1', 'undo-event-button', 'confirm-button');
  expect(readBoardScores()).toEqual(['3', '3']);
});

test('the clock can be started above the Log', async () => {
  const device = await resumeMatch(playFiveThree());
  await pressButtons('log-button', 'clock-toggle-button');
  expect((await readStoredMatches(device))[0].clock.running).toBe(true);
});

test('a filter hides the other events', async () => {
  await resumeMatch(playFiveThree().recordActions({ type: 'foul', sideIndex: 1 }));
  await pressButtons('log-button', 'log-filter-foul');
  expect(screen.getAllByTestId(/^log-entry-/).map((entry) => entry.props.testID)).toEqual(['log-entry-4']);
});

test('the pinned tennis score includes the games', async () => {
  const point = { type: 'score', sideIndex: 0, value: 1 };
  await resumeMatch(new MatchDriver('tennis').recordActions(point, point, point, point, point));
  await pressButtons('log-button');
  expect(screen.getByTestId('log-score-note')).toHaveTextContent('Sets 0–0 · games 1–0');
});
