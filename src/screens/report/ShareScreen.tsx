import { useMemo, type ReactElement } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { Screen } from '../../components/Screen';
import type { MatchSession } from '../../domain/match/session';
import { listSideCrestFileNames, readStoredCrests, type Crests } from '../../fileFormats/crests';
import { createMatchReport } from '../../fileFormats/matchReport';
import { formatMatchText } from '../../fileFormats/matchText';
import { loadEventCsv, loadMatchFile, loadMatchPdf } from '../../fileFormats/onDemand';
import { useTranslator } from '../../translations/TranslatorContext';
import { MatchUnavailable } from '../MatchUnavailable';
import type { ScreenProps } from '../navigation';
import { ShareView, type ShareFormat } from '../share/ShareView';
import { useMatchSession } from '../useMatchSession';
import { Scorecard } from './Scorecard';

function MatchShareView({ session }: { session: MatchSession }): ReactElement {
  const { match, events } = session;
  const { files } = useAdapters();
  const translator = useTranslator();
  const report = useMemo(() => createMatchReport(session, translator), [session, translator]);
  const readCrests = (): Promise<Crests> => readStoredCrests(files, listSideCrestFileNames(match.sides));
  const formats: ShareFormat[] = [
    { id: 'image' },
    { id: 'text', createContent: () => formatMatchText(report, translator) },
    {
      id: 'pdf',
      createHtml: async () => loadMatchPdf().createMatchPdfHtml(session, await readCrests(), translator),
    },
    { id: 'csv', createContent: () => loadEventCsv().formatEventCsv(session) },
    {
      id: 'matchFile',
      createContent: async () =>
        loadMatchFile().createMatchFile({ match, events, crests: await readCrests() }),
    },
  ];
  return (
    <ShareView
      fileTitle={report.title}
      epochMs={match.createdAt}
      formats={formats}
      card={<Scorecard report={report} />}
    />
  );
}

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement {
  const { translate } = useTranslator();
  const { session, ...loadState } = useMatchSession(route.params.matchId);
  const title = translate('common.share');
  if (!session) return <MatchUnavailable title={title} {...loadState} />;
  return (
    <Screen title={title} testID="share-screen">
      <MatchShareView session={session} />
    </Screen>
  );
}
