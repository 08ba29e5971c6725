import type { ActionGenerator } from './actionGenerator';

export const intervalTimerActions: ActionGenerator = {
  listActions: ({ rules }) => [
    ...Array(3).fill({ type: 'clock_start' }),
    { type: 'clock_stop' },
    { type: 'clock_adjust', value: 0 },
    { type: 'clock_adjust', value: 3000 },
    { type: 'time_added', value: 60_000 },
    { type: 'period_end' },
    { type: 'set_score', detail: { round: [rules.roundCount] } },
    { type: 'reset' },
  ],
  longMatch: { sportId: 'roundTimer', rules: { roundCount: 99 } },
  getLongMatchAction: ({ clock }) => ({ type: clock.running ? 'clock_stop' : 'clock_start' }),
};
