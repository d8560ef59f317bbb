import { isSameUnit, judgeCode } from '@warehouse/core/loop/camera';
import type { LineView } from '@warehouse/core/loop/line-view';
import type { CodesInView } from '@warehouse/core/scan/codes-in-view';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarcodeCamera } from '@/components/camera/barcode-camera';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { FIXED } from '@/constants/colors';
import { BENCH_WIDTH, COLUMN, GUTTER } from '@/constants/layout';
import { positionLabel } from './dock';
import { Offers } from './offers';
import { SlotBadge } from './slot-badge';
import { StatusStrip } from './status-strip';
import { useLine, useLoop, useLoopActions, useLoopStore } from './use-loop';

function Target(): ReactNode {
  const { slot, code, goods, count } = useLine(({ line, draft, codes, ...view }) => ({
    slot: view.slot,
    code: draft.binFull ? 'Another bin' : codes[view.unverified ?? 'item'][0],
    goods: `${line.expectedLot === null ? '' : `Lot ${line.expectedLot} · `}${view.description || line.sku}`,
    count: line.expectedQty === null ? draft.quantity : `${draft.quantity} / ${line.expectedQty}`,
  }));
  return (
    <View style={styles.row}>
      {slot !== null && <SlotBadge slot={slot} />}
      <View style={styles.fill}>
        <Text variant="code" numberOfLines={1} style={styles.target}>
          {code}
        </Text>
        <Text variant="small" numberOfLines={1}>
          {goods}
        </Text>
      </View>
      <Text variant="title" testID="camera-count">
        {count}
      </Text>
    </View>
  );
}

interface Props {
  inView: CodesInView;
  paused: boolean;
  onClose(): void;
}

/** The loop through the camera: it stays open from location to item to the next line. */
export function CameraScan({ inView, paused, onClose }: Props): ReactNode {
  const store = useLoopStore();
  const { send } = useLoopActions();
  const latest = (): LineView => store.getState().view!;
  const title = useLine(positionLabel);
  const idle = useLine(({ step }) => step === 'location' || step === 'finished');
  const tone = useLoop(({ feedback }) => feedback && (feedback.kind === 'wrong' ? 'bad' : 'good'));
  return (
    <BarcodeCamera
      title={title}
      tone={tone}
      inView={inView}
      paused={paused}
      judge={(value) => judgeCode(latest(), value)}
      isSameUnit={(first, second) => isSameUnit(latest(), first, second)}
      onCode={(value) => void send({ type: 'scan', value, mode: 'camera' })}
      onSerials={(values) => void send({ type: 'serialsInView', values })}
      onClose={onClose}
    >
      <View style={styles.panel}>
        <View style={styles.column}>
          <View style={styles.row}>
            <StatusStrip mode="camera" />
          </View>
          <Target />
          <Offers>
            <View style={styles.row}>
              <Button
                large
                label="Quantity"
                kind="glass"
                disabled={idle}
                style={styles.fill}
                onPress={onClose}
              />
              <Button
                large
                label="Confirm"
                tone="good"
                disabled={idle}
                style={styles.fill}
                onPress={() => void send({ type: 'confirm' })}
              />
            </View>
          </Offers>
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
