import * as z from 'zod';
import { createClock, stopClock } from '../../core/clock';
import { applyClockEvent } from '../clockEvents';
import { CLOCK_ACTION_SCHEMAS } from '../commonActions';
import type { Engine } from '../engine';
import { describeRaceEvent, getRaceCorrectionChoices, getRaceRulesSummary } from './raceLabels';
import { raceRulesSchema, type RaceRules } from './raceRules';
import { formatEntrantTime, getRaceResult } from './raceStandings';
import {
  applyRaceEvent,
  createRaceLabel,
  createRaceState,
  isRaceOver,
  validateRaceEvent,
  WITHDRAWALS,
  type RaceState,
} from './raceState';

export const raceEngine: Engine<RaceRules, RaceState> = {
  id: 'race',
  rulesSchema: raceRulesSchema,
  actionSchema: z.discriminatedUnion('type', [
    ...CLOCK_ACTION_SCHEMAS,
    z.object({ type: z.literal(['lap', 'finish', 'split', 'time_queued', 'time_discarded', 'reset']) }),
    z.object({ type: z.literal('withdrawal'), detail: z.object({ reason: z.literal(WITHDRAWALS) }) }),
  ]),

  createInitialState: (_rules, sideCount) => createRaceState(sideCount),
  validateEvent: validateRaceEvent,
  applyEvent: applyRaceEvent,

  getMatchResult: getRaceResult,
  getRunningScore: (state, rules) => ({
    scoreTexts: state.entrants.map((entrant) => formatEntrantTime(entrant, rules)),
    lead: null,
  }),
  getPeriodLabel: () => createRaceLabel('period'),
  getEventLabel: describeRaceEvent,
  getRulesSummary: getRaceRulesSummary,
  getCorrectionChoices: getRaceCorrectionChoices,

  createClock: () => createClock('up', null),
  getNextClockState: (clock, event, _rules, { after }) => {
    if (event.type === 'reset') return createClock('up', null);
    const nextClock = applyClockEvent(clock, event);
    return isRaceOver(after) ? stopClock(nextClock, event.wallTime) : nextClock;
  },

  getPlayerCredit: ({ type, sideIndex }) =>
    (type === 'lap' || type === 'finish') && sideIndex !== undefined
      ? { sideIndex, prompt: createRaceLabel('credit.lap') }
      : null,
  getPlayerTallies: () => ({ laps: 1 }),
};
