import {
  getParticipantNames,
  type Competition,
  type GridCompetition,
} from '../domain/competitions/competition';
import type { LeagueFormat, LeagueScoring } from '../domain/competitions/competitionRules';
import type { CompetitionState } from '../domain/competitions/competitionState';
import type { Entry } from '../domain/competitions/entry';
import { getGroupLabel, hasDecider, type Fixture, type Slot } from '../domain/competitions/fixture';
import { getCurrentRound, type TournamentState } from '../domain/competitions/tournament';
import { formatTimeOfDay } from './formatClock';
import type { Translator } from './translator';

/** The participant's name, or the words for a bye or an undecided opponent. */
export function formatSlot(competition: Competition, slot: Slot, { translate }: Translator): string {
  if (typeof slot !== 'number') return translate(`competitions.slot.${slot}`);
  return competition.participants[slot]?.teamSnapshot.name ?? '';
}

/** What stands beside one side of `fixture`: its score, or a letter for a result without scores. */
export function formatSideScore({ result }: Fixture, sideIndex: number, { translate }: Translator): string {
  if (!result) return '';
  if (result.scores) return String(result.scores[sideIndex]);
  return translate(
    result.winnerSideIndex === sideIndex ? 'competitions.heading.won' : 'competitions.heading.lost',
  );
}

/** "Lions 2–1 Hawks", or "Lions vs Hawks" before a result. */
export function formatFixture(
  competition: Competition,
  { slots, result }: Pick<Fixture, 'slots' | 'result'>,
  translator: Translator,
): string {
  const { translate } = translator;
  const [home = '', away = ''] = slots.map((slot) => formatSlot(competition, slot, translator));
  if (!result) return translate('competitions.fixture.pairing', { home, away });
  const [winner, loser] = result.winnerSideIndex === 1 ? [away, home] : [home, away];
  if (!result.scores) {
    return translate(`competitions.fixture.${result.isForfeit ? 'forfeit' : 'winnerOnly'}`, {
      winner,
      loser,
    });
  }
  const [homeScore = 0, awayScore = 0] = result.scores;
  const params = { home, away, homeScore, awayScore, winner };
  return translate(
    hasDecider(result) ? 'competitions.fixture.decided' : 'competitions.fixture.score',
    params,
  );
}

/** "18:30 · Court 2", with the date when it is not that of the schedule's start. Null without a booking. */
export function formatBooking(
  state: TournamentState,
  fixture: Fixture,
  translator: Translator,
): string | null {
  const booking = state.bookings.get(fixture.id);
  const { schedule } = state.competition;
  if (!booking || !schedule) return null;
  const date = translator.formatDate(booking.startEpochMs);
  return joinCaptions([
    date !== translator.formatDate(schedule.startEpochMs) && date,
    formatTimeOfDay(booking.startEpochMs),
    translator.translate('competitions.court', { number: booking.courtIndex + 1 }),
  ]);
}

/** "Group A · Round 2". */
export function formatFixtureStage(
  { groupIndex, roundLabel }: Fixture,
  { translateLabel }: Translator,
): string {
  return joinCaptions([
    groupIndex !== undefined && translateLabel(getGroupLabel(groupIndex)),
    translateLabel(roundLabel),
  ]);
}

export function joinCaptions(captions: readonly (string | null | false)[]): string {
  return captions.filter(Boolean).join(' · ');
}

export function formatNames(competition: Competition, participantIndexes: readonly number[]): string {
  const names = getParticipantNames(competition);
  return participantIndexes.map((participantIndex) => names[participantIndex]).join(', ');
}

/** "Round 3", "Semi-finals" or "Finished". Empty for a leaderboard in progress. */
export function formatProgress(state: CompetitionState, { translate, translateLabel }: Translator): string {
  if (state.isFinished) return translate('competitions.status.finished');
  if (state.type === 'tournament') return translateLabel(getCurrentRound(state).label);
  if (state.competition.kind === 'leaderboard' || state.roundCount === 0) return '';
  return translate('competitions.afterRound', { number: state.roundCount });
}

/** What `entry` did, short enough for the Undo button. */
export function formatEntry(state: CompetitionState, entry: Entry, translator: Translator): string {
  const { translate } = translator;
  const { competition } = state;
  if (entry.type === 'adjustment') {
    return translate('competitions.entry.adjustment', {
      name: formatSlot(competition, entry.participantIndex, translator),
    });
  }
  if (entry.type === 'cells') {
    const { participantIndex = 0, roundIndex = 0 } = entry.cells[0] ?? {};
    return competition.kind === 'sheet'
      ? translate('competitions.column.round', { number: roundIndex + 1 })
      : formatSlot(competition, participantIndex, translator);
  }
  if (entry.type !== 'result' && entry.type !== 'decider') return translate('competitions.status.finished');

  const fixtures = state.type === 'tournament' ? state.fixtures : [];
  const slots =
    fixtures.find(({ id }) => id === entry.fixtureId)?.slots ?? (['undecided', 'undecided'] as const);
  const result = entry.type === 'result' ? entry.result : null;
  const fixture = formatFixture(competition, { slots, result }, translator);
  return result
    ? fixture
    : translate(`competitions.entry.${entry.type === 'result' ? 'deleted' : 'decider'}`, { fixture });
}

/** "Winner: Lions", or null while there is none. */
export function formatWinners(
  { competition, winnerIndexes }: CompetitionState,
  { translate }: Translator,
): string | null {
  if (winnerIndexes.length === 0) return null;
  const names = formatNames(competition, winnerIndexes);
  return translate('competitions.winnerLine', { count: winnerIndexes.length, names });
}

/** Who reaches the knockout; empty when there is none. */
export function formatQualification(
  { groupCount, qualifierCount }: LeagueFormat,
  { translate }: Translator,
): string {
  if (qualifierCount === 0 || !(groupCount >= 1)) return '';
  if (groupCount === 1) return translate('competitions.qualification.table', { total: qualifierCount });
  const directCount = Math.floor(qualifierCount / groupCount);
  const extraCount = qualifierCount % groupCount;
  return [
    directCount > 0 && translate('competitions.qualification.direct', { count: directCount }),
    extraCount > 0 &&
      translate('competitions.qualification.extra', { count: extraCount, rank: directCount + 1 }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatTieBreaks({ tieBreaks }: LeagueScoring, { translate }: Translator): string {
  const names = tieBreaks.map((tieBreak) => translate(`competitions.tieBreak.${tieBreak}`));
  return names.length === 0
    ? translate('competitions.noTieBreaks')
    : translate('competitions.tieBreakOrder', { names: names.join(', ') });
}

/** "Lowest wins · ends at 200". */
export function formatGridRules(competition: GridCompetition, { translate }: Translator): string {
  const order = translate(`competitions.choice.order.${competition.rules.order}`);
  if (competition.kind === 'leaderboard') {
    return joinCaptions([order, translate(`competitions.choice.aggregate.${competition.rules.aggregate}`)]);
  }
  const { totalLimit, roundLimit } = competition.rules;
  return joinCaptions([
    order,
    totalLimit > 0 && translate('competitions.sheet.totalLimit', { total: totalLimit }),
    roundLimit > 0 && translate('competitions.sheet.roundLimit', { count: roundLimit }),
  ]);
}
