import { MINUTE_MS, SECOND_MS } from '../core/durations';
import type { RallyRules } from '../engines/rallySets/rules';

/** Plain rally scoring with every optional rule off. Each sport states its differences. */
export const BASE_RALLY_RULES: RallyRules = {
  setName: 'set',
  setsToWin: 2,
  fixedSetCount: 0,
  pointsToWinSet: 11,
  pointsToWinFinalSet: 0,
  winByTwo: true,
  pointCap: 0,
  hasDecidingPointChoice: false,
  scoring: 'rally',
  playerCount: 1,
  servesPerTurn: 0,
  serviceCourt: 'none',
  nextSetServer: 'alternate',
  hasFinalSetToss: false,
  replayCalls: 'none',
  changesEndsAfterSet: false,
  finalSetEndsChangeScore: 0,
  endsChangeEveryPoints: 0,
  finalSetEndsChangeEveryPoints: 0,
  timeoutCount: 0,
  timeoutScope: 'set',
  timeoutMs: 30 * SECOND_MS,
  midSetIntervalScore: 0,
  midSetIntervalMs: MINUTE_MS,
  technicalTimeoutPoints: 0,
  technicalTimeoutMs: 30 * SECOND_MS,
  towelBreakEveryPoints: 0,
  setIntervalMs: MINUTE_MS,
  warmUpMs: 0,
};

/** Groups of rules in the order of the Rules Editor. */
export const SET_RULES = [
  'setsToWin',
  'pointsToWinSet',
  'pointsToWinFinalSet',
  'winByTwo',
  'pointCap',
  'fixedSetCount',
] as const;
export const SERVE_RULES = ['playerCount', 'nextSetServer', 'replayCalls'] as const;
export const ENDS_RULES = ['changesEndsAfterSet', 'finalSetEndsChangeScore'] as const;
export const TIMEOUT_RULES = ['timeoutCount', 'timeoutScope', 'timeoutMs'] as const;
export const MID_SET_INTERVAL_RULES = ['midSetIntervalScore', 'midSetIntervalMs'] as const;
export const GENERAL_RULES = ['setIntervalMs', 'warmUpMs', 'setName'] as const;
