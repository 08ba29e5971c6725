import { isInProgress } from '../match/match';
import type { MatchSummary } from '../match/summary';
import type { Competition, Tournament } from './competition';
import { getLiveEntries } from './entryLog';
import type { Fixture, FixtureResult, FixtureStatus } from './fixture';

/** What the entry log and the linked matches say, before it is laid over the fixtures. */
export interface FixtureRecords {
  enteredResults: Map<string, FixtureResult>;
  /** The linked matches that count, by fixture id. */
  linkedMatches: Map<string, MatchSummary[]>;
  /** The winning side of each linked match that needed a decider, by match id. */
  deciders: Map<string, number>;
  /** Points by participant index. */
  adjustments: Map<number, number>;
}

/** Imported matches never count, whatever their `competitionId`. */
export function isLinkedMatch(
  summary: Pick<MatchSummary, 'id' | 'source' | 'competitionId'>,
  { id, backupCopy }: Competition,
): boolean {
  if (summary.source !== 'local') return false;
  return summary.competitionId === id || (backupCopy?.matchIds.includes(summary.id) ?? false);
}

export function collectFixtureRecords(
  tournament: Tournament,
  summaries: readonly MatchSummary[],
): FixtureRecords {
  const records: FixtureRecords = {
    enteredResults: new Map(),
    linkedMatches: new Map(),
    deciders: new Map(),
    adjustments: new Map(),
  };
  const invalidatedMatchIds = new Set<string>();
  for (const entry of getLiveEntries(tournament)) {
    entry.invalidates?.fixtureIds.forEach((fixtureId) => records.enteredResults.delete(fixtureId));
    entry.invalidates?.matchIds.forEach((matchId) => invalidatedMatchIds.add(matchId));
    if (entry.type === 'result' && entry.result) records.enteredResults.set(entry.fixtureId, entry.result);
    else if (entry.type === 'result') records.enteredResults.delete(entry.fixtureId);
    else if (entry.type === 'decider') records.deciders.set(entry.matchId, entry.winnerSideIndex);
    else if (entry.type === 'adjustment') records.adjustments.set(entry.participantIndex, entry.points);
  }
  for (const summary of summaries) {
    const { fixtureId } = summary;
    if (!fixtureId || !isLinkedMatch(summary, tournament) || invalidatedMatchIds.has(summary.id)) continue;
    records.linkedMatches.set(fixtureId, [...(records.linkedMatches.get(fixtureId) ?? []), summary]);
  }
  return records;
}

type Pairing = Omit<Fixture, 'status' | 'result' | 'matchId' | 'liveScores'>;

function findLastEnded(summaries: readonly MatchSummary[]): MatchSummary | undefined {
  return summaries
    .filter((summary) => summary.state === 'ended')
    .sort((first, second) => (first.endedAt ?? 0) - (second.endedAt ?? 0))
    .at(-1);
}

function getLinkedResult(summary: MatchSummary, records: FixtureRecords): FixtureResult {
  const isForfeit = summary.endReason === 'forfeit';
  const isLevel = !isForfeit && summary.scores[0] === summary.scores[1];
  return {
    scores: isForfeit ? null : summary.scores,
    winnerSideIndex: (isLevel ? records.deciders.get(summary.id) : undefined) ?? summary.winnerSideIndex,
    isForfeit,
  };
}

function getStatus(pairing: Pairing, result: FixtureResult | null, isLive: boolean): FixtureStatus {
  if (pairing.slots.includes('bye')) return 'bye';
  if (pairing.slots.includes('undecided')) return 'waiting';
  if (result === null) return isLive ? 'live' : 'ready';
  return pairing.stage === 'knockout' && result.winnerSideIndex === null ? 'needsDecider' : 'played';
}

/** Adds the result and status to `pairing`. An ended linked match takes precedence over a typed result. */
export function resolveFixture(pairing: Pairing, records: FixtureRecords): Fixture {
  const summaries = records.linkedMatches.get(pairing.id);
  const endedMatch = summaries && findLastEnded(summaries);
  const result = endedMatch
    ? getLinkedResult(endedMatch, records)
    : (records.enteredResults.get(pairing.id) ?? null);
  const liveMatch = result === null ? summaries?.find(isInProgress) : undefined;
  return {
    id: pairing.id,
    stage: pairing.stage,
    roundLabel: pairing.roundLabel,
    groupIndex: pairing.groupIndex,
    slots: pairing.slots,
    status: getStatus(pairing, result, liveMatch !== undefined),
    result,
    matchId: (endedMatch ?? liveMatch)?.id,
    liveScores: liveMatch?.scores,
  };
}
