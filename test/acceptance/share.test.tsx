import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { FakeDevice, PNG_BYTES } from '../fakes/FakeDevice';
import { launchApp, pressButtons, relaunchApp, startNewMatch } from '../support/appHarness';
import { MatchDriver } from '../support/MatchDriver';
import { endMatch } from '../support/savedTeams';
import { pressToShareFile, pressToShareText, waitForTransfer } from '../support/waitForTransfer';

async function openShare() {
  const session = endMatch(
    new MatchDriver('basketball').recordActions({ type: 'score', sideIndex: 0, value: 3 }),
  );
  const device = await launchApp(new FakeDevice(), { matches: [session] });
  await pressButtons(`match-card-${session.match.id}`, 'share-button');
  return device;
}

test('the CSV of 10 events and an undo has 11 rows, one of them undone', async () => {
  const device = await startNewMatch('basketball');
  await pressButtons(...Array(10).fill('score-button-0-2'), 'undo-button', 'log-button', 'share-button');
  const { bytes } = await pressToShareFile(device, 'share-csv-button');
  const { data: rows, meta } = Papa.parse(Buffer.from(bytes).toString(), {
    header: true,
    skipEmptyLines: true,
  });
  expect(meta.fields).toEqual([
    'seq',
    'wallTime',
    'gameClock',
    'period',
    'type',
    'side',
    'player',
    'value',
    'undone',
  ]);
  expect(rows).toHaveLength(11);
  expect(rows.filter((row) => row.undone === 'true')).toMatchObject([{ seq: '10' }]);
});

test.each([
  ['image', 'png', 'image/png'],
  ['pdf', 'pdf', 'application/pdf'],
  ['csv', 'csv', 'text/csv'],
  ['matchFile', 'scorebeam', 'application/vnd.scorebeam.match+zip'],
])('the %s is shared under the names of the sides and the date', async (format, extension, mimeType) => {
  const file = await pressToShareFile(await openShare(), `share-${format}-button`);
  expect(file).toMatchObject({
    fileName: expect.stringMatching(`^Lions vs Hawks 2027-01-1[01]\\.${extension}$`),
    mimeType,
  });
});

test('the image is a capture of the scorecard', async () => {
  const device = await openShare();
  expect(screen.getByTestId('share-card')).toHaveTextContent(/3 – 0/);
  expect((await pressToShareFile(device, 'share-image-button')).bytes).toEqual(PNG_BYTES);
});

test('text is shared as a message, with no file', async () => {
  const device = await openShare();
  expect(await pressToShareText(device)).toContain('Lions 3–0 Hawks');
  expect(device.sharedFiles).toEqual([]);
});

test('the other formats wait while one is being prepared', async () => {
  const device = await openShare();
  await pressButtons('share-pdf-button', 'share-csv-button');
  expect(screen.getByTestId('share-pdf-button')).toHaveTextContent(/Preparing…/);
  await waitForTransfer(() => expect(screen.getByTestId('share-csv-button')).toBeEnabled());
  expect(device.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

test('a failed export says so and can be tried again', async () => {
  const device = await openShare();
  device.files.shouldFailWrite = true;
  await pressButtons('share-csv-button');
  await waitForTransfer(() => screen.getByText(/could not be shared/));
  device.files.shouldFailWrite = false;
  expect((await pressToShareFile(device, 'share-csv-button')).mimeType).toBe('text/csv');
});

test('exported files are deleted at the next launch', async () => {
  const device = await openShare();
  await pressToShareFile(device, 'share-csv-button');
  await relaunchApp(device);
  expect(await device.files.listFiles('exports')).toEqual([]);
});
