import type { SportId } from '../core/boardIds';
import type { LeagueScoring, SheetRules } from './competitionRules';

const STANDARD_SCORING: LeagueScoring = {
  pointsWin: 3,
  pointsDraw: 1,
  pointsLoss: 0,
  hasSetPoints: false,
  pointsDecidingSetWin: 2,
  pointsDecidingSetLoss: 1,
  pointsForfeit: 0,
  forfeitScore: 3,
  tieBreaks: ['difference', 'scored', 'headToHeadPoints'],
};

/** The name of a preset is `competitions.preset.<id>`. */
export const LEAGUE_PRESETS = {
  standard: STANDARD_SCORING,
  amateur: {
    ...STANDARD_SCORING,
    pointsForfeit: -1,
    forfeitScore: 2,
    tieBreaks: ['headToHeadPoints', 'difference', 'scored'],
  },
  basketball: {
    ...STANDARD_SCORING,
    pointsWin: 2,
    pointsLoss: 1,
    forfeitScore: 20,
    tieBreaks: ['headToHeadPoints', 'headToHeadDifference', 'headToHeadScored', 'difference', 'scored'],
  },
  handball: {
    ...STANDARD_SCORING,
    pointsWin: 2,
    forfeitScore: 10,
    tieBreaks: ['headToHeadPoints', 'headToHeadDifference', 'difference', 'scored'],
  },
  volleyball: {
    ...STANDARD_SCORING,
    hasSetPoints: true,
    tieBreaks: ['wins', 'ratio', 'headToHeadPoints'],
  },
  chess: { ...STANDARD_SCORING, pointsWin: 2, forfeitScore: 1, tieBreaks: ['headToHeadPoints', 'wins'] },
} satisfies Record<string, LeagueScoring>;

export const SHEET_PRESETS = {
  free: { order: 'highest', totalLimit: 0, roundLimit: 0 },
  yaniv: { order: 'lowest', totalLimit: 200, roundLimit: 0 },
  rummy: { order: 'highest', totalLimit: 500, roundLimit: 0 },
  golf9: { order: 'lowest', totalLimit: 0, roundLimit: 9 },
  golf18: { order: 'lowest', totalLimit: 0, roundLimit: 18 },
} satisfies Record<string, SheetRules>;

const SCORING_BY_SPORT: Partial<Record<SportId, LeagueScoring>> = {
  basketball: LEAGUE_PRESETS.basketball,
  basketball3x3: LEAGUE_PRESETS.basketball,
  handball: LEAGUE_PRESETS.handball,
  volleyball: LEAGUE_PRESETS.volleyball,
  chess: LEAGUE_PRESETS.chess,
};

export function getDefaultScoring(sportId: SportId): LeagueScoring {
  return SCORING_BY_SPORT[sportId] ?? LEAGUE_PRESETS.standard;
}

/** Compares two rule objects whose values are primitives or arrays of primitives. */
export function hasSameRules<Rules extends object>(first: Rules, second: Rules): boolean {
  return (Object.keys(first) as (keyof Rules)[]).every(
    (rule) => String(first[rule]) === String(second[rule]),
  );
}
