import { SECOND_MS } from '../../core/durations';
import type { Label } from '../../core/label';
import { getLeaderIndex } from '../../core/sides';
import type { CorrectionChoice, Engine, MatchResult, RunningScore } from '../engine';
import { actionSchema } from './actionSchema';
import { applyEvent } from './applyEvent';
import { isInterval, isMatchDecided } from './decision';
import { getEventLabel, getPenaltyTypeLabel, getScoreTypeLabel } from './eventLabels';
import {
  createPeriodClock,
  getBreakCountdown,
  getEventTiming,
  getExpiryEvent,
  getNextClockState,
  getSignalTimes,
} from './gameClock';
import { createPenaltyAction } from './penalties';
import { getPeriodLabel, getShortPeriodLabel } from './periodLabels';
import { getStage } from './periods';
import { getPlayerCredit, getPlayerTallies, isPlayerOut } from './playerCredit';
import { hasGameClock, hasShotClock, rulesSchema, type TimedPeriodsRules } from './rules';
import { getScoreForm } from './scoreForm';
import { createOwnGoalAction, createScoreAction } from './scoring';
import { getShootOutScores } from './shootOut';
import { createInitialState, getScores, getSide, type TimedPeriodsState } from './state';
import { validateEvent } from './validateEvent';

function getResultNote(state: TimedPeriodsState, rules: TimedPeriodsRules): Label | undefined {
  const stage = getStage(state.periodIndex, rules);
  if (stage === 'shootOut') {
    return { key: 'timedPeriods.note.shootOut', params: { scores: { scores: getShootOutScores(state) } } };
  }
  if (stage === 'regulation' || !isMatchDecided(state, rules)) return undefined;
  return {
    key: rules.overtimePeriodCount === 2 ? 'timedPeriods.note.extraTime' : 'timedPeriods.note.overtime',
  };
}

function getMatchResult(state: TimedPeriodsState, rules: TimedPeriodsRules): MatchResult {
  const scores = getScores(state);
  return {
    scores,
    scoreTexts: scores.map(String),
    periods: getSide(state, 0).periodScores.map((_, periodIndex) => ({
      label: getShortPeriodLabel(periodIndex, rules),
      scores: state.sides.map((side) => side.periodScores[periodIndex] ?? null),
    })),
    isDecided: isMatchDecided(state, rules),
    leaderSideIndex: getLeaderIndex(scores) ?? getLeaderIndex(getShootOutScores(state)),
    note: getResultNote(state, rules),
  };
}

function getRunningScore(state: TimedPeriodsState): RunningScore {
  return {
    scoreTexts: getScores(state).map(String),
    lead: getSide(state, 0).score - getSide(state, 1).score,
  };
}

function getRulesSummary(rules: TimedPeriodsRules): Label[] {
  const duration = { durationMs: rules.periodDurationMs };
  const phrases: [isShown: boolean, name: string, params?: Label['params']][] = [
    [hasGameClock(rules), 'periods', { periodCount: rules.periodCount, duration }],
    [!hasGameClock(rules), 'noClock'],
    [rules.targetScore > 0, 'target', { score: rules.targetScore }],
    [hasGameClock(rules) && rules.isRunningClock && !rules.countsUp, 'runningClock'],
    [hasShotClock(rules), 'shotClock', { seconds: rules.shotClockMs / SECOND_MS }],
    [rules.playClockMs > 0, 'playClock', { seconds: rules.playClockMs / SECOND_MS }],
    [rules.hasOvertime, rules.overtimeEnd === 'goldenGoal' ? 'goldenGoal' : 'overtime'],
    [rules.tieBreak === 'shootOut', 'shootOut'],
  ];
  return phrases
    .filter(([isShown]) => isShown)
    .slice(0, 3)
    .map(([, name, params]) => ({ key: `timedPeriods.summary.${name}`, params }));
}

function getCorrectionChoices(rules: TimedPeriodsRules): CorrectionChoice[] {
  const choices: Omit<CorrectionChoice, 'needsSide'>[] = rules.scoreTypes.map((scoreType) => ({
    category: 'score',
    label: getScoreTypeLabel(scoreType),
    action: createScoreAction(scoreType),
  }));
  const goalType = rules.scoreTypes.find(({ kind }) => kind === 'goal');
  if (goalType) {
    choices.push({
      category: 'score',
      label: { key: 'timedPeriods.correction.ownGoal' },
      action: createOwnGoalAction(goalType),
    });
  }
  if (rules.tieBreak === 'shootOut') {
    choices.push(
      {
        category: 'score',
        label: { key: 'timedPeriods.correction.shootOutGoal' },
        action: { type: 'shoot_out', value: 1 },
      },
      {
        category: 'score',
        label: { key: 'timedPeriods.correction.shootOutMiss' },
        action: { type: 'shoot_out', value: 0 },
      },
    );
  }
  if (rules.countsFouls) {
    choices.push({ category: 'foul', label: { key: 'timedPeriods.control.foul' }, action: { type: 'foul' } });
  }
  for (const penaltyType of rules.penaltyTypes) {
    choices.push({
      category: 'foul',
      label: getPenaltyTypeLabel(penaltyType),
      action: createPenaltyAction(penaltyType),
    });
  }
  if (rules.timeoutCount > 0) {
    choices.push({
      category: 'timeout',
      label: { key: 'timedPeriods.control.timeout' },
      action: { type: 'timeout' },
    });
  }
  return choices.map((choice) => ({ ...choice, needsSide: true }));
}

export const timedPeriodsEngine: Engine<TimedPeriodsRules, TimedPeriodsState> = {
  id: 'timedPeriods',
  rulesSchema,
  actionSchema,
  createInitialState,
  validateEvent,
  applyEvent,
  getMatchResult,
  getRunningScore,
  getPeriodLabel,
  getEventLabel,
  getRulesSummary,
  getCorrectionChoices,
  getScoreForm,
  createClock: (rules) => (hasGameClock(rules) ? createPeriodClock(0, 0, rules) : null),
  getEventTiming,
  getNextClockState,
  getStartAction: (state, rules) => ({ type: isInterval(state, rules) ? 'period_start' : 'clock_start' }),
  getExpiryEvent,
  getBreakCountdown,
  getSignalTimes,
  getPlayerCredit,
  getPlayerTallies,
  isPlayerOut,
};
