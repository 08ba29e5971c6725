import { createExternalFile } from '../../../test/fakes/FakeFiles';
import { createPng } from '../../../test/support/createPng';
import {
  createFullSeed,
  launchSeededStores,
  launchStores,
  readDeviceContent,
  readRawContent,
} from '../../../test/support/transferDevice';
import { MATCH_FILE_LIMITS, MEGABYTE } from '../../fileFormats/fileLimits';
import { createMatchFile } from '../../fileFormats/matchFile';

const seed = createFullSeed();
const [{ match, events }] = seed.matches;

function createFile(overrides = {}) {
  return createMatchFile({ match, events, crests: new Map(Object.entries(seed.crests)), ...overrides });
}

test('the same file opens the report that already exists, also after a relaunch', async () => {
  const bytes = await createFile();
  const app = await launchStores();
  const firstStatus = await app.openFile(bytes);
  const contentBefore = readRawContent(app.device);
  expect(await (await launchStores(app.device)).openFile(bytes)).toEqual(firstStatus);
  expect(readRawContent(app.device)).toEqual(contentBefore);
});

describe('a report that was aligned with a video and shared again', () => {
  const VIDEO_START_MS = match.createdAt - 60_000;

  async function shareAlignedReport() {
    const { matches, openFile } = await launchStores();
    const { matchId } = await openFile(await createFile());
    await matches.getState().openMatch(matchId);
    matches.getState().setVideoStart(matchId, VIDEO_START_MS);
    const report = matches.getState().sessions[matchId];
    const crestFileName = report.match.sides[0].teamSnapshot.crestFileName;
    return createMatchFile({ ...report, crests: new Map([[crestFileName, seed.crests['lions.png']]]) });
  }

  test('adds its alignment to the report that the receiver already has', async () => {
    const receiver = await launchStores();
    await receiver.openFile(await createFile());
    await receiver.openFile(await shareAlignedReport());
    expect((await readDeviceContent(receiver.device)).matches).toMatchObject([
      { match: { videoStartEpochMs: VIDEO_START_MS } },
    ]);
  });

  test("keeps the receiver's own alignment", async () => {
    const receiver = await launchStores();
    await receiver.openFile(await createFile({ match: { ...match, videoStartEpochMs: match.createdAt } }));
    await receiver.openFile(await shareAlignedReport());
    expect((await readDeviceContent(receiver.device)).matches).toMatchObject([
      { match: { videoStartEpochMs: match.createdAt } },
    ]);
  });
});

test('a file that arrives twice at once is stored once', async () => {
  const bytes = await createFile();
  const app = await launchStores();
  await Promise.all([app.openFile(bytes), app.openFile(bytes)]);
  expect(app.matches.getState().summaries).toHaveLength(1);
});

test('a file with the identifiers of local records changes none of them', async () => {
  const app = await launchSeededStores(seed);
  const { items, files } = readRawContent(app.device);
  const otherCrests = new Map([['lions.png', createPng('#000000')]]);
  await app.openFile(
    await createFile({
      match: { ...match, state: 'paused' },
      events: events.slice(0, 3),
      crests: otherCrests,
    }),
  );
  expect(Object.fromEntries(app.device.storage.items)).toMatchObject(Object.fromEntries(items));
  expect(Object.fromEntries(app.device.files.contents)).toMatchObject(Object.fromEntries(files));
  expect((await readDeviceContent(app.device)).matches).toHaveLength(2);
});

test('a match that was exported in progress takes no further events', async () => {
  const app = await launchStores();
  const { matchId } = await app.openFile(
    await createFile({ match: { ...match, state: 'running' }, events: events.slice(0, 3) }),
  );
  await app.matches.getState().openMatch(matchId);
  expect(
    app.matches.getState().recordAction(matchId, { type: 'score', sideIndex: 0, value: 2 }),
  ).not.toBeNull();
});

test('a file over 20 MB is refused without being read', async () => {
  const { transfer } = await launchStores();
  const file = { ...createExternalFile(''), byteCount: 20 * MEGABYTE + 1, readBytes: jest.fn() };
  await transfer.getState().openFile(file, MATCH_FILE_LIMITS);
  expect(transfer.getState().importStatus).toEqual({ kind: 'refused', reason: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('nothing is stored when the crest cannot be written', async () => {
  const app = await launchStores();
  const contentBefore = readRawContent(app.device);
  app.device.files.shouldFailWrite = true;
  expect(await app.openFile(await createFile())).toEqual({ kind: 'refused', reason: 'unreadable' });
  expect(readRawContent(app.device)).toEqual(contentBefore);
});
