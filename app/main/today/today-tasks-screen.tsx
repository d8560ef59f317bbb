import type { ReactNode } from 'react';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import type { ScreenProps } from '@/constants/routes';
import { useSignedIn } from '@/context/session-context';
import { usePages } from '@/hooks/use-pages';
import { SelectButton, SelectionBar } from '../tasks/selection-bar';
import { TaskGrid, useColumns } from '../tasks/task-grid';
import { useSelection } from '../tasks/use-selection';

/** The tasks behind one of Today's figures. */
export function TodayTasksScreen({ route }: ScreenProps<'TodayTasks'>): ReactNode {
  const { title, query: wanted } = route.params;
  const { api } = useSignedIn();
  const selection = useSelection();
  const wide = useColumns() > 1;
  const { pages, query, loadMore } = usePages(['task-list', wanted], (after) => api.listTasks(wanted, after));
  return (
    <Screen
      title={title}
      scroll={false}
      wide={wide}
      actions={<SelectButton selection={selection} />}
      footer={selection.ids && <SelectionBar selection={selection} query={wanted} />}
    >
      <TaskGrid
        data={pages.flatMap((page) => page.tasks)}
        selection={selection}
        onEndReached={loadMore}
        ListEmptyComponent={
          <QueryState query={query}>
            <EmptyState
              icon="clipboard"
              title="No tasks here"
              message="Go back to Today for the other figures."
            />
          </QueryState>
        }
      />
    </Screen>
  );
}
