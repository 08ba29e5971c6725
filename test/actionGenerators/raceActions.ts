import { WITHDRAWALS } from '../../src/domain/engines/race/raceState';
import type { ActionGenerator } from './actionGenerator';

export const raceActions: ActionGenerator = {
  listActions: ({ match, events }) => {
    const sideIndex = events.length % match.sides.length;
    return [
      ...match.sides.slice(0, 8).map((side) => ({ type: 'lap', sideIndex: side.sideIndex })),
      ...Array(4).fill({ type: 'clock_start' }),
      ...WITHDRAWALS.map((reason) => ({ type: 'withdrawal', sideIndex, detail: { reason } })),
      { type: 'finish', sideIndex },
      { type: 'split', sideIndex },
      { type: 'time_queued' },
      { type: 'time_discarded' },
      { type: 'clock_stop' },
      { type: 'clock_adjust', value: 60_000 },
      { type: 'reset' },
    ];
  },
  longMatch: { sportId: 'race', rules: { lapCount: 0 } },
  getLongMatchAction: ({ match, events, clock }) =>
    clock.running ? { type: 'lap', sideIndex: events.length % match.sides.length } : { type: 'clock_start' },
};
