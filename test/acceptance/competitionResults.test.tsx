import { act, fireEvent, screen } from '@testing-library/react-native';
import { createLinkedMatchSetup } from '../../src/domain/competitions/linkedMatch';
import { createEndAction } from '../../src/domain/match/outcome';
import { createMatchSummary } from '../../src/domain/match/summary';
import { FakeDevice } from '../fakes/FakeDevice';
import { flushPromises, launchApp, pressButtons, typeText } from '../support/appHarness';
import { CompetitionDriver, createCompetitionSeed } from '../support/CompetitionDriver';
import { openCompetition, readTexts, reopenCompetition, saveScores } from '../support/competitionHarness';
import { MatchDriver } from '../support/MatchDriver';

const END_MATCH_BUTTONS = ['more-button', 'menu-end-match', 'confirm-button'];

describe('a linked match', () => {
  it('updates the table when it ends', async () => {
    await openCompetition(new CompetitionDriver('league', ['Lions', 'Hawks']));
    await pressButtons(
      'play-next-button',
      'score-button-1-1',
      ...END_MATCH_BUTTONS,
      'back-button',
      'tab-table',
    );
    expect([readTexts('row-name'), readTexts('row-result')]).toEqual([
      ['Hawks', 'Lions'],
      ['3', '0'],
    ]);
  });

  it('counts after a force-quit that follows the first write of its end', async () => {
    const device = await openCompetition(new CompetitionDriver('knockout', ['Lions', 'Hawks']));
    await pressButtons('play-next-button', 'score-button-1-1');
    const setItem = device.storage.setItem.bind(device.storage);
    const spy = jest.spyOn(device.storage, 'setItem').mockImplementation(() => new Promise(() => {}));
    spy.mockImplementationOnce(setItem);
    await pressButtons(...END_MATCH_BUTTONS);
    spy.mockRestore();
    await reopenCompetition(device);
    expect(readTexts('winner-name')).toEqual(['Hawks']);
  });

  it('asks for the decider when it ends level in a knockout', async () => {
    await openCompetition(new CompetitionDriver('knockout', ['Lions', 'Hawks']));
    await pressButtons('play-next-button', ...END_MATCH_BUTTONS, 'back-button');
    await pressButtons('enter-next-button', 'result-winner-1', 'confirm-button');
    expect(readTexts('winner-name')).toEqual(['Hawks']);
  });

  it('stays on the TV while the result of another court is entered', async () => {
    const league = new CompetitionDriver('league', 4);
    const device = await openCompetition(league);
    act(() => device.connectDisplay());
    await pressButtons('play-next-button', 'score-button-0-1', 'back-button');
    await pressButtons(`fixture-${league.tournament.fixtures[1].id}`);
    await saveScores('2', '2');
    expect(readTexts('board-score-0', 'external-board')).toEqual(['1']);
  });

  it('is not deleted from History without a question when a later result depends on it', async () => {
    const knockout = new CompetitionDriver('knockout', 4);
    const setup = createLinkedMatchSetup(knockout.competition, knockout.findFixture(0, 3));
    const { session } = new MatchDriver('football', setup).recordActions(createEndAction('forfeit', 1));
    knockout.summaries = [createMatchSummary(session)];
    await launchApp(new FakeDevice(), {
      ...createCompetitionSeed(knockout.playFixtures()),
      matches: [session],
    });
    await pressButtons(
      'history-button',
      `match-menu-${session.match.id}`,
      'delete-match-button',
      'confirm-button',
    );
    expect(screen.getByText(/Final: Team 1 2–0 Team 2/)).toBeOnTheScreen();
  });
});

describe('a typed result', () => {
  it('is saved at once', async () => {
    const device = await openCompetition(new CompetitionDriver('league', ['Lions', 'Hawks']));
    await pressButtons('enter-next-button');
    await saveScores('0', '1');
    await reopenCompetition(device);
    expect(readTexts('winner-name')).toEqual(['Hawks']);
  });

  it('gets a message at the field that is not valid', async () => {
    await openCompetition(new CompetitionDriver('league', 2));
    await pressButtons('enter-next-button');
    await saveScores('1', 'x');
    expect(screen.getAllByTestId(/^result-error/).map((error) => error.props.testID)).toEqual([
      'result-error-1',
    ]);
  });

  it('cannot be a draw in a knockout', async () => {
    await openCompetition(new CompetitionDriver('knockout', 2));
    await pressButtons('enter-next-button');
    await saveScores('1', '1');
    expect(screen.getByTestId('result-winner-error')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await openCompetition(new CompetitionDriver('league', 2).playFixtures());
    await pressButtons('undo-entry-button', 'tab-table');
    expect(readTexts('row-result')).toEqual(['0', '0']);
  });
});

it('deducts points from the table', async () => {
  await openCompetition(new CompetitionDriver('league', 2).playFixtures());
  await pressButtons('tab-table', 'standings-row-0');
  typeText('adjustment-input', '-5');
  await pressButtons('confirm-button');
  expect(readTexts('row-result')).toEqual(['0', '−2']);
});

it('seeds a knockout from twelve teams in three groups at the last group result', async () => {
  const league = new CompetitionDriver('league', 12, { format: { groupCount: 3, qualifierCount: 8 } });
  await openCompetition(league.playFixtures(17));
  await pressButtons('enter-next-button');
  await saveScores('0', '0');
  await pressButtons('tab-bracket');
  const names = readTexts('bracket-name');
  const findGroupIndex = (name: string) =>
    league.tournament.tables.findIndex((rows) =>
      rows.some((row) => `Team ${row.participantIndex + 1}` === name),
    );
  expect(new Set(names).size).toBe(8);
  expect(
    [0, 2, 4, 6].filter((index) => findGroupIndex(names[index]) === findGroupIndex(names[index + 1])),
  ).toEqual([]);
});

describe('correcting an early knockout result', () => {
  async function reverseFirstResult() {
    await openCompetition(new CompetitionDriver('knockout', 4).playFixtures());
    await pressButtons('tab-bracket', 'fixture-k0-0-0-3');
    await saveScores('0', '3');
  }

  it('names the later result and changes nothing until confirmed', async () => {
    await reverseFirstResult();
    expect(screen.getByText(/Final: Team 1 2–0 Team 2/)).toBeOnTheScreen();
    expect(readTexts('winner-name')).toEqual(['Team 1']);
  });

  it('sends the new winner on once confirmed', async () => {
    await reverseFirstResult();
    fireEvent.press(screen.getByText('Continue'));
    await flushPromises();
    expect(readTexts('bracket-name').slice(-2)).toEqual(['Team 4', 'Team 2']);
    expect(readTexts('winner-name')).toEqual([]);
  });
});

describe('a leaderboard', () => {
  const createTimeTrial = () =>
    new CompetitionDriver('leaderboard', 2, {
      rules: { valueKind: 'time', order: 'lowest', aggregate: 'best' },
    });

  it('ranks a typed time', async () => {
    await openCompetition(createTimeTrial().enterRounds([65_000, 70_000]));
    await pressButtons('standings-row-1');
    typeText('cell-input-0', '1:02.5');
    await pressButtons('confirm-button');
    expect(readTexts('row-result')).toEqual(['1:02.50', '1:05.00']);
  });

  it('explains a time that is not valid', async () => {
    await openCompetition(createTimeTrial());
    await pressButtons('standings-row-0');
    typeText('cell-input-0', '1:75');
    await pressButtons('confirm-button');
    expect(screen.getByText(/^Enter a time/)).toBeOnTheScreen();
  });
});

it('adds a round with a negative value to the totals of a score sheet', async () => {
  await openCompetition(new CompetitionDriver('sheet', 2).enterRounds([5, 7]));
  await pressButtons('enter-next-button');
  typeText('cell-input-0', '-20');
  typeText('cell-input-1', '3');
  await pressButtons('confirm-button');
  expect([readTexts('sheet-total-0'), readTexts('sheet-total-1')]).toEqual([['−15'], ['10']]);
});
