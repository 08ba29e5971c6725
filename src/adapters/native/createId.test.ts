import { NativeModules } from 'react-native';

it('creates a UUID from native random bytes where there is no global crypto, as in Hermes', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  // The polyfill takes a missing hook for Chrome debugging, and would use Math.random.
  Object.assign(globalThis, { nativeCallSyncHook: () => {} });
  const getRandomBase64 = (byteCount) => Buffer.alloc(byteCount, 0xab).toString('base64');
  NativeModules.RNGetRandomValues = { getRandomBase64 };

  const { createId } = jest.requireActual('./createId');

  expect(createId()).toBe('abababab-abab-4bab-abab-abababababab');
});
