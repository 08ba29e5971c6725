import { impactAsync, notificationAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

it('plays an impact for a tap', () => {
  haptics.playFeedback('tap');

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

it('plays a notification for a warning', () => {
  haptics.playFeedback('warning');

  expect(notificationAsync).toHaveBeenCalledWith('warning');
});
