import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { orientation } from './orientation';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
}));

it.each([
  ['portrait', 'PORTRAIT_UP'],
  ['landscape', 'LANDSCAPE'],
  ['any', 'DEFAULT'],
])('locks %s as %s', async (lock, expectedLock) => {
  await orientation.lockOrientation(lock);

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock[expectedLock]);
});

it('resolves when the system refuses the lock', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.mocked(lockAsync).mockRejectedValueOnce(new Error('Unsupported orientation'));

  await expect(orientation.lockOrientation('landscape')).resolves.toBeUndefined();
});
