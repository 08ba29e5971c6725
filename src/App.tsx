import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Adapters } from './adapters/adapters';
import { AdaptersContext, useAdapters } from './components/AdaptersContext';
import { ErrorBoundary } from './components/ErrorBoundary';
import { KeyboardInsetProvider } from './components/KeyboardInsetProvider';
import { ModalHost } from './components/ModalHost';
import { WindowSizeProvider } from './components/WindowSizeProvider';
import { AppNavigator } from './screens/app/AppNavigator';
import { DeviceEffects } from './screens/app/DeviceEffects';
import { ExternalBoardHost } from './screens/app/ExternalBoardHost';
import { RecoveryScreen } from './screens/app/RecoveryScreen';
import { StatusBanner } from './screens/app/StatusBanner';
import { ToastHost } from './screens/app/ToastHost';
import { createAppStores, loadAppStores } from './stores/appStores';
import { StoresContext, useAppStore, useStores } from './stores/StoresContext';
import { resolveLanguage, TRANSLATORS } from './translations/translator';
import { TranslatorContext } from './translations/TranslatorContext';

function LoadedApp(): ReactElement {
  return (
    <>
      <DeviceEffects />
      <ExternalBoardHost />
      <StatusBanner>
        <WindowSizeProvider>
          <ErrorBoundary renderFallback={(retry) => <RecoveryScreen onRetry={retry} />}>
            <KeyboardInsetProvider>
              <ModalHost>
                <AppNavigator />
              </ModalHost>
            </KeyboardInsetProvider>
          </ErrorBoundary>
        </WindowSizeProvider>
      </StatusBanner>
      <ToastHost />
    </>
  );
}

/** Loads the fonts and stores behind the splash screen. */
function LaunchGate(): ReactElement {
  const { startup, locale } = useAdapters();
  const stores = useStores();
  const languageSetting = useAppStore('settings', (state) => state.settings.language);
  const [launchState, setLaunchState] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (launchState !== 'loading') return startup.hideSplashScreen();
    Promise.all([startup.loadFonts(), loadAppStores(stores)]).then(
      () => setLaunchState('loaded'),
      () => setLaunchState('failed'),
    );
  }, [launchState, startup, stores]);

  return (
    <TranslatorContext value={TRANSLATORS[resolveLanguage(languageSetting, locale.getSystemLanguageCode())]}>
      <StatusBar style={launchState === 'failed' ? 'dark' : 'light'} />
      {launchState === 'loaded' && <LoadedApp />}
      {launchState === 'failed' && <RecoveryScreen onRetry={() => setLaunchState('loading')} />}
    </TranslatorContext>
  );
}

/** Creates the app's root component, with stores of its own, on `adapters`. */
export function createApp(adapters: Adapters): ComponentType {
  const stores = createAppStores(adapters);
  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AdaptersContext value={adapters}>
            <StoresContext value={stores}>
              <LaunchGate />
            </StoresContext>
          </AdaptersContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
