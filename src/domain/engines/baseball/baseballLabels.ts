import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { CorrectionChoice, EventDescription, Transition } from '../engine';
import { MAX_PLAY_RUNS, readPlay } from './baseballActions';
import type { BaseballRules } from './baseballRules';
import { getInningNumber, isBottomHalf, type BaseballState } from './baseballState';
import { PLAY_NAMES } from './plays';

export function getPeriodLabel(halfIndex: number): Label {
  return {
    key: isBottomHalf(halfIndex) ? 'baseball.period.bottom' : 'baseball.period.top',
    params: { number: getInningNumber(halfIndex) },
  };
}

function getPlayTitle(event: MatchEvent): Label {
  const play = readPlay(event);
  const runCount = event.value ?? 0;
  const playLabel = { key: `baseball.play.${play}` };
  if (runCount === 0) return playLabel;
  const runs = { key: 'baseball.count.runs', params: { count: runCount } };
  return play === 'run' ? runs : { key: 'baseball.event.playWithRuns', params: { play: playLabel, runs } };
}

function getPlayCaption({ after }: Transition<BaseballState>, event: MatchEvent): Label {
  if (after.ending) return { key: `baseball.ending.${after.ending}` };
  if (after.halfIndex > event.periodIndex) return { key: 'baseball.event.halfInningEnd' };
  return { key: 'baseball.caption.outs', params: { outs: after.outCount } };
}

export function getEventLabel(
  event: MatchEvent,
  _rules: BaseballRules,
  transition?: Transition<BaseballState>,
): EventDescription {
  switch (event.type) {
    case 'score':
    case 'play':
      return {
        category: 'score',
        title: getPlayTitle(event),
        caption: transition && getPlayCaption(transition, event),
      };
    case 'ball':
    case 'strike':
    case 'foul_ball': {
      const caption = transition && {
        key: 'baseball.caption.count',
        params: { pitches: { scores: [transition.after.ballCount, transition.after.strikeCount] } },
      };
      return { category: 'other', title: { key: `baseball.pitch.${event.type}` }, caption };
    }
    case 'base': {
      const key =
        event.detail?.isOccupied === true ? 'baseball.event.baseOccupied' : 'baseball.event.baseCleared';
      return { category: 'other', title: { key, params: { number: Number(event.detail?.baseIndex) + 1 } } };
    }
    case 'period_end':
      return { category: 'other', title: { key: 'baseball.event.halfInningEnd' } };
    default:
      return { category: 'other', title: { key: 'baseball.event.setScore' } };
  }
}

/** Each play, with the runs that it brought in as its value. */
export function getCorrectionChoices(): CorrectionChoice[] {
  return PLAY_NAMES.map((play) => {
    const minRunCount = play === 'run' || play === 'homeRun' ? 1 : 0;
    return {
      category: 'score',
      label: { key: `baseball.play.${play}` },
      action: { type: 'score', value: minRunCount, detail: { play } },
      needsSide: false,
      valueRange: { min: minRunCount, max: MAX_PLAY_RUNS },
    };
  });
}
