import fc from 'fast-check';
import { listCorrectionChoices } from '../../src/domain/match/correctionChoices';
import type { Correction } from '../../src/domain/match/corrections';
import type { MatchSetup } from '../../src/domain/match/createMatch';
import { validateAction } from '../../src/domain/match/recordAction';
import type { MatchSession } from '../../src/domain/match/session';
import { getPresetRules, type SportDef } from '../../src/domain/sports/sportDef';
import { ACTION_GENERATORS } from '../actionGenerators';
import { createSides, MatchDriver } from './MatchDriver';

/** One thing that an operator does. `pick` and `secondPick` select among whatever is possible at that moment. */
export interface RandomStep {
  kind: 'action' | 'undo' | 'redo' | 'correction';
  pick: number;
  secondPick: number;
  /** The time that passes before the step. */
  gapMs: number;
}

export const PROPERTY_SEED = 20270110;

const pickArbitrary = fc.noBias(fc.nat(9999));

export const gapArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.nat(3000) },
  { weight: 3, arbitrary: fc.nat(60_000) },
  { weight: 1, arbitrary: fc.nat(3_600_000) },
);

export function createStepsArbitrary(maxLength: number, minLength = 0) {
  const kind = fc.oneof(
    { weight: 16, arbitrary: fc.constant('action' as const) },
    { weight: 2, arbitrary: fc.constant('undo' as const) },
    { weight: 1, arbitrary: fc.constant('redo' as const) },
    { weight: 2, arbitrary: fc.constant('correction' as const) },
  );
  const step = fc.record({ kind, pick: pickArbitrary, secondPick: pickArbitrary, gapMs: gapArbitrary });
  return fc.array(step, { minLength, maxLength, size: 'max' });
}

export function pickItem<Item>(items: readonly Item[], pick: number): Item | undefined {
  return items[pick % items.length];
}

export function pickAllowedAction(session: MatchSession, pick: number, nowMs: number) {
  const actions = ACTION_GENERATORS[session.sport.engine.id].listActions(session);
  return pickItem(
    actions.filter((action) => validateAction(session, action, nowMs) === null),
    pick,
  );
}

export function pickCorrection(
  session: MatchSession,
  { pick, secondPick }: Pick<RandomStep, 'pick' | 'secondPick'>,
): Correction | undefined {
  const target = pickItem(session.steps, pick)?.event;
  const kind = pickItem(['undo', 'replace', 'insertBefore'] as const, secondPick)!;
  if (!target) return undefined;
  if (kind === 'undo') return { kind, seq: target.seq };
  const choices = listCorrectionChoices(session, kind === 'replace' ? target : undefined);
  const choice = pickItem(choices, pick + secondPick);
  if (!choice) return undefined;
  const { valueRange, needsSide } = choice;
  const value = valueRange
    ? valueRange.min + (pick % (valueRange.max - valueRange.min + 1))
    : choice.action.value;
  const sideIndex = needsSide ? pick % session.match.sides.length : undefined;
  return { kind, seq: target.seq, action: { ...choice.action, value, sideIndex } };
}

function applyRandomStep(driver: MatchDriver, step: RandomStep) {
  driver.advanceTime(step.gapMs);
  if (step.kind === 'undo') driver.undoEvent();
  if (step.kind === 'redo') driver.redoEvent();
  const action = step.kind === 'action' && pickAllowedAction(driver.session, step.pick, driver.nowMs);
  if (action) driver.recordActions(action);
  const correction = step.kind === 'correction' && pickCorrection(driver.session, step);
  if (correction) driver.correctEvent(correction);
  // The step itself can make an expiry due, as an adjust to zero does.
  driver.advanceTime(0);
}

export function pickPresetSetup(sport: SportDef, presetPick: number): Partial<MatchSetup> {
  const preset = pickItem(sport.presets, presetPick)!;
  return {
    rules: getPresetRules(sport, preset),
    sides: createSides(preset.sideCount ?? sport.sides.defaultCount),
  };
}

/** The input of `playRandomMatch`: a preset and up to 80 steps. */
export const matchScriptArbitrary = fc.record({ presetPick: pickArbitrary, steps: createStepsArbitrary(80) });

export function playRandomMatch(
  sport: SportDef,
  { presetPick, steps }: { presetPick: number; steps: RandomStep[] },
) {
  const driver = new MatchDriver(sport.id, pickPresetSetup(sport, presetPick));
  for (const step of steps) applyRandomStep(driver, step);
  return driver;
}
