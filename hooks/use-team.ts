import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Team } from '@warehouse/core/wire/accounts';
import { useSignedIn } from '@/context/session-context';
import { useKeepFresh } from './use-keep-fresh';

export const TEAM_KEY = ['team'];

export function useTeam(options: { refetchInterval?: number } = {}): UseQueryResult<Team> {
  const { api } = useSignedIn();
  const team = useQuery({ ...options, queryKey: TEAM_KEY, queryFn: () => api.getTeam() });
  useKeepFresh(team.refetch);
  return team;
}
