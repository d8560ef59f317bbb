import { Asset } from 'expo-asset';

let shared: AudioContext | undefined;

/** Web Audio, because the audio element behind expo-audio starts late and cannot overlap itself. */
export async function loadSound(asset: number): Promise<() => Promise<void>> {
  const response = await fetch(Asset.fromModule(asset).uri);
  const context = (shared ??= new AudioContext());
  const buffer = await context.decodeAudioData(await response.arrayBuffer());
  return async () => {
    if (context.state !== 'running') await context.resume();
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start();
  };
}
