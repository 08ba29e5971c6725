import type { SportId } from '../../src/domain/core/boardIds';
import { createRange } from '../../src/domain/core/arrays';
import type { MatchAction } from '../../src/domain/core/events';
import type { Label } from '../../src/domain/core/label';
import { recordCorrection, type Correction } from '../../src/domain/match/corrections';
import { createMatch, type MatchSetup } from '../../src/domain/match/createMatch';
import type { MatchSide } from '../../src/domain/match/match';
import { getMatchOutcome } from '../../src/domain/match/outcome';
import { applyExpiries, recordAction } from '../../src/domain/match/recordAction';
import type { ActionResult, MatchSession } from '../../src/domain/match/session';
import { redoLastUndo, undoLastEvent } from '../../src/domain/match/undoRedo';
import { getSport } from '../../src/domain/sports/catalog';

export const START_EPOCH_MS = Date.UTC(2027, 0, 10, 17, 30);
const SIDE_NAMES = ['Lions', 'Hawks'];
const SIDE_COLORS = ['#DC2626', '#0F766E'];

export function createSides(sideCount: number, names = SIDE_NAMES): MatchSide[] {
  return createRange(sideCount).map((sideIndex) => ({
    sideIndex,
    teamSnapshot: {
      name: names[sideIndex] ?? `Side ${sideIndex + 1}`,
      colorPrimary: SIDE_COLORS[sideIndex % SIDE_COLORS.length],
      colorSecondary: '#FFFFFF',
    },
  }));
}

/** The setup of a default match of `sportId`. `overrides.rules` holds the differences from the default rules. */
export function createSetup(sportId: SportId, overrides: Partial<MatchSetup> = {}): MatchSetup {
  const sport = getSport(sportId);
  return {
    sportId,
    sides: createSides(sport.sides.defaultCount),
    themeId: 'arena',
    playerCreditOn: false,
    ...overrides,
    rules: { ...sport.defaultRules, ...overrides.rules },
  };
}

let idCount = 0;

/** Plays a match through the domain functions that the app's buttons call, with explicit time. */
export class MatchDriver<State = any> {
  nowMs: number;
  session: MatchSession;

  constructor(sportId: SportId, overrides: Partial<MatchSetup> = {}, startEpochMs = START_EPOCH_MS) {
    this.nowMs = startEpochMs;
    this.session = createMatch(createSetup(sportId, overrides), this.environment);
  }

  get environment() {
    return {
      nowMs: this.nowMs,
      createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    };
  }

  get state() {
    return this.session.state as State;
  }

  get outcome() {
    return getMatchOutcome(this.session);
  }

  private applyResult(result: ActionResult): Label | null {
    this.session = result.session;
    return result.rejection;
  }

  /** Returns the rejection, or null when `action` was logged. */
  tryAction(action: MatchAction) {
    return this.applyResult(recordAction(this.session, action, this.environment));
  }

  /** Logs each action, and throws on a rejection. */
  recordActions(...actions: MatchAction[]) {
    for (const action of actions) {
      const rejection = this.tryAction(action);
      if (rejection) throw new Error(`action ${JSON.stringify(action)} was rejected with ${rejection.key}`);
    }
    return this;
  }

  advanceTime(durationMs: number) {
    this.nowMs += durationMs;
    this.session = applyExpiries(this.session, this.environment);
    return this;
  }

  undoEvent() {
    return this.applyResult(undoLastEvent(this.session, this.environment));
  }

  redoEvent() {
    return this.applyResult(redoLastUndo(this.session, this.environment));
  }

  correctEvent(correction: Correction) {
    return this.applyResult(recordCorrection(this.session, correction, this.environment));
  }
}
