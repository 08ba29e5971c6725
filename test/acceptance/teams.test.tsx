import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../fakes/FakeDevice';
import { createExternalFile } from '../fakes/FakeFiles';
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

async function openTeams(device = new FakeDevice(), matches = []) {
  await launchApp(device, { matches, records: createTeamRecords([LIONS, HAWKS], [DANA, OMAR]) });
  await pressButtons('teams-button');
  return device;
}

async function openLions(device?, matches?) {
  const launchedDevice = await openTeams(device, matches);
  await pressButtons('team-card-lions');
  return launchedDevice;
}

function readRecords(device, kind) {
  return [...device.storage.items]
    .filter(([key]) => key.startsWith(`${kind}:`))
    .map(([, text]) => JSON.parse(text).data);
}

test('Teams shows its empty state on a fresh install', async () => {
  await launchApp();
  await pressButtons('teams-button');
  expect(screen.getByText('No teams yet')).toBeOnTheScreen();
});

test('a new team is listed at once and after a relaunch', async () => {
  const device = await launchApp();
  await pressButtons('teams-button', 'new-team-button');
  typeText('team-name-input', 'Desert Foxes');
  await pressButtons('save-team-button');
  expect(screen.getByText('Desert Foxes')).toBeOnTheScreen();
  await relaunchApp(device);
  await pressButtons('teams-button');
  expect(screen.getByText('Desert Foxes')).toBeOnTheScreen();
});

test('a team needs a name', async () => {
  await openTeams();
  await pressButtons('new-team-button', 'save-team-button');
  expect(screen.getByText('Enter a name of up to 40 characters')).toBeOnTheScreen();
});

test('a team is found by the name of a player', async () => {
  await openTeams();
  typeText('team-search', 'omar');
  expect(screen.getAllByTestId(/^team-card-/).map((card) => card.props.testID)).toEqual(['team-card-lions']);
});

test('a colour is a swatch or a typed code', async () => {
  const device = await openLions();
  await pressButtons('team-colorPrimary-button', 'color-swatch-2', 'team-colorSecondary-button');
  typeText('color-code-input', '#ffcc00');
  await pressButtons('confirm-button', 'save-team-button');
  expect(readRecords(device, 'team')).toContainEqual({
    ...LIONS,
    colorPrimary: '#2563EB',
    colorSecondary: '#FFCC00',
  });
});

test('leaving with changes asks first, and discarding stores nothing', async () => {
  const device = await openLions();
  typeText('team-name-input', 'Tigers');
  await pressButtons('back-button', 'confirm-button');
  expect(screen.getByTestId('teams-screen')).toBeOnTheScreen();
  expect(readRecords(device, 'team')).toEqual([LIONS, HAWKS]);
});

test('deleting a team deletes its roster', async () => {
  const device = await openLions();
  await pressButtons('delete-team-button', 'confirm-button');
  expect([readRecords(device, 'team'), readRecords(device, 'player')]).toEqual([[HAWKS], []]);
});

test('a past match keeps the names of a deleted team and player', async () => {
  const session = endMatch(recordCredited(createCreditedMatch(), DANA, { type: 'score', value: 2 }));
  const device = await openLions(new FakeDevice(), [session]);
  await pressButtons('delete-team-button', 'confirm-button');
  const [{ match, events }] = await readStoredMatches(device);
  expect([match.sides[0].teamSnapshot.name, events[0].playerSnapshot.name]).toEqual(['Lions', 'Dana Levi']);
});

describe('a crest', () => {
  test('is stored with the team', async () => {
    const device = await openLions();
    await pressButtons('pick-crest-button', 'save-team-button');
    const [{ fileName }] = await device.files.listFiles('crests');
    expect(readRecords(device, 'team')).toContainEqual({ ...LIONS, crestFileName: fileName });
  });

  test('stays empty, with a note, when access to photos is refused', async () => {
    await openLions(new FakeDevice({ crestPickResult: { status: 'refused' } }));
    await pressButtons('pick-crest-button');
    expect(screen.getByTestId('crest-note')).toBeOnTheScreen();
    expect(screen.getByText('Add a crest')).toBeOnTheScreen();
  });

  test('that cannot be written shows an error', async () => {
    const device = await openLions();
    device.files.shouldFailWrite = true;
    await pressButtons('pick-crest-button');
    expect(screen.getByTestId('crest-error')).toBeOnTheScreen();
  });

  test('leaves no file when the changes are discarded', async () => {
    const device = await openLions();
    await pressButtons('pick-crest-button', 'back-button', 'confirm-button');
    expect(await device.files.listFiles('crests')).toEqual([]);
  });
});

describe('a roster', () => {
  test('gains a typed player', async () => {
    const device = await openLions();
    await pressButtons('add-player-button');
    typeText('player-name-input', 'Noa');
    typeText('player-number-input', '0');
    await pressButtons('confirm-button', 'save-team-button');
    expect(readRecords(device, 'player')).toMatchObject([
      DANA,
      OMAR,
      { name: 'Noa', number: 0, teamId: 'lions' },
    ]);
  });

  test('keeps the id of an edited player', async () => {
    const device = await openLions();
    await pressButtons('player-row-0');
    typeText('player-number-input', '23');
    await pressButtons('confirm-button', 'save-team-button');
    expect(readRecords(device, 'player')).toEqual([{ ...DANA, number: 23 }, OMAR]);
  });

  test('loses a player after confirmation', async () => {
    const device = await openLions();
    await pressButtons('player-row-0', 'delete-player-button', 'confirm-button', 'save-team-button');
    expect(readRecords(device, 'player')).toEqual([OMAR]);
  });

  test('previews pasted rows, with the reason for a row that cannot be read', async () => {
    await openLions();
    await pressButtons('paste-roster-button');
    typeText('name-list-input', 'Noa Cohen #4\n1000 Yuval');
    expect(screen.getByTestId('name-list-entry-0')).toHaveTextContent('4Noa Cohen');
    expect(screen.getByTestId('skipped-row-2')).toHaveTextContent(/1000 Yuval.*from 0 to 999/s);
  });

  test('gains the players of a CSV file', async () => {
    const device = await openLions(
      new FakeDevice({ pickedFile: createExternalFile('\uFEFFשם;מספר\r\nנועה כהן;4\r\n') }),
    );
    await pressButtons('paste-roster-button', 'name-list-file-button', 'confirm-button', 'save-team-button');
    expect(readRecords(device, 'player')).toMatchObject([DANA, OMAR, { name: 'נועה כהן', number: 4 }]);
  });

  test('refuses a file of more than 500 rows', async () => {
    await openLions(new FakeDevice({ pickedFile: createExternalFile('Noa\n'.repeat(501)) }));
    await pressButtons('paste-roster-button', 'name-list-file-button');
    expect(screen.getByTestId('name-list-error')).toHaveTextContent(/up to 500 rows/);
  });
});

test('an individual player is saved without a team', async () => {
  const device = await launchApp();
  await pressButtons('teams-button', 'teams-tab-players', 'add-player-button');
  typeText('player-name-input', 'Noa');
  await pressButtons('confirm-button');
  expect(readRecords(device, 'player')).toEqual([{ id: expect.any(String), name: 'Noa' }]);
});
