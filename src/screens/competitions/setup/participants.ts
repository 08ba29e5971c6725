import type { CompetitionKind, Participant } from '../../../domain/competitions/competition';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/competitions/competitionRules';
import { createRange, getItem } from '../../../domain/core/arrays';
import { getTextColorOn } from '../../../theme/contrast';
import { TEAM_COLORS } from '../../../theme/tokens';
import { getNameError } from '../../../translations/nameError';
import type { Translator } from '../../../translations/translator';

const DEFAULT_PARTICIPANT_COUNT = 4;

/** A participant without a saved team. It takes the colour of its position in the list. */
export function createNamedParticipant(name: string, participantIndex: number): Participant {
  const colorPrimary = getItem(TEAM_COLORS, participantIndex % TEAM_COLORS.length);
  return { teamSnapshot: { name: name.trim(), colorPrimary, colorSecondary: getTextColorOn(colorPrimary) } };
}

/** "Team 1" to "Team 4", or players, so that Start works before any name is typed. */
export function createDefaultParticipants(kind: CompetitionKind, { translate }: Translator): Participant[] {
  const nameKey = kind === 'league' || kind === 'knockout' ? 'setup.side.team' : 'setup.side.player';
  return createRange(DEFAULT_PARTICIPANT_COUNT).map((index) =>
    createNamedParticipant(translate(nameKey, { position: index + 1 }), index),
  );
}

/** Why `name` cannot join `others`, or null. */
export function getParticipantNameError(
  name: string,
  others: readonly Participant[],
  translator: Translator,
): string | null {
  if (others.length >= MAX_PARTICIPANT_COUNT) {
    return translator.translate('competitions.error.tooMany', { max: MAX_PARTICIPANT_COUNT });
  }
  const isTaken = others.some(
    ({ teamSnapshot }) => teamSnapshot.name.toLowerCase() === name.trim().toLowerCase(),
  );
  return isTaken ? translator.translate('competitions.error.duplicateName') : getNameError(name, translator);
}
