import { createRange } from '../core/arrays';
import { createGroups, createRoundRobin } from './roundRobin';

const PARTICIPANT_COUNTS = createRange(127).map((index) => index + 2);

function listPairs(participantCount: number, isDouble: boolean) {
  return createRoundRobin(createRange(participantCount), isDouble).flatMap((round) => round.pairs);
}

describe('a round robin of 2 to 128 participants', () => {
  it('has every pair meet once', () => {
    for (const count of PARTICIPANT_COUNTS) {
      const keys = listPairs(count, false).map((pair) => Math.min(...pair) * count + Math.max(...pair));
      const pairCount = (count * (count - 1)) / 2;
      expect([keys.length, new Set(keys).size]).toEqual([pairCount, pairCount]);
    }
  });

  it('has every pair meet once at each home when doubled', () => {
    for (const count of PARTICIPANT_COUNTS) {
      const keys = listPairs(count, true).map(([home, away]) => home * count + away);
      expect([keys.length, new Set(keys).size]).toEqual([count * (count - 1), count * (count - 1)]);
    }
  });

  it('has everybody play or rest exactly once in a round', () => {
    for (const count of PARTICIPANT_COUNTS) {
      const isEachRoundComplete = createRoundRobin(createRange(count), true).every((round) => {
        const members = round.pairs.flat().concat(round.restingMember ?? []);
        return members.length === count && new Set(members).size === count;
      });
      expect(isEachRoundComplete).toBe(true);
    }
  });

  it('keeps home and away counts within one of each other', () => {
    for (const count of PARTICIPANT_COUNTS) {
      const balances = createRange(count).fill(0);
      for (const [home, away] of listPairs(count, false)) {
        balances[home] += 1;
        balances[away] -= 1;
      }
      expect(Math.max(...balances.map(Math.abs))).toBeLessThanOrEqual(1);
    }
  });
});

it('rests each participant once when the count is odd', () => {
  const restingMembers = createRoundRobin(createRange(5), false).map((round) => round.restingMember);
  expect(restingMembers.sort()).toEqual([0, 1, 2, 3, 4]);
});

it('spreads the top seeds over the groups', () => {
  expect(createGroups(7, 3)).toEqual([
    [0, 5, 6],
    [1, 4],
    [2, 3],
  ]);
});
