import { createRange, getItem } from '../core/arrays';

interface RoundRobinRound {
  /** Home, then away. */
  pairs: [number, number][];
  /** The member without an opponent, for an odd count. */
  restingMember: number | null;
}

/** The circle method. Each member's home and away counts differ by at most one. */
export function createRoundRobin(members: readonly number[], isDouble: boolean): RoundRobinRound[] {
  const circleSize = members.length % 2 === 0 ? members.length - 1 : members.length;
  const fixedMember = members[circleSize];
  const getCircleMember = (position: number): number =>
    getItem(members, (position + circleSize) % circleSize);

  const firstLeg = createRange(circleSize).map((roundIndex): RoundRobinRound => {
    const pairs: [number, number][] = [];
    const pivotMember = getCircleMember(roundIndex);
    if (fixedMember !== undefined) {
      pairs.push(roundIndex % 2 === 0 ? [pivotMember, fixedMember] : [fixedMember, pivotMember]);
    }
    for (let distance = 1; distance < circleSize / 2; distance++) {
      const ahead = getCircleMember(roundIndex + distance);
      const behind = getCircleMember(roundIndex - distance);
      pairs.push(distance % 2 === 1 ? [ahead, behind] : [behind, ahead]);
    }
    return { pairs, restingMember: fixedMember === undefined ? pivotMember : null };
  });
  if (!isDouble) return firstLeg;

  const secondLeg = firstLeg.map((round) => ({
    ...round,
    pairs: round.pairs.map(([home, away]): [number, number] => [away, home]),
  }));
  return [...firstLeg, ...secondLeg];
}

/** Deals participant indexes into groups in snake order, so that the top seeds are spread evenly. */
export function createGroups(participantCount: number, groupCount: number): number[][] {
  const groups: number[][] = createRange(groupCount).map(() => []);
  for (const participantIndex of createRange(participantCount)) {
    const offset = participantIndex % groupCount;
    const isReversed = Math.floor(participantIndex / groupCount) % 2 === 1;
    getItem(groups, isReversed ? groupCount - 1 - offset : offset).push(participantIndex);
  }
  return groups;
}
