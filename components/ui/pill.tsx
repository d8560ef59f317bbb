import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Badge } from '@/constants/labels';
import { useColors } from '@/context/theme-context';
import { Icon } from './icon';
import { Text } from './text';

interface Props extends Partial<Badge> {
  label: string;
  upper?: boolean;
}

export function Pill({ label, icon, tone = 'neutral', upper }: Props): ReactNode {
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[tone].tint }]}>
      {icon && <Icon name={icon} size={14} ink={tone} />}
      <Text variant={upper ? 'overline' : 'label'} ink={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A row of pills or chips that wraps. */
export function PillRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
