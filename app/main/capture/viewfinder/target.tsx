import type { LineView } from '@warehouse/core/loop/line-view';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Subject } from './frame';

interface Props {
  view: LineView;
  subject: Subject;
  /** Serials that are read and not yet accepted. */
  waiting: number;
}

/** What the line waits for, and its count so far. A label always belongs to the item. */
export function Target({ view, subject, waiting }: Props): ReactNode {
  const { line, draft, step, codes, description } = view;
  const atPlace = subject === 'line' && (step === 'location' || step === 'destination');
  const detail = description || (atPlace ? line.sku : '');
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="code" numberOfLines={1} style={styles.code}>
          {atPlace ? codes[step][0] : line.sku}
        </Text>
        {detail !== '' && (
          <Text variant="small" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <Text variant="title" testID="ocr-count">
        {Math.max(draft.quantity, draft.serials.length + waiting)}
        {line.expectedQty !== null && <Text variant="strong"> of {line.expectedQty}</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4, paddingTop: 12 },
  words: { flex: 1 },
  code: { fontSize: 24 },
});
