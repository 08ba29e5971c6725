import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../adapters';
import { logFailure } from './logFailure';

const TAG = 'scoreboard';

export const keepAwake: KeepAwake = {
  setKeepAwake(isEnabled) {
    const change = isEnabled ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
    change.catch(logFailure('Changing the keep-awake state'));
  },
};
