import type { ActionGenerator } from './actionGenerator';

export const judoActions: ActionGenerator = {
  listActions: () => [
    ...[0, 1].flatMap((sideIndex) => [
      ...[1, 1, 1, 10, 100].map((value) => ({ type: 'score', sideIndex, value })),
      ...['shido', 'shido', 'hansokuMake'].map((penalty) => ({
        type: 'foul',
        sideIndex,
        detail: { penalty },
      })),
      ...['hold_start', 'hold_end', 'decision'].map((type) => ({ type, sideIndex })),
    ]),
    ...['clock_start', 'clock_stop', 'hold_switch', 'hold_cancel', 'period_end', 'period_start'].map(
      (type) => ({ type }),
    ),
    { type: 'clock_adjust', value: 3000 },
    { type: 'set_score', detail: { wazaAri: [1, 1], yuko: [2, 2], shido: [0, 1] } },
  ],
  longMatch: { sportId: 'judo' },
  getLongMatchAction: ({ events }) => ({ type: 'score', sideIndex: events.length % 2, value: 1 }),
};
