import type { ReactNode } from 'react';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useSignedIn } from '@/context/session-context';
import { usePages } from '@/hooks/use-pages';
import { ExportCard } from './export-card';
import { useDownload } from './use-download';

export function PastExportsScreen(): ReactNode {
  const { api } = useSignedIn();
  const download = useDownload();
  const { pages, query, loadMore } = usePages(['exports'], api.listExports);
  return (
    <Screen title="Past exports" scroll={false}>
      <CardList
        data={pages.flatMap((page) => page.exports)}
        keyExtractor={(file) => file.id}
        renderItem={({ item }) => <ExportCard file={item} download={download} />}
        onEndReached={loadMore}
        ListEmptyComponent={
          <QueryState query={query}>
            <EmptyState
              icon="archive"
              title="No exports yet"
              message="Each file that you export is kept here."
            />
          </QueryState>
        }
      />
    </Screen>
  );
}
