import { cameraIdentity } from '@warehouse/core/loop/camera-identity';
import { advance } from '@warehouse/core/loop/loop';
import { CameraGate } from '@warehouse/core/scan/camera-gate';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarcodeCamera } from '@/components/camera/barcode-camera';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { FIXED } from '@/constants/colors';
import { BENCH_WIDTH, COLUMN, GUTTER } from '@/constants/layout';
import { promptFor } from './prompt';
import { StatusStrip } from './status-strip';
import type { OverlayProps } from './use-loop';

/** The loop through the camera: it stays open from location to item to the next line. */
export function CameraScan({ view, feedback, send, onClose }: OverlayProps): ReactNode {
  const { task, state, line, draft, step } = view;
  const [gate] = useState(() => new CameraGate(cameraIdentity(task.items)));
  const scan = (value: string): void => void send({ type: 'scan', value, mode: 'camera' });
  const isMatch = (value: string): boolean =>
    advance(task, state, { type: 'scan', value, mode: 'camera' }, '').feedback?.kind !== 'wrong';

  const reportMismatch = useEffectEvent(() => {
    const value = gate.dueMismatch(performance.now());
    if (value !== null) scan(value);
  });
  useEffect(() => {
    const timer = setInterval(() => reportMismatch(), 100);
    return () => clearInterval(timer);
  }, []);

  const counting = step !== 'location' && step !== 'finished';
  return (
    <BarcodeCamera
      title={`Line ${task.lines.indexOf(line) + 1} of ${task.lineCount}`}
      tone={feedback && (feedback.kind === 'wrong' ? 'bad' : 'good')}
      onCode={(value) => gate.see(value, performance.now(), isMatch) && scan(value)}
      onClose={onClose}
    >
      <View style={styles.panel}>
        <View style={styles.column}>
          <View style={styles.row}>
            <StatusStrip prompt={promptFor(view, 'camera')} feedback={feedback} />
          </View>
          <View style={styles.row}>
            <View style={styles.fill}>
              <Text variant="code" numberOfLines={1} style={styles.target}>
                {view.codes[view.unverified ?? 'item'][0]}
              </Text>
              <Text variant="small" numberOfLines={1}>
                {view.description || line.sku}
              </Text>
            </View>
            <Text variant="title" testID="camera-count">
              {line.expectedQty === null ? draft.quantity : `${draft.quantity} / ${line.expectedQty}`}
            </Text>
          </View>
          <View style={styles.row}>
            <Button
              large
              label="Quantity"
              kind="glass"
              disabled={!counting}
              style={styles.fill}
              onPress={onClose}
            />
            <Button
              large
              label="Confirm"
              tone="good"
              disabled={!counting}
              style={styles.fill}
              onPress={() => void send({ type: 'confirm' })}
            />
          </View>
        </View>
      </View>
    </BarcodeCamera>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: FIXED.lock },
  column: { ...COLUMN, maxWidth: BENCH_WIDTH, padding: GUTTER, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  target: { fontSize: 24 },
});
