import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Audio } from '../adapters';
import { logFailure } from './logFailure';

/** Loads the horn at once, so that it sounds without delay at the first period end. */
export function createAudio(): Audio {
  const player = createAudioPlayer(require('../../../assets/horn.wav'));

  async function playFromStart(): Promise<void> {
    // The horn sounds with the ringer off, and does not stop the hall's music.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    await player.seekTo(0);
    player.play();
  }

  return { playHorn: () => void playFromStart().catch(logFailure('Playing the horn')) };
}
