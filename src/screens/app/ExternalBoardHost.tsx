import { useDeferredValue, type ReactElement } from 'react';
import type { DisplaySize } from '../../adapters/adapters';
import { IdleBoard } from '../../boards/IdleBoard';
import { MatchBoard } from '../../boards/MatchBoard';
import { useAdapters } from '../../components/AdaptersContext';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { useStableCallback } from '../../components/useStableCallback';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { getBoardTheme } from '../../theme/boardThemes';
import { useTranslator } from '../../translations/TranslatorContext';
import { ExternalCompetitionBoard } from '../competitions/ExternalCompetitionBoard';

function ExternalBoard({ size }: { size: DisplaySize }): ReactElement {
  const source = useAppStore('display', (state) => state.source);
  const newestSession = useAppStore('matches', (state) =>
    source?.kind === 'match' ? state.sessions[source.id] : undefined,
  );
  // The phone shows a new score first.
  const session = useDeferredValue(newestSession);
  const settings = useAppStore('settings', (state) => state.settings);
  const canvasProps = {
    width: size.width,
    height: size.height,
    isSevenSegment: settings.sevenSegment,
    isAnimated: false,
    testID: 'external-board',
  };
  const idleBoard = <IdleBoard {...canvasProps} theme={getBoardTheme(settings.defaultThemeId)} />;
  const matchBoard =
    session && session.match.state !== 'abandoned' ? (
      <MatchBoard {...canvasProps} session={session} />
    ) : (
      idleBoard
    );
  return (
    <ErrorBoundary key={source?.id} renderFallback={() => idleBoard}>
      {source?.kind === 'competition' ? (
        <ExternalCompetitionBoard competitionId={source.id} size={size} />
      ) : (
        matchBoard
      )}
    </ErrorBoundary>
  );
}

/** Stays mounted beside the stack, and draws the open board on the TV while one is connected. */
export function ExternalBoardHost(): ReactElement {
  const { externalDisplay } = useAdapters();
  const { display, toast } = useStores();
  const { translate } = useTranslator();

  const handleConnectionChange = useStableCallback((isConnected: boolean) => {
    if (isConnected === display.getState().isConnected) return;
    display.getState().setConnected(isConnected);
    if (!isConnected) toast.getState().showToast(translate('control.tv.disconnected'));
  });

  return (
    <externalDisplay.Host
      renderContent={(size) => <ExternalBoard size={size} />}
      onConnectionChange={handleConnectionChange}
    />
  );
}
