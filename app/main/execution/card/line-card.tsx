import type { LineView } from '@warehouse/core/loop/line-view';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RADIUS } from '@/constants/layout';
import type { Send } from '../use-loop';
import { Counter } from './counter';
import { FinishedCover } from './finished-cover';
import { Goods } from './goods';
import { LockCover } from './lock-cover';
import { Place } from './place';

interface Props {
  view: LineView;
  send: Send;
  onOpen(sheet: 'keypad' | 'captured'): void;
}

function Face({ view, send, onOpen }: Props): ReactNode {
  return (
    <>
      <Place view={view} />
      <View style={styles.body}>
        <Goods view={view} onCaptured={() => onOpen('captured')} />
        <Counter
          view={view}
          send={send}
          onNumber={() => onOpen(view.serialTracked ? 'captured' : 'keypad')}
        />
      </View>
    </>
  );
}

export function LineCard({ view, send, onOpen }: Props): ReactNode {
  const { line, draft, step } = view;
  const locked = step === 'location';
  // What lies under the lock can follow a frame later.
  const settled = useDeferredValue(view);
  return (
    <Card testID="line-card" style={styles.card}>
      <ScrollView
        tabIndex={0}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        {step === 'finished' ? (
          <FinishedCover view={view} onEdit={() => void send({ type: 'edit' })} />
        ) : (
          <View aria-hidden={locked} {...{ inert: locked }} style={styles.grow}>
            <Face view={locked ? settled : view} send={send} onOpen={onOpen} />
          </View>
        )}
      </ScrollView>
      {line.expectedQty !== null && (
        <ProgressBar
          label="Counted"
          height={4}
          tone={draft.quantity > line.expectedQty ? 'caution' : 'good'}
          value={draft.quantity / line.expectedQty}
        />
      )}
      {locked && <LockCover view={view} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, gap: 0, borderRadius: RADIUS.large, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  body: { flexGrow: 1, justifyContent: 'space-evenly', paddingHorizontal: 12, paddingVertical: 4, gap: 4 },
});
