import { MINUTE_MS } from '../../src/domain/core/durations';
import type { MatchAction } from '../../src/domain/core/events';
import { SIDE_INDEXES } from '../../src/domain/core/sides';
import { createDriveAction } from '../../src/domain/engines/timedPeriods/drive';
import { createPenaltyAction } from '../../src/domain/engines/timedPeriods/penalties';
import { createScoreAction } from '../../src/domain/engines/timedPeriods/scoring';
import type { TimedPeriodsContext } from '../../src/domain/engines/timedPeriods/state';
import type { ActionGenerator } from './actionGenerator';

function listSideActions({ rules, state }: TimedPeriodsContext, sideIndex: number): MatchAction[] {
  const scoreActions = rules.scoreTypes.map((scoreType) => createScoreAction(scoreType, sideIndex));
  return [
    ...scoreActions,
    ...scoreActions,
    ...rules.penaltyTypes.map((penaltyType) => createPenaltyAction(penaltyType, sideIndex)),
    ...state.sides[sideIndex].suspensions.flatMap(({ seq }) =>
      ['suspension_end', 'suspension_extend'].map((type) => ({ type, sideIndex, value: seq })),
    ),
    ...['foul', 'timeout', 'possession', 'penalty_corner', 'conversion_miss'].map((type) => ({
      type,
      sideIndex,
    })),
    ...[0, 1].map((value) => ({ type: 'shoot_out', sideIndex, value })),
    createDriveAction(sideIndex, { down: 3, distanceYards: 4, ballYards: 12 }),
  ];
}

const CLOCK_EVENT_TYPES = [
  'clock_start',
  'clock_start',
  'clock_stop',
  'period_end',
  'period_start',
  'break_end',
  'shot_clock_hold',
  'shot_clock_resume',
  'shoot_out_timer',
];

export const timedPeriodsActions: ActionGenerator = {
  listActions: (session) => [
    ...SIDE_INDEXES.flatMap((sideIndex) => listSideActions(session, sideIndex)),
    ...CLOCK_EVENT_TYPES.map((type) => ({ type })),
    { type: 'period_start', detail: { isClockStopped: true } },
    { type: 'clock_adjust', value: (session.clock.readingOffsetMs ?? 0) + MINUTE_MS },
    { type: 'added_time', value: 3 },
    { type: 'shot_clock_reset', value: session.rules.shotClockMs },
    { type: 'shot_clock_reset', value: session.rules.shortShotClockMs },
    { type: 'play_clock', value: session.rules.playClockMs },
    { type: 'play_clock', value: 0 },
    ...[-3, 0, 4, 12].map((value) => ({ type: 'play', value })),
    ...[-5, 5].map((value) => ({ type: 'play', value, detail: { isPenalty: true } })),
    { type: 'set_score', detail: { period0: [3, 3] } },
    { type: 'set_score', detail: { period0: [1, 2], period1: [2, 1] } },
  ],
  longMatch: { sportId: 'basketball', rules: { periodDurationMs: 99 * MINUTE_MS } },
  getLongMatchAction: ({ clock, events }) => {
    if (!clock.running) return { type: 'clock_start' };
    const sideIndex = events.length % 2;
    return events.length % 9 === 0
      ? { type: 'foul', sideIndex }
      : { type: 'score', sideIndex, value: 1 + (events.length % 3) };
  },
};
