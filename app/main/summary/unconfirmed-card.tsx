import type { LineView } from '@warehouse/core/loop/line-view';
import { progressOf } from '@warehouse/core/loop/wording';
import { isFinished } from '@warehouse/core/model/line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function describeUnconfirmed(view: LineView): string {
  const { line, draft } = view;
  if (!isFinished(line)) return progressOf(view);
  return draft.quantity === line.confirmedQty
    ? 'Changed its captured values'
    : `Changed from ${line.confirmedQty} to ${draft.quantity}`;
}

interface Props {
  view: LineView;
  onReview(): void;
  onDiscard(): void;
}

/** A half-counted line, or a correction that was never confirmed. */
export function UnconfirmedCard({ view, onReview, onDiscard }: Props): ReactNode {
  const { slot, line } = view;
  return (
    <Card testID="unconfirmed">
      <Text variant="code" ink="accent">
        {[slot && `Slot ${slot}`, line.locationCode, line.sku].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="heading">{describeUnconfirmed(view)}</Text>
      <View style={styles.actions}>
        <Button label="Discard" kind="tinted" tone="neutral" style={styles.action} onPress={onDiscard} />
        <Button label="Review" kind="tinted" style={styles.action} onPress={onReview} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 8 }, action: { flex: 1 } });
