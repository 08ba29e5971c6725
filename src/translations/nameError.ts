import { MAX_NAME_LENGTH, nameSchema } from '../domain/core/fieldSchemas';
import type { Translator } from './translator';

/** The message for a name that `nameSchema` refuses, or null. */
export function getNameError(name: string, { translate }: Translator): string | null {
  return nameSchema.safeParse(name).success ? null : translate('teams.nameError', { max: MAX_NAME_LENGTH });
}
