import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { EventDescription, PeriodResult, Transition } from '../engine';
import { getPointType } from './actions';
import { getMaxSetCount, isAmericano, type TennisRules } from './rules';
import { getPointTexts, isMatchDecided, type CompletedSet, type TennisState } from './state';

export function isServeBreak({ before, after }: Transition<TennisState>, winnerIndex: number): boolean {
  const isTiebreak = after.completedSets[before.completedSets.length]?.tiebreak !== undefined;
  return isGameWon({ before, after }) && !isTiebreak && winnerIndex !== before.gameServerIndex;
}

/** For a point. The first server alternates with every game. */
export function isGameWon({ before, after }: Transition<TennisState>): boolean {
  return after.gameServerIndex !== before.gameServerIndex;
}

/** The games of the set after a point that won a game; null after any other point. */
export function getClosingScore({ before, after }: Transition<TennisState>): readonly number[] | null {
  if (!isGameWon({ before, after })) return null;
  return after.completedSets[before.completedSets.length]?.games ?? after.games;
}

function getPointCaption(
  transition: Transition<TennisState>,
  sideIndex: number,
  rules: TennisRules,
): Label | undefined {
  const { before, after } = transition;
  const completedSet = after.completedSets[before.completedSets.length];
  if (completedSet) {
    const key = isMatchDecided(after, rules) ? 'tennis.event.matchWon' : 'tennis.event.setWon';
    return { key, sideIndex, params: { score: { scores: completedSet.games } } };
  }
  if (!isGameWon(transition)) return after.cue ? { key: 'tennis.cue.changeEnds' } : undefined;
  const key = isServeBreak(transition, sideIndex) ? 'tennis.event.serveBreak' : 'tennis.event.gameWon';
  return { key, sideIndex, params: { score: { scores: after.games } } };
}

function getStandingCaption(state: TennisState, rules: TennisRules): Label {
  const points = { scores: getPointTexts(state, rules) };
  if (isAmericano(rules)) return { key: 'tennis.event.pointsStanding', params: { points } };
  return {
    key: 'tennis.event.standing',
    params: { sets: { scores: state.setWinCounts }, games: { scores: state.games }, points },
  };
}

export function getEventLabel(
  event: MatchEvent,
  rules: TennisRules,
  transition?: Transition<TennisState>,
): EventDescription {
  const { sideIndex = 0 } = event;
  const title = { key: `tennis.event.${event.type}`, sideIndex: event.sideIndex };
  switch (event.type) {
    case 'score':
      return {
        category: 'score',
        title: { key: `tennis.event.${getPointType(event) ?? 'point'}`, sideIndex },
        caption: transition && getPointCaption(transition, sideIndex, rules),
      };
    case 'serve_change': {
      const caption =
        event.value === undefined
          ? undefined
          : { key: 'tennis.serve.player', params: { number: event.value + 1 } };
      return { category: 'other', title, caption };
    }
    case 'set_score':
      return { category: 'other', title, caption: transition && getStandingCaption(transition.after, rules) };
    case 'fault':
    case 'let':
    case 'warm_up':
    case 'break_end':
      return { category: 'other', title };
    default:
      return { category: 'other', title: { key: 'tennis.event.unknown' } };
  }
}

/** A set decided by a tie-break reads "7 (7)" against "6 (5)". */
export function describeSet({ games, tiebreak }: CompletedSet, setIndex: number): PeriodResult {
  return {
    label: { key: 'tennis.setShort', params: { number: setIndex + 1 } },
    scores: [...games],
    scoreTexts: tiebreak && games.map((count, sideIndex) => `${count} (${tiebreak[sideIndex]})`),
  };
}

function getTiebreakSummary(rules: TennisRules): Label {
  if (rules.finalSet !== 'regular') {
    const params = {
      points: rules.finalSetTiebreakPoints,
      games: { scores: [rules.finalSetTiebreakAtGames, rules.finalSetTiebreakAtGames] },
    };
    return { key: `tennis.summary.finalSet.${rules.finalSet}`, params };
  }
  if (rules.tiebreakAtGames === 0) return { key: 'tennis.summary.noTiebreak' };
  return {
    key: 'tennis.summary.tiebreak',
    params: { games: { scores: [rules.tiebreakAtGames, rules.tiebreakAtGames] } },
  };
}

export function getRulesSummary(rules: TennisRules): Label[] {
  if (isAmericano(rules)) {
    return [
      { key: 'tennis.americano' },
      { key: 'tennis.summary.totalPoints', params: { points: rules.americanoPoints } },
    ];
  }
  const format: Label =
    rules.setsToWin === 1
      ? { key: 'tennis.summary.oneSet', params: { games: rules.gamesPerSet } }
      : { key: 'tennis.summary.bestOf', params: { setCount: getMaxSetCount(rules) } };
  return [format, { key: `tennis.summary.deuce.${rules.deuceRule}` }, getTiebreakSummary(rules)];
}
