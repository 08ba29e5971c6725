import { useState, type ReactElement } from 'react';
import { HeaderButton } from '../../components/HeaderButton';
import { Screen } from '../../components/Screen';
import { listCorrectionChoices } from '../../domain/match/correctionChoices';
import type { MatchLogEntry } from '../../domain/match/logEntries';
import { isInProgress } from '../../domain/match/match';
import { EventLogList } from '../../listItems/EventLogList';
import { useTranslator } from '../../translations/TranslatorContext';
import { MatchUnavailable } from '../MatchUnavailable';
import type { ScreenProps } from '../navigation';
import { useMatchSession } from '../useMatchSession';
import { EntryDialogs } from './EntryDialogs';
import { PinnedScore } from './PinnedScore';

export function LogScreen({ route, navigation }: ScreenProps<'Log'>): ReactElement {
  const { matchId } = route.params;
  const { translate } = useTranslator();
  const { session, ...loadState } = useMatchSession(matchId);
  const [dialog, setDialog] = useState<{ entry: MatchLogEntry | null } | null>(null);
  const title = translate('log.title');
  if (!session) return <MatchUnavailable title={title} {...loadState} />;

  const isLive = isInProgress(session.match);
  const canAddEvent = isLive && session.steps.length > 0 && listCorrectionChoices(session).length > 0;
  const actions = (
    <>
      {canAddEvent && (
        <HeaderButton
          icon="playlist-plus"
          accessibilityLabel={translate('log.correction.title.insertBefore')}
          onPress={() => setDialog({ entry: null })}
          testID="add-missed-event-button"
        />
      )}
      <HeaderButton
        icon="share-variant"
        accessibilityLabel={translate('common.share')}
        onPress={() => navigation.navigate('Share', { matchId })}
        testID="share-button"
      />
    </>
  );
  return (
    <Screen title={title} actions={actions} isScrollable={false} testID="log-screen">
      {isLive && <PinnedScore session={session} />}
      <EventLogList session={session} onSelectEntry={(entry) => setDialog({ entry })} />
      {dialog && <EntryDialogs session={session} entry={dialog.entry} onClose={() => setDialog(null)} />}
    </Screen>
  );
}
