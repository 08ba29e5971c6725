import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { isInProgress } from '../../domain/match/match';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';

/**
 * Puts the competition on the TV while its screen is open, unless the TV shows a match in progress.
 * In that case it returns a notice with a button that switches.
 */
export function useCompetitionDisplay(competitionId: string): ReactNode {
  const { display, matches } = useStores();
  const { translate } = useTranslator();
  const isShowingMatch = useAppStore(
    'display',
    ({ isConnected, source }) => isConnected && source?.kind === 'match',
  );
  const showCompetition = useCallback(
    () => display.getState().showBoard({ kind: 'competition', id: competitionId }),
    [competitionId, display],
  );

  useFocusEffect(
    useCallback(() => {
      const { source } = display.getState();
      const shownSession = source?.kind === 'match' ? matches.getState().sessions[source.id] : undefined;
      if (!shownSession || !isInProgress(shownSession.match)) showCompetition();
    }, [display, matches, showCompetition]),
  );

  if (!isShowingMatch) return null;
  const switchButton = (
    <Button
      variant="text"
      label={translate('competitions.tv.show')}
      onPress={showCompetition}
      testID="show-on-tv-button"
    />
  );
  return <Notice message={translate('competitions.tv.liveMatch')} action={switchButton} />;
}
