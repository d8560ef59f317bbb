import type { TaskType } from '@warehouse/core/model/task';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER } from '@/constants/layout';
import type { DraftLine } from './task-form';

interface Props {
  type: TaskType;
  lineNo: number;
  line: DraftLine;
  onEdit(): void;
  onDelete(): void;
}

export function DraftLineCard({ type, lineNo, line, onEdit, onDelete }: Props): ReactNode {
  const destination = type === 'putaway' && line.destinationCode ? ` → ${line.destinationCode}` : '';
  const blank =
    type === 'count' ? <Pill icon="eye-off" label="Blind" /> : <Pill tone="bad" label="No quantity" />;
  return (
    <Card testID="draft-line" style={styles.card}>
      <Touchable accessibilityHint="Edits the line" style={styles.line} onPress={onEdit}>
        <Text variant="label" ink="quiet">
          {lineNo}
        </Text>
        <View style={styles.words}>
          <Text variant="code" ink="accent">
            {line.sku}
          </Text>
          <Text variant="small" ink="quiet">
            {(line.locationCode || 'No location') + destination}
          </Text>
        </View>
        {line.expectedQty === null ? blank : <Text variant="heading">{line.expectedQty}</Text>}
      </Touchable>
      <IconButton
        label={`Delete line ${lineNo}`}
        icon="remove-circle-outline"
        tone="bad"
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 0, paddingRight: 4 },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: GUTTER,
    paddingVertical: 12,
  },
  words: { flex: 1, gap: 2 },
});
