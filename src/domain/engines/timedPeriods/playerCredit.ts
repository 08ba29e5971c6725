import type { MatchEvent } from '../../core/events';
import { getOpponentIndex } from '../../core/sides';
import type { PlayerCredit, Transition } from '../engine';
import { getPenaltyTypeLabel, getScoreTypeLabel, isNamedScore } from './eventLabels';
import { findPenaltyType } from './penalties';
import type { TimedPeriodsRules } from './rules';
import { createOwnGoalAction, findScoreType, isOwnGoal } from './scoring';
import { getSide, type TimedPeriodsState } from './state';

export function getPlayerCredit(event: MatchEvent, rules: TimedPeriodsRules): PlayerCredit | null {
  const { type, sideIndex } = event;
  if (sideIndex === undefined) return null;
  if (type === 'foul') return { sideIndex, prompt: { key: 'timedPeriods.credit.foul' } };
  if (type === 'shoot_out') return { sideIndex, prompt: { key: 'timedPeriods.credit.shootOut' } };
  const penaltyType = type === 'penalty' ? findPenaltyType(event, rules) : undefined;
  if (penaltyType) {
    const params = { event: getPenaltyTypeLabel(penaltyType) };
    return { sideIndex, prompt: { key: 'timedPeriods.credit.penalty', params } };
  }
  const scoreType = type === 'score' ? findScoreType(event, rules) : undefined;
  if (!scoreType || scoreType.kind === 'penaltyTry') return null;
  if (isOwnGoal(event))
    return { sideIndex: getOpponentIndex(sideIndex), prompt: { key: 'timedPeriods.credit.ownGoal' } };
  const key = isNamedScore(scoreType) ? 'timedPeriods.credit.namedScore' : 'timedPeriods.credit.points';
  return {
    sideIndex,
    prompt: { key, params: { event: getScoreTypeLabel(scoreType) } },
    suggestsPreviousPlayer: scoreType.kind === 'freeThrow',
    alternative:
      scoreType.kind === 'goal'
        ? {
            label: { key: 'timedPeriods.credit.ownGoalButton' },
            action: createOwnGoalAction(scoreType, sideIndex),
          }
        : undefined,
  };
}

function getPenaltyTallies(
  event: MatchEvent,
  rules: TimedPeriodsRules,
  { before, after }: Transition<TimedPeriodsState>,
): Record<string, number> {
  const kind = findPenaltyType(event, rules)?.kind;
  if (kind === undefined || before === after) return {};
  if (kind === 'exclusion' || kind === 'penaltyFoul') return { fouls: 1, [kind]: 1 };
  const sideIndex = event.sideIndex ?? 0;
  const isSentOff = getSide(after, sideIndex).redCardCount > getSide(before, sideIndex).redCardCount;
  return isSentOff ? { [kind]: 1, redCard: 1 } : { [kind]: 1 };
}

export function getPlayerTallies(
  event: MatchEvent,
  rules: TimedPeriodsRules,
  transition: Transition<TimedPeriodsState>,
): Record<string, number> {
  if (event.type === 'foul') return { fouls: 1 };
  if (event.type === 'penalty') return getPenaltyTallies(event, rules, transition);
  if (event.type === 'shoot_out') return event.value === 1 ? { shootOutGoal: 1 } : {};
  const scoreType = event.type === 'score' ? findScoreType(event, rules) : undefined;
  if (!scoreType) return {};
  if (isOwnGoal(event)) return { ownGoal: 1 };
  return scoreType.kind === 'point'
    ? { points: scoreType.value }
    : { points: scoreType.value, [scoreType.kind]: 1 };
}

export function isPlayerOut(tallies: Record<string, number>, rules: TimedPeriodsRules): boolean {
  const hasReached = (tally: string, limit: number): boolean => limit > 0 && (tallies[tally] ?? 0) >= limit;
  return (
    hasReached('redCard', 1) ||
    hasReached('fouls', rules.playerFoulLimit) ||
    hasReached('suspension', rules.playerSuspensionLimit)
  );
}
