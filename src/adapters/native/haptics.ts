import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../adapters';
import { logFailure } from './logFailure';

export const haptics: Haptics = {
  playFeedback(kind) {
    const feedback =
      kind === 'tap'
        ? impactAsync(ImpactFeedbackStyle.Medium)
        : notificationAsync(NotificationFeedbackType.Warning);
    feedback.catch(logFailure('Playing haptic feedback'));
  },
};
