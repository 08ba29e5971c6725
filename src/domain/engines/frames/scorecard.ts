import { getItem, incrementItem } from '../../core/arrays';
import { getLeaderIndex } from '../../core/sides';
import type { MatchResult, RunningScore, ScoreFormRow } from '../engine';
import { createFramesLabel } from './framesLabel';

/** Bounds the state, since ends without a score can repeat for ever. */
const MAX_ROUND_HISTORY_LENGTH = 200;

/** The score of a game in which one side scores in each round: a pétanque end or a backgammon game. */
export interface Scorecard {
  points: number[];
  /** The number of completed rounds. */
  roundCount: number;
  /** The latest rounds, oldest first, with each side's points. */
  rounds: { roundNumber: number; points: number[] }[];
}

export function createScorecard(): Scorecard {
  return { points: [0, 0], roundCount: 0, rounds: [] };
}

export function addRound(scorecard: Scorecard, sideIndex: number, value: number): Scorecard {
  const round = { roundNumber: scorecard.roundCount + 1, points: incrementItem([0, 0], sideIndex, value) };
  return {
    points: incrementItem(scorecard.points, sideIndex, value),
    roundCount: round.roundNumber,
    rounds: [...scorecard.rounds.slice(1 - MAX_ROUND_HISTORY_LENGTH), round],
  };
}

export function hasReachedTarget(scorecard: Scorecard, targetPoints: number): boolean {
  return Math.max(...scorecard.points) >= targetPoints;
}

/** The points that `sideIndex` gained between two scorecards. */
export function getGainedPoints(before: Scorecard, after: Scorecard, sideIndex: number): number {
  return getItem(after.points, sideIndex) - getItem(before.points, sideIndex);
}

export function getScorecardResult(scorecard: Scorecard, isDecided: boolean): MatchResult {
  return {
    scores: scorecard.points,
    scoreTexts: scorecard.points.map(String),
    periods: scorecard.rounds.map(({ roundNumber, points }) => ({
      label: createFramesLabel('period.number', { number: roundNumber }),
      scores: points,
    })),
    isDecided,
    leaderSideIndex: getLeaderIndex(scorecard.points),
  };
}

export function getPointsRunningScore({ points }: { points: number[] }): RunningScore {
  return { scoreTexts: points.map(String), lead: getItem(points, 0) - getItem(points, 1) };
}

/** The Set Score row `id`, named `frames.form.<id>`, whose values run from 0 to `max`. */
export function createFormRow(
  id: string,
  kind: ScoreFormRow['kind'],
  max: number,
  values: number[],
): ScoreFormRow {
  const label = createFramesLabel(`form.${id}`);
  return { id, label, kind, min: 0, max, values: values.map((value) => Math.min(value, max)) };
}
