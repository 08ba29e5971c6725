import type { SportId } from '../core/boardIds';
import { createClock } from '../core/clock';
import type { Rules } from '../engines/ruleFields';
import { getSport } from '../sports/catalog';
import { matchSchema, type LineUpPlayer, type MatchSide } from './match';
import { replayMatch } from './replay';
import type { ActionEnvironment, MatchSession } from './session';

export interface MatchSetup {
  sportId: SportId;
  rules: Rules;
  sides: readonly MatchSide[];
  themeId: string;
  playerCreditOn: boolean;
  lineUp?: readonly LineUpPlayer[];
  competitionId?: string;
  fixtureId?: string;
}

/** Creates a match with its own copy of `setup.rules`. Throws when `setup` does not satisfy `matchSchema`. */
export function createMatch(setup: MatchSetup, environment: ActionEnvironment): MatchSession {
  const { engine } = getSport(setup.sportId);
  const rulesSnapshot = engine.rulesSchema.parse(setup.rules);
  const clock = engine.createClock?.(rulesSnapshot);
  const match = matchSchema.parse({
    ...setup,
    id: environment.createId(),
    rulesSnapshot,
    clock: clock ?? createClock('up', null),
    state: clock ? 'paused' : 'running',
    createdAt: environment.nowMs,
    source: 'local',
  });
  return replayMatch(match, []);
}
