import fc from 'fast-check';
import { CompetitionDriver } from '../../../test/support/CompetitionDriver';
import { createRange } from '../core/arrays';
import { getFinal, getPodium, splitBracket } from './bracket';
import { createRandomDraw, createSeededDraw, isValidDraw } from './draw';
import { findNextFixture } from './tournament';

function getSlots(knockout: CompetitionDriver, roundIndex: number) {
  return knockout.tournament.bracket!.rounds[roundIndex].fixtures.map((fixture) => fixture.slots);
}

describe('the draw', () => {
  it('pairs eight seeds 1-8, 4-5, 2-7 and 3-6', () => {
    expect(createSeededDraw([1, 2, 3, 4, 5, 6, 7, 8])).toEqual([1, 8, 4, 5, 2, 7, 3, 6]);
  });

  it('gives the byes of five entrants to the top three seeds', () => {
    expect(getSlots(new CompetitionDriver('knockout', 5), 0)).toEqual([
      [0, 'bye'],
      [3, 4],
      [1, 'bye'],
      [2, 'bye'],
    ]);
  });

  it('keeps an undecided opponent distinct from a bye', () => {
    expect(getSlots(new CompetitionDriver('knockout', 5), 1)).toEqual([
      [0, 'undecided'],
      [1, 2],
    ]);
  });

  it('holds each entrant once when it is random', () => {
    const randomValues = fc.infiniteStream(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }));
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 128 }), randomValues, (count, values) =>
        isValidDraw(
          createRandomDraw(count, () => values.next().value),
          count,
        ),
      ),
      { seed: 1 },
    );
  });

  it('is invalid with two byes in one pair', () => {
    expect(isValidDraw([0, 1, 2, 3, 4, null, null, null], 5)).toBe(false);
  });
});

it('splits a large bracket into subtrees', () => {
  const sections = splitBracket(new CompetitionDriver('knockout', 32).tournament.bracket!, 0, 3);
  expect(sections.map((rounds) => rounds.map((round) => round.fixtures.length))).toEqual(
    Array(4).fill([4, 2, 1]),
  );
});

describe('advancing', () => {
  it('offers a semi-final first', () => {
    const { tournament } = new CompetitionDriver('knockout', 4);
    expect(findNextFixture(tournament)?.roundLabel.key).toBe('competitions.round.semiFinals');
  });

  it('keeps the final waiting until both semi-finals are played', () => {
    const knockout = new CompetitionDriver('knockout', 4).playFixtures(1);
    expect(getFinal(knockout.tournament.bracket!).status).toBe('waiting');
  });

  it('advances nobody from a draw', () => {
    const knockout = new CompetitionDriver('knockout', 4).enterScore(0, 3, 1, 1);
    expect(getSlots(knockout, 1)).toEqual([['undecided', 'undecided']]);
  });

  it('gives third place to a semi-final loser whose opponent would be a bye', () => {
    const knockout = new CompetitionDriver('knockout', 3, { hasThirdPlaceMatch: true });
    knockout.enterScore(1, 2, 1, 0).enterScore(0, 1, 1, 0);
    expect(getPodium(knockout.tournament.bracket!)).toEqual([0, 1, 2]);
    expect(knockout.tournament.isFinished).toBe(true);
  });

  it('plays the third-place match before the final', () => {
    const knockout = new CompetitionDriver('knockout', 4, { hasThirdPlaceMatch: true }).playFixtures(2);
    expect(findNextFixture(knockout.tournament)?.slots).toEqual([3, 2]);
  });

  it('yields one unbeaten champion from one match fewer than 2 to 128 entrants', () => {
    for (const count of createRange(127).map((index) => index + 2)) {
      const { tournament } = new CompetitionDriver('knockout', count).playFixtures();
      expect([tournament.winnerIndexes, tournament.fixtures.length]).toEqual([[0], count - 1]);
    }
  });
});
