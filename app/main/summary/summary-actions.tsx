import { isAllFinished, operationsToComplete } from '@warehouse/core/loop/ending';
import type { LineView } from '@warehouse/core/loop/line-view';
import { isReady } from '@warehouse/core/loop/other-lines';
import { refusalOf } from '@warehouse/core/loop/outcome';
import { counted } from '@warehouse/core/text/words';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useLoop, useLoopActions } from '../execution/use-loop';
import { UnconfirmedCard } from './unconfirmed-card';

interface Props {
  view: LineView;
  unconfirmed: readonly LineView[];
  onOpen(lineId?: string): void;
  onCompleted(): void;
}

/** Continue, confirm what is ready, or complete. A correction that was never confirmed stops Complete, and asks. */
export function SummaryActions({ view, unconfirmed, onOpen, onCompleted }: Props): ReactNode {
  const { send, end } = useLoopActions();
  const refusal = useLoop(refusalOf);
  const { run, busy, error } = useAction();
  const [asking, setAsking] = useState(false);
  const { tasks } = view.walk;
  const unfinished = tasks.filter((task) => !isAllFinished(task)).length;
  const canComplete = unfinished < tasks.length;
  const ready = unconfirmed.filter(isReady).length;
  const correction = unconfirmed.find(({ task }) => isAllFinished(task));
  const complete = (): void =>
    correction ? setAsking(true) : run(() => end(operationsToComplete(view)).then(onCompleted));
  const discard = (lineId: string): void => {
    setAsking(false);
    void send({ type: 'discard', lineId });
  };

  return (
    <>
      <Notice>{error ?? refusal}</Notice>
      {ready > 0 && (
        <Button
          large
          label={`Confirm ${counted(ready, 'line')} as counted`}
          onPress={() => void send({ type: 'confirmReady' })}
        />
      )}
      {canComplete && unfinished > 0 && (
        <Text variant="label" ink="caution" centered>
          {`${counted(unfinished, 'unfinished order')} will stay open`}
        </Text>
      )}
      <View style={styles.row}>
        {unfinished > 0 && (
          <Button
            large
            label="Continue"
            kind={canComplete || ready > 0 ? 'tinted' : 'filled'}
            style={styles.fill}
            onPress={() => onOpen()}
          />
        )}
        {canComplete && (
          <Button
            large
            tone="good"
            icon="checkmark-done"
            label="Complete"
            busy={busy}
            style={styles.fill}
            onPress={complete}
          />
        )}
      </View>
      {asking && correction && (
        <Sheet title="A correction is not confirmed" onClose={() => setAsking(false)}>
          <Text>Review and confirm it, or discard it, before you complete.</Text>
          <UnconfirmedCard
            view={correction}
            onReview={() => onOpen(correction.line.id)}
            onDiscard={() => discard(correction.line.id)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, fill: { flex: 1 } });
