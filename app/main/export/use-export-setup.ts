import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ExportSettings, ExportSetup } from '@warehouse/core/wire/export';
import { useSignedIn } from '@/context/session-context';

const KEY = ['export-setup'];

interface Setup {
  query: UseQueryResult<ExportSetup>;
  /** With any change that is still being saved. */
  setup: ExportSetup | undefined;
  change(change: Partial<ExportSettings>): void;
  saving: boolean;
  error: string | undefined;
}

/** How the workspace's results are written. Each change is saved at once. */
export function useExportSetup(): Setup {
  const { api } = useSignedIn();
  const queries = useQueryClient();
  const query = useQuery({ queryKey: KEY, queryFn: () => api.getExportSetup() });
  const save = useMutation({
    scope: { id: 'export-setup' },
    mutationFn: ({ layouts, ...settings }: ExportSetup) => api.saveExportSettings(settings),
    onSuccess: (saved) => queries.setQueryData(KEY, saved),
  });
  const setup = save.isPending ? save.variables : query.data;
  return {
    query,
    setup,
    change: (change) => setup && save.mutate({ ...setup, ...change }),
    saving: save.isPending,
    error: save.error?.message,
  };
}
