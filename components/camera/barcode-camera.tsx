import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useEffect, useLayoutEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK, FIXED } from '@/constants/colors';
import { GUTTER } from '@/constants/layout';
import { loadDecoder } from '@/services/camera/decoder';
import { Notice } from '../ui/notice';
import { CameraStage } from './camera-stage';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
    'code128',
    'code39',
    'code93',
    'codabar',
    'qr',
    'datamatrix',
    'pdf417',
  ],
};

interface Props extends PropsWithChildren {
  title: string;
  /** Colours the frame. */
  tone?: 'good' | 'bad';
  /** Called for each sighting, so again and again while a code is in view. */
  onCode(value: string): void;
  onClose(): void;
}

/** A viewfinder that decodes barcodes. Its children stand under the frame. */
export function BarcodeCamera({ title, tone, onCode, onClose, children }: Props): ReactNode {
  const [decoder, setDecoder] = useState<'loading' | 'ready' | 'failed'>('loading');
  useEffect(() => {
    loadDecoder().then(
      () => setDecoder('ready'),
      () => setDecoder('failed'),
    );
  }, []);

  // On the web, the camera keeps the first handler that it is given.
  const latest = useRef(onCode);
  useLayoutEffect(() => {
    latest.current = onCode;
  });
  // Android's `data` loses GS1 separators.
  const onScanned = ({ raw, data }: BarcodeScanningResult): void => latest.current(raw || data);

  const camera = {
    barcodeScannerSettings: SETTINGS,
    onBarcodeScanned: decoder === 'ready' ? onScanned : undefined,
  };
  return (
    <CameraStage title={title} camera={camera} onClose={onClose}>
      {decoder === 'failed' && (
        <Notice>The barcode decoder did not load. Reconnect, and open the camera again.</Notice>
      )}
      <View style={styles.view}>
        <View
          style={[styles.frame, tone && { borderColor: DARK[tone].vivid, backgroundColor: DARK[tone].tint }]}
        />
      </View>
      {children}
    </CameraStage>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  frame: { flex: 1, width: 280, maxHeight: 280, borderRadius: 24, borderWidth: 4, borderColor: FIXED.white },
});
