import { createRange, getItem } from '../../domain/core/arrays';
import type { SideSetup } from '../../domain/sports/sportDef';
import type { SideDraft } from '../../domain/teams/sideDraft';
import { getTextColorOn } from '../../theme/contrast';
import { TEAM_COLORS } from '../../theme/tokens';
import type { Translator } from '../../translations/translator';

/** "Home", "White" or "Lane 3". */
export function getDefaultSideName(
  { kind, defaults }: SideSetup,
  sideIndex: number,
  { translate, translateLabel }: Translator,
): string {
  const nameKey = defaults?.[sideIndex]?.nameKey;
  if (nameKey !== undefined) return translateLabel({ key: nameKey });
  if (kind === 'team' && sideIndex < 2)
    return translate(sideIndex === 0 ? 'setup.side.home' : 'setup.side.away');
  return translate(`setup.side.${kind}`, { position: sideIndex + 1 });
}

export function createDefaultSide(setup: SideSetup, sideIndex: number, translator: Translator): SideDraft {
  const colorPrimary =
    setup.defaults?.[sideIndex]?.color ?? getItem(TEAM_COLORS, sideIndex % TEAM_COLORS.length);
  const name = getDefaultSideName(setup, sideIndex, translator);
  return { teamSnapshot: { name, colorPrimary, colorSecondary: getTextColorOn(colorPrimary) } };
}

/** A side that the user has chosen or named, or null for one that has the defaults of its position. */
export type SideChoice = SideDraft | null;

export function resolveSides(
  setup: SideSetup,
  choices: readonly SideChoice[],
  translator: Translator,
): SideDraft[] {
  return choices.map((choice, sideIndex) => choice ?? createDefaultSide(setup, sideIndex, translator));
}

/** Pads `choices` to `sideCount`, or shortens it without dropping a side that the user chose. */
export function resizeChoices(choices: readonly SideChoice[], sideCount: number): SideChoice[] {
  const length = Math.max(sideCount, choices.findLastIndex((choice) => choice !== null) + 1);
  return createRange(length).map((sideIndex) => choices[sideIndex] ?? null);
}

/** Reverses the sides. A side without a team takes the default colour of its new position, as White does in chess. */
export function swapChoices(
  setup: SideSetup,
  choices: readonly SideChoice[],
  translator: Translator,
): SideChoice[] {
  const getDefaultTeam = (sideIndex: number) => createDefaultSide(setup, sideIndex, translator).teamSnapshot;
  return choices
    .map((choice, sideIndex) => {
      if (choice === null || choice.teamId !== undefined) return choice;
      const { name, colorPrimary } = choice.teamSnapshot;
      if (colorPrimary !== getDefaultTeam(sideIndex).colorPrimary) return choice;
      return { ...choice, teamSnapshot: { ...getDefaultTeam(choices.length - 1 - sideIndex), name } };
    })
    .reverse();
}
