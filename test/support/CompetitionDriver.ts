import {
  competitionSchema,
  type CompetitionKind,
  type Participant,
} from '../../src/domain/competitions/competition';
import { createCompetition } from '../../src/domain/competitions/createCompetition';
import type { EntryAction } from '../../src/domain/competitions/entry';
import { appendEntry, findRedoStep, findUndoStep } from '../../src/domain/competitions/entryLog';
import type { Fixture } from '../../src/domain/competitions/fixture';
import { resolveGrid } from '../../src/domain/competitions/grid';
import { planEntry } from '../../src/domain/competitions/invalidation';
import { findNextFixture, resolveTournament } from '../../src/domain/competitions/tournament';
import { createRange } from '../../src/domain/core/arrays';
import { getLeaderIndex } from '../../src/domain/core/sides';
import type { MatchSummary } from '../../src/domain/match/summary';
import { START_EPOCH_MS } from './MatchDriver';

const COLORS = ['#DC2626', '#0F766E', '#2563EB', '#B45309', '#7C3AED', '#15803D', '#BE185D', '#0E7490'];

/** `names` is a list of names, or a count of participants named "Team 1", "Team 2" and so on. */
export function createParticipants(names: string[] | number): Participant[] {
  const nameList = typeof names === 'number' ? createRange(names).map((index) => `Team ${index + 1}`) : names;
  return nameList.map((name, index) => ({
    teamSnapshot: { name, colorPrimary: COLORS[index % COLORS.length], colorSecondary: '#FFFFFF' },
  }));
}

export function createResultAction(fixtureId: string, scores: [number, number]): EntryAction {
  const winnerSideIndex = getLeaderIndex(scores) as 0 | 1 | null;
  return { type: 'result', fixtureId, result: { scores, winnerSideIndex, isForfeit: false } };
}

/** A 2-0 win for the participant with the lower index. */
function getSeededScores({ slots }: Fixture): [number, number] {
  return slots[0] < slots[1] ? [2, 0] : [0, 2];
}

/** Runs a competition through the domain functions that the app's buttons call. */
export class CompetitionDriver {
  competition: any;
  summaries: MatchSummary[] = [];

  /** In `overrides`, the objects `format`, `scoring` and `rules` hold the differences from the defaults. */
  constructor(kind: CompetitionKind, names: string[] | number, overrides: Record<string, any> = {}) {
    const defaults: any = createCompetition(kind, {
      id: `${kind}-1`,
      name: 'Winter Cup',
      themeId: 'arena',
      createdAt: START_EPOCH_MS,
      participants: createParticipants(names),
    });
    const mergedFields = ['format', 'scoring', 'rules'].map((field) => [
      field,
      { ...defaults[field], ...overrides[field] },
    ]);
    this.competition = competitionSchema.parse({
      ...defaults,
      ...overrides,
      ...Object.fromEntries(mergedFields),
    });
  }

  get tournament() {
    return resolveTournament(this.competition, this.summaries);
  }

  get grid() {
    return resolveGrid(this.competition);
  }

  /** The participant indexes of the first table, top first. */
  get tableOrder() {
    return this.tournament.tables[0].map((row) => row.participantIndex);
  }

  getTableRow(participantIndex: number) {
    return this.tournament.tables.flat().find((row) => row.participantIndex === participantIndex)!;
  }

  recordEntry(action: EntryAction) {
    const isTournament = 'sportId' in this.competition;
    const plannedAction = isTournament ? planEntry(this.tournament, this.summaries, action).action : action;
    this.competition = appendEntry(this.competition, plannedAction);
    return this;
  }

  /** The last fixture with `first` at home to `second`; failing that, the last with `second` at home. */
  findFixture(first: number, second: number) {
    const { fixtures } = this.tournament;
    const fixture =
      fixtures.findLast(({ slots }) => slots[0] === first && slots[1] === second) ??
      fixtures.findLast(({ slots }) => slots[0] === second && slots[1] === first);
    if (!fixture) throw new Error(`no fixture has participants ${first} and ${second}`);
    return fixture;
  }

  enterScore(first: number, second: number, firstScore: number, secondScore: number) {
    const { id, slots } = this.findFixture(first, second);
    return this.recordEntry(
      createResultAction(id, slots[0] === first ? [firstScore, secondScore] : [secondScore, firstScore]),
    );
  }

  /** Enters a result for each of the next `fixtureCount` fixtures. */
  playFixtures(fixtureCount = Infinity, getScores = getSeededScores) {
    let remainingCount = fixtureCount;
    while (remainingCount > 0 && findNextFixture(this.tournament)?.status === 'ready') {
      const readyFixtures = this.tournament.fixtures.filter((fixture) => fixture.status === 'ready');
      const newEntries = readyFixtures.slice(0, remainingCount).map((fixture, index) => ({
        ...createResultAction(fixture.id, getScores(fixture)),
        seq: this.competition.entries.length + index + 1,
      }));
      this.competition = { ...this.competition, entries: [...this.competition.entries, ...newEntries] };
      remainingCount -= newEntries.length;
    }
    return this;
  }

  /** Each of `rounds` has one value for each participant. They follow the rounds already entered. */
  enterRounds(...rounds: (number | null)[][]) {
    const firstRoundIndex = this.grid.roundCount;
    rounds.forEach((values, offset) => {
      const roundIndex = firstRoundIndex + offset;
      const cells = values.map((value, participantIndex) => ({ participantIndex, roundIndex, value }));
      this.recordEntry({ type: 'cells', cells });
    });
    return this;
  }

  undoEntry() {
    return this.recordEntry(findUndoStep(this.competition)!.action);
  }

  redoEntry() {
    return this.recordEntry(findRedoStep(this.competition)!.action);
  }
}

/** Stores the competitions of `drivers` before launch. */
export function createCompetitionSeed(...drivers: CompetitionDriver[]) {
  const records = drivers.map(({ competition }) => [`competition:${competition.id}`, competition]);
  return { records: Object.fromEntries(records) as Record<string, unknown> };
}
