import type { PropsWithChildren, ReactNode } from 'react';
import { LoadFailure } from './ui/empty-state';
import { Skeleton } from './ui/skeleton';

interface Props extends PropsWithChildren {
  query: { error: Error | null; isPending: boolean; isPlaceholderData: boolean; refetch(): unknown };
}

/** Stands where a query has nothing to show: its failure, a skeleton, or else the children. */
export function QueryState({ query, children }: Props): ReactNode {
  if (query.error) return <LoadFailure message={query.error.message} onRetry={query.refetch} />;
  return query.isPending || query.isPlaceholderData ? <Skeleton /> : children;
}
