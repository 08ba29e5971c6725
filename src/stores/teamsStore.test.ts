import { FakeDevice, PNG_BYTES } from '../../test/fakes/FakeDevice';
import { CompetitionDriver } from '../../test/support/CompetitionDriver';
import { START_EPOCH_MS } from '../../test/support/MatchDriver';
import {
  createCreditedMatch,
  createTeamRecords,
  endMatch,
  HAWKS,
  LIONS,
} from '../../test/support/savedTeams';
import { seedStorage } from '../../test/support/seedStorage';
import { launchSeededStores } from '../../test/support/transferDevice';
import { createTeamSide } from '../domain/teams/sideDraft';
import { createDataStores } from './dataStores';
import { RECENT_SUMMARY_COUNT } from './matchesStore';
import { createServices } from './services';

const CRESTED_LIONS = { ...LIONS, crestFileName: 'lions.png' };

async function loadStores({ matches = [], records = {} } = {}) {
  const device = new FakeDevice();
  await device.files.writeFile('crests', 'lions.png', PNG_BYTES);
  await seedStorage(device.storage, {
    matches,
    records: { ...createTeamRecords([CRESTED_LIONS]), ...records },
  });
  const stores = createDataStores(createServices(device.createAdapters()));
  await Promise.all(Object.values(stores).map((store) => store.getState().load()));
  async function hasCrestFile() {
    await new Promise(setImmediate);
    return (await device.files.listFiles('crests')).length === 1;
  }
  return { ...stores, device, hasCrestFile };
}

test('a replaced crest is deleted', async () => {
  const { teams, hasCrestFile } = await loadStores();
  teams.getState().saveTeam(LIONS);
  expect(await hasCrestFile()).toBe(false);
});

test('a crest outlives its team while a match that launch did not read refers to it', async () => {
  const oldest = endMatch(createCreditedMatch([CRESTED_LIONS, HAWKS], START_EPOCH_MS - 1));
  const newer = Array.from({ length: RECENT_SUMMARY_COUNT }, () => endMatch(createCreditedMatch()));
  const { teams, hasCrestFile } = await loadStores({ matches: [oldest, ...newer] });
  teams.getState().deleteTeam(LIONS.id);
  expect(await hasCrestFile()).toBe(true);
});

test('a crest is deleted with the last match that refers to it', async () => {
  const session = endMatch(createCreditedMatch([CRESTED_LIONS, HAWKS]));
  const { teams, matches, hasCrestFile } = await loadStores({ matches: [session] });
  teams.getState().deleteTeam(LIONS.id);
  await hasCrestFile();
  matches.getState().deleteMatch(session.match.id);
  expect(await hasCrestFile()).toBe(false);
});

test('a crest lasts as long as a competition that refers to it', async () => {
  const { teams, competitions, hasCrestFile } = await loadStores();
  const league = {
    ...new CompetitionDriver('league', 2).competition,
    participants: [CRESTED_LIONS, HAWKS].map(createTeamSide),
  };
  competitions.getState().saveCompetition(league);
  teams.getState().deleteTeam(LIONS.id);
  expect(await hasCrestFile()).toBe(true);
  competitions.getState().deleteCompetition(league.id);
  expect(await hasCrestFile()).toBe(false);
});

test('a crest stays while the change that released it is unsaved', async () => {
  const { teams, device, hasCrestFile } = await loadStores();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('simulated full disk'));
  teams.getState().saveTeam(LIONS);
  expect(await hasCrestFile()).toBe(true);
});

test('a crest stays while a record is unreadable', async () => {
  const { teams, hasCrestFile } = await loadStores({ records: { 'team:damaged': {} } });
  teams.getState().deleteTeam(LIONS.id);
  expect(await hasCrestFile()).toBe(true);
});

describe('launch', () => {
  async function listCrestsAfterLaunch(seed) {
    const crests = { 'lions.png': PNG_BYTES, 'orphan.png': PNG_BYTES };
    const { device } = await launchSeededStores({ ...seed, crests });
    await new Promise(setImmediate);
    return (await device.files.listFiles('crests')).map(({ fileName }) => fileName);
  }

  test('deletes a crest that nothing refers to', async () => {
    expect(await listCrestsAfterLaunch({ records: createTeamRecords([CRESTED_LIONS]) })).toEqual([
      'lions.png',
    ]);
  });

  test('keeps a crest that only an old match refers to', async () => {
    const oldest = endMatch(createCreditedMatch([CRESTED_LIONS, HAWKS], START_EPOCH_MS - 1));
    const newer = Array.from({ length: RECENT_SUMMARY_COUNT }, () => endMatch(createCreditedMatch()));
    expect(await listCrestsAfterLaunch({ matches: [oldest, ...newer] })).toEqual(['lions.png']);
  });
});
