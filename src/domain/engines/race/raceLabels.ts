import type { MatchEvent } from '../../core/events';
import type { Label } from '../../core/label';
import type { CorrectionChoice, EventDescription, Transition } from '../engine';
import type { RaceRules } from './raceRules';
import { createRaceLabel, getWithdrawal, WITHDRAWALS, type RaceState } from './raceState';
import { formatRaceTime, roundRaceTime } from './raceTime';

function describeLap(
  event: MatchEvent,
  rules: RaceRules,
  transition?: Transition<RaceState>,
): EventDescription {
  const entrant = transition?.after.entrants[event.sideIndex ?? 0];
  const isFinish = event.type === 'finish' || rules.lapCount === 1 || entrant?.status === 'finished';
  const title = createRaceLabel(isFinish ? 'event.finish' : 'event.lap', undefined, event.sideIndex);
  const lap = entrant?.recentLaps[0];
  if (!lap) return { category: 'score', title };
  const caption = createRaceLabel(lap.lapNumber === 1 && isFinish ? 'event.time' : 'event.lapTimes', {
    lapNumber: lap.lapNumber,
    lapTime: formatRaceTime(lap.lapTimeMs, rules.precision),
    time: formatRaceTime(lap.splitMs, rules.precision),
  });
  return { category: 'score', title, caption };
}

export function describeRaceEvent(
  event: MatchEvent,
  rules: RaceRules,
  transition?: Transition<RaceState>,
): EventDescription {
  const time = formatRaceTime(roundRaceTime(event.playedTimeMs, rules.precision), rules.precision);
  const createTitle = (name: string): Label => createRaceLabel(`event.${name}`, { time }, event.sideIndex);
  switch (event.type) {
    case 'lap':
    case 'finish':
      return describeLap(event, rules, transition);
    case 'split':
      return { category: 'score', title: createTitle('split'), caption: createTitle('time') };
    case 'withdrawal':
      return { category: 'foul', title: createTitle(getWithdrawal(event)) };
    case 'time_queued':
      return { category: 'other', title: createTitle('timeQueued') };
    case 'time_discarded':
      return { category: 'other', title: createTitle('timeDiscarded') };
    default:
      return { category: 'clock', title: createTitle('reset') };
  }
}

export function getRaceCorrectionChoices(rules: RaceRules): CorrectionChoice[] {
  const timingTypes = rules.lapCount === 1 ? ['finish', 'split'] : ['lap', 'finish', 'split'];
  return [
    ...timingTypes.map((type): CorrectionChoice => ({
      category: 'score',
      label: createRaceLabel(`action.${type}`),
      action: { type },
      needsSide: true,
    })),
    ...WITHDRAWALS.map((reason): CorrectionChoice => ({
      category: 'foul',
      label: createRaceLabel(`action.${reason}`),
      action: { type: 'withdrawal', detail: { reason } },
      needsSide: true,
    })),
  ];
}

export function getRaceRulesSummary(rules: RaceRules): Label[] {
  return [
    rules.lapCount === 0
      ? createRaceLabel('summary.openLaps')
      : createRaceLabel('summary.laps', { count: rules.lapCount }),
    createRaceLabel(`summary.${rules.precision}`),
    ...(rules.hasFinishQueue ? [createRaceLabel('summary.finishQueue')] : []),
  ];
}
