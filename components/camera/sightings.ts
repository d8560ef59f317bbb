import type { CameraViewProps } from 'expo-camera';

/** A barcode in one frame. */
export interface Sighting {
  value: string;
  /** In points from the preview's top left corner. Null where the decoder does not say. */
  centre: { x: number; y: number } | null;
}

export interface Decoder {
  /** `watching` once frames are being decoded. */
  status: 'starting' | 'watching' | 'failed';
  camera: CameraViewProps;
}
