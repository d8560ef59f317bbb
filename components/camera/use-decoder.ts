import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { BARCODE_TYPES } from '@/services/camera/barcode-types';
import type { Decoder, Sighting } from './sightings';

const SETTINGS: BarcodeSettings = { barcodeTypes: BARCODE_TYPES };

/** Both systems give bounds in the preview's points. iOS gives none for Code 39, Codabar and PDF417. */
function centreOf(bounds: BarcodeScanningResult['bounds'] | undefined): Sighting['centre'] {
  if (!bounds || bounds.size.width + bounds.size.height === 0) return null;
  const { origin, size } = bounds;
  return { x: origin.x + size.width / 2, y: origin.y + size.height / 2 };
}

/** Decodes the preview with the system's own library, through expo-camera. */
export function useDecoder(
  _stage: RefObject<View | null>,
  onSighting: (sighting: Sighting) => void,
): Decoder {
  const [status, setStatus] = useState<Decoder['status']>('starting');
  return {
    status,
    camera: {
      barcodeScannerSettings: SETTINGS,
      onCameraReady: () => setStatus('watching'),
      onBarcodeScanned({ raw, data, bounds }) {
        setStatus('watching');
        // Android's `data` loses GS1 separators.
        onSighting({ value: raw || data, centre: centreOf(bounds) });
      },
    },
  };
}
