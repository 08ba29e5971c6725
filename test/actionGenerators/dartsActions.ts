import { BULL, createDart, MISS, OUTER_BULL } from '../../src/domain/engines/darts/dartboard';
import { createDartAction, createVisitAction } from '../../src/domain/engines/darts/dartsActions';
import { getCheckoutHint, getThrower } from '../../src/domain/engines/darts/dartsState';
import { createSetScoreAction } from '../support/createSetScoreAction';
import type { ActionGenerator } from './actionGenerator';

const DARTS = [
  createDart('treble', 20),
  createDart('single', 20),
  createDart('double', 16),
  OUTER_BULL,
  BULL,
  MISS,
];

export const dartsActions: ActionGenerator = {
  listActions(session) {
    const { state, rules } = session;
    const { throwerIndex } = state;
    const { remaining } = getThrower(state);
    const hintDarts = getCheckoutHint(state, throwerIndex, rules)?.slice(0, 1) ?? [];
    return [
      ...[...DARTS, ...hintDarts, ...hintDarts].map((dart) => createDartAction(throwerIndex, dart)),
      ...[0, 60, 140, 179, 180, Math.min(remaining, 180)].map((total) =>
        createVisitAction(throwerIndex, total),
      ),
      createVisitAction(throwerIndex, Math.min(remaining, 100), 2),
      { type: 'bust', sideIndex: throwerIndex },
      { type: 'first_thrower', sideIndex: 1 },
      createSetScoreAction(session, { remaining: state.players.map(() => 40) }),
    ];
  },
  longMatch: { sportId: 'darts' },
  // Once the score is low, every visit is a bust, so no leg ends.
  getLongMatchAction: ({ state }) => createDartAction(state.throwerIndex, createDart('single', 20)),
};
