import type { Adapters } from '../src/adapters/adapters';
import type { SportId } from '../src/domain/core/boardIds';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../src/domain/core/durations';
import type { MatchAction } from '../src/domain/core/events';
import { createRange, getItem } from '../src/domain/core/arrays';
import { createMatch } from '../src/domain/match/createMatch';
import { createEndAction, getMatchOutcome } from '../src/domain/match/outcome';
import { applyExpiries, recordAction } from '../src/domain/match/recordAction';
import type { MatchSession } from '../src/domain/match/session';
import type { Player, Team } from '../src/domain/teams/team';
import { getSport } from '../src/domain/sports/catalog';
import { createAppStores } from '../src/stores/appStores';
import { DEFAULT_THEME } from '../src/theme/boardThemes';
import { colors, TEAM_COLORS } from '../src/theme/tokens';

const TEAM_NAMES = ['Lions', 'Hawks', 'Harbour United', 'Desert Foxes'];
const SHIRT_NUMBERS = [4, 5, 7, 8, 10, 11, 12, 14];

interface SampleMatch {
  sportId: SportId;
  teamIndexes: [number, number];
  ageMs: number;
  scoreGapMs: number;
  /** The match stays in progress after this many scores, unless it is decided earlier. */
  maxScoreCount: number;
}

const SAMPLE_MATCHES: SampleMatch[] = [
  {
    sportId: 'basketball',
    teamIndexes: [2, 0],
    ageMs: 4 * DAY_MS,
    scoreGapMs: 31 * SECOND_MS,
    maxScoreCount: 300,
  },
  {
    sportId: 'football',
    teamIndexes: [3, 2],
    ageMs: 3 * DAY_MS,
    scoreGapMs: 16 * MINUTE_MS,
    maxScoreCount: 5,
  },
  {
    sportId: 'volleyball',
    teamIndexes: [0, 1],
    ageMs: DAY_MS,
    scoreGapMs: 25 * SECOND_MS,
    maxScoreCount: 300,
  },
  {
    sportId: 'basketball',
    teamIndexes: [0, 1],
    ageMs: 26 * MINUTE_MS,
    scoreGapMs: 31 * SECOND_MS,
    maxScoreCount: 46,
  },
];

function createScore(sample: SampleMatch, scoreIndex: number, rosters: Player[][]): MatchAction {
  const sideIndex = Math.random() < 0.54 ? 0 : 1;
  const { id, name, number } = getItem(getItem(rosters, sideIndex), scoreIndex % SHIRT_NUMBERS.length);
  const value = sample.sportId === 'basketball' ? getItem([2, 2, 3, 2, 1], scoreIndex % 5) : 1;
  return { type: 'score', sideIndex, value, playerId: id, playerSnapshot: { name, number } };
}

function playSampleMatch(
  sample: SampleMatch,
  teams: Team[],
  rosters: Player[][],
  { time, createId }: Adapters,
): MatchSession {
  const environment = { nowMs: time.getNowMs() - sample.ageMs, createId };
  const sides = teams.map((team, sideIndex) => ({ sideIndex, teamId: team.id, teamSnapshot: team }));
  const rules = getSport(sample.sportId).defaultRules;
  let session = createMatch(
    { sportId: sample.sportId, rules, sides, themeId: DEFAULT_THEME.id, playerCreditOn: true },
    environment,
  );
  const tryAction = (action: MatchAction): void =>
    void (session = recordAction(session, action, environment).session);
  for (const scoreIndex of createRange(sample.maxScoreCount)) {
    if (session.hasGameClock) ['period_start', 'clock_start'].forEach((type) => tryAction({ type }));
    environment.nowMs += sample.scoreGapMs;
    session = applyExpiries(session, environment);
    if (getMatchOutcome(session).isDecided) break;
    tryAction(createScore(sample, scoreIndex, rosters));
  }
  if (sample.ageMs >= DAY_MS) tryAction(createEndAction());
  return session;
}

/** Stores four teams and four matches, unless the preview already has a team. */
export async function storeSampleData(adapters: Adapters): Promise<void> {
  const stores = createAppStores(adapters);
  await Promise.all([stores.teams.getState().load(), stores.matches.getState().load()]);
  if (stores.teams.getState().teams.length > 0) return;
  const createdAt = adapters.time.getNowMs();
  const teams = TEAM_NAMES.map((name, index) => ({
    id: adapters.createId(),
    name,
    colorPrimary: getItem(TEAM_COLORS, index),
    colorSecondary: colors.white,
    createdAt,
    updatedAt: createdAt,
  }));
  const rosters = teams.map((team) =>
    SHIRT_NUMBERS.map((number) => ({
      id: adapters.createId(),
      teamId: team.id,
      name: `Player ${number}`,
      number,
    })),
  );
  teams.forEach(stores.teams.getState().saveTeam);
  stores.teams.getState().savePlayers(rosters.flat());
  for (const sample of SAMPLE_MATCHES) {
    const pickSides = <Item>(items: Item[]): Item[] =>
      sample.teamIndexes.map((index) => getItem(items, index));
    stores.matches
      .getState()
      .addMatch(playSampleMatch(sample, pickSides(teams), pickSides(rosters), adapters));
  }
  await stores.saveQueue.flush();
}
