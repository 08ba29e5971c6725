import * as z from 'zod';
import { matchEventSchema, type MatchEvent } from '../domain/core/events';
import { findEntry, isUndoOrRedo } from '../domain/core/undo';
import { findEndEvent } from '../domain/match/appendEvent';
import { matchSchema, type Match } from '../domain/match/match';
import { replayMatch } from '../domain/match/replay';
import type { MatchSession } from '../domain/match/session';
import { createMatchSummary, matchSummarySchema } from '../domain/match/summary';
import { getSport } from '../domain/sports/catalog';
import { catchAsDamaged, FileError } from './fileError';
import { MAX_EVENT_COUNT } from './fileLimits';

export const FILE_SCHEMA_VERSION = 1;
/** Replay follows each correction back to its original, so the chain length bounds its time. */
const MAX_CORRECTION_DEPTH = 100;

export interface MatchWithEvents {
  match: Match;
  events: readonly MatchEvent[];
}

const versionSchema = z.object({ schemaVersion: z.number() });
const matchDocumentSchema = z.object({ match: matchSchema, events: z.array(z.unknown()) });

/** Throws `FileError` unless `document` has the `schemaVersion` that this app reads. */
export function assertKnownVersion(document: unknown): void {
  const { schemaVersion } = versionSchema.parse(document);
  if (schemaVersion !== FILE_SCHEMA_VERSION) {
    throw new FileError('unknownVersion', `schemaVersion is ${schemaVersion}, not ${FILE_SCHEMA_VERSION}`);
  }
}

/** `earlierEvents` is the log before `event`, so a reference to `event` or a later one finds nothing. */
function hasValidReferences(event: MatchEvent, earlierEvents: readonly MatchEvent[]): boolean {
  const { type, targetSeq, replacesSeq, insertBeforeSeq } = event;
  const referenceSeqs = [targetSeq, replacesSeq, insertBeforeSeq].filter((seq) => seq !== undefined);
  if (referenceSeqs.length === 0) return !isUndoOrRedo(event);
  const referencedEvent = findEntry(earlierEvents, referenceSeqs[0]);
  if (referenceSeqs.length > 1 || !referencedEvent) return false;
  if (isUndoOrRedo(event) !== (targetSeq !== undefined)) return false;
  if (type === 'redo') return referencedEvent.type === 'undo';
  return insertBeforeSeq !== undefined || !isUndoOrRedo(referencedEvent);
}

function parseEvents(match: Match, rawEvents: unknown[]): MatchEvent[] {
  if (rawEvents.length > MAX_EVENT_COUNT) {
    throw new FileError('tooManyEvents', `match has ${rawEvents.length} events, above ${MAX_EVENT_COUNT}`);
  }
  const { actionSchema } = getSport(match.sportId).engine;
  const events: MatchEvent[] = [];
  const correctionDepths = new Map<number | undefined, number>();
  for (const rawEvent of rawEvents) {
    const event = matchEventSchema.parse(rawEvent);
    const { type, sideIndex, value, detail, seq } = event;
    if (!isUndoOrRedo(event) && type !== 'match_end') actionSchema.parse({ type, sideIndex, value, detail });
    if (event.replacesSeq !== undefined) {
      correctionDepths.set(seq, (correctionDepths.get(event.replacesSeq) ?? 0) + 1);
    }
    const isConsistent =
      seq === events.length + 1 &&
      event.matchId === match.id &&
      (sideIndex === undefined || sideIndex < match.sides.length) &&
      (correctionDepths.get(seq) ?? 0) <= MAX_CORRECTION_DEPTH &&
      hasValidReferences(event, events);
    if (!isConsistent) throw new FileError('damaged', `event at index ${events.length} is inconsistent`);
    events.push(event);
  }
  return events;
}

export function createMatchDocument({ match, events }: MatchWithEvents): object {
  return { schemaVersion: FILE_SCHEMA_VERSION, match, events };
}

/** Validates the content of `match.json` and replays it. Throws `FileError`. */
export function parseMatchDocument(document: unknown): Promise<MatchSession> {
  return catchAsDamaged(() => {
    assertKnownVersion(document);
    const { match, events } = matchDocumentSchema.parse(document);
    const session = replayMatch(match, parseEvents(match, events));
    if ((match.state === 'ended') !== (findEndEvent(session) !== undefined)) {
      throw new FileError('damaged', `state "${match.state}" disagrees with the log`);
    }
    // Storage could not read back a summary that fails its schema, for example with an infinite score.
    matchSummarySchema.parse(createMatchSummary(session));
    return session;
  });
}
