import { CompetitionDriver, createResultAction } from '../../../test/support/CompetitionDriver';
import { planEntry } from './invalidation';

function listInvalidatedSlots(driver: CompetitionDriver, fixtureId: string, scores: [number, number]) {
  const plan = planEntry(driver.tournament, [], createResultAction(fixtureId, scores));
  return plan.invalidatedFixtures.map((fixture) => fixture.slots);
}

it('invalidates nothing when a correction keeps the winner', () => {
  const knockout = new CompetitionDriver('knockout', 8).playFixtures();
  expect(listInvalidatedSlots(knockout, knockout.findFixture(0, 7).id, [5, 4])).toEqual([]);
});

it('invalidates only the later matches of a winner who changes', () => {
  const knockout = new CompetitionDriver('knockout', 8).playFixtures();
  expect(listInvalidatedSlots(knockout, knockout.findFixture(0, 7).id, [0, 1])).toEqual([
    [0, 3],
    [0, 1],
  ]);
});

it('invalidates knockout results when a group correction changes the seeds', () => {
  const league = new CompetitionDriver('league', 4, { format: { groupCount: 2, qualifierCount: 2 } });
  const { id, slots } = league.playFixtures().findFixture(0, 3);
  expect(listInvalidatedSlots(league, id, slots[0] === 0 ? [0, 2] : [2, 0])).toEqual([[0, 1]]);
});

it('does not bring an invalidated result back when its pairing recurs', () => {
  const knockout = new CompetitionDriver('knockout', 8).playFixtures();
  knockout.enterScore(7, 0, 1, 0).enterScore(0, 7, 1, 0);
  expect(knockout.findFixture(0, 3).status).toBe('ready');
});

it('brings invalidated results back on undo', () => {
  const knockout = new CompetitionDriver('knockout', 8).playFixtures().enterScore(7, 0, 1, 0).undoEntry();
  expect(knockout.tournament.winnerIndexes).toEqual([0]);
});

it('applies an undone result again on redo', () => {
  const league = new CompetitionDriver('league', 2).enterScore(1, 0, 1, 0).undoEntry().redoEntry();
  expect(league.tournament.winnerIndexes).toEqual([1]);
});

it('makes a fixture playable again when its result is deleted', () => {
  const league = new CompetitionDriver('league', 2).playFixtures();
  league.recordEntry({ type: 'result', fixtureId: league.findFixture(0, 1).id, result: null });
  expect(league.findFixture(0, 1).status).toBe('ready');
});
