import { createPenaltyAction } from '../../src/domain/engines/cricket/cricketActions';
import { getCurrentInnings } from '../../src/domain/engines/cricket/cricketState';
import { createDeliveryAction, DISMISSALS, type Delivery } from '../../src/domain/engines/cricket/delivery';
import { createSetScoreAction } from '../support/createSetScoreAction';
import type { ActionGenerator } from './actionGenerator';

const DELIVERIES: Delivery[] = [
  ...[0, 0, 0, 1, 1, 1, 2, 3, 4, 6].map((runs) => ({ runs })),
  ...DISMISSALS.map((dismissal) => ({ runs: 0, dismissal })),
  { runs: 0, call: 'wide' },
  { runs: 0, call: 'wide', dismissal: 'stumped' },
  { runs: 0, call: 'noBall' },
  { runs: 4, call: 'noBall' },
  { runs: 2, call: 'noBall', byeKind: 'bye' },
  { runs: 1, call: 'noBall', byeKind: 'legBye' },
  { runs: 4, byeKind: 'bye' },
  { runs: 1, byeKind: 'legBye', dismissal: 'runOut' },
];
const LONG_MATCH_EVENTS_PER_BALL = 50;

export const cricketActions: ActionGenerator = {
  listActions(session) {
    const { sideIndex } = getCurrentInnings(session.state);
    return [
      ...DELIVERIES.map((delivery) => createDeliveryAction(sideIndex, delivery, session.rules)),
      ...['retired_out', 'retired_not_out', 'period_end'].map((type) => ({ type, sideIndex })),
      { type: 'period_start' },
      { type: 'bat_first', sideIndex: 1 },
      { type: 'bowler', sideIndex: 1 - sideIndex, playerId: 'dana', playerSnapshot: { name: 'Dana' } },
      createPenaltyAction(0),
      createPenaltyAction(1),
      createSetScoreAction(session, { runs: [12, 12] }),
    ];
  },
  longMatch: { sportId: 'cricket', rules: { overCount: 50 } },
  // An innings has 300 legal balls, so most deliveries are wides.
  getLongMatchAction({ events, rules }) {
    const isLegal = events.length % LONG_MATCH_EVENTS_PER_BALL === 0;
    return createDeliveryAction(0, isLegal ? { runs: 1 } : { runs: 0, call: 'wide' }, rules);
  },
};
