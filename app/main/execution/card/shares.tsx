import type { LineView } from '@warehouse/core/loop/line-view';
import { sharesOf } from '@warehouse/core/loop/other-lines';
import { slotOf } from '@warehouse/core/loop/walk';
import { isFinished } from '@warehouse/core/model/line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { SlotBadge } from '../slot-badge';
import { useLine } from '../use-loop';

export function totalToTake(view: LineView): number {
  return sharesOf(view).reduce((sum, { expectedQty }) => sum + (expectedQty ?? 0), 0);
}

function ShareRow(): ReactNode {
  const view = useLine((shown) => shown);
  return (
    <View testID="shares" style={styles.row}>
      <Text variant="heading">{`Take ${totalToTake(view)}`}</Text>
      {sharesOf(view).map((line) => (
        <View key={line.id} style={styles.share}>
          <SlotBadge slot={slotOf(view.walk, line.taskId)!} size={26} />
          <Text variant="strong" ink={isFinished(line) ? 'good' : 'text'}>
            {isFinished(line) ? `✓${line.confirmedQty}` : `×${line.expectedQty}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Where several orders of a walk want the same item: the total to take, then each slot's share. */
export function Shares(): ReactNode {
  return useLine((view) => sharesOf(view).length > 1) && <ShareRow />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 2,
    paddingLeft: 2,
  },
  share: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
