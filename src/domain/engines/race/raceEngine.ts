import * as z from 'zod';
import { createClock } from '../../core/clock';
import { applyClockEvent, CLOCK_ACTION_SCHEMAS } from '../clockEvents';
import type { Engine } from '../engine';
import { describeRaceEvent, getRaceCorrectionChoices, getRaceRulesSummary } from './raceLabels';
import { raceRulesSchema, type RaceRules } from './raceRules';
import { formatEntrantTime, getRaceResult } from './raceStandings';
import {
  applyRaceEvent,
  createRaceLabel,
  createRaceState,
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
  getResultColumnIndex: () => -1,
  getEventLabel: describeRaceEvent,
  getRulesSummary: getRaceRulesSummary,
  getCorrectionChoices: getRaceCorrectionChoices,

  createClock: () => createClock('up', null),
  // The clock runs on after the last finish, so that undoing a mistaken finish loses no time.
  getNextClockState: (clock, event) =>
    event.type === 'reset' ? createClock('up', null) : applyClockEvent(clock, event),

  getPlayerCredit: ({ type, sideIndex }) =>
    (type === 'lap' || type === 'finish') && sideIndex !== undefined
      ? { sideIndex, prompt: createRaceLabel('credit.lap') }
      : null,
  getPlayerTallies: () => ({ laps: 1 }),
};
