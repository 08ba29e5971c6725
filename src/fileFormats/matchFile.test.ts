import JSZip from 'jszip';
import { createPng } from '../../test/support/createPng';
import { createSides, MatchDriver } from '../../test/support/MatchDriver';
import { createEndAction } from '../domain/match/outcome';
import { MAX_EVENT_COUNT } from './fileLimits';
import { createImportedCopy, createMatchFile, readMatchFile } from './matchFile';

const CREST = createPng('#DC2626');
const HOME_BASKET = { type: 'score', sideIndex: 0, value: 2 };

/** Events: two scores, an undo of the second, and a redo. */
function playMatch() {
  const sides = createSides(2);
  sides[0].teamId = 'lions';
  sides[0].teamSnapshot.crestFileName = 'lions.png';
  const driver = new MatchDriver('basketball', { sides, competitionId: 'league', fixtureId: 'round-1' });
  driver.recordActions(HOME_BASKET, { type: 'score', sideIndex: 1, value: 3 });
  driver.undoEvent();
  driver.redoEvent();
  return driver;
}

function getContent({ session: { match, events } } = playMatch()) {
  return { match, events, crests: new Map([['lions.png', CREST]]) };
}

async function createEditedFile(editZip) {
  const zip = await JSZip.loadAsync(await createMatchFile(getContent()));
  await editZip(zip);
  return zip.generateAsync({ type: 'uint8array' });
}

function createFileWithDocument(editDocument) {
  return createEditedFile(async (zip) => {
    const document = JSON.parse(await zip.file('match.json').async('string'));
    editDocument(document);
    zip.file('match.json', JSON.stringify(document));
  });
}

async function importContent(content) {
  return createImportedCopy(await readMatchFile(await createMatchFile(content)));
}

describe('a match file', () => {
  test('holds match.json and the crests', async () => {
    const zip = await JSZip.loadAsync(await createMatchFile(getContent()));
    expect(Object.keys(zip.files)).toEqual(['match.json', 'crests/lions.png']);
  });

  test('reads back with the same match, events and crests', async () => {
    const content = getContent();
    expect(await readMatchFile(await createMatchFile(content))).toEqual(content);
  });

  test('opens after it was unzipped and zipped again inside a directory', async () => {
    const content = getContent();
    const original = await JSZip.loadAsync(await createMatchFile(content));
    const zip = new JSZip().file('__MACOSX/Final/._match.json', 'resource fork').file('.DS_Store', 'index');
    original.forEach((name, entry) => zip.file(`Final/${name}`, entry.async('uint8array')));
    expect(await readMatchFile(await zip.generateAsync({ type: 'uint8array' }))).toEqual(content);
  });

  test('is written without a crest that the device has lost', async () => {
    const { match } = await readMatchFile(await createMatchFile({ ...getContent(), crests: new Map() }));
    expect(match.sides[0].teamSnapshot.crestFileName).toBeUndefined();
  });

  test('is not written with more events than import accepts', async () => {
    const content = getContent();
    const events = new Array(MAX_EVENT_COUNT + 1).fill(content.events[0]);
    await expect(createMatchFile({ ...content, events })).rejects.toMatchObject({ reason: 'tooManyEvents' });
  });
});

describe('import refuses', () => {
  test('a zip without match.json', async () => {
    const bytes = await createEditedFile((zip) => zip.remove('match.json'));
    await expect(readMatchFile(bytes)).rejects.toMatchObject({ reason: 'wrongType' });
  });

  test('an unknown schemaVersion, whatever else the file holds', async () => {
    const bytes = await createEditedFile((zip) => zip.file('match.json', '{"schemaVersion":2}'));
    await expect(readMatchFile(bytes)).rejects.toMatchObject({ reason: 'unknownVersion' });
  });

  test('more than 100,000 events', async () => {
    const bytes = await createFileWithDocument((document) => (document.events = new Array(100_001).fill(0)));
    await expect(readMatchFile(bytes)).rejects.toMatchObject({ reason: 'tooManyEvents' });
  });

  test.each([
    ['invalid JSON', (zip) => zip.file('match.json', '{"schemaVersion":1,')],
    ['a missing crest', (zip) => zip.remove('crests/lions.png')],
    ['a crest that is not a PNG', (zip) => zip.file('crests/lions.png', '<svg onload="alert(1)"/>')],
    ['a truncated crest', (zip) => zip.file('crests/lions.png', CREST.slice(0, -20))],
    ['a crest with too many pixels', (zip) => zip.file('crests/lions.png', CREST.with(17, 1))],
  ])('%s', async (_, editZip) => {
    await expect(readMatchFile(await createEditedFile(editZip))).rejects.toMatchObject({ reason: 'damaged' });
  });

  test.each([
    ['an unknown sport', ({ match }) => (match.sportId = 'quidditch')],
    ['rules outside their limits', ({ match }) => (match.rulesSnapshot.periodCount = 1e9)],
    ['a crest name that is a path', ({ match }) => (match.sides[0].teamSnapshot.crestFileName = '../a.png')],
    [
      'a crest name that is a URL',
      ({ match }) => (match.sides[0].teamSnapshot.crestFileName = 'https://example.invalid/a.png'),
    ],
    [
      'a colour that is not a hex value',
      ({ match }) => (match.sides[0].teamSnapshot.colorPrimary = 'url(a)'),
    ],
    ['an ended state without match_end', ({ match }) => (match.state = 'ended')],
    ['a gap in seq', ({ events }) => events.shift()],
    ['an event of another match', ({ events }) => (events[0].matchId = 'other')],
    ['an event type that the engine does not know', ({ events }) => (events[0].type = 'teleport')],
    ['a score outside its range', ({ events }) => (events[0].value = 1e300)],
    ['a side that the match does not have', ({ events }) => (events[0].sideIndex = 2)],
    ['an undo without a target', ({ events }) => delete events[2].targetSeq],
    ['an undo of a later event', ({ events }) => (events[2].targetSeq = 4)],
    ['a redo of an event that is not an undo', ({ events }) => (events[3].targetSeq = 1)],
    ['a correction of itself', ({ events }) => (events[0].replacesSeq = 1)],
    ['a score with a target', ({ events }) => (events[1].targetSeq = 1)],
  ])('%s', async (_, editDocument) => {
    const bytes = await createFileWithDocument(editDocument);
    await expect(readMatchFile(bytes)).rejects.toMatchObject({ reason: 'damaged' });
  });
});

describe('an imported copy', () => {
  test('is marked as imported', async () => {
    expect((await importContent(getContent())).match.source).toBe('imported');
  });

  test('shares no identifier or crest file with the original', async () => {
    const content = getContent();
    const { match, crests } = await importContent(content);
    expect(match.id).not.toBe(content.match.id);
    expect(crests.has('lions.png')).toBe(false);
    expect(crests.get(match.sides[0].teamSnapshot.crestFileName)).toEqual(CREST);
  });

  test('is linked to no team or competition', async () => {
    const { match } = await importContent(getContent());
    expect([match.sides[0].teamId, match.competitionId, match.fixtureId]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('keeps its identifier when it is exported and imported again', async () => {
    const firstCopy = await importContent(getContent());
    expect((await importContent(firstCopy)).match.id).toBe(firstCopy.match.id);
  });

  test('has another identifier when the match went on before the export', async () => {
    const driver = playMatch();
    const earlierCopy = await importContent(getContent(driver));
    const laterCopy = await importContent(getContent(driver.recordActions(HOME_BASKET, createEndAction())));
    expect(laterCopy.match.id).not.toBe(earlierCopy.match.id);
  });
});
