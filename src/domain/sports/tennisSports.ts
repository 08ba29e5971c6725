import { MINUTE_MS, SECOND_MS } from '../core/durations';
import type { TennisRules } from '../engines/tennis/rules';
import { tennisEngine } from '../engines/tennis/tennisEngine';
import { defineSport, TWO_PLAYERS, TWO_TEAMS, type SportDef } from './sportDef';

const TENNIS_RULES: TennisRules = {
  setsToWin: 2,
  gamesPerSet: 6,
  deuceRule: 'advantage',
  tiebreakAtGames: 6,
  tiebreakPoints: 7,
  hasShortTiebreak: false,
  finalSet: 'regular',
  finalSetTiebreakAtGames: 6,
  finalSetTiebreakPoints: 10,
  americanoPoints: 0,
  americanoServesPerTurn: 4,
  isDoubles: false,
  changeoverMs: 90 * SECOND_MS,
  setBreakMs: 2 * MINUTE_MS,
  serveClockMs: 0,
  warmUpMs: 5 * MINUTE_MS,
};

const SCORING_RULES = [
  'setsToWin',
  'gamesPerSet',
  'deuceRule',
  'tiebreakAtGames',
  'tiebreakPoints',
  'hasShortTiebreak',
  'finalSet',
  'finalSetTiebreakAtGames',
  'finalSetTiebreakPoints',
  'isDoubles',
] as const;
const TIME_RULES = ['changeoverMs', 'setBreakMs', 'serveClockMs', 'warmUpMs'] as const;

const GAME_AND_SET_SPORT = { engine: tennisEngine, boardLayout: 'tennis', category: 'racket' } as const;

export const TENNIS_SPORTS: SportDef[] = [
  defineSport<TennisRules>({
    ...GAME_AND_SET_SPORT,
    id: 'tennis',
    icon: 'tennis',
    sides: TWO_PLAYERS,
    ruleSchema: [...SCORING_RULES, ...TIME_RULES],
    defaultRules: TENNIS_RULES,
    presets: [
      { id: 'bestOf3', rules: {} },
      { id: 'matchTiebreak', rules: { finalSet: 'matchTiebreak' } },
      { id: 'doubles', rules: { isDoubles: true, deuceRule: 'noAd', finalSet: 'matchTiebreak' } },
      { id: 'noAd', rules: { deuceRule: 'noAd' } },
      {
        id: 'fast4',
        rules: {
          gamesPerSet: 4,
          tiebreakAtGames: 3,
          tiebreakPoints: 5,
          hasShortTiebreak: true,
          deuceRule: 'noAd',
        },
      },
      { id: 'bestOf5', rules: { setsToWin: 3, finalSet: 'tiebreak' } },
      { id: 'proSet', rules: { setsToWin: 1, gamesPerSet: 8, tiebreakAtGames: 8 } },
      { id: 'beach', rules: { isDoubles: true, deuceRule: 'noAd' } },
    ],
  }),
  defineSport<TennisRules>({
    ...GAME_AND_SET_SPORT,
    id: 'padel',
    icon: 'racquetball',
    sides: TWO_TEAMS,
    ruleSchema: [...SCORING_RULES, 'americanoPoints', 'americanoServesPerTurn', ...TIME_RULES],
    defaultRules: { ...TENNIS_RULES, isDoubles: true, deuceRule: 'starPoint' },
    presets: [
      { id: 'starPoint', rules: {} },
      { id: 'goldenPoint', rules: { deuceRule: 'goldenPoint' } },
      { id: 'advantage', rules: { deuceRule: 'advantage' } },
      { id: 'matchTiebreak', rules: { finalSet: 'matchTiebreak' } },
      { id: 'americano24', rules: { americanoPoints: 24, americanoServesPerTurn: 3 } },
      { id: 'americano32', rules: { americanoPoints: 32 } },
    ],
  }),
];
