import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchApp, pressButtons, readStoredMatches, relaunchApp, typeText } from '../support/appHarness';
import {
  createCreditedMatch,
  createTeamRecords,
  DANA,
  endMatch,
  HAWKS,
  LIONS,
  OMAR,
  recordCredited,
} from '../support/savedTeams';

const records = createTeamRecords([LIONS, HAWKS], [DANA, OMAR]);
const OPEN_SETUP = ['new-match-button', 'sport-basketball', 'player-credit-switch'];
const OPEN_STATS = ['teams-button', 'player-stats-button'];

async function setUpLionsMatch() {
  const device = await launchApp(new FakeDevice(), { records });
  await pressButtons(...OPEN_SETUP, 'side-0', 'saved-side-lions');
  return device;
}

async function creditBasketAndOpenStats(shirtNumber) {
  await pressButtons('start-match-button', 'score-button-0-2', `credit-player-${shirtNumber}`);
  await pressButtons('back-button', ...OPEN_STATS);
}

describe('match set-up', () => {
  test('counts the match for a player who is never credited', async () => {
    await setUpLionsMatch();
    await creditBasketAndOpenStats(7);
    expect(screen.getByTestId('total-omar-matchCount')).toHaveTextContent('1');
  });

  test('does not count the match for an unticked player', async () => {
    await setUpLionsMatch();
    await pressButtons('line-up-0', 'line-up-player-omar', 'confirm-button');
    await creditBasketAndOpenStats(7);
    expect(screen.queryByTestId('player-total-omar')).toBeNull();
  });

  test('counts the match for an unticked player who is credited', async () => {
    await setUpLionsMatch();
    await pressButtons('line-up-0', 'line-up-player-omar', 'confirm-button');
    await creditBasketAndOpenStats(12);
    expect(screen.getByTestId('total-omar-matchCount')).toHaveTextContent('1');
  });

  test('puts an unticked player last in the player sheet', async () => {
    await setUpLionsMatch();
    await pressButtons('line-up-0', 'line-up-player-dana', 'confirm-button');
    await pressButtons('start-match-button', 'score-button-0-2');
    expect(screen.getAllByTestId(/^credit-player-/).map((tile) => tile.props.testID)).toEqual([
      'credit-player-12',
      'credit-player-7',
    ]);
  });

  test('counts for nobody a match in which nothing happened', async () => {
    await setUpLionsMatch();
    await pressButtons('start-match-button', 'back-button', ...OPEN_STATS);
    expect(screen.getByTestId('no-player-stats')).toBeOnTheScreen();
  });

  test('records no line-up without player credit', async () => {
    const device = await setUpLionsMatch();
    await pressButtons('player-credit-switch', 'start-match-button');
    expect((await readStoredMatches(device))[0].match.lineUp).toBeUndefined();
  });

  test('takes a first team and its roster, and returns with that team as the side', async () => {
    const device = await launchApp();
    await pressButtons(...OPEN_SETUP, 'line-up-0');
    typeText('team-name-input', 'Otters');
    await pressButtons('paste-roster-button');
    typeText('name-list-input', '7 Dana Levi');
    await pressButtons('confirm-button', 'save-team-button', 'start-match-button');
    expect((await readStoredMatches(device))[0].match).toMatchObject({
      sides: [{ teamSnapshot: { name: 'Otters' } }, { teamSnapshot: { name: 'Away' } }],
      lineUp: [{ sideIndex: 0, playerSnapshot: { name: 'Dana Levi', number: 7 } }],
    });
  });

  test('gives a side its defaults again when its team is deleted from there', async () => {
    await setUpLionsMatch();
    await pressButtons('line-up-0', 'edit-roster-button', 'delete-team-button', 'confirm-button');
    expect(screen.getByTestId('side-0')).toHaveTextContent(/Home/);
  });
});

describe('the report of a match without a line-up', () => {
  async function openLineUp() {
    const session = endMatch(recordCredited(createCreditedMatch(), DANA, { type: 'score', value: 2 }));
    const device = await launchApp(new FakeDevice(), { records, matches: [session] });
    await pressButtons(`match-card-${session.match.id}`, 'report-tab-players', 'line-up-0');
    return device;
  }

  test('counts the match for a player who is ticked there', async () => {
    const device = await openLineUp();
    await pressButtons('line-up-player-omar');
    await relaunchApp(device);
    await pressButtons(...OPEN_STATS);
    expect(screen.getByTestId('total-omar-matchCount')).toHaveTextContent('1');
  });

  test('keeps a credited player ticked', async () => {
    await openLineUp();
    await pressButtons('line-up-player-dana');
    expect(screen.getByTestId('line-up-player-dana')).toBeChecked();
  });
});
