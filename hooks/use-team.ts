import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Team } from '@warehouse/core/wire/accounts';
import { useSignedIn } from '@/context/session-context';
import { useKeepFresh } from './use-keep-fresh';

export const TEAM_KEY = ['team'];

export function useTeam({ refreshMs }: { refreshMs?: number } = {}): UseQueryResult<Team> {
  const { api } = useSignedIn();
  const team = useQuery({
    queryKey: TEAM_KEY,
    queryFn: () => api.getTeam(),
    // With nothing to show, each new try would swap the failure for a skeleton and back.
    refetchInterval: ({ state }) => state.data && refreshMs,
  });
  useKeepFresh(team.refetch);
  return team;
}
