import type { MatchAction, MatchEvent } from '../core/events';
import type { CorrectionChoice } from '../engines/engine';
import { describeEvent } from './describeEvent';
import type { MatchSession } from './session';

/** The kinds of event that can replace `event`, or, without it, that can be added. */
export function listCorrectionChoices(session: MatchSession, event?: MatchEvent): CorrectionChoice[] {
  const choices = session.sport.engine.getCorrectionChoices(session.rules);
  if (!event) return choices;
  const { category } = describeEvent(session, event);
  return choices.filter((choice) => choice.category === category);
}

/** True when `choice` describes `action`, whatever its side and player. */
function isChoiceOf(choice: CorrectionChoice, action: MatchAction): boolean {
  const { type, value, detail = {} } = choice.action;
  const hasSameValue = choice.valueRange !== undefined || value === action.value;
  return (
    type === action.type &&
    hasSameValue &&
    Object.entries(detail).every(([name, expected]) => String(action.detail?.[name]) === String(expected))
  );
}

/** The index of the choice that describes `action` with the most `detail` fields, or -1 when none does. */
export function findChoiceIndex(choices: readonly CorrectionChoice[], action: MatchAction): number {
  const fieldCounts = choices.map((choice) =>
    isChoiceOf(choice, action) ? Object.keys(choice.action.detail ?? {}).length : -1,
  );
  return fieldCounts.indexOf(Math.max(0, ...fieldCounts));
}
