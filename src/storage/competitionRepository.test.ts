import { FakeStorage } from '../../test/fakes/FakeStorage';
import { CompetitionDriver } from '../../test/support/CompetitionDriver';
import { createCompetitionRepository } from './competitionRepository';
import { createRecordStorage } from './records';

function openRepository(storage: FakeStorage, onUnreadable = () => {}) {
  return createCompetitionRepository(createRecordStorage(storage, onUnreadable));
}

/** Stores a finished league of 66 results, which fill one page. */
async function storeLeague() {
  const storage = new FakeStorage();
  const repository = openRepository(storage);
  const league = new CompetitionDriver('league', 12).playFixtures();
  await repository.writeCompetition(league.competition);
  return { storage, repository, league };
}

it('reads back a competition whose entries span pages', async () => {
  const { storage, league } = await storeLeague();
  expect(await openRepository(storage).readCompetitions()).toEqual([league.competition]);
});

it('writes only the header record for a new entry', async () => {
  const { storage, repository, league } = await storeLeague();
  const setItem = jest.spyOn(storage, 'setItem');
  await repository.writeCompetition(league.enterScore(0, 1, 4, 4).competition);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['competition:league-1']);
});

it('keeps every value small for a finished 128-team double round robin', async () => {
  const storage = new FakeStorage();
  const league = new CompetitionDriver('league', 128, { format: { isDoubleRoundRobin: true } });
  await openRepository(storage).writeCompetition(league.playFixtures().competition);
  const values = await storage.getItems(await storage.getAllKeys());
  expect(Math.max(...values.map((value) => value!.length))).toBeLessThan(50_000);
});

it('reports a competition that has lost a page', async () => {
  const { storage } = await storeLeague();
  await storage.removeItems(['competitionEntries:league-1:0']);
  const onUnreadable = jest.fn();
  expect(await openRepository(storage, onUnreadable).readCompetitions()).toEqual([]);
  expect(onUnreadable).toHaveBeenCalledWith('competition:league-1');
});

it('deletes the pages with the competition', async () => {
  const { storage, repository } = await storeLeague();
  await repository.deleteCompetition('league-1');
  expect(await storage.getAllKeys()).toEqual([]);
});
