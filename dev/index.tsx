import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createApp } from '../src/App';
import { emulateFontScale } from './emulation/emulateFontScale';
import { emulateKeyboard } from './emulation/emulateKeyboard';
import { storeSampleData } from './sampleData';
import { createBrowserAdapters } from './standIns/browserAdapters';
import { TvStage } from './TvStage';

const parameters = new URLSearchParams(location.search);
if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')));
if (parameters.has('keyboard')) emulateKeyboard();

const adapters = createBrowserAdapters(parameters.get('language') ?? navigator.language.slice(0, 2));
const App = createApp(adapters);

/** `I18nManager` does nothing in a browser, where react-native-web's `dir` sets the layout direction. */
const directionProps = { dir: adapters.locale.isRightToLeft() ? 'rtl' : 'ltr' };

function Preview(): ReactElement {
  const phone = (
    <View {...directionProps} style={{ flex: 1 }}>
      <App />
    </View>
  );
  return parameters.has('tv') ? <TvStage>{phone}</TvStage> : phone;
}

if (parameters.has('sampleData')) void storeSampleData(adapters).then(() => registerRootComponent(Preview));
else registerRootComponent(Preview);
