import type { Label } from '../../core/label';
import type { CricketRules } from './cricketRules';
import {
  getCurrentInnings,
  getPairResult,
  getRemainingBallCount,
  getTarget,
  isChasing,
  isInningsComplete,
  isSuperOver,
  type CricketState,
  type Innings,
} from './cricketState';

interface Chase {
  runsNeeded: number;
  ballCount: number;
  requiredRunRate: number;
}

/** Completed overs and the balls of the next one: 63 balls are "10.3". */
export function formatOvers(ballCount: number, rules: CricketRules): string {
  return `${Math.floor(ballCount / rules.ballsPerOver)}.${ballCount % rules.ballsPerOver}`;
}

/** Runs and wickets, "154/6", or the runs alone when the side is all out. */
export function formatInningsScore({ runs, wickets, wicketLimit }: Innings): string {
  return wickets < wicketLimit ? `${runs}/${wickets}` : String(runs);
}

/** Runs per over. Null before the first legal ball. */
export function getRunRate(innings: Innings, rules: CricketRules): number | null {
  return innings.ballCount === 0 ? null : (innings.runs / innings.ballCount) * rules.ballsPerOver;
}

/** The total at the current run rate. Null until a whole over has been bowled. */
export function getProjectedRuns(innings: Innings, rules: CricketRules): number | null {
  if (innings.ballCount < rules.ballsPerOver) return null;
  return Math.round((innings.runs / innings.ballCount) * rules.ballsPerOver * innings.overLimit);
}

/** "Lions 154/6 after 20.0 overs". */
export function getInningsSummary(innings: Innings, rules: CricketRules): Label {
  return {
    key: 'cricket.caption.score',
    params: {
      score: { scores: [formatInningsScore(innings)] },
      overs: formatOvers(innings.ballCount, rules),
    },
    sideIndex: innings.sideIndex,
  };
}

/** What the side batting second still needs. Null outside a chase in progress. */
export function getChase(state: CricketState, rules: CricketRules): Chase | null {
  if (!isChasing(state) || isInningsComplete(state, rules)) return null;
  const innings = getCurrentInnings(state);
  const runsNeeded = getTarget(state) - innings.runs;
  const ballCount = getRemainingBallCount(innings, rules);
  return { runsNeeded, ballCount, requiredRunRate: (runsNeeded / ballCount) * rules.ballsPerOver };
}

export function isPowerplay(state: CricketState, rules: CricketRules): boolean {
  const powerplayBallCount = rules.powerplayOverCount * rules.ballsPerOver;
  return !isSuperOver(state.inningsIndex) && getCurrentInnings(state).ballCount < powerplayBallCount;
}

/** "by 5 wickets", "by 12 runs", "in the super over" or "Match tied". Null until both sides have batted. */
export function getMarginLabel(state: CricketState, rules: CricketRules): Label | null {
  const result = getPairResult(state, rules);
  if (!result) return null;
  if (result.kind === 'tie') return { key: 'cricket.margin.tie' };
  if (isSuperOver(state.inningsIndex)) return { key: 'cricket.margin.superOver' };
  return { key: `cricket.margin.${result.kind}`, params: { count: result.margin } };
}

/** "Lions won by 5 wickets" or "Match tied". Null until both sides have batted. */
export function getResultSummary(state: CricketState, rules: CricketRules): Label | null {
  const result = getPairResult(state, rules);
  const margin = getMarginLabel(state, rules);
  if (!result || !margin || result.kind === 'tie') return margin;
  return { key: 'cricket.result', params: { margin }, sideIndex: result.winnerSideIndex };
}
