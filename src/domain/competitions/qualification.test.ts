import fc from 'fast-check';
import { CompetitionDriver } from '../../../test/support/CompetitionDriver';
import { QUALIFIER_COUNTS } from './competitionRules';

function createGroupLeague(participantCount: number, groupCount: number, qualifierCount: number) {
  return new CompetitionDriver('league', participantCount, { format: { groupCount, qualifierCount } });
}

function getFirstRoundSlots(league: CompetitionDriver) {
  return league.tournament.bracket!.rounds[0].fixtures.map((fixture) => fixture.slots);
}

it('leaves the knockout undecided until the last group match', () => {
  const league = createGroupLeague(12, 3, 8).playFixtures(17);
  expect(new Set(getFirstRoundSlots(league).flat())).toEqual(new Set(['undecided']));
});

it('fills the knockout with the best runner-up', () => {
  const league = createGroupLeague(12, 3, 4).playFixtures(18).enterScore(4, 7, 9, 0);
  expect(getFirstRoundSlots(league).flat().sort()).toEqual([0, 1, 2, 4]);
});

it('compares runners-up of unequal groups per match', () => {
  // The groups are 0 5 6, 1 4 7 and 2 3 8 9. Participant 3 has 4 points from 3 matches, and 4 has 3 from 2.
  const league = createGroupLeague(10, 3, 4).playFixtures(12);
  league.enterScore(3, 8, 0, 0).enterScore(4, 7, 9, 0);
  expect(getFirstRoundSlots(league).flat().sort()).toEqual([0, 1, 2, 4]);
});

it('seeds play-offs from a single table', () => {
  expect(getFirstRoundSlots(createGroupLeague(6, 1, 4).playFixtures(15))).toEqual([
    [0, 3],
    [1, 2],
  ]);
});

it('never pairs two participants of one group in the first round', () => {
  const scenario = fc.integer({ min: 4, max: 128 }).chain((count) =>
    fc.record({
      count: fc.constant(count),
      groupCount: fc.integer({ min: Math.max(2, Math.ceil(count / 8)), max: Math.min(26, count >> 1) }),
      qualifierCount: fc.constantFrom(...QUALIFIER_COUNTS.filter((size) => size > 0 && size <= count)),
      scores: fc.infiniteStream(fc.tuple(fc.nat(4), fc.nat(4))),
    }),
  );
  fc.assert(
    fc.property(scenario, ({ count, groupCount, qualifierCount, scores }) => {
      const league = createGroupLeague(count, groupCount, qualifierCount);
      const groupMatchCount = league.tournament.fixtures.length - (qualifierCount - 1);
      const { tables } = league.playFixtures(groupMatchCount, () => scores.next().value).tournament;
      const findGroup = (slot: unknown) =>
        tables.find((rows) => rows.some((row) => row.participantIndex === slot));
      return getFirstRoundSlots(league).every(([home, away]) => findGroup(home) !== findGroup(away));
    }),
    { seed: 1, numRuns: 60 },
  );
});
