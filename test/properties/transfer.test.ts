import fc from 'fast-check';
import JSZip from 'jszip';
import { createEndAction, getMatchOutcome } from '../../src/domain/match/outcome';
import { replayMatch } from '../../src/domain/match/replay';
import type { MatchSession } from '../../src/domain/match/session';
import { SPORTS } from '../../src/domain/sports/catalog';
import { formatEventCsv } from '../../src/fileFormats/eventCsv';
import { createImportedCopy, createMatchFile, readMatchFile } from '../../src/fileFormats/matchFile';
import { createMatchPdfHtml } from '../../src/fileFormats/matchPdf';
import { createMatchReport } from '../../src/fileFormats/matchReport';
import { formatMatchText } from '../../src/fileFormats/matchText';
import { TRANSLATORS } from '../../src/translations/translator';
import { CompetitionDriver } from '../support/CompetitionDriver';
import { createStepsArbitrary, pickItem, playRandomMatch, PROPERTY_SEED } from '../support/randomMatch';
import {
  createFullSeed,
  launchSeededStores,
  launchStores,
  readDeviceContent,
  readRawContent,
} from '../support/transferDevice';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 6);
const OPTIONS = { seed: PROPERTY_SEED, numRuns: RUN_COUNT };
const REPLACEMENT_VALUES = [
  undefined,
  null,
  true,
  -1,
  0,
  1,
  2,
  0.5,
  199,
  1e9,
  1e300,
  '',
  'undo',
  'score',
  '../a',
  '__proto__',
  [],
  [null],
  {},
];

const pickArbitrary = fc.noBias(fc.nat());
const scriptArbitrary = fc.record({
  presetPick: fc.nat(9999),
  steps: createStepsArbitrary(60),
  isEnded: fc.boolean(),
});

function playMatch(sport, script): MatchSession {
  const driver = playRandomMatch(sport, script);
  return (script.isEnded ? driver.recordActions(createEndAction()) : driver).session;
}

const exportMatch = ({ match, events }: MatchSession) =>
  createMatchFile({ match, events, crests: new Map() });

function createTextExports(session: MatchSession) {
  return Object.values(TRANSLATORS).flatMap((translator) => [
    formatMatchText(createMatchReport(session, translator), translator),
    createMatchPdfHtml(session, new Map(), translator),
    formatEventCsv(session),
  ]);
}

describe.each(SPORTS.map((sport) => [sport.id, sport] as const))('a random %s match', (_, sport) => {
  test('has the same result and log after export and import', async () => {
    const property = fc.asyncProperty(scriptArbitrary, async (script) => {
      const session = playMatch(sport, script);
      const copy = createImportedCopy(await readMatchFile(await exportMatch(session)));
      expect(copy.events).toEqual(session.events.map((event) => ({ ...event, matchId: copy.match.id })));
      expect(getMatchOutcome(replayMatch(copy.match, copy.events))).toEqual(getMatchOutcome(session));
    });
    await fc.assert(property, OPTIONS);
  });

  test('is exported with every text translated', () => {
    const property = fc.property(scriptArbitrary, (script) => {
      expect(
        createTextExports(playMatch(sport, script))
          .join()
          .match(/.{0,40}(\[missing|%\{|undefined|NaN).{0,60}/)?.[0],
      ).toBeUndefined();
    });
    fc.assert(property, OPTIONS);
  });
});

test('a whole device is the same after backup and restore', async () => {
  const deviceArbitrary = fc.record({
    scripts: fc.array(fc.tuple(fc.constantFrom(...SPORTS), scriptArbitrary), { maxLength: 25, size: 'max' }),
    participantCount: fc.integer({ min: 2, max: 12 }),
    language: fc.constantFrom('en', 'he', 'system'),
  });
  const property = fc.asyncProperty(deviceArbitrary, async ({ scripts, participantCount, language }) => {
    const seed = createFullSeed();
    const competitions = [
      new CompetitionDriver('league', participantCount).playFixtures(),
      new CompetitionDriver('knockout', participantCount).playFixtures(3),
      new CompetitionDriver('leaderboard', 2).enterRounds([3, null], [1, 7]),
      new CompetitionDriver('sheet', 2).enterRounds([-2, 5]),
    ].map(({ competition }) => [`competition:${competition.id}`, competition]);
    const source = await launchSeededStores({
      ...seed,
      matches: [...seed.matches, ...scripts.map(([sport, script]) => playMatch(sport, script))],
      records: { ...seed.records, ...Object.fromEntries(competitions) },
      settings: { ...seed.settings, language },
    });
    const target = await launchStores();
    await target.restoreFile(await source.createBackupBytes());
    expect(await readDeviceContent(target.device)).toEqual(await readDeviceContent(source.device));
  });
  await fc.assert(property, OPTIONS);
});

/** A refused file leaves the device untouched. An opened one is read back by the next launch, and can be shown. */
async function expectOpenedOrRefused(bytes: Uint8Array) {
  const app = await launchStores();
  const contentBefore = readRawContent(app.device);
  const status = await app.restoreFile(bytes);
  if (status.kind === 'refused') {
    expect(status.reason).not.toBe('unreadable');
    expect(readRawContent(app.device)).toEqual(contentBefore);
    return status;
  }
  expect(['matchOpened', 'restored']).toContain(status.kind);
  const { matches } = await readDeviceContent(app.device);
  for (const { match, events } of matches) createTextExports(replayMatch(match, events));
  expect((await launchStores(app.device)).storageStatus.getState().unreadableKeys).toEqual([]);
  return status;
}

function listFields(node): [parent: object, key: string][] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.keys(node).flatMap((key) => [[node, key], ...listFields(node[key])]);
}

async function replaceField(bytes: Uint8Array, fieldPick: number, value: unknown) {
  const zip = await JSZip.loadAsync(bytes);
  const entry = pickItem(zip.file(/\.json$/), fieldPick)!;
  const document = JSON.parse(await entry.async('string'));
  const [parent, key] = pickItem(listFields(document), fieldPick >> 4)!;
  parent[key] = value;
  return zip.file(entry.name, JSON.stringify(document)).generateAsync({ type: 'uint8array' });
}

async function createSampleMatchFile() {
  const { matches, crests } = createFullSeed();
  return createMatchFile({
    match: matches[0].match,
    events: matches[0].events,
    crests: new Map(Object.entries(crests)),
  });
}

const createSampleBackup = async () => (await launchSeededStores(createFullSeed())).createBackupBytes();

describe.each([
  ['a match file', createSampleMatchFile],
  ['a backup', createSampleBackup],
])('%s', (_, createFile) => {
  const options = { ...OPTIONS, numRuns: RUN_COUNT * 10 };
  let bytes: Uint8Array;
  beforeAll(async () => {
    bytes = await createFile();
  });

  test('is refused when truncated anywhere', async () => {
    const property = fc.asyncProperty(pickArbitrary, async (pick) => {
      expect((await expectOpenedOrRefused(bytes.slice(0, pick % bytes.length))).kind).toBe('refused');
    });
    await fc.assert(property, options);
  });

  test('opens or is refused with any byte changed', async () => {
    const zipStructureBytes = 300;
    const offsetArbitrary = fc.oneof(
      pickArbitrary,
      fc.noBias(fc.integer({ min: -zipStructureBytes, max: 60 })),
    );
    const property = fc.asyncProperty(offsetArbitrary, fc.nat(255), async (offset, byte) => {
      await expectOpenedOrRefused(bytes.with(offset % bytes.length, byte));
    });
    await fc.assert(property, options);
  });

  test('opens or is refused with any field replaced', async () => {
    const property = fc.asyncProperty(
      pickArbitrary,
      fc.constantFrom(...REPLACEMENT_VALUES),
      async (pick, value) => {
        await expectOpenedOrRefused(await replaceField(bytes, pick, value));
      },
    );
    await fc.assert(property, options);
  });
});

test('a match file of any board opens or is refused with any field replaced', async () => {
  const sportArbitrary = fc.noBias(fc.constantFrom(...SPORTS));
  const valueArbitrary = fc.noBias(fc.constantFrom(...REPLACEMENT_VALUES));
  const property = fc.asyncProperty(
    sportArbitrary,
    scriptArbitrary,
    pickArbitrary,
    valueArbitrary,
    async (sport, script, pick, value) => {
      await expectOpenedOrRefused(
        await replaceField(await exportMatch(playMatch(sport, script)), pick, value),
      );
    },
  );
  await fc.assert(property, { ...OPTIONS, numRuns: RUN_COUNT * 30 });
});
