import { createPointAction } from '../../src/domain/engines/tennis/actions';
import { createServeAction } from '../../src/domain/engines/tennis/serve';
import { createSetScoreAction } from '../support/createSetScoreAction';
import { createSetRowValues } from '../support/playRallies';
import type { ActionGenerator } from './actionGenerator';

export const tennisActions: ActionGenerator = {
  listActions(session) {
    const { rules } = session;
    const { gamesPerSet, tiebreakAtGames } = rules;
    const sideActions = [0, 1].flatMap((sideIndex) => [
      ...Array(10).fill(createPointAction(sideIndex)),
      createPointAction(sideIndex, sideIndex === 0 ? 'ace' : 'doubleFault'),
      createServeAction(sideIndex),
      createServeAction(sideIndex, 1),
    ]);
    return [
      ...sideActions,
      ...['fault', 'let', 'warm_up', 'break_end'].map((type) => ({ type })),
      createSetScoreAction(session, {
        ...createSetRowValues([[tiebreakAtGames, tiebreakAtGames]]),
        tiebreakPoints: [3, 3],
        server: [1],
      }),
      createSetScoreAction(session, {
        ...createSetRowValues([
          [gamesPerSet, 0],
          [gamesPerSet - 1, 1],
        ]),
        gamePoints: [3, 2],
        points: [11, 11],
        server: [0],
      }),
    ];
  },
  longMatch: { sportId: 'tennis' },
  getLongMatchAction: ({ events }) => createPointAction(events.length % 2),
};
