import { SECOND_MS } from '../../core/durations';
import type { MatchEvent } from '../../core/events';
import { createLabelFactory, type Label } from '../../core/label';
import { SIDE_INDEXES } from '../../core/sides';
import type { EventCategory, EventDescription, Transition } from '../engine';
import { isWonOnScore } from './decision';
import { isGoalToGo } from './drive';
import { getFoulBonus } from './fouls';
import { findPenaltyType, isSecondYellow } from './penalties';
import { getPeriodLabel } from './periodLabels';
import type { PenaltyType, ScoreType, TimedPeriodsRules } from './rules';
import { findScoreType, isOwnGoal } from './scoring';
import { getShootOutScores } from './shootOut';
import { getScores, getSide, type Drive, type TimedPeriodsState } from './state';
import { getActiveSuspensions } from './suspensions';
import { getRemainingTimeoutCount } from './timeouts';

const createCaption = createLabelFactory('timedPeriods.caption');

const CATEGORIES: Record<string, EventCategory> = {
  score: 'score',
  shoot_out: 'score',
  foul: 'foul',
  penalty: 'foul',
  timeout: 'timeout',
  period_start: 'clock',
  period_end: 'clock',
  added_time: 'clock',
  break_end: 'clock',
  shot_clock_reset: 'clock',
  shot_clock_hold: 'clock',
  shot_clock_resume: 'clock',
  shoot_out_timer: 'clock',
  play_clock: 'clock',
};

/** False for a score that people call by its value, such as "+2". */
export function isNamedScore({ kind }: ScoreType): boolean {
  return kind !== 'point' && kind !== 'freeThrow' && kind !== 'twoPointer' && kind !== 'threePointer';
}

/** "+2" or "Try". */
export function getScoreTypeLabel(scoreType: ScoreType): Label {
  return isNamedScore(scoreType)
    ? { key: `timedPeriods.choice.kind.${scoreType.kind}` }
    : { key: 'timedPeriods.event.points', params: { value: scoreType.value } };
}

export function getPenaltyTypeLabel({ kind }: PenaltyType): Label {
  return { key: `timedPeriods.choice.kind.${kind}` };
}

/** "2nd & 7". */
export function getDriveLabel(drive: Drive, rules: TimedPeriodsRules): Label {
  return {
    key: isGoalToGo(drive, rules) ? 'timedPeriods.drive.goalToGo' : 'timedPeriods.drive.downAndDistance',
    params: { down: { key: `timedPeriods.drive.down${drive.down}` }, distance: drive.distanceYards },
  };
}

function getPlayKey({ value = 0, detail }: MatchEvent): string {
  if (detail?.isPenalty === true) return value < 0 ? 'offencePenalty' : 'defencePenalty';
  if (value === 0) return 'noGain';
  return value < 0 ? 'loss' : 'gain';
}

function getTitle(event: MatchEvent, rules: TimedPeriodsRules): Label {
  const { type, sideIndex, value = 0 } = event;
  const createTitle = (name: string, params?: Label['params']): Label => ({
    key: `timedPeriods.event.${name}`,
    params,
    sideIndex,
  });
  switch (type) {
    case 'score': {
      if (isOwnGoal(event)) return createTitle('ownGoal');
      const scoreType = findScoreType(event, rules) ?? { kind: 'point', value };
      return createTitle('bySide', { event: getScoreTypeLabel(scoreType) });
    }
    case 'penalty': {
      const penaltyType = findPenaltyType(event, rules);
      return penaltyType
        ? createTitle('bySide', { event: getPenaltyTypeLabel(penaltyType) })
        : createTitle('foul');
    }
    case 'period_start':
    case 'period_end':
      return createTitle(type, { period: getPeriodLabel(event.periodIndex, rules) });
    case 'added_time':
      return createTitle(type, { value });
    case 'shot_clock_reset':
    case 'play_clock':
      return value === 0 ? createTitle('snap') : createTitle(type, { seconds: value / SECOND_MS });
    case 'possession':
      return createTitle(
        rules.downCount > 0 || rules.possessionMarker === 'none' ? 'ball' : rules.possessionMarker,
      );
    case 'shoot_out':
      return createTitle(value === 1 ? 'shootOutGoal' : 'shootOutMiss');
    case 'play':
      return createTitle(getPlayKey(event), { yards: Math.abs(value) });
    default:
      return createTitle(type);
  }
}

function countActiveSuspensions(state: TimedPeriodsState, playedTimeMs: number): number {
  return SIDE_INDEXES.flatMap((sideIndex) => getActiveSuspensions(state, sideIndex, playedTimeMs)).length;
}

function getCaption(
  event: MatchEvent,
  rules: TimedPeriodsRules,
  { before, after }: Transition<TimedPeriodsState>,
): Label | undefined {
  const sideIndex = event.sideIndex ?? 0;

  switch (event.type) {
    case 'score':
      if (isWonOnScore(after, rules)) return createCaption('winningScore');
      return countActiveSuspensions(after, event.playedTimeMs) <
        countActiveSuspensions(before, event.playedTimeMs)
        ? createCaption('suspensionEnded')
        : undefined;
    case 'foul': {
      const number = getSide(after, sideIndex).foulCount;
      return createCaption(getFoulBonus(number, after.periodIndex, rules) ?? 'teamFoul', { number });
    }
    case 'timeout':
      return createCaption('timeoutsLeft', {
        remaining: getRemainingTimeoutCount(after, sideIndex, event.playedTimeMs, rules),
      });
    case 'penalty': {
      if (isSecondYellow(getSide(before, sideIndex), event, rules)) return createCaption('secondYellow');
      const durationMs = findPenaltyType(event, rules)?.durationMs ?? 0;
      return durationMs > 0 ? createCaption('suspended', { duration: { durationMs } }) : undefined;
    }
    case 'shoot_out':
      return createCaption('shootOutScore', { scores: { scores: getShootOutScores(after) } });
    case 'period_end':
    case 'set_score':
      return createCaption('score', { scores: { scores: getScores(after) } });
    case 'play':
    case 'drive_set': {
      const isTurnover = event.type === 'play' && after.possessionSideIndex !== before.possessionSideIndex;
      return isTurnover ? createCaption('turnoverOnDowns') : getDriveLabel(after.drive, rules);
    }
    default:
      return undefined;
  }
}

export function getEventLabel(
  event: MatchEvent,
  rules: TimedPeriodsRules,
  transition?: Transition<TimedPeriodsState>,
): EventDescription {
  return {
    category: CATEGORIES[event.type] ?? 'other',
    title: getTitle(event, rules),
    caption: transition && getCaption(event, rules, transition),
  };
}
