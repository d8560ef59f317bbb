import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Touchable } from '@/components/ui/touchable';
import { FIXED } from '@/constants/colors';
import { RADIUS, TARGET } from '@/constants/layout';
import type { OverlayProps } from '../../execution/use-loop';

export interface Waiting {
  count: number;
  onAccept(): void;
}

interface Props extends Omit<OverlayProps, 'feedback'> {
  waiting: Waiting | undefined;
  ready: boolean;
  busy: boolean;
  onShoot(): void;
}

/** The shutter. Once something is counted, the line can be finished from either side of it. */
export function ShutterRow({ view, send, waiting, ready, busy, onShoot, onClose }: Props): ReactNode {
  const finished = view.step === 'finished';
  const counting = !finished && !waiting && view.draft.quantity > 0;
  const side = { kind: 'glass', disabled: busy, style: styles.button } as const;
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {counting && !view.serialTracked && <Button {...side} label="Quantity" onPress={onClose} />}
      </View>
      <Touchable
        aria-label="Read text"
        aria-busy={busy}
        disabled={!ready || busy || finished}
        onPress={() => onShoot()}
        style={styles.ring}
      >
        <View style={styles.disc}>{busy && <ActivityIndicator aria-hidden color={FIXED.black} />}</View>
      </Touchable>
      <View style={styles.side}>
        {waiting && (
          <Button {...side} kind="filled" label={`Accept ${waiting.count}`} onPress={waiting.onAccept} />
        )}
        {finished && !waiting && (
          <Button {...side} label="Edit" onPress={() => void send({ type: 'edit' })} />
        )}
        {counting && !view.unverified && (
          <Button
            {...side}
            label="Confirm"
            tone="good"
            kind={view.draft.quantity >= (view.line.expectedQty ?? 0) ? 'filled' : 'glass'}
            onPress={() => void send({ type: 'confirm' })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  side: { flex: 1 },
  button: { minHeight: TARGET.loop, paddingHorizontal: 4 },
  ring: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: FIXED.white,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.pill, backgroundColor: FIXED.white },
});
