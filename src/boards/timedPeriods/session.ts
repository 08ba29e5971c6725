import type { TimedPeriodsRules } from '../../domain/engines/timedPeriods/rules';
import type { TimedPeriodsState } from '../../domain/engines/timedPeriods/state';
import type { MatchSession } from '../../domain/match/session';

export type TimedSession = MatchSession<TimedPeriodsRules, TimedPeriodsState>;
