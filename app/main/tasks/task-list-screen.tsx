import { useNavigation } from '@react-navigation/native';
import type { TaskFilter } from '@warehouse/core/task/listing';
import { counted } from '@warehouse/core/text/words';
import { waitingPicks } from '@warehouse/core/walk/waiting';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState, LoadFailure } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { useTaskList } from '@/hooks/use-task-list';
import { NextTask } from './next-task';
import { SelectButton, SelectionBar } from './selection-bar';
import { TaskFilters } from './task-filters';
import { TaskGrid, useColumns } from './task-grid';
import { useSelection } from './use-selection';
import { WalkBar } from './walk-bar';

function NoTasks(): ReactNode {
  const navigation = useNavigation();
  if (useSignedIn().member.role !== 'supervisor') {
    return (
      <EmptyState
        icon="clipboard"
        title="No tasks yet"
        message="Tasks appear here when your supervisor adds them."
      />
    );
  }
  return (
    <EmptyState
      icon="clipboard"
      title="No tasks yet"
      message="Import a list from your WMS, or make a task by hand."
    >
      <Button label="Import" icon="cloud-upload" onPress={() => navigation.navigate('Import')} />
      <Button label="New task" icon="add" kind="tinted" onPress={() => navigation.navigate('TaskEditor')} />
    </EmptyState>
  );
}

export function TaskListScreen(): ReactNode {
  const { workspaceName, work, member } = useSignedIn();
  const [filter, setFilter] = useState<TaskFilter>({});
  const { tasks, loading, error, hasMore, loadMore, refresh } = useTaskList(filter);
  const refreshing = useAction();
  const selection = useSelection();
  const wide = useColumns() > 1;
  const walking = useSyncExternalStore(work.subscribe, () => work.getWalk() !== null);
  const canWalk = walking || waitingPicks(member.uid, tasks).length > 1;

  function changeFilter(next: TaskFilter): void {
    setFilter(next);
    // Otherwise tasks that are out of sight would stay selected, and be cancelled with the rest.
    if (selection.ids) selection.set([]);
  }

  let empty = <NoTasks />;
  if (loading) empty = <Skeleton />;
  else if (error) empty = <LoadFailure message={error} onRetry={() => refreshing.run(refresh)} />;
  else if (Object.values(filter).some(Boolean)) {
    empty = (
      <EmptyState icon="funnel" title="No tasks match" message="Try other filters.">
        <Button label="Clear filters" kind="tinted" onPress={() => changeFilter({})} />
      </EmptyState>
    );
  }

  const count = hasMore ? `${tasks.length}+ tasks` : counted(tasks.length, 'task');
  return (
    <Screen
      tab
      scroll={false}
      title="Tasks"
      caption={tasks.length > 0 ? `${count} · ${workspaceName}` : workspaceName}
      wide={wide}
      actions={(tasks.length > 0 || selection.ids) && <SelectButton selection={selection} />}
      footer={
        selection.ids ? (
          <SelectionBar selection={selection} query={filter} />
        ) : (
          canWalk && <WalkBar underWay={walking} />
        )
      }
    >
      <TaskFilters filter={filter} onChange={changeFilter} />
      <TaskGrid
        key={JSON.stringify(filter)}
        data={tasks}
        selection={selection}
        ListHeaderComponent={selection.ids || walking ? null : <NextTask listed={tasks} />}
        ListEmptyComponent={empty}
        refreshing={refreshing.busy}
        onRefresh={() => refreshing.run(refresh)}
        onEndReached={loadMore}
      />
    </Screen>
  );
}
