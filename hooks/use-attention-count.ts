import { useQuery } from '@tanstack/react-query';
import { useSignedIn } from '@/context/session-context';
import { useKeepFresh } from './use-keep-fresh';

export const ATTENTION_KEY = 'attention';
const POLL_MS = 30_000;

/** How many entries need attention. It is 0 for an operator, and until the server has said. */
export function useAttentionCount(): number {
  const { api, member } = useSignedIn();
  const { data, refetch } = useQuery({
    queryKey: [ATTENTION_KEY, 'count', member.role],
    queryFn: () => (member.role === 'supervisor' ? api.countAttention() : { count: 0 }),
    refetchInterval: POLL_MS,
  });
  useKeepFresh(refetch);
  return data?.count ?? 0;
}
