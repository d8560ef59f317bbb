import type { TaskDetail } from '@warehouse/core/model/task';
import { counted } from '@warehouse/core/text/words';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { TARGET } from '@/constants/layout';
import { SlotBadge } from './slot-badge';

/** An order on the cart, with its tote and what has gone into it. */
export function SlotRow({
  slot,
  task,
  children,
}: PropsWithChildren<{ slot: number; task: TaskDetail }>): ReactNode {
  const units = task.lines.reduce((sum, line) => sum + line.confirmedQty, 0);
  return (
    <View testID="slot-row" style={styles.row}>
      <SlotBadge slot={slot} />
      <View style={styles.words}>
        <Text variant="strong">{task.reference}</Text>
        <Text variant="small" ink="quiet">
          {`${counted(units, 'unit')}${task.tote === null ? '' : ` in ${task.tote}`}`}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TARGET.loop, padding: 10 },
  words: { flex: 1, gap: 2 },
});
