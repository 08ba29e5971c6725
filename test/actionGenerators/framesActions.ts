import type { MatchAction } from '../../src/domain/core/events';
import { SIDE_INDEXES } from '../../src/domain/core/sides';
import { createWinAction, WIN_TYPES } from '../../src/domain/engines/frames/backgammonState';
import { getBallOnValue } from '../../src/domain/engines/frames/snookerState';
import type { ActionGenerator } from './actionGenerator';

const listSnookerActions: ActionGenerator['listActions'] = ({ state }) => {
  const sideIndex = state.frame.strikerIndex;
  const pot = { type: 'score', sideIndex, value: getBallOnValue(state.frame) ?? 7 };
  const setScoreDetail = {
    framesWon: [0, 0],
    points: [40, 47],
    redCount: [0],
    lowestColor: [7],
    striker: [0],
  };
  return [
    ...Array<MatchAction>(10).fill(pot),
    { ...pot, detail: { isFreeBall: true } },
    ...[4, 7].map((value) => ({ type: 'foul', sideIndex, value })),
    ...['turn_end', 'frame_conceded'].map((type) => ({ type, sideIndex })),
    ...['play_again', 'balls_replaced', 'red_removed'].map((type) => ({ type })),
    { type: 'first_side', sideIndex: 1 - sideIndex },
    { type: 'set_score', detail: setScoreDetail },
  ];
};

const listPetanqueActions: ActionGenerator['listActions'] = () => [
  ...SIDE_INDEXES.flatMap((sideIndex) => [
    ...[1, 1, 2, 6].map((value) => ({ type: 'score', sideIndex, value })),
    { type: 'first_side', sideIndex },
  ]),
  ...['void_end', 'clock_start', 'clock_stop', 'period_end'].map((type) => ({ type })),
  { type: 'clock_adjust', value: 3000 },
  { type: 'set_score', detail: { points: [5, 5], firstSide: [1] } },
];

const listBackgammonActions: ActionGenerator['listActions'] = ({ state, rules }) => [
  ...SIDE_INDEXES.flatMap((sideIndex) => [
    ...WIN_TYPES.map((winType) => createWinAction(state, rules, sideIndex, winType)),
    ...['double_offer', 'double_take'].map((type) => ({ type, sideIndex })),
  ]),
  { type: 'set_score', detail: { points: [rules.targetPoints - 1, 0], crawford: [1] } },
];

const ACTION_LISTERS: Record<string, ActionGenerator['listActions']> = {
  snooker: listSnookerActions,
  petanque: listPetanqueActions,
  backgammon: listBackgammonActions,
};

export const framesActions: ActionGenerator = {
  listActions: (session) => ACTION_LISTERS[session.sport.id](session),
  longMatch: { sportId: 'snooker' },
  getLongMatchAction: ({ state, events }) =>
    events.length % 25 === 0
      ? { type: 'foul', sideIndex: state.frame.strikerIndex, value: 4 }
      : { type: 'turn_end', sideIndex: state.frame.strikerIndex },
};
