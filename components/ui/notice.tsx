import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/labels';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/context/theme-context';
import { Icon } from './icon';
import { Text } from './text';

const ICONS = {
  bad: 'alert-circle',
  caution: 'warning',
  good: 'checkmark-circle',
  neutral: 'information-circle',
} as const;

interface Props extends PropsWithChildren {
  tone?: keyof typeof ICONS;
  icon?: IconName;
}

/** A message in a tinted box. It shows nothing when it has no message. */
export function Notice({ tone = 'bad', icon, children }: Props): ReactNode {
  const backgroundColor = useColors()[tone].tint;
  if (!children) return null;
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={[styles.box, { backgroundColor }]}>
      <Icon name={icon ?? ICONS[tone]} ink={tone} />
      <Text variant="small" ink={tone} style={styles.message}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, borderRadius: RADIUS.field },
  message: { flex: 1, fontWeight: '600' },
});
