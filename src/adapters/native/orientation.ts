import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import type { Orientation } from '../adapters';
import { logFailure } from './logFailure';

const LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  // `ALL` would ignore Android's rotation lock, and an iPhone without a home button rejects it.
  any: OrientationLock.DEFAULT,
};

export const orientation: Orientation = {
  lockOrientation: (lock) => lockAsync(LOCKS[lock]).catch(logFailure('Locking the orientation')),
};
