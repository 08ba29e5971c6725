import { STRUCTURAL_EVENT_TYPES, type MatchEvent } from '../core/events';
import { findEntry, isLiveEntry, resolveUndoneEntries } from '../core/undo';
import type { Engine } from '../engines/engine';
import type { Rules } from '../engines/ruleFields';
import { getSport } from '../sports/catalog';
import type { Match } from './match';
import type { MatchSession, ReplayStep } from './session';

/** The first event of a chain of corrections. */
function findOriginalEvent(events: readonly MatchEvent[], event: MatchEvent): MatchEvent {
  let original = event;
  for (
    let replaced = findEntry(events, event.replacesSeq);
    replaced;
    replaced = findEntry(events, replaced.replacesSeq)
  ) {
    original = replaced;
  }
  return original;
}

/** The event, recorded at its own time, at or directly before which `event` is applied. */
export function findAnchorEvent(events: readonly MatchEvent[], event: MatchEvent): MatchEvent {
  const original = findOriginalEvent(events, event);
  return findEntry(events, original.insertBeforeSeq) ?? original;
}

export function isRetroactive(event: MatchEvent): boolean {
  return event.replacesSeq !== undefined || event.insertBeforeSeq !== undefined;
}

/** Moves each correction to the position of its original, and each missed event before its anchor. */
export function sortInMatchOrder<Item>(
  events: readonly MatchEvent[],
  items: Item[],
  getEvent: (item: Item) => MatchEvent,
): Item[] {
  if (!events.some(isRetroactive)) return items;
  return items
    .map((item) => {
      const original = findOriginalEvent(events, getEvent(item));
      const position = original.insertBeforeSeq === undefined ? original.seq : original.insertBeforeSeq - 0.5;
      return { item, position, originalSeq: original.seq };
    })
    .sort((first, second) => first.position - second.position || first.originalSeq - second.originalSeq)
    .map(({ item }) => item);
}

/**
 * The event as an engine receives it. A corrected or missed event has the time at which it happened, not at
 * which it was entered. A correction refers to the first event of its chain, and is missed if that one was.
 */
function applyOriginalPosition(events: readonly MatchEvent[], event: MatchEvent): MatchEvent {
  if (!isRetroactive(event)) return event;
  const original = findOriginalEvent(events, event);
  return {
    ...event,
    wallTime: findAnchorEvent(events, event).wallTime,
    replacesSeq: original === event ? undefined : original.seq,
    insertBeforeSeq: original.insertBeforeSeq,
  };
}

function applyPeriodIndex(event: MatchEvent, periodIndex: number): MatchEvent {
  return periodIndex === event.periodIndex ? event : { ...event, periodIndex };
}

/** The log, with each live event in the period where it counts after corrections. */
export function listEventsWithReplayedPeriods({ events, steps }: MatchSession): MatchEvent[] {
  const periodIndexes = new Map(steps.map(({ event }) => [event.seq, event.periodIndex]));
  return events.map((event) => applyPeriodIndex(event, periodIndexes.get(event.seq) ?? event.periodIndex));
}

export function createReplayStep(
  engine: Engine,
  before: unknown,
  event: MatchEvent,
  rules: Rules,
): ReplayStep {
  if (event.type === 'match_end') return { event, before, after: before, rejection: null };
  const rejection = STRUCTURAL_EVENT_TYPES.has(event.type)
    ? null
    : engine.validateEvent(before, event, rules);
  return { event, before, after: rejection ? before : engine.applyEvent(before, event, rules), rejection };
}

/** Derives the whole session from the stored match and its log. */
export function replayMatch(match: Match, events: readonly MatchEvent[]): MatchSession {
  const sport = getSport(match.sportId);
  const rules = match.rulesSnapshot;
  const undoneBy = resolveUndoneEntries(events);
  const liveEvents = events.filter((event) => isLiveEntry(event, undoneBy));
  const steps: ReplayStep[] = [];
  let state = sport.engine.createInitialState(rules, match.sides.length);
  for (const event of sortInMatchOrder(events, liveEvents, (liveEvent) => liveEvent)) {
    const periodIndex = sport.engine.getPeriodIndex?.(state, rules) ?? event.periodIndex;
    const replayedEvent = applyPeriodIndex(applyOriginalPosition(events, event), periodIndex);
    const step = createReplayStep(sport.engine, state, replayedEvent, rules);
    steps.push(step);
    state = step.after;
  }
  const hasGameClock = Boolean(sport.engine.createClock?.(rules));
  return { match, sport, hasGameClock, rules, clock: match.clock, state, events, undoneBy, steps };
}

/** The step of the live event with `seq`. */
export function findStep(session: MatchSession, seq: number): ReplayStep | undefined {
  return session.steps.findLast((step) => step.event.seq === seq);
}

/** The `seq` of each event that was undone, replaced, or is not counted after a correction. */
export function getUncountedSeqs(session: MatchSession): Set<number> {
  const rejectedSeqs = session.steps.filter((step) => step.rejection !== null).map((step) => step.event.seq);
  return new Set([...session.undoneBy.keys(), ...rejectedSeqs]);
}
