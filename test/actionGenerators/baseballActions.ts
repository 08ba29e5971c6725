import {
  createBaseAction,
  createPitchAction,
  createPlayAction,
  type Pitch,
} from '../../src/domain/engines/baseball/baseballActions';
import { PLAY_NAMES, type Play } from '../../src/domain/engines/baseball/plays';
import { createSetScoreAction } from '../support/createSetScoreAction';
import type { ActionGenerator } from './actionGenerator';

const PITCHES: Pitch[] = ['ball', 'ball', 'ball', 'strike', 'strike', 'strike', 'foul_ball'];
const PLAYS: Play[] = [...PLAY_NAMES, 'out', 'out', 'out'];
const LONG_MATCH_EVENTS_PER_HIT = 100;

export const baseballActions: ActionGenerator = {
  listActions(session) {
    const { state, rules } = session;
    return [
      ...PITCHES.map((pitch) => createPitchAction(state, pitch, rules)),
      ...PLAYS.map((play) => createPlayAction(state, play, rules)),
      ...[0, 1, 2].map((baseIndex) => createBaseAction(state, baseIndex)),
      { type: 'period_end' },
      createSetScoreAction(session, { inning: [rules.inningCount], runs0: [1, 1] }),
    ];
  },
  longMatch: { sportId: 'baseball' },
  getLongMatchAction: ({ state, events, rules }) =>
    events.length % LONG_MATCH_EVENTS_PER_HIT === 0
      ? createPlayAction(state, 'single', rules)
      : createPitchAction(state, 'foul_ball', rules),
};
