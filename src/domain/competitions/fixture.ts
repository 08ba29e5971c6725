import type { Label } from '../core/label';

/** A participant index, no opponent at all, or an opponent that an earlier result has yet to decide. */
export type Slot = number | 'bye' | 'undecided';

export interface FixtureResult {
  /** Null when only the winner is known. */
  scores: readonly number[] | null;
  /** Null for a draw. */
  winnerSideIndex: number | null;
  isForfeit: boolean;
}

/** `waiting` lacks a participant. `needsDecider` is a knockout match that ended level. */
export type FixtureStatus = 'bye' | 'waiting' | 'ready' | 'live' | 'needsDecider' | 'played';

export interface Fixture {
  /** Includes both slots, so a result belongs to one pairing and stops counting when the pairing changes. */
  id: string;
  stage: 'league' | 'knockout';
  /** The name of the fixture's round. */
  roundLabel: Label;
  /** Present in a league of several groups. */
  groupIndex?: number;
  /** Home, then away. */
  slots: readonly [Slot, Slot];
  status: FixtureStatus;
  result: FixtureResult | null;
  /** The linked match that is in progress or gave `result`. */
  matchId?: string;
  /** The score of the linked match while it is in progress. */
  liveScores?: readonly number[];
}

export interface Round {
  label: Label;
  fixtures: Fixture[];
  /** The participants without a fixture in this league round. */
  restingIndexes: number[];
}

export function getGroupLabel(groupIndex: number): Label {
  return { key: 'competitions.group', params: { letter: { key: `competitions.groupLetter.${groupIndex}` } } };
}

export function isSettled(fixture: Fixture): boolean {
  return fixture.status === 'played' || fixture.status === 'bye';
}

export function canEnterResult(fixture: Fixture): boolean {
  return fixture.status !== 'bye' && fixture.status !== 'waiting';
}

/** True for level scores with a winner, as after a shoot-out. */
export function hasDecider({ scores, winnerSideIndex }: FixtureResult): boolean {
  return scores !== null && scores[0] === scores[1] && winnerSideIndex !== null;
}

/** The status, with a forfeit and a win on a decider told apart from other results. */
export function getDisplayStatus({ status, result }: Fixture): FixtureStatus | 'forfeit' | 'decided' {
  if (result?.isForfeit) return 'forfeit';
  return result && hasDecider(result) ? 'decided' : status;
}

/** The slot that `fixture` sends onward as its winner or its loser. */
export function getOutgoingSlot(fixture: Fixture, outcome: 'winner' | 'loser'): Slot {
  const byeSideIndex = fixture.slots.indexOf('bye');
  const winnerSideIndex = byeSideIndex === -1 ? (fixture.result?.winnerSideIndex ?? null) : 1 - byeSideIndex;
  if (winnerSideIndex === null) return 'undecided';
  const [home, away] = fixture.slots;
  return (winnerSideIndex === 0) === (outcome === 'winner') ? home : away;
}
