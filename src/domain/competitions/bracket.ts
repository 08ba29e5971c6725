import { createRange, getItem } from '../core/arrays';
import type { Label } from '../core/label';
import { getOutgoingSlot, type Fixture, type Round, type Slot } from './fixture';
import { resolveFixture, type FixtureRecords } from './fixtureRecords';

export interface Bracket {
  /** From the first round to the final. Fixtures `2i` and `2i + 1` of a round feed fixture `i` of the next. */
  rounds: Round[];
  thirdPlaceFixture: Fixture | null;
}

const ROUND_NAMES: Record<number, string> = { 2: 'final', 4: 'semiFinals', 8: 'quarterFinals' };

function getRoundLabel(slotCount: number): Label {
  return { key: `competitions.round.${ROUND_NAMES[slotCount] ?? 'last'}`, params: { slotCount } };
}

function createFixture(
  position: string,
  roundLabel: Label,
  slots: readonly Slot[],
  records: FixtureRecords,
): Fixture {
  const pair = [getItem(slots, 0), getItem(slots, 1)] as const;
  return resolveFixture(
    { id: `${position}-${pair.join('-')}`, stage: 'knockout', roundLabel, slots: pair },
    records,
  );
}

/** Advances the winners from `firstRoundSlots`, whose count is a power of two. */
export function resolveBracket(
  firstRoundSlots: readonly Slot[],
  hasThirdPlaceMatch: boolean,
  records: FixtureRecords,
): Bracket {
  const rounds: Round[] = [];
  let slots = firstRoundSlots;
  while (slots.length > 1) {
    const roundSlots = slots;
    const label = getRoundLabel(roundSlots.length);
    const fixtures = createRange(roundSlots.length / 2).map((index) =>
      createFixture(`k${rounds.length}-${index}`, label, roundSlots.slice(2 * index, 2 * index + 2), records),
    );
    rounds.push({ label, fixtures, restingIndexes: [] });
    slots = fixtures.map((fixture) => getOutgoingSlot(fixture, 'winner'));
  }

  const semiFinals = rounds.at(-2);
  if (!hasThirdPlaceMatch || !semiFinals) return { rounds, thirdPlaceFixture: null };
  const losers = semiFinals.fixtures.map((fixture) => getOutgoingSlot(fixture, 'loser'));
  const thirdPlaceLabel = { key: 'competitions.round.thirdPlace' };
  return { rounds, thirdPlaceFixture: createFixture('third', thirdPlaceLabel, losers, records) };
}

/** The subtrees that start at `firstRoundIndex`, from top to bottom, each at most `depth` rounds deep. */
export function splitBracket({ rounds }: Bracket, firstRoundIndex: number, depth: number): Round[][] {
  const sectionRounds = rounds.slice(firstRoundIndex, firstRoundIndex + depth);
  const sectionCount = getItem(sectionRounds, sectionRounds.length - 1).fixtures.length;
  return createRange(sectionCount).map((sectionIndex) =>
    sectionRounds.map((round) => {
      const fixtureCount = round.fixtures.length / sectionCount;
      const start = sectionIndex * fixtureCount;
      return { ...round, fixtures: round.fixtures.slice(start, start + fixtureCount) };
    }),
  );
}

export function getFinal(bracket: Bracket): Fixture {
  return getItem(getItem(bracket.rounds, bracket.rounds.length - 1).fixtures, 0);
}

/** The rounds in playing order. The third-place match shares the last round and precedes the final. */
export function getPlayingRounds({ rounds, thirdPlaceFixture }: Bracket): Round[] {
  return rounds.map((round, index) =>
    thirdPlaceFixture && index === rounds.length - 1
      ? { ...round, fixtures: [thirdPlaceFixture, ...round.fixtures] }
      : round,
  );
}

/** The participant indexes of the champion, the runner-up and the third, as far as the final has decided them. */
export function getPodium(bracket: Bracket): number[] {
  const final = getFinal(bracket);
  if (final.status !== 'played') return [];
  return [
    getOutgoingSlot(final, 'winner'),
    getOutgoingSlot(final, 'loser'),
    bracket.thirdPlaceFixture && getOutgoingSlot(bracket.thirdPlaceFixture, 'winner'),
  ].filter((slot) => typeof slot === 'number');
}
