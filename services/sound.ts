import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/** Gives the function that plays the sound. */
export async function loadSound(asset: number): Promise<() => Promise<void>> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
  return async () => {
    await player.seekTo(0);
    player.play();
  };
}
