import { createRallyAction } from '../../src/domain/engines/rallySets/actions';
import { createServeAction } from '../../src/domain/engines/rallySets/changeServe';
import { createSetScoreAction } from '../support/createSetScoreAction';
import { createSetRowValues } from '../support/playRallies';
import type { ActionGenerator } from './actionGenerator';

export const rallySetsActions: ActionGenerator = {
  listActions(session) {
    const { state, rules } = session;
    const target = rules.pointsToWinSet;
    const sideActions = [0, 1].flatMap((sideIndex) => [
      ...Array(10).fill(createRallyAction(state, sideIndex, rules)),
      createRallyAction(state, sideIndex, rules, sideIndex === 0 ? 'stroke' : 'noLet'),
      createServeAction(sideIndex),
      createServeAction(sideIndex, {
        serverPlayerIndex: 1,
        receiverPlayerIndex: 1,
        court: 'left',
        serverNumber: 2,
      }),
      { type: 'timeout', sideIndex },
    ]);
    return [
      ...sideActions,
      ...['let', 'deciding_point', 'warm_up', 'break_end'].map((type) => ({ type })),
      createSetScoreAction(session, {
        ...createSetRowValues([[target - 1, target - 1]]),
        server: [1],
        serverNumber: [1],
      }),
      createSetScoreAction(session, {
        ...createSetRowValues([
          [target, 0],
          [target - 1, 3],
        ]),
        server: [0],
        serverNumber: [2],
        usedTimeouts: [1, 0],
      }),
    ];
  },
  longMatch: { sportId: 'volleyball' },
  getLongMatchAction: ({ state, rules, events }) => createRallyAction(state, events.length % 2, rules),
};
