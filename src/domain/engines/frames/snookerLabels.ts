import { getItem } from '../../core/arrays';
import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { CorrectionChoice, EventDescription, Transition } from '../engine';
import { createFramesLabel } from './framesLabel';
import { isFreeBall } from './snookerEvents';
import { BALL_NAMES, BLACK_VALUE, getBallLabel, type SnookerRules, type SnookerState } from './snookerState';

const EVENT_NAMES: Record<string, string> = {
  turn_end: 'turnEnd',
  play_again: 'playAgain',
  balls_replaced: 'ballsReplaced',
  red_removed: 'redRemoved',
  first_side: 'playsFirst',
  frame_conceded: 'frameConceded',
};

function describeEffect(event: MatchEvent, { before, after }: Transition<SnookerState>): Label | undefined {
  if (event.type === 'set_score') return undefined;
  const winnerIndex = after.framesWon.findIndex(
    (count, sideIndex) => count > getItem(before.framesWon, sideIndex),
  );
  if (winnerIndex !== -1) {
    const score = { scores: after.completedFrames.at(-1)?.points ?? [] };
    return createFramesLabel('event.frameWon', { score }, winnerIndex);
  }
  if (after.frame.isRespottedBlack && !before.frame.isRespottedBlack)
    return createFramesLabel('snooker.respottedBlack');
  if (event.type === 'foul')
    return createFramesLabel('event.points', { value: event.value ?? 0 }, after.frame.strikerIndex);
  const breakPoints = event.type === 'score' ? after.frame.breakPoints : before.frame.breakPoints;
  return breakPoints > 0 ? createFramesLabel('event.break', { points: breakPoints }) : undefined;
}

export function describeSnookerEvent(
  event: MatchEvent,
  _rules: SnookerRules,
  transition?: Transition<SnookerState>,
): EventDescription {
  const { type, sideIndex, value = 1 } = event;
  const caption = transition && describeEffect(event, transition);
  if (type === 'score') {
    const ball = isFreeBall(event) ? createFramesLabel('snooker.freeBall') : getBallLabel(value);
    return { category: 'score', title: createFramesLabel('event.pot', { ball }, sideIndex), caption };
  }
  if (type === 'foul')
    return { category: 'foul', title: createFramesLabel('event.foul', { value }, sideIndex), caption };
  const title = createFramesLabel(`event.${EVENT_NAMES[type] ?? 'setScore'}`, undefined, sideIndex);
  return { category: 'other', title, caption };
}

export function getSnookerCorrectionChoices(rules: SnookerRules): CorrectionChoice[] {
  return [
    ...BALL_NAMES.map((_, index): CorrectionChoice => ({
      category: 'score',
      label: getBallLabel(index + 1),
      action: { type: 'score', value: index + 1 },
      needsSide: true,
    })),
    {
      category: 'foul',
      label: createFramesLabel('snooker.foul'),
      action: { type: 'foul', value: rules.minFoulPoints },
      needsSide: true,
      valueRange: { min: rules.minFoulPoints, max: BLACK_VALUE },
    },
  ];
}
