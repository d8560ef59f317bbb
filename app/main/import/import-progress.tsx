import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useSignedIn } from '@/context/session-context';

const POLL_MS = 500;

export function ImportProgress({ uploadId }: { uploadId: string }): ReactNode {
  const { api } = useSignedIn();
  const { data } = useQuery({
    queryKey: ['import-progress', uploadId],
    queryFn: () => api.importProgress(uploadId),
    initialData: 0,
    staleTime: POLL_MS,
    refetchInterval: POLL_MS,
    retry: false,
    gcTime: 0,
  });
  return <ProgressBar label="Stored so far" value={data} />;
}
