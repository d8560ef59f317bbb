import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/labels';
import { Button } from './button';
import { IconDisc } from './icon';
import { Text } from './text';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
}

/** Says why there is nothing to show. Its children are the actions. */
export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} tone={tone} size={80} />
      <Text variant="heading" centered>
        {title}
      </Text>
      <Text ink="quiet" centered>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function LoadFailure({ message, onRetry }: { message: string; onRetry(): void }): ReactNode {
  return (
    <EmptyState icon="cloud-offline" tone="caution" title="Could not load" message={message}>
      <Button label="Try again" icon="refresh" kind="tinted" onPress={() => onRetry()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 10, paddingVertical: 32, paddingHorizontal: 16 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 10, marginTop: 8 },
});
