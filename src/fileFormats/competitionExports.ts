import { getParticipantNames } from '../domain/competitions/competition';
import type { CompetitionState } from '../domain/competitions/competitionState';
import { getDisplayStatus, getGroupLabel, type Fixture } from '../domain/competitions/fixture';
import { createResultTables, formatTableValue, type ResultTable } from '../domain/competitions/resultTable';
import type { TournamentState } from '../domain/competitions/tournament';
import { getItem } from '../domain/core/arrays';
import { isolateLeftToRight } from '../translations/bidirectionalText';
import {
  formatBooking,
  formatFixture,
  formatFixtureStage,
  formatProgress,
  formatSlot,
  formatWinners,
  joinCaptions,
} from '../translations/competitionText';
import { formatTimeOfDay } from '../translations/formatClock';
import type { Translator } from '../translations/translator';
import { formatCsv, type CsvCell } from './csv';

/** The part of a competition that is shared. */
export type ShareSubject = 'standings' | 'bracket' | 'matches';

export function listShareSubjects(state: CompetitionState): ShareSubject[] {
  if (state.type === 'grid') return ['standings'];
  return [
    ...(state.tables.length > 0 ? (['standings'] as const) : []),
    ...(state.bracket ? (['bracket'] as const) : []),
    'matches',
  ];
}

function listFixtures({ fixtures }: TournamentState, subject: ShareSubject): Fixture[] {
  return subject === 'bracket' ? fixtures.filter((fixture) => fixture.stage === 'knockout') : fixtures;
}

function formatTableText(table: ResultTable, names: readonly string[], translator: Translator): string {
  const { translate, translateLabel, isRightToLeft } = translator;
  const lines = table.rows.map(({ participantIndex, rank, values }) => {
    const cells = table.columns.map(({ heading, role, isSigned }, columnIndex) => {
      const text = formatTableValue(values[columnIndex] ?? null, isSigned);
      const value = isRightToLeft ? isolateLeftToRight(text) : text;
      return role === 'summary' || role === 'detail' ? `${translateLabel(heading)} ${value}` : value;
    });
    const params = {
      rank: formatTableValue(rank),
      name: getItem(names, participantIndex),
      result: getItem(cells, cells.length - 1),
    };
    const details = cells.slice(0, -1).join(', ');
    const hasDetails = cells.length > 2 && rank !== null;
    return translate('competitions.export.row', params) + (hasDetails ? ` (${details})` : '');
  });
  return [...(table.title ? [translateLabel(table.title)] : []), ...lines].join('\n');
}

/** One paragraph for each run of fixtures from the same round. */
function formatFixturesText(
  state: TournamentState,
  fixtures: readonly Fixture[],
  translator: Translator,
): string[] {
  const paragraphs: string[][] = [];
  for (const fixture of fixtures) {
    const heading = translator.translateLabel(fixture.roundLabel);
    if (paragraphs.at(-1)?.[0] !== heading) paragraphs.push([heading]);
    paragraphs
      .at(-1)
      ?.push(
        joinCaptions([
          formatBooking(state, fixture, translator),
          fixture.groupIndex !== undefined && translator.translateLabel(getGroupLabel(fixture.groupIndex)),
          formatFixture(state.competition, fixture, translator),
        ]),
      );
  }
  return paragraphs.map((lines) => lines.join('\n'));
}

/** A message for a chat. */
export function formatCompetitionText(
  state: CompetitionState,
  subject: ShareSubject,
  translator: Translator,
): string {
  const { competition } = state;
  const names = getParticipantNames(competition);
  const schedule = state.type === 'tournament' ? state.competition.schedule : undefined;
  const status = formatWinners(state, translator) ?? formatProgress(state, translator);
  const caption = joinCaptions([
    schedule !== undefined && translator.formatDate(schedule.startEpochMs),
    status,
  ]);
  const paragraphs =
    state.type === 'tournament' && subject !== 'standings'
      ? formatFixturesText(state, listFixtures(state, subject), translator)
      : createResultTables(state).map((table) => formatTableText(table, names, translator));
  return [`${competition.name}\n${caption}`.trim(), ...paragraphs].join('\n\n');
}

function createStandingsRows(
  state: CompetitionState,
  { translate, translateLabel }: Translator,
): CsvCell[][] {
  const names = getParticipantNames(state.competition);
  const tables = createResultTables(state);
  const header = [
    ...(tables.length > 1 ? [translate('competitions.column.group')] : []),
    translate('competitions.column.rank'),
    translate('competitions.column.name'),
    ...getItem(tables, 0).columns.map((column) => translateLabel(column.name)),
  ];
  const rows = tables.flatMap(({ title, rows: tableRows }) =>
    tableRows.map(({ rank, participantIndex, values }) => [
      ...(title ? [translateLabel(title)] : []),
      rank,
      names[participantIndex],
      ...values,
    ]),
  );
  return [header, ...rows];
}

const FIXTURE_COLUMNS = ['stage', 'home', 'away', 'homeScore', 'awayScore', 'winner', 'status'] as const;
const BOOKING_COLUMNS = ['date', 'time', 'court'] as const;

function createFixtureRows(
  state: TournamentState,
  subject: ShareSubject,
  translator: Translator,
): CsvCell[][] {
  const { competition, bookings } = state;
  const { translate } = translator;
  const columns = [...FIXTURE_COLUMNS, ...(competition.schedule ? BOOKING_COLUMNS : [])];
  const rows = listFixtures(state, subject).map((fixture) => {
    const { slots, result } = fixture;
    const names = slots.map((slot) => formatSlot(competition, slot, translator));
    const booking = bookings.get(fixture.id);
    return [
      formatFixtureStage(fixture, translator),
      ...names,
      result?.scores?.[0],
      result?.scores?.[1],
      names[result?.winnerSideIndex ?? -1],
      translate(`competitions.status.${getDisplayStatus(fixture)}`),
      ...(booking
        ? [
            translator.formatDate(booking.startEpochMs),
            formatTimeOfDay(booking.startEpochMs),
            booking.courtIndex + 1,
          ]
        : []),
    ];
  });
  return [columns.map((column) => translate(`competitions.column.${column}`)), ...rows];
}

export function formatCompetitionCsv(
  state: CompetitionState,
  subject: ShareSubject,
  translator: Translator,
): string {
  return formatCsv(
    state.type === 'tournament' && subject !== 'standings'
      ? createFixtureRows(state, subject, translator)
      : createStandingsRows(state, translator),
  );
}
