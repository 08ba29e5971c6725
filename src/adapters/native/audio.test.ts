import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { flushPromises } from '../../../test/support/nativeFiles';
import { createAudio } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

async function playHorn(player) {
  jest.mocked(createAudioPlayer).mockReturnValue({ seekTo: async () => {}, play() {}, ...player });
  createAudio().playHorn();
  await flushPromises();
}

it('plays in silent mode without stopping other audio', async () => {
  await playHorn({});

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

it('rewinds before it plays', async () => {
  let positionSeconds = 1.6;
  let startSeconds;

  await playHorn({
    seekTo: (seconds) => Promise.resolve().then(() => (positionSeconds = seconds)),
    play: () => (startSeconds = positionSeconds),
  });

  expect(startSeconds).toBe(0);
});

it('logs a playback error instead of throwing it', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

  await playHorn({
    play() {
      throw new Error('Session activation failed');
    },
  });

  expect(warn).toHaveBeenCalledTimes(1);
});
