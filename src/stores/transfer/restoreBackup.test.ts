import JSZip from 'jszip';
import { CompetitionDriver } from '../../../test/support/CompetitionDriver';
import { MatchDriver } from '../../../test/support/MatchDriver';
import { createTeam, createTeamRecords, LIONS } from '../../../test/support/savedTeams';
import {
  createFullSeed,
  launchSeededStores,
  launchStores,
  readDeviceContent,
  readRawContent,
} from '../../../test/support/transferDevice';
import { isSettled } from '../../domain/competitions/fixture';
import { createLinkedMatchSetup } from '../../domain/competitions/linkedMatch';
import { resolveTournament } from '../../domain/competitions/tournament';
import { createEndAction } from '../../domain/match/outcome';
import { replayMatch } from '../../domain/match/replay';
import { createMatchSummary } from '../../domain/match/summary';

const HOME_BASKET = { type: 'score', sideIndex: 0, value: 2 };
const AWAY_BASKET = { type: 'score', sideIndex: 1, value: 2 };

const createBackupOf = async (seed) => (await launchSeededStores(seed)).createBackupBytes();

async function restoreOnto(localSeed, backupSeed) {
  const app = await launchSeededStores(localSeed);
  await app.restoreFile(await createBackupOf(backupSeed));
  return readDeviceContent(app.device);
}

/** The session after one basket, and two different continuations of it. */
function playVersions() {
  const driver = new MatchDriver('basketball').recordActions(HOME_BASKET);
  const earlier = driver.session;
  const later = driver.recordActions(HOME_BASKET, createEndAction()).session;
  driver.session = earlier;
  return { earlier, later, diverged: driver.recordActions(AWAY_BASKET).session };
}

describe('a backup', () => {
  test('holds no installId', async () => {
    const app = await launchSeededStores(createFullSeed());
    const zip = await JSZip.loadAsync(await app.createBackupBytes());
    const texts = await Promise.all(zip.file(/./).map((entry) => entry.async('string')));
    expect(texts.join()).not.toContain(app.settings.getState().settings.installId);
  });

  test('leaves out and counts an unreadable match', async () => {
    const seed = createFullSeed();
    const app = await launchSeededStores(seed);
    app.device.storage.items.set(`match:${seed.matches[0].match.id}`, '{');
    expect((await app.transfer.getState().createBackup()).skippedMatchCount).toBe(1);
  });

  test('with one damaged match is refused before anything is written', async () => {
    const zip = await JSZip.loadAsync(await createBackupOf(createFullSeed()));
    zip.file(zip.file(/^matches/)[0].name, '{"schemaVersion":1}');
    const app = await launchStores();
    const contentBefore = readRawContent(app.device);
    expect(await app.restoreFile(await zip.generateAsync({ type: 'uint8array' }))).toEqual({
      kind: 'refused',
      reason: 'damaged',
    });
    expect(readRawContent(app.device)).toEqual(contentBefore);
  });
});

describe('restore', () => {
  test('reports what it added', async () => {
    const status = await (await launchStores()).restoreFile(await createBackupOf(createFullSeed()));
    expect(status.addedCounts).toEqual({ matches: 1, teams: 2, players: 2, presets: 1, competitions: 1 });
  });

  test('changes nothing the second time', async () => {
    const bytes = await createBackupOf(createFullSeed());
    const app = await launchStores();
    await app.restoreFile(bytes);
    const contentBefore = readRawContent(app.device);
    await app.restoreFile(bytes);
    expect(readRawContent(app.device)).toEqual(contentBefore);
  });

  test('keeps local teams, edited ones included', async () => {
    const localTeams = [createTeam('bears', 'Bears'), { ...LIONS, name: 'Lions B' }];
    const { teams } = await restoreOnto({ records: createTeamRecords(localTeams) }, createFullSeed());
    expect(teams.map(({ name }) => name)).toEqual(['Bears', 'Hawks', 'Lions B']);
  });

  test('takes only the settings that are still at their default', async () => {
    const { settings } = await restoreOnto(
      { settings: { usageStatsOn: false } },
      { settings: { sound: false } },
    );
    expect(settings).toMatchObject({ usageStatsOn: false, sound: false });
  });

  test('keeps a local match that went on after the backup', async () => {
    const { earlier, later } = playVersions();
    const { matches } = await restoreOnto({ matches: [later] }, { matches: [earlier] });
    expect(matches).toEqual([{ match: later.match, events: later.events }]);
  });

  test('brings a local match up to its later version in the backup', async () => {
    const { earlier, later } = playVersions();
    const { matches } = await restoreOnto({ matches: [earlier] }, { matches: [later] });
    expect(matches).toEqual([{ match: later.match, events: later.events }]);
  });

  test('adds a video alignment that only the backup has', async () => {
    const { later } = playVersions();
    const aligned = { ...later, match: { ...later.match, videoStartEpochMs: 1000 } };
    const { matches } = await restoreOnto({ matches: [later] }, { matches: [aligned] });
    expect(matches[0].match.videoStartEpochMs).toBe(1000);
  });

  test('keeps both versions of a match that went on differently', async () => {
    const { later, diverged } = playVersions();
    const { matches } = await restoreOnto({ matches: [diverged] }, { matches: [later] });
    expect(matches.map(({ match, events }) => [match.source, events.length])).toEqual([
      ['local', diverged.events.length],
      ['imported', later.events.length],
    ]);
  });

  describe('of a competition that the device has', () => {
    const createLeagueSeed = (fixtureCount, name = 'Winter Cup') => ({
      records: {
        'competition:league-1': new CompetitionDriver('league', 4, { name }).playFixtures(fixtureCount)
          .competition,
      },
    });

    test('adds the results entered since', async () => {
      const { competitions } = await restoreOnto(createLeagueSeed(1), createLeagueSeed(3));
      expect(competitions[0].entries).toHaveLength(3);
    });

    test('adds no copy of an earlier state', async () => {
      const { competitions } = await restoreOnto(createLeagueSeed(3), createLeagueSeed(1));
      expect(competitions.map(({ entries }) => entries.length)).toEqual([3]);
    });

    test('keeps both versions when they changed differently', async () => {
      const { competitions } = await restoreOnto(createLeagueSeed(1, 'Spring Cup'), createLeagueSeed(3));
      expect(competitions.map(({ name, entries }) => [name, entries.length]).sort()).toEqual([
        ['Spring Cup', 1],
        ['Winter Cup', 3],
      ]);
    });

    test('adds no second copy from the same backup', async () => {
      const bytes = await createBackupOf(createLeagueSeed(3));
      const app = await launchSeededStores(createLeagueSeed(1, 'Spring Cup'));
      await app.restoreFile(bytes);
      expect((await app.restoreFile(bytes)).addedCounts.competitions).toBe(0);
    });

    test('counts a shared match in both versions, and a match of the backup only in its copy', async () => {
      const { competition, tournament } = new CompetitionDriver('league', 4);
      const [sharedMatch, backupMatch] = tournament.fixtures.slice(0, 2).map((fixture) => {
        const driver = new MatchDriver('football', createLinkedMatchSetup(competition, fixture));
        return driver.recordActions(createEndAction()).session;
      });
      const { competitions, matches } = await restoreOnto(
        { ...createLeagueSeed(0, 'Spring Cup'), matches: [sharedMatch] },
        { ...createLeagueSeed(0), matches: [sharedMatch, backupMatch] },
      );
      const summaries = matches.map(({ match, events }) => createMatchSummary(replayMatch(match, events)));
      const playedCounts = competitions.map((league) => [
        league.name,
        resolveTournament(league, summaries).fixtures.filter(isSettled).length,
      ]);
      expect(Object.fromEntries(playedCounts)).toEqual({ 'Spring Cup': 1, 'Winter Cup': 2 });
    });
  });

  test('completes when it is run again after an interruption at any write', async () => {
    const source = await launchSeededStores(createFullSeed());
    const bytes = await source.createBackupBytes();
    const expectedContent = await readDeviceContent(source.device);
    let allowedWriteCount = 0;
    for (let isInterrupted = true; isInterrupted; allowedWriteCount++) {
      const { device, restoreFile } = await launchStores();
      const firstFailingIndex = device.storage.writeCount + allowedWriteCount;
      device.storage.shouldFailWrite = (writeIndex) => writeIndex >= firstFailingIndex;
      isInterrupted = (await restoreFile(bytes)).kind === 'restoreInterrupted';
      device.storage.shouldFailWrite = () => false;
      await (await launchStores(device)).restoreFile(bytes);
      expect(await readDeviceContent(device)).toEqual(expectedContent);
    }
    expect(allowedWriteCount).toBeGreaterThan(10);
  });
});

test('a restore adds a line-up that only the backup has', async () => {
  const [session] = createFullSeed().matches;
  const lineUp = [{ playerId: 'omar', playerSnapshot: { name: 'Omar Haddad' }, sideIndex: 0 }];
  const source = await launchSeededStores({ matches: [{ ...session, match: { ...session.match, lineUp } }] });
  const target = await launchSeededStores({ matches: [session] });
  await target.restoreFile(await source.createBackupBytes());
  expect((await readDeviceContent(target.device)).matches).toMatchObject([{ match: { lineUp } }]);
});
