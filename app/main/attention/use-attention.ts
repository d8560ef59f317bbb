import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { MAX_BATCH } from '@warehouse/core/wire/operations';
import type { AttentionEntry, AttentionPage, Settlement } from '@warehouse/core/wire/attention';
import { useSignedIn } from '@/context/session-context';
import { ATTENTION_KEY } from '@/hooks/use-attention-count';
import { useKeepFresh } from '@/hooks/use-keep-fresh';

/** The entries of one card. A member's work on a task that was refused for one reason stands together. */
export type Group = [AttentionEntry, ...AttentionEntry[]];

interface Attention {
  count: number;
  groups: Group[];
}

function groupPages({ pages }: InfiniteData<AttentionPage>): Attention {
  const groups = new Map<string, Group>();
  for (const entry of pages.flatMap(({ entries }) => entries)) {
    const key =
      entry.kind === 'refused' ? JSON.stringify([entry.task, entry.member?.uid, entry.message]) : entry.id;
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return { count: pages.at(-1)?.count ?? 0, groups: [...groups.values()] };
}

export function useAttention(): UseInfiniteQueryResult<Attention> {
  const { api } = useSignedIn();
  const attention = useInfiniteQuery({
    queryKey: [ATTENTION_KEY, 'list'],
    queryFn: ({ pageParam }) => api.getAttention(pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    select: groupPages,
    gcTime: 0,
  });
  useKeepFresh(attention.refetch);
  return attention;
}

export type Settle = (entries: AttentionEntry[], action: Settlement['action']) => Promise<void>;

export function useSettle(): Settle {
  const { api, work } = useSignedIn();
  const client = useQueryClient();
  const send = async (ids: string[], action: Settlement['action']): Promise<void> => {
    while (ids.length > 0) await api.settleAttention({ ids: ids.splice(0, MAX_BATCH), action });
    void work.refresh();
  };
  // Some may have been settled before a failure, here or by another supervisor.
  return (entries, action) =>
    send(
      entries.map(({ id }) => id),
      action,
    ).finally(() => client.invalidateQueries({ queryKey: [ATTENTION_KEY] }));
}
