import { useQuery } from '@tanstack/react-query';
import { useSignedIn } from '@/context/session-context';
import { useKeepFresh } from './use-keep-fresh';

const NONE: string[] = [];

/** The workspace's clients. Most have none, and then no screen mentions them. */
export function useClients(): string[] {
  const { api } = useSignedIn();
  const { data = NONE, refetch } = useQuery({ queryKey: ['clients'], queryFn: () => api.listClients() });
  useKeepFresh(refetch);
  return data;
}
