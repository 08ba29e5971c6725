import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';
import { v4 as createUuid } from 'uuid';
import { version } from '../../package.json';
import type { Adapters, AppLifecycle, Locale, Startup } from '../../src/adapters/adapters';
import { fonts } from '../../src/theme/tokens';
import { browserPickers, droppedFiles } from './browserPickers';
import { browserImageCapture, browserPrinting, browserSharing } from './browserSharing';
import { browserFiles, browserStorage } from './browserStorage';
import { previewDisplay } from './previewDisplay';

const DIRECTION_KEY = 'scorebeam-direction';

const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const handleChange = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};

/** As on a phone, the direction follows the system language until the app stores one, and changes with a reload. */
function createLocale(systemLanguageCode: string): Locale {
  const direction = localStorage.getItem(DIRECTION_KEY) ?? (systemLanguageCode === 'he' ? 'rtl' : 'ltr');
  return {
    getSystemLanguageCode: () => systemLanguageCode,
    isRightToLeft: () => direction === 'rtl',
    async applyLayoutDirection(isRightToLeft) {
      localStorage.setItem(DIRECTION_KEY, isRightToLeft ? 'rtl' : 'ltr');
      location.reload();
    },
  };
}

const startup: Startup = {
  appVersion: version,
  loadFonts: () =>
    loadAsync({
      [fonts.icons]: require('../../assets/fonts/Icons.ttf'),
      [fonts.regular]: require('../../assets/fonts/Heebo-Regular.ttf'),
      [fonts.bold]: require('../../assets/fonts/Heebo-Bold.ttf'),
      [fonts.segment]: require('../../assets/fonts/DSEG7Classic-Bold.ttf'),
    }),
  hideSplashScreen: () => {},
};

/** The preview's stand-ins. A browser has no haptics, orientation lock or splash screen. */
export function createBrowserAdapters(systemLanguageCode: string): Adapters {
  return {
    storage: browserStorage,
    files: browserFiles,
    time: { getNowMs: () => Date.now(), getMonotonicMs: () => performance.now() },
    createId: () => createUuid(),
    lifecycle,
    externalDisplay: previewDisplay,
    orientation: { lockOrientation: async () => {} },
    keepAwake: { setKeepAwake: () => {} },
    audio: {
      playHorn: () =>
        void new Audio(Asset.fromModule(require('../../assets/horn.wav')).uri).play().catch(console.warn),
    },
    haptics: { playFeedback: () => {} },
    sharing: browserSharing,
    printing: browserPrinting,
    imageCapture: browserImageCapture,
    pickers: browserPickers,
    incomingFiles: droppedFiles,
    locale: createLocale(systemLanguageCode),
    startup,
    statsClient: null,
  };
}
