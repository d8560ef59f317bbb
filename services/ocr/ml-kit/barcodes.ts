import { centreOf, mapQuad } from '@warehouse/core/ocr/geometry';
import type { PictureBarcode, Size } from '@warehouse/core/ocr/types';
import { scanFromURLAsync, type BarcodeScanningResult, type CameraViewProps } from 'expo-camera';
import type { ImageRef } from 'expo-image-manipulator';
import { BARCODE_TYPES } from '@/services/camera/barcode-types';
import type { Aim } from '../ocr-engine';
import { asFile } from './images';

/** How a phone finds the barcodes of a photo. */
export interface BarcodeSource {
  cameraProps: CameraViewProps;
  /** Call it as the picture is taken. It gives the function that reads that picture's barcodes. */
  atShutter(aim: Aim): (image: ImageRef) => Promise<PictureBarcode[]>;
}

/** Android's `data` loses GS1 separators. */
function toBarcode({ raw, data, cornerPoints: [a, b, c, d] = [] }: BarcodeScanningResult): PictureBarcode {
  return { value: raw || data, quad: a && b && c && d ? [a, b, c, d] : null };
}

/** Android decodes every kind of barcode from the photo itself. */
export const stillBarcodes: BarcodeSource = {
  cameraProps: {},
  atShutter: () => (image) =>
    asFile(image, (uri) =>
      scanFromURLAsync(uri, BARCODE_TYPES).then(
        (results) => results.map(toBarcode).filter(({ value }) => value),
        // A device with no Google Play services has no decoder. Its print is still worth reading.
        () => [],
      ),
    ),
};

/** An older sighting may be of the carton before. */
const FRESH_MS = 400;

/**
 * iOS decodes only QR codes from a photo, so it takes what the live scanner saw inside the frame at the shutter.
 * Code 39, Codabar and PDF417 come with no position there. They may be on the next carton, and are left out.
 */
export function liveBarcodes(): BarcodeSource {
  let sightings: (PictureBarcode & { at: number })[] = [];
  const fresh = (): typeof sightings => sightings.filter(({ at }) => Date.now() - at < FRESH_MS);
  return {
    cameraProps: {
      barcodeScannerSettings: { barcodeTypes: BARCODE_TYPES },
      onBarcodeScanned(result) {
        const barcode = toBarcode(result);
        sightings = [
          ...fresh().filter(({ value }) => value !== barcode.value),
          { ...barcode, at: Date.now() },
        ];
      },
    },
    atShutter(aim) {
      const seen = fresh();
      return async (image) => seen.flatMap((barcode) => placedInPhoto(barcode, aim, image));
    },
  };
}

function placedInPhoto(
  { value, quad }: PictureBarcode,
  { frame, preview }: Aim,
  photo: Size,
): PictureBarcode[] {
  if (!quad) return [];
  const scale = photo.width / frame.width;
  const placed = mapQuad(quad, ({ x, y }) => ({
    x: photo.width / 2 + (x - preview.width / 2) * scale,
    y: photo.height / 2 + (y - preview.height / 2) * scale,
  }));
  const { x, y } = centreOf(placed);
  return Math.min(x, y, photo.width - x, photo.height - y) > 0 ? [{ value, quad: placed }] : [];
}
