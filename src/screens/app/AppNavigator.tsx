import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { isInProgress } from '../../domain/match/match';
import { useStores } from '../../stores/StoresContext';
import { COMPETITION_SCREENS } from '../competitions/routes';
import { ControlScreen } from '../control/ControlScreen';
import { LogScreen } from '../log/LogScreen';
import type { RootStackParams, ScreenProps } from '../navigation';
import { ImportHost } from '../report/ImportHost';
import { REPORT_SCREENS } from '../report/routes';
import { SETTINGS_SCREENS } from '../settings/routes';
import { SETUP_SCREENS } from '../setup/routes';
import { TEAMS_SCREENS } from '../teams/routes';

const Stack = createNativeStackNavigator();

const SCREENS: { [Name in keyof RootStackParams]: ComponentType<ScreenProps<Name>> } = {
  ...SETUP_SCREENS,
  Control: ControlScreen,
  Log: LogScreen,
  ...REPORT_SCREENS,
  ...TEAMS_SCREENS,
  ...COMPETITION_SCREENS,
  ...SETTINGS_SCREENS,
};

/** Each screen draws the gradient header itself, so that its dialogs cover it. */
const SCREEN_OPTIONS = { headerShown: false };
/** A swipe that starts on a scoring button must not leave Control. */
const CONTROL_OPTIONS = { gestureEnabled: false };

export function AppNavigator(): ReactElement {
  const { locale } = useAdapters();
  const { display, matches } = useStores();

  /** Back on Home, the TV keeps a match in progress and otherwise returns to the idle board. */
  function handleStateChange(state: NavigationState | undefined): void {
    const { source, showBoard } = display.getState();
    if (state?.index !== 0 || source === null) return;
    const session = matches.getState().sessions[source.id];
    if (!session || !isInProgress(session.match)) showBoard(null);
  }

  return (
    <NavigationContainer
      direction={locale.isRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator initialRouteName="Home" screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={name === 'Control' ? CONTROL_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
      <ImportHost />
    </NavigationContainer>
  );
}
