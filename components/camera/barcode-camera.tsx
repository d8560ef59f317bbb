import { CodesInView, type CodeJudge } from '@warehouse/core/scan/codes-in-view';
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DARK, FIXED } from '@/constants/colors';
import { GUTTER } from '@/constants/layout';
import { Notice } from '../ui/notice';
import { CameraStage } from './camera-stage';
import type { Sighting } from './sightings';
import { useDecoder } from './use-decoder';

const ASK_EVERY_MS = 50;
const ANY_CODE: CodeJudge = { judge: () => 'expected', isSameUnit: () => false };

interface Props extends Partial<CodeJudge>, PropsWithChildren {
  title: string;
  /** Colours the frame. */
  tone?: 'good' | 'bad';
  /** Kept by the screen, so that a carton does not count again when the camera is reopened on it. */
  inView?: CodesInView;
  /** The camera keeps watching, and hands over nothing. */
  paused?: boolean;
  /** Called once for each time that a code comes into the frame. */
  onCode(value: string): void;
  /** Any of these could be the serial, so the operator must choose. */
  onSerials?(values: string[]): void;
  onClose(): void;
}

/** A code whose place is not known is let through, since it could otherwise never be read. */
function isAimedAt({ centre }: Sighting, frame: View | null, stage: View | null): boolean {
  if (!centre) return true;
  if (!frame || !stage) return false;
  const { left, right, top, bottom } = frame.getBoundingClientRect();
  const preview = stage.getBoundingClientRect();
  const [x, y] = [preview.left + centre.x, preview.top + centre.y];
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** A viewfinder that reads the barcodes inside its frame. Its children stand under the frame. */
export function BarcodeCamera(props: Props): ReactNode {
  const { title, tone, paused, onCode, onSerials, onClose, children } = props;
  const { judge = ANY_CODE.judge, isSameUnit = ANY_CODE.isSameUnit } = props;
  const [inView] = useState(() => props.inView ?? new CodesInView());
  const stage = useRef<View>(null);
  const frame = useRef<View>(null);
  const { status, camera } = useDecoder(stage, (sighting) =>
    inView.see(sighting.value, performance.now(), isAimedAt(sighting, frame.current, stage.current)),
  );

  const handOver = useEffectEvent(() => {
    if (paused) return inView.advance(performance.now());
    const scan = inView.next(performance.now(), { judge, isSameUnit });
    if (!scan) return;
    if ('code' in scan) onCode(scan.code);
    else onSerials?.(scan.serials);
  });
  useEffect(() => inView.resume({ takesTurns: Platform.OS === 'android' }), [inView]);
  useEffect(() => {
    if (status !== 'watching') return;
    const timer = setInterval(() => handOver(), ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [status]);

  return (
    <CameraStage ref={stage} title={title} camera={camera} onClose={onClose}>
      {status === 'failed' && (
        <Notice>The barcode decoder did not load. Reconnect, and open the camera again.</Notice>
      )}
      <View style={styles.view}>
        <View
          ref={frame}
          testID="aiming-frame"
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
