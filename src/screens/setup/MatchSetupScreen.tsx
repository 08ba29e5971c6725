import { useEffect, useState, type ReactElement } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import type { Match } from '../../domain/match/match';
import { getSport } from '../../domain/sports/catalog';
import { useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import type { ScreenProps } from '../navigation';
import { MatchSetupForm } from './MatchSetupForm';

export function MatchSetupScreen({ route }: ScreenProps<'MatchSetup'>): ReactElement {
  const { sportId, fromMatchId } = route.params;
  const { translateLabel } = useTranslator();
  const { matches } = useStores();
  const sport = getSport(sportId);
  /** Undefined while loading. A match that cannot be read gives null, and the form has its defaults. */
  const [template, setTemplate] = useState<Match | null | undefined>(
    fromMatchId === undefined ? null : undefined,
  );

  useEffect(() => {
    if (fromMatchId === undefined) return;
    matches
      .getState()
      .readMatch(fromMatchId)
      .then(
        (session) => setTemplate(session?.match ?? null),
        () => setTemplate(null),
      );
  }, [matches, fromMatchId]);

  if (template !== undefined) return <MatchSetupForm key={sportId} sport={sport} template={template} />;
  return (
    <Screen title={translateLabel({ key: sport.nameKey })}>
      <LoadingState />
    </Screen>
  );
}
