import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

const players = new Map<number, AudioPlayer>();

export async function playSound(asset: number): Promise<void> {
  if (players.size === 0)
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const player = players.get(asset) ?? createAudioPlayer(asset, { keepAudioSessionActive: true });
  players.set(asset, player);
  await player.seekTo(0);
  player.play();
}
