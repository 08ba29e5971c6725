import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { version } from '../../../package.json';
import type { Startup } from '../adapters';
import { logFailure } from './logFailure';

/** Call before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createStartup(): Startup {
  preventAutoHideAsync().catch(logFailure('Holding the splash screen'));
  return {
    appVersion: version,
    loadFonts: () =>
      loadAsync({
        'Heebo-Regular': require('../../../assets/fonts/Heebo-Regular.ttf'),
        'Heebo-Bold': require('../../../assets/fonts/Heebo-Bold.ttf'),
        'DSEG7Classic-Bold': require('../../../assets/fonts/DSEG7Classic-Bold.ttf'),
        Icons: require('../../../assets/fonts/Icons.ttf'),
      }),
    hideSplashScreen: hide,
  };
}
