import type { MatchEvent, PlayerSnapshot } from '../domain/core/events';
import { describeEvent } from '../domain/match/describeEvent';
import type { MatchLogEntry } from '../domain/match/logEntries';
import { getSideNames } from '../domain/match/match';
import type { MatchSession, ReplayStep } from '../domain/match/session';
import { isolateForeignScript } from './bidirectionalText';
import { formatClock, formatTimeOfDay } from './formatClock';
import type { Translator } from './translator';

/** `#7 Dana`, or the name alone. */
export function formatPlayerName({ name, number }: PlayerSnapshot, { isRightToLeft }: Translator): string {
  const isolatedName = isolateForeignScript(name, isRightToLeft);
  return number === undefined || name.endsWith(String(number)) ? isolatedName : `#${number} ${isolatedName}`;
}

/** The reading that the board showed at `event`. */
export function formatEventClock(session: MatchSession, event: MatchEvent): string {
  const { direction } = session.clock.perSide?.[0] ?? session.clock;
  return formatClock(event.gameClockMs, direction);
}

/** "Undone at 19:40:10 · clock 8:21". */
export function formatReversal(
  session: MatchSession,
  reversal: MatchEvent,
  { translate }: Translator,
): string {
  const time = formatTimeOfDay(reversal.wallTime, true);
  if (reversal.replacesSeq !== undefined) return translate('log.reversal.corrected', { time });
  return translate(reversal.type === 'undo' ? 'log.reversal.undone' : 'log.reversal.redone', {
    time,
    clock: formatEventClock(session, reversal),
  });
}

function formatStepScore({ sport: { engine }, rules }: MatchSession, step: ReplayStep): string {
  const closingScore = step.event.type === 'set_score' ? null : engine.getClosingScore?.(step);
  return (closingScore ?? engine.getRunningScore(step.after, rules).scoreTexts).join('–');
}

interface EntryText {
  title: string;
  /** The player and the event's effect; empty when it has neither. */
  caption: string;
  /** The score after a counted score between two sides; otherwise null. */
  score: string | null;
  /** Why a live event does not count, or that it was entered later; otherwise null. */
  note: string | null;
}

export function formatLogEntry(
  session: MatchSession,
  { event, step }: MatchLogEntry,
  translator: Translator,
): EntryText {
  const sideNames = getSideNames(session.match);
  const { category, title, caption } = describeEvent(session, event, step);
  const captions = [
    event.playerSnapshot && formatPlayerName(event.playerSnapshot, translator),
    caption && translator.translateLabel(caption, sideNames),
  ];
  const showsScore =
    step?.rejection === null &&
    sideNames.length === 2 &&
    (category === 'score' || event.type === 'set_score');
  return {
    title: translator.translateLabel(title, sideNames),
    caption: captions.filter(Boolean).join(' · '),
    score: showsScore ? formatStepScore(session, step) : null,
    note: formatEntryNote({ event, step }, sideNames, translator),
  };
}

function formatEntryNote(
  { event, step }: Omit<MatchLogEntry, 'reversals'>,
  sideNames: string[],
  { translate, translateLabel }: Translator,
): string | null {
  if (step?.rejection)
    return translateLabel({ key: 'log.note.notCounted', params: { reason: step.rejection } }, sideNames);
  if (event.replacesSeq !== undefined) return translate('log.note.correction');
  return event.insertBeforeSeq === undefined ? null : translate('log.note.addedLater');
}
