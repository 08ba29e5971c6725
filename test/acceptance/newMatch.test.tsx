import { screen, within } from '@testing-library/react-native';
import { BOARD_IDS } from '../../src/domain/core/boardIds';
import { getSideNames } from '../../src/domain/match/match';
import { FakeDevice } from '../fakes/FakeDevice';
import {
  launchApp,
  pressButtons,
  readBoardScores,
  readStoredMatches,
  relaunchApp,
  startNewMatch,
  typeText,
} from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';
import { createTeamRecords, createTeamSides, DANA, endMatch, HAWKS, LIONS } from '../support/savedTeams';

const NOA = { id: 'noa', name: 'Noa' };

async function openSetup(sportId, seed = {}) {
  const device = await launchApp(new FakeDevice(), seed);
  await pressButtons('new-match-button', `sport-${sportId}`);
  return device;
}

async function startMatch(device) {
  await pressButtons('start-match-button');
  return (await readStoredMatches(device)).at(-1).match;
}

function listShownBoards() {
  return screen.queryAllByTestId(/^sport-/).map((tile) => tile.props.testID.slice('sport-'.length));
}

describe('the picker', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButtons('new-match-button');
  });

  test('lists every board', () => {
    expect(listShownBoards().sort()).toEqual([...BOARD_IDS].sort());
  });

  test.each(['table TENNIS', 'טניס שולחן'])('finds a board by %j in English', (query) => {
    typeText('board-search', query);
    expect(listShownBoards()).toEqual(['tableTennis']);
  });

  test('offers the general board when a search finds nothing', () => {
    typeText('board-search', 'quidditch');
    expect(screen.getByText('Use the general board')).toBeOnTheScreen();
  });

  test('narrows to one group', async () => {
    await pressButtons('group-competition');
    expect(listShownBoards()).toEqual(['league', 'knockout', 'leaderboard', 'scoreSheet']);
  });

  test('leads from a competition board to its own set-up', async () => {
    await pressButtons('sport-league');
    expect(screen.queryByTestId('new-match-screen')).toBeNull();
    expect(screen.queryByTestId('match-setup-screen')).toBeNull();
  });
});

test('four taps and no typing lead from first launch to the first point', async () => {
  await launchApp();
  await pressButtons('new-match-button', 'sport-volleyball', 'start-match-button', 'score-button-0-1');
  expect(readBoardScores()).toEqual(['1', '0']);
});

test('player credit is off by default', async () => {
  expect((await startMatch(await openSetup('basketball'))).playerCreditOn).toBe(false);
});

test('Back from Control leads Home', async () => {
  await startNewMatch('volleyball');
  await pressButtons('back-button');
  expect(screen.getByTestId('resume-button')).toBeOnTheScreen();
});

test('the match has the chosen preset, theme and player credit', async () => {
  const device = await openSetup('basketball');
  await pressButtons('preset-nba', 'theme-pitch', 'player-credit-switch');
  expect(await startMatch(device)).toMatchObject({
    rulesSnapshot: { periodDurationMs: 720_000 },
    themeId: 'pitch',
    playerCreditOn: true,
  });
});

test('a side takes a typed name and a colour', async () => {
  const device = await openSetup('volleyball');
  await pressButtons('side-1');
  typeText('side-name-input', ' Class 7 ');
  await pressButtons('side-color-2', 'confirm-button');
  expect((await startMatch(device)).sides[1].teamSnapshot).toMatchObject({
    name: 'Class 7',
    colorPrimary: '#2563EB',
  });
});

test('a typed team can be saved for later matches', async () => {
  const device = await openSetup('volleyball');
  await pressButtons('side-0');
  typeText('side-name-input', 'Foxes');
  await pressButtons('save-side-switch', 'confirm-button');
  await relaunchApp(device);
  await pressButtons('teams-button');
  expect(screen.getByText('Foxes')).toBeOnTheScreen();
});

test('a saved team becomes a side', async () => {
  const device = await openSetup('basketball', { records: createTeamRecords([LIONS], [DANA]) });
  await pressButtons('side-0', 'saved-side-lions');
  expect(screen.getByText('Home · 1 player')).toBeOnTheScreen();
  expect((await startMatch(device)).sides[0]).toEqual(createTeamSides(LIONS)[0]);
});

test('a team on one side is not offered for the other', async () => {
  await openSetup('basketball', { records: createTeamRecords([LIONS, HAWKS]) });
  await pressButtons('side-0', 'saved-side-lions', 'side-1');
  expect(within(screen.getByTestId('side-dialog')).queryByText('Lions')).toBeNull();
});

test('a saved player who swaps sides takes the colour of the new side', async () => {
  const device = await openSetup('chess', { records: createTeamRecords([], [NOA]) });
  await pressButtons('side-0', 'saved-side-noa', 'swap-sides-button');
  const blackColor = new MatchDriver('chess').session.sport.sides.defaults[1].color;
  expect((await startMatch(device)).sides[1]).toMatchObject({
    playerId: 'noa',
    teamSnapshot: { name: 'Noa', colorPrimary: blackColor },
  });
});

test('a timer starts without sides', async () => {
  expect((await startMatch(await openSetup('countdown'))).sides).toEqual([]);
});

test('a preset sets the number of lanes', async () => {
  const device = await openSetup('race');
  await pressButtons('preset-eightLanes');
  expect((await startMatch(device)).sides).toHaveLength(8);
});

test('sides are added and removed within the limits of the sport', async () => {
  const device = await openSetup('darts');
  expect(screen.queryByTestId('side-0-remove')).toBeNull();
  await pressButtons('add-side-button', 'add-side-button', 'side-0-remove');
  expect(getSideNames(await startMatch(device))).toEqual(['Player 1', 'Player 2', 'Player 3']);
});

test('pasted names replace the unnamed lanes', async () => {
  const device = await openSetup('race');
  await pressButtons('paste-sides-button');
  typeText('name-list-input', 'Class 7\nClass 8');
  await pressButtons('confirm-button');
  expect(getSideNames(await startMatch(device))).toEqual(['Class 7', 'Class 8']);
});

test('Play again keeps the rules and theme, with the current details of the teams', async () => {
  const earlier = endMatch(
    new MatchDriver('volleyball', {
      sides: createTeamSides(LIONS, HAWKS),
      rules: { setsToWin: 1 },
      themeId: 'ice',
    }),
  );
  const device = await launchApp(new FakeDevice(), {
    matches: [earlier],
    records: createTeamRecords([{ ...LIONS, name: 'Lions B' }]),
  });
  await pressButtons('history-button', `match-menu-${earlier.match.id}`, 'play-again-button');
  const match = await startMatch(device);
  expect(match).toMatchObject({ state: 'running', rulesSnapshot: { setsToWin: 1 }, themeId: 'ice' });
  expect(getSideNames(match)).toEqual(['Lions B', 'Hawks']);
});
