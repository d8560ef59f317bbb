import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text, type Ink } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface Props {
  label: string;
  count: number;
  /** For a count above 0. */
  ink?: Ink;
  onPress(): void;
}

/** A total that opens its list. */
export function Figure({ label, count, ink = 'text', onPress }: Props): ReactNode {
  return (
    <Touchable style={styles.place} onPress={onPress}>
      <Card style={styles.card}>
        <Text variant="title" ink={count > 0 ? ink : 'quiet'} centered>
          {count.toLocaleString('en')}
        </Text>
        <Text variant="label" ink="quiet" centered>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { flexGrow: 1, minWidth: '30%' },
  card: { paddingHorizontal: 4, paddingVertical: 12, gap: 0 },
});
