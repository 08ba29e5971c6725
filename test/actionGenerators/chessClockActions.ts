import type { ActionGenerator } from './actionGenerator';

export const chessClockActions: ActionGenerator = {
  listActions: ({ state }) => [
    ...Array(12).fill({ type: 'move', sideIndex: state.activeSideIndex }),
    { type: 'move', sideIndex: 1 - state.activeSideIndex },
    { type: 'clock_start' },
    { type: 'clock_stop' },
    { type: 'clock_adjust', sideIndex: 0, value: 2000 },
    { type: 'clock_adjust', sideIndex: 1, value: 120_000 },
    { type: 'set_score', detail: { moveCounts: [39, 39], activeSide: [1] } },
    { type: 'game_result', sideIndex: state.activeSideIndex },
    { type: 'game_result' },
    { type: 'reset' },
  ],
  longMatch: { sportId: 'chess' },
  getLongMatchAction: ({ state }) => ({ type: 'move', sideIndex: state.activeSideIndex }),
};
