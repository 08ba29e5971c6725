import { useEffect } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { isInProgress } from '../../domain/match/match';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { useTranslator } from '../../translations/TranslatorContext';

/** Keeps the screen on while a board is open and either its match is in progress or a TV shows it. */
function useKeepAwake(): void {
  const { keepAwake } = useAdapters();
  const { source, isConnected } = useAppStore('display', (state) => state);
  const isMatchLive = useAppStore('matches', ({ sessions }) => {
    const session = source ? sessions[source.id] : undefined;
    return session !== undefined && isInProgress(session.match);
  });
  const isEnabled = isMatchLive || source?.kind === 'competition' || (isConnected && source !== null);
  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(false);
  }, [isEnabled, keepAwake]);
}

/** Changing the direction reloads the app, so it waits until everything is saved. */
function useLayoutDirection(): void {
  const { locale } = useAdapters();
  const { saveQueue } = useStores();
  const { isRightToLeft } = useTranslator();
  const hasSaveFailed = useAppStore('storageStatus', (state) => state.hasSaveFailed);
  useEffect(() => {
    if (hasSaveFailed || locale.isRightToLeft() === isRightToLeft) return;
    void saveQueue
      .flush()
      .then((isSaved) => (isSaved ? locale.applyLayoutDirection(isRightToLeft) : undefined));
  }, [hasSaveFailed, isRightToLeft, locale, saveQueue]);
}

/** Runs the clock monitor, keep-awake and the layout direction for as long as the app is mounted. */
export function DeviceEffects(): null {
  const { clockMonitor } = useStores();
  useEffect(() => clockMonitor.getState().startMonitoring(), [clockMonitor]);
  useKeepAwake();
  useLayoutDirection();
  return null;
}
