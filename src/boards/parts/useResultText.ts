import { getSideNames } from '../../domain/match/match';
import { getResultLabel } from '../../domain/match/resultLabel';
import type { MatchSession } from '../../domain/match/session';
import { useTranslator } from '../../translations/TranslatorContext';

/** "Lions win" or "Draw" once the match is decided or has ended; otherwise null. */
export function useResultText(session: MatchSession): string | null {
  const { translateLabel } = useTranslator();
  const label = getResultLabel(session);
  return label && translateLabel(label, getSideNames(session.match));
}
