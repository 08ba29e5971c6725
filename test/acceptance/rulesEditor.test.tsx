import { screen } from '@testing-library/react-native';
import { getSport } from '../../src/domain/sports/catalog';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchApp, pressButtons, readStoredMatches, relaunchApp, typeText } from '../support/appHarness';

const CLUB_PRESET = {
  id: 'club',
  sportId: 'volleyball',
  name: 'Club',
  rules: { ...getSport('volleyball').defaultRules, setsToWin: 1 },
  createdAt: 0,
};

async function openEditor(sportId, ...presetButtonIds) {
  const device = await launchApp(new FakeDevice(), { records: { 'preset:club': CLUB_PRESET } });
  await pressButtons('new-match-button', `sport-${sportId}`, ...presetButtonIds, 'edit-rules-button');
  return device;
}

async function startWithEditedRules(device) {
  await pressButtons('apply-rules-button', 'start-match-button');
  return (await readStoredMatches(device))[0].rules;
}

function readPresets(device) {
  return [...device.storage.items]
    .filter(([key]) => key.startsWith('preset:'))
    .map(([, text]) => JSON.parse(text).data);
}

async function confirmPresetName(name) {
  typeText('preset-name-input', name);
  await pressButtons('confirm-button');
}

test('rules for this match only reach the match and no preset', async () => {
  const device = await openEditor('volleyball', 'preset-club');
  typeText('rule-pointsToWinSet', '21');
  await pressButtons('rule-setsToWin-increase', 'rule-winByTwo');
  expect(await startWithEditedRules(device)).toMatchObject({
    pointsToWinSet: 21,
    setsToWin: 2,
    winByTwo: false,
  });
  expect(readPresets(device)).toEqual([CLUB_PRESET]);
});

test('a value outside the limits has a message at its field and cannot be applied', async () => {
  await openEditor('volleyball');
  typeText('rule-setsToWin', '6');
  await pressButtons('apply-rules-button');
  expect(screen.getByTestId('rule-setsToWin-error')).toHaveTextContent(/Enter a whole number from 1 to 5/);
});

test('a duration is typed in its units', async () => {
  const device = await openEditor('chess');
  typeText('rule-initialTimeMs-hours', '1');
  typeText('rule-initialTimeMs-minutes', '5');
  await pressButtons('rule-timingMode-delay');
  expect(await startWithEditedRules(device)).toMatchObject({ initialTimeMs: 3_900_000, timingMode: 'delay' });
});

test('a rule shows only while the rule that it depends on is on', async () => {
  await openEditor('chess');
  expect(screen.queryByTestId('rule-blackIncrementMs-seconds')).toBeNull();
  await pressButtons('rule-hasTimeOdds');
  expect(screen.getByTestId('rule-blackIncrementMs-seconds')).toBeOnTheScreen();
});

test('a table rule gains a row', async () => {
  const device = await openEditor('chess');
  await pressButtons('rule-stages-add');
  typeText('rule-stages-0-afterMove', '40');
  expect((await startWithEditedRules(device)).stages).toMatchObject([{ afterMove: 40 }]);
});

test('a list rule loses the item that is removed', async () => {
  const device = await openEditor('countdown');
  await pressButtons('rule-signalReadingsMs-add', 'rule-signalReadingsMs-add');
  typeText('rule-signalReadingsMs-1-seconds', '30');
  await pressButtons('rule-signalReadingsMs-0-remove');
  expect((await startWithEditedRules(device)).signalReadingsMs[0] % 60_000).toBe(30_000);
});

test('leaving with changes asks first', async () => {
  await openEditor('volleyball');
  await pressButtons('rule-winByTwo', 'back-button');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await pressButtons('confirm-button');
  expect(screen.queryByTestId('custom-rules-chip')).toBeNull();
  expect(screen.getByTestId('start-match-button')).toBeOnTheScreen();
});

test('a saved preset is selected, and is offered after a relaunch', async () => {
  const device = await openEditor('volleyball');
  await pressButtons('rule-winByTwo', 'save-preset-button');
  await confirmPresetName('School');
  expect(screen.getByRole('radio', { name: 'School' })).toBeChecked();
  await relaunchApp(device);
  await pressButtons('new-match-button', 'sport-volleyball');
  expect(screen.getByRole('radio', { name: 'School' })).toBeOnTheScreen();
});

test('a preset needs a name', async () => {
  await openEditor('volleyball');
  await pressButtons('save-preset-button');
  await confirmPresetName('  ');
  expect(screen.getByText('Enter a name of up to 40 characters')).toBeOnTheScreen();
});

test('updating a preset leaves the rules of an earlier match frozen', async () => {
  const device = await openEditor('volleyball', 'preset-club');
  await startWithEditedRules(device);
  await pressButtons('back-button', 'recent-sport-volleyball', 'preset-club', 'edit-rules-button');
  await pressButtons('rule-setsToWin-increase', 'save-preset-button', 'confirm-button');
  expect(readPresets(device)).toMatchObject([{ name: 'Club', rules: { setsToWin: 2 } }]);
  expect((await readStoredMatches(device))[0].rules.setsToWin).toBe(1);
});

test('a preset is renamed', async () => {
  const device = await openEditor('volleyball', 'preset-club');
  await pressButtons('rename-preset-button');
  await confirmPresetName('Friday');
  expect(readPresets(device)).toEqual([{ ...CLUB_PRESET, name: 'Friday' }]);
});

test('a preset is deleted after confirmation', async () => {
  const device = await openEditor('volleyball', 'preset-club');
  await pressButtons('delete-preset-button', 'confirm-button');
  expect(readPresets(device)).toEqual([]);
});
