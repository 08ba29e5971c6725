import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import {
  advanceTime,
  flushPromises,
  launchApp,
  pressButtons,
  readBoardScores,
  readStoredMatches,
  relaunchApp,
  resumeMatch,
  typeText,
} from '../support/appHarness';
import { createSides, MatchDriver, START_EPOCH_MS } from '../support/MatchDriver';
import { endMatch } from '../support/savedTeams';

const POINT = { type: 'score', sideIndex: 0, value: 1 };

function playMatch(sportId, names, minutesAgo = 0) {
  return new MatchDriver(sportId, { sides: createSides(2, names) }, START_EPOCH_MS - minutesAgo * 60_000);
}

function listShownMatchIds() {
  return screen.queryAllByTestId(/^match-card-/).map((card) => card.props.testID.slice('match-card-'.length));
}

describe('Home', () => {
  test('shows its empty state on a fresh install', async () => {
    await launchApp();
    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
    expect(listShownMatchIds()).toEqual([]);
  });

  test('lists recent matches newest first', async () => {
    const matches = [9, 1, 5].map((minutesAgo) => endMatch(playMatch('volleyball', undefined, minutesAgo)));
    await launchApp(new FakeDevice(), { matches });
    expect(listShownMatchIds()).toEqual([1, 2, 0].map((index) => matches[index].match.id));
  });

  test('gives each side of the resume banner its own row when a name is long', async () => {
    await launchApp(new FakeDevice(), {
      matches: [playMatch('basketball', ['Harbour United', 'Hawks']).session],
    });
    expect(screen.getByTestId('resume-score')).toHaveTextContent(/Harbour United0.*Hawks0/);
  });

  test('offers to resume every match in progress', async () => {
    const matches = ['basketball', 'countdown', 'race'].map((sportId) => new MatchDriver(sportId).session);
    await launchApp(new FakeDevice(), { matches });
    expect(screen.getAllByText('Resume match?')).toHaveLength(3);
  });

  test('shows the running clock in the banner', async () => {
    const { session } = playMatch('basketball').recordActions({ type: 'clock_start' });
    await advanceTime(await launchApp(new FakeDevice(), { matches: [session] }), 138_000);
    expect(screen.getByText('Running 7:42')).toBeOnTheScreen();
  });

  test('shows the current score on return from Control', async () => {
    await resumeMatch(playMatch('volleyball'));
    await pressButtons('score-button-1-1', 'back-button');
    expect(screen.getByTestId('resume-score')).toHaveTextContent('0–1');
  });

  test('abandons a dismissed match and says that it stays in history', async () => {
    const device = await launchApp(new FakeDevice(), { matches: [playMatch('volleyball').session] });
    await pressButtons('dismiss-resume-button');
    expect(screen.getByTestId('toast')).toHaveTextContent(/stays in your history/);
    expect((await readStoredMatches(device))[0].match.state).toBe('abandoned');
  });

  test('leads from a recent sport straight to its set-up', async () => {
    await launchApp(new FakeDevice(), { matches: [endMatch(playMatch('volleyball'))] });
    await pressButtons('recent-sport-volleyball');
    expect(screen.getByRole('heading', { name: 'Volleyball' })).toBeOnTheScreen();
  });
});

describe('History', () => {
  const oldest = endMatch(playMatch('basketball', ['Desert Foxes', 'Hawks'], 99));
  const newer = Array.from({ length: 22 }, (_, index) => endMatch(playMatch('volleyball', undefined, index)));

  async function openHistory(matches) {
    const device = await launchApp(new FakeDevice(), { matches });
    await pressButtons('history-button');
    return device;
  }

  test.each(['foxes', 'basket', 'כדורסל hawks'])(
    'finds a match that launch did not read by %j',
    async (query) => {
      await openHistory([oldest, ...newer]);
      typeText('history-search', query);
      await flushPromises();
      expect(listShownMatchIds()).toEqual([oldest.match.id]);
    },
  );

  test('narrows to one sport', async () => {
    await openHistory([oldest, newer[0]]);
    await pressButtons('history-sport-basketball');
    expect(listShownMatchIds()).toEqual([oldest.match.id]);
  });

  test('offers Retry when older matches cannot be read', async () => {
    const device = await launchApp(new FakeDevice(), { matches: [oldest, ...newer] });
    jest.spyOn(device.storage, 'getItems').mockRejectedValueOnce(new Error('simulated read failure'));
    await pressButtons('history-button', 'retry-loading-button');
    expect(screen.getByTestId('history-count')).toHaveTextContent('23 matches');
  });

  test('reopens an abandoned match with its score', async () => {
    const { session } = playMatch('volleyball').recordActions(POINT);
    const device = await launchApp(new FakeDevice(), { matches: [session] });
    await pressButtons('dismiss-resume-button');
    await relaunchApp(device);
    await pressButtons(
      'history-button',
      `match-menu-${session.match.id}`,
      'reopen-match-button',
      'score-button-0-1',
    );
    expect(readBoardScores()).toEqual(['2', '0']);
  });

  test('says so when a match cannot be read for reopening', async () => {
    const device = await openHistory([oldest]);
    device.storage.shouldFailRead = true;
    await pressButtons(`match-menu-${oldest.match.id}`, 'reopen-match-button');
    expect(screen.getByTestId('toast')).toHaveTextContent(/This match can't be opened/);
  });

  test('does not offer to reopen an imported match', async () => {
    await openHistory([{ ...oldest, match: { ...oldest.match, source: 'imported' } }]);
    await pressButtons(`match-menu-${oldest.match.id}`);
    expect(screen.queryByTestId('reopen-match-button')).toBeNull();
  });

  test.each([
    ['confirm-button', 0],
    ['cancel-button', 1],
  ])('after Delete and %s stores %i matches', async (buttonId, matchCount) => {
    const device = await openHistory([oldest]);
    await pressButtons(`match-menu-${oldest.match.id}`, 'delete-match-button', buttonId);
    expect(await readStoredMatches(device)).toHaveLength(matchCount);
  });
});
