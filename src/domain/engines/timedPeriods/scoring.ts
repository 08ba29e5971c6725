import { incrementItem, replaceItem } from '../../core/arrays';
import type { MatchAction, MatchEvent } from '../../core/events';
import { getOpponentIndex } from '../../core/sides';
import { applyKickOff, assignPossession } from './drive';
import { hasGameClock, type ScoreType, type TimedPeriodsRules } from './rules';
import { createShotClock, getSide, type TimedPeriodsState } from './state';
import { applyPowerPlayGoal, countSuspensions, endPossessionSuspensions } from './suspensions';

export function createScoreAction(scoreType: ScoreType, sideIndex?: number): MatchAction {
  return { type: 'score', sideIndex, value: scoreType.value, detail: { scoreType: scoreType.kind } };
}

/** `sideIndex` is the side whose score rises. */
export function createOwnGoalAction(scoreType: ScoreType, sideIndex?: number): MatchAction {
  const action = createScoreAction(scoreType, sideIndex);
  return { ...action, detail: { ...action.detail, isOwnGoal: true } };
}

export function isOwnGoal(action: MatchAction): boolean {
  return action.detail?.isOwnGoal === true;
}

/** Without `detail.scoreType`, the first score type with the action's value. */
export function findScoreType(action: MatchAction, rules: TimedPeriodsRules): ScoreType | undefined {
  const kind = action.detail?.scoreType;
  return rules.scoreTypes.find(
    (type) => type.value === action.value && (kind === undefined || type.kind === kind),
  );
}

export function isConversion({ kind }: ScoreType): boolean {
  return kind === 'conversion' || kind === 'extraPoint' || kind === 'twoPointConversion';
}

function earnsConversion({ kind }: ScoreType): boolean {
  return kind === 'try' || kind === 'touchdown';
}

/** False for a conversion that no try or touchdown has earned. The defence can return a two-point attempt. */
export function isScoreAvailable(
  state: TimedPeriodsState,
  sideIndex: number,
  scoreType: ScoreType,
  rules: TimedPeriodsRules,
): boolean {
  if (!isConversion(scoreType) || !rules.scoreTypes.some(earnsConversion)) return true;
  if (scoreType.kind === 'twoPointConversion') return state.conversionSideIndex !== null;
  return state.conversionSideIndex === sideIndex;
}

/** Who has the ball after a score in a sport with downs. */
function updateDrive(
  state: TimedPeriodsState,
  sideIndex: number,
  scoreType: ScoreType,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  if (earnsConversion(scoreType))
    return { ...assignPossession(state, sideIndex, state.drive, rules), playClock: null };
  if (scoreType.kind === 'safety') return applyKickOff(state, getOpponentIndex(sideIndex), rules);
  return applyKickOff(
    state,
    (isConversion(scoreType) ? state.conversionSideIndex : null) ?? sideIndex,
    rules,
  );
}

/** The side with the next centre pass. Other markers do not change by themselves. */
export function alternateCentrePass(state: TimedPeriodsState, rules: TimedPeriodsRules): number | null {
  const { possessionSideIndex } = state;
  const alternates = rules.possessionMarker === 'centrePass' && possessionSideIndex !== null;
  return alternates ? getOpponentIndex(possessionSideIndex) : possessionSideIndex;
}

export function applyScore(
  state: TimedPeriodsState,
  sideIndex: number,
  event: MatchEvent,
  rules: TimedPeriodsRules,
): TimedPeriodsState {
  const scoreType = findScoreType(event, rules);
  if (!scoreType) return state;

  let next = state;
  if (countSuspensions(state) > 0)
    next = endPossessionSuspensions(applyPowerPlayGoal(next, sideIndex, event.playedTimeMs, rules));
  if (rules.downCount > 0) next = updateDrive(next, sideIndex, scoreType, rules);
  const side = getSide(next, sideIndex);
  const periodScores = incrementItem(side.periodScores, side.periodScores.length - 1, scoreType.value);
  return {
    ...next,
    sides: replaceItem(next.sides, sideIndex, { ...side, score: side.score + scoreType.value, periodScores }),
    possessionSideIndex: alternateCentrePass(next, rules),
    conversionSideIndex: earnsConversion(scoreType) ? sideIndex : null,
    shotClock: createShotClock(event.playedTimeMs, rules.shotClockMs),
    // Without a game clock, a score is the only sign that play has restarted.
    activeBreak: hasGameClock(rules) || state.isPeriodEnded ? next.activeBreak : null,
  };
}
