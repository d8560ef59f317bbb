import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { DARK } from '@/constants/colors';

export function EngineFailure({ onRetry, onClose }: { onRetry(): void; onClose(): void }): ReactNode {
  return (
    <View role="alert" style={styles.failure}>
      <EmptyState
        icon="cloud-offline"
        tone="caution"
        title="The text reader did not load"
        message="It needs a connection the first time. Barcodes, the scanner and typing still work."
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
        <Button label="Use another mode" kind="glass" onPress={onClose} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center', backgroundColor: DARK.ground },
});
