import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { flushPromises } from '../../../test/support/nativeFiles';
import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it('releases the lock that it acquired', () => {
  keepAwake.setKeepAwake(true);
  keepAwake.setKeepAwake(false);

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['scoreboard']]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['scoreboard']]);
});

it('logs a release that Android rejects', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('No activity'));

  keepAwake.setKeepAwake(false);
  await flushPromises();

  expect(warn).toHaveBeenCalledTimes(1);
});
