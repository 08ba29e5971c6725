import { createRange } from '../core/arrays';
import type { SportId } from '../core/boardIds';
import type { Rules } from '../engines/ruleFields';
import { getSport, SPORTS } from '../sports/catalog';
import { getPresetRules, type SportDef } from '../sports/sportDef';
import type { Competition, CompetitionKind, Leaderboard, Participant, Tournament } from './competition';
import { createRandomDraw, createSeededDraw, type Draw } from './draw';
import { getDefaultScoring, hasSameRules, SHEET_PRESETS } from './presets';

const DEFAULT_SPORT_ID: SportId = 'football';

type CompetitionBasics = Pick<Competition, 'id' | 'name' | 'themeId' | 'createdAt' | 'participants'>;

/** The sports in which two sides play each other. */
export function getFixtureSports(): SportDef[] {
  return SPORTS.filter(({ sides }) => sides.kind !== 'lane' && sides.minCount <= 2 && sides.maxCount >= 2);
}

/** A knockout takes the sport's `knockout` preset, where it has one, so that a level match plays on. */
function getDefaultMatchRules(kind: Tournament['kind'], sportId: SportId): Rules {
  const sport = getSport(sportId);
  const preset = kind === 'knockout' ? sport.presets.find(({ id }) => id === 'knockout') : undefined;
  return preset ? getPresetRules(sport, preset) : sport.defaultRules;
}

/** A competition of `kind` with the default rules and no entries. */
export function createCompetition(kind: CompetitionKind, basics: CompetitionBasics): Competition {
  const common = { ...basics, entries: [] };
  if (kind === 'sheet') return { ...common, kind, rules: SHEET_PRESETS.free };
  if (kind === 'leaderboard') {
    return { ...common, kind, rules: { valueKind: 'points', order: 'highest', aggregate: 'total' } };
  }
  const tournament = {
    ...common,
    sportId: DEFAULT_SPORT_ID,
    matchRules: getDefaultMatchRules(kind, DEFAULT_SPORT_ID),
    playerCreditOn: false,
    hasThirdPlaceMatch: false,
  };
  if (kind === 'knockout') {
    const draw = createSeededDraw(createRange(basics.participants.length));
    return { ...tournament, kind, drawMethod: 'seeded', draw };
  }
  const format = { isDoubleRoundRobin: false, groupCount: 1, qualifierCount: 0 } as const;
  return { ...tournament, kind, format, scoring: getDefaultScoring(DEFAULT_SPORT_ID) };
}

/** Takes the sport's default match rules, and its usual league points unless those were edited. */
export function changeSport(tournament: Tournament, sportId: SportId): Tournament {
  const changed = { ...tournament, sportId, matchRules: getDefaultMatchRules(tournament.kind, sportId) };
  return changed.kind === 'league' && hasSameRules(changed.scoring, getDefaultScoring(tournament.sportId))
    ? { ...changed, scoring: getDefaultScoring(sportId) }
    : changed;
}

/** A manual draw starts from the seeded one. */
export function createDraw(
  drawMethod: 'seeded' | 'random' | 'manual',
  entrantCount: number,
  getRandom: () => number,
): Draw {
  return drawMethod === 'random'
    ? createRandomDraw(entrantCount, getRandom)
    : createSeededDraw(createRange(entrantCount));
}

/** A knockout is drawn again when its number of participants changes. */
export function changeParticipants(
  competition: Competition,
  participants: Participant[],
  getRandom: () => number,
): Competition {
  if (competition.kind !== 'knockout' || participants.length === competition.participants.length) {
    return { ...competition, participants };
  }
  return {
    ...competition,
    participants,
    draw: createDraw(competition.drawMethod, participants.length, getRandom),
  };
}

/** A switch to times ranks the lowest first, and a switch to points the highest. */
export function changeLeaderboardRules(leaderboard: Leaderboard, rules: Leaderboard['rules']): Leaderboard {
  if (rules.valueKind === leaderboard.rules.valueKind) return { ...leaderboard, rules };
  return { ...leaderboard, rules: { ...rules, order: rules.valueKind === 'time' ? 'lowest' : 'highest' } };
}
