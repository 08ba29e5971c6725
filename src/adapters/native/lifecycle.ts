import { AppState } from 'react-native';
import type { AppLifecycle } from '../adapters';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under Control Centre and system prompts, where the app keeps running.
      if (state !== 'active' && state !== 'background') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
