import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { HeaderButton } from '../../components/HeaderButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { sharedStyles } from '../../components/sharedStyles';
import type { MatchSession } from '../../domain/match/session';
import { createMatchReport } from '../../fileFormats/matchReport';
import { EventLogList } from '../../listItems/EventLogList';
import { useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';
import { useLinkedResultGuard } from '../competitions/useLinkedResultGuard';
import { MatchUnavailable } from '../MatchUnavailable';
import type { ScreenProps } from '../navigation';
import { useMatchSession } from '../useMatchSession';
import { NextStepButton } from './NextStepButton';
import { PlayersTab } from './PlayersTab';
import { ReportActions } from './ReportActions';
import { ReportDialogs, type ReportDialog } from './ReportDialogs';
import { ReportHero } from './ReportHero';
import { RulesTab } from './RulesTab';
import { SummaryTab } from './SummaryTab';

const TABS = ['summary', 'players', 'log', 'rules'] as const;

interface LoadedReportProps {
  session: MatchSession;
  navigation: ScreenProps<'MatchReport'>['navigation'];
  onDelete: () => void;
}

function LoadedReport({ session, navigation, onDelete }: LoadedReportProps): ReactElement {
  const { match } = session;
  const matchId = match.id;
  const { matches } = useStores();
  const translator = useTranslator();
  const { translate } = translator;
  const { guardResultChange, guardDialog } = useLinkedResultGuard();
  const report = useMemo(() => createMatchReport(session, translator), [session, translator]);
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');
  const [dialog, setDialog] = useState<ReportDialog | null>(null);
  const isLocal = match.source === 'local';
  const hasPlayersTab =
    report.playerGroups.length > 0 ||
    (isLocal && session.sport.sides.kind === 'team' && report.sides.length > 0);
  const openShare = (): void => navigation.navigate('Share', { matchId });

  async function reopenMatch(): Promise<void> {
    await matches.getState().reopenMatch(matchId);
    navigation.replace('Control', { matchId });
  }

  function saveVideoStart(videoStartEpochMs: number | undefined): void {
    matches.getState().setVideoStart(matchId, videoStartEpochMs);
    if (videoStartEpochMs !== undefined) setTab('log');
  }

  const header = (
    <>
      <ReportHero report={report} />
      <SegmentedTabs
        options={TABS.filter((name) => name !== 'players' || hasPlayersTab).map((name) => ({
          value: name,
          label: translate(`report.tab.${name}`),
        }))}
        value={tab}
        onChange={setTab}
        testID="report-tab"
      />
    </>
  );

  return (
    <Screen
      title={translate('report.title')}
      actions={
        <HeaderButton
          icon="share-variant"
          accessibilityLabel={translate('common.share')}
          onPress={openShare}
        />
      }
      isScrollable={tab !== 'log'}
      footer={
        <>
          {isLocal && <NextStepButton match={match} navigation={navigation} />}
          {!isLocal && session.events.length > 0 && (
            <Button
              variant="secondary"
              icon="video-outline"
              label={translate('report.video.button')}
              onPress={() => setDialog({ kind: 'video' })}
              style={sharedStyles.fill}
              testID="footer-video-button"
            />
          )}
          <Button
            icon="share-variant"
            label={translate('common.share')}
            onPress={openShare}
            style={sharedStyles.fill}
            testID="share-button"
          />
        </>
      }
      testID="match-report-screen"
    >
      {tab === 'log' ? (
        <EventLogList
          session={session}
          header={header}
          onSelectEntry={(entry) => setDialog({ kind: 'entry', entry })}
        />
      ) : (
        header
      )}
      {tab === 'summary' && (
        <>
          {!isLocal && <Notice message={translate('report.importedNote')} testID="read-only-notice" />}
          <SummaryTab session={session} report={report} />
          <ReportActions session={session} onOpenDialog={setDialog} />
        </>
      )}
      {tab === 'players' && <PlayersTab session={session} report={report} />}
      {tab === 'rules' && <RulesTab session={session} />}
      {dialog && (
        <ReportDialogs
          session={session}
          dialog={dialog}
          onChange={setDialog}
          onSaveVideoStart={saveVideoStart}
          onReopen={() => guardResultChange(matchId, () => void reopenMatch())}
          onDelete={() => guardResultChange(matchId, onDelete)}
        />
      )}
      {guardDialog}
    </Screen>
  );
}

export function MatchReportScreen({ route, navigation }: ScreenProps<'MatchReport'>): ReactElement {
  const { matchId } = route.params;
  const { matches } = useStores();
  const { translate } = useTranslator();
  const { session, status, retryLoading } = useMatchSession(matchId);
  const [isLeaving, setIsLeaving] = useState(false);

  function deleteMatch(): void {
    setIsLeaving(true);
    navigation.goBack();
    matches.getState().deleteMatch(matchId);
  }

  if (!session)
    return (
      <MatchUnavailable
        title={translate('report.title')}
        status={isLeaving ? 'loading' : status}
        retryLoading={retryLoading}
      />
    );
  return <LoadedReport key={matchId} session={session} navigation={navigation} onDelete={deleteMatch} />;
}
