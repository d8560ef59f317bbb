import { useState, type ReactNode } from 'react';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/hooks/use-action';
import { AttentionCard } from './attention-card';
import { KINDS } from './kinds';
import { SettleSheet, type Choice } from './settle-sheet';
import { useAttention, useSettle } from './use-attention';

export function AttentionScreen(): ReactNode {
  const attention = useAttention();
  const settle = useSettle();
  const { run, busy, error } = useAction();
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const [choice, setChoice] = useState<Choice | null>(null);
  const { count = 0, groups = [] } = attention.data ?? {};

  const tick = (id: string): void => {
    const next = new Set(unticked);
    if (!next.delete(id)) next.add(id);
    setUnticked(next);
  };
  const choose = (entries: Choice['entries'], action: Choice['action']): void =>
    KINDS[entries[0].kind].apply ? setChoice({ entries, action }) : run(() => settle(entries, action));

  return (
    <Screen
      scroll={false}
      title="Needs attention"
      caption={count > 0 ? `${count} to settle` : undefined}
      actions={<IconButton label="Refresh" icon="refresh" onPress={() => void attention.refetch()} />}
      footer={error && <Notice>{error}</Notice>}
    >
      <CardList
        data={groups}
        keyExtractor={([{ id }]) => id}
        renderItem={({ item }) => (
          <AttentionCard group={item} unticked={unticked} busy={busy} onTick={tick} onSettle={choose} />
        )}
        onEndReached={() => attention.hasNextPage && void attention.fetchNextPage({ cancelRefetch: false })}
        ListEmptyComponent={
          <QueryState query={attention}>
            <EmptyState
              icon="checkmark-done"
              tone="good"
              title="Nothing needs attention"
              message="Refused work, stock to put back and barcodes to approve will show here."
            />
          </QueryState>
        }
      />
      {choice && <SettleSheet choice={choice} onClose={() => setChoice(null)} />}
    </Screen>
  );
}
