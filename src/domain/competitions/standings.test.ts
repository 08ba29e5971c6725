import fc from 'fast-check';
import { CompetitionDriver } from '../../../test/support/CompetitionDriver';
import { createRange } from '../core/arrays';
import { getLeaderIndex } from '../core/sides';
import { TIE_BREAKS } from './competitionRules';
import { LEAGUE_PRESETS } from './presets';
import { createRoundRobin } from './roundRobin';
import { computeStandings } from './standings';

function createLeague(participantCount: number, scoring = {}) {
  return new CompetitionDriver('league', participantCount, { scoring });
}

describe('points', () => {
  it('gives 3 for a win, 1 for a draw and 0 for a loss', () => {
    const league = createLeague(3).enterScore(0, 1, 2, 1).enterScore(1, 2, 0, 0);
    expect([0, 1, 2].map((index) => league.getTableRow(index).points)).toEqual([3, 1, 1]);
  });

  it.each([
    [0, [3, 0]],
    [1, [3, 0]],
    [2, [2, 1]],
  ])('gives a volleyball win of 3 sets to %i the points %j', (lostSetCount, expected) => {
    const league = createLeague(2, LEAGUE_PRESETS.volleyball).enterScore(0, 1, 3, lostSetCount);
    expect([0, 1].map((index) => league.getTableRow(index).points)).toEqual(expected);
  });

  it('counts a forfeit with the forfeit score and points', () => {
    const league = createLeague(2, LEAGUE_PRESETS.amateur);
    const { id, slots } = league.findFixture(0, 1);
    league.recordEntry({
      type: 'result',
      fixtureId: id,
      result: { scores: null, winnerSideIndex: 0, isForfeit: true },
    });
    expect(league.getTableRow(Number(slots[1]))).toMatchObject({
      lost: 1,
      scored: 0,
      conceded: 2,
      points: -1,
    });
  });

  it('applies the latest adjustment of a participant', () => {
    const league = createLeague(2)
      .enterScore(0, 1, 1, 0)
      .recordEntry({ type: 'adjustment', participantIndex: 0, points: -1 })
      .recordEntry({ type: 'adjustment', participantIndex: 0, points: -4 });
    expect(league.getTableRow(0)).toMatchObject({ points: -1, adjustment: -4, rank: 2 });
  });
});

describe('tie-breaks', () => {
  it('ranks by difference before score', () => {
    const league = createLeague(4).enterScore(0, 2, 20, 19).enterScore(1, 3, 18, 10);
    expect(league.tableOrder.slice(0, 2)).toEqual([1, 0]);
  });

  it('follows a reordered list', () => {
    const league = createLeague(4, { tieBreaks: ['scored', 'difference'] });
    league.enterScore(0, 2, 20, 19).enterScore(1, 3, 18, 10);
    expect(league.tableOrder.slice(0, 2)).toEqual([0, 1]);
  });

  it('ranks a ratio with nothing conceded above any other', () => {
    const league = createLeague(4, { tieBreaks: ['ratio'] });
    league.enterScore(0, 2, 50, 1).enterScore(1, 3, 1, 0);
    expect(league.tableOrder.slice(0, 2)).toEqual([1, 0]);
  });

  it('ranks a win above three draws by wins', () => {
    const league = createLeague(5, { tieBreaks: ['wins'] }).enterScore(4, 1, 1, 0);
    for (const opponent of [1, 2, 3]) league.enterScore(0, opponent, 0, 0);
    expect(league.tableOrder.slice(0, 2)).toEqual([4, 0]);
  });

  it('counts head-to-head among the tied participants only', () => {
    const league = createLeague(4, { tieBreaks: ['headToHeadDifference'] });
    league.enterScore(0, 1, 1, 0).enterScore(1, 2, 2, 0).enterScore(2, 0, 5, 0);
    league.enterScore(0, 3, 20, 0).enterScore(1, 3, 1, 0).enterScore(2, 3, 1, 0);
    expect(league.tableOrder).toEqual([2, 1, 0, 3]);
  });

  it('shares a rank that nothing separates', () => {
    const league = createLeague(4).enterScore(0, 3, 5, 0).enterScore(1, 2, 1, 1);
    expect(league.tournament.tables[0].map((row) => row.rank)).toEqual([1, 2, 2, 4]);
  });
});

it('keeps the last five outcomes as form', () => {
  const league = createLeague(8).playFixtures();
  expect(league.getTableRow(0).form).toEqual(['won', 'won', 'won', 'won', 'won']);
});

it('ranks the same whatever the order of participants and results', () => {
  const scenario = fc.record({
    count: fc.integer({ min: 2, max: 128 }),
    tieBreaks: fc.shuffledSubarray([...TIE_BREAKS]),
    randomValues: fc.infiniteStream(fc.noBias(fc.nat(999))),
  });
  fc.assert(
    fc.property(scenario, ({ count, tieBreaks, randomValues }) => {
      const getRandomValue = () => randomValues.next().value;
      const shuffleItems = <Item>(items: Item[]) =>
        items
          .map((item) => ({ item, sortKey: getRandomValue() }))
          .sort((first, second) => first.sortKey - second.sortKey)
          .map(({ item }) => item);
      const members = createRange(count);
      const fixtures = createRoundRobin(members, false)
        .slice(0, 5)
        .flatMap((round) => round.pairs)
        .map((slots) => {
          const scores = [getRandomValue() % 3, getRandomValue() % 3];
          return { slots, result: { scores, winnerSideIndex: getLeaderIndex(scores), isForfeit: false } };
        });
      const getRanks = (memberList: number[], fixtureList: typeof fixtures) =>
        Object.fromEntries(
          computeStandings(memberList, fixtureList, { ...LEAGUE_PRESETS.standard, tieBreaks }, new Map()).map(
            (row) => [row.participantIndex, row.rank],
          ),
        );
      expect(getRanks(shuffleItems(members), shuffleItems(fixtures))).toEqual(getRanks(members, fixtures));
    }),
    { seed: 1, numRuns: 40 },
  );
});
