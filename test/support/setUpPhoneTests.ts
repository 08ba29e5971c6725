import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => {} }));

setUpTests();

// React Native's mock reports a font scale of 2.
const window = { ...Dimensions.get('window'), fontScale: 1 };
Dimensions.set({ window, screen: window });
