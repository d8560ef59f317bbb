import { Asset } from 'expo-asset';

let context: AudioContext | undefined;
const buffers = new Map<number, AudioBuffer>();

/** Web Audio, because the audio element behind expo-audio starts late and cannot overlap itself. */
export async function playSound(asset: number): Promise<void> {
  context ??= new AudioContext();
  if (!buffers.has(asset)) {
    const response = await fetch(Asset.fromModule(asset).uri);
    buffers.set(asset, await context.decodeAudioData(await response.arrayBuffer()));
  }
  if (context.state !== 'running') await context.resume();
  const source = new AudioBufferSourceNode(context, { buffer: buffers.get(asset) });
  source.connect(context.destination);
  source.start();
}
