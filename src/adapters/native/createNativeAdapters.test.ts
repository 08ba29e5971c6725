import { createNativeAdapters } from './createNativeAdapters';

function mockFailToLoad() {
  throw new Error('This library must not load at launch');
}

jest.mock('expo-print', () => mockFailToLoad());
jest.mock('react-native-view-shot', () => mockFailToLoad());
jest.mock('expo-document-picker', () => mockFailToLoad());
jest.mock('expo-image-picker', () => mockFailToLoad());
jest.mock('expo-image-manipulator', () => mockFailToLoad());
jest.mock('expo-audio', () => ({ createAudioPlayer() {} }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true }));
jest.mock('react-native-external-display', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

it('loads no export or picker library', () => {
  expect(() => createNativeAdapters(undefined)).not.toThrow();
});

it.each([undefined, ''])('has no statistics client for the address %j', (statsUrl) => {
  expect(createNativeAdapters(statsUrl).statsClient).toBeNull();
});

it('has a statistics client when the build has an address', () => {
  expect(createNativeAdapters('https://stats.example.com').statsClient).not.toBeNull();
});
