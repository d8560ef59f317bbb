import { useNavigation } from '@react-navigation/native';
import type { TaskFilter } from '@warehouse/core/task/listing';
import { counted } from '@warehouse/core/text/words';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/screen';
import { TaskCard } from '@/components/task-card';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { EmptyState, LoadFailure } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { GUTTER } from '@/constants/layout';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { useTaskList } from '@/hooks/use-task-list';
import { TaskFilters } from './task-filters';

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
  const { workspaceName } = useSignedIn();
  const [filter, setFilter] = useState<TaskFilter>({});
  const { tasks, loading, error, hasMore, loadMore, refresh } = useTaskList(filter);
  const refreshing = useAction();

  let empty = <NoTasks />;
  if (loading) empty = <Skeleton />;
  else if (error) empty = <LoadFailure message={error} onRetry={() => refreshing.run(refresh)} />;
  else if (Object.values(filter).some(Boolean)) {
    empty = (
      <EmptyState icon="funnel" title="No tasks match" message="Try other filters.">
        <Button label="Clear filters" kind="tinted" onPress={() => setFilter({})} />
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
    >
      <View style={styles.filters}>
        <TaskFilters filter={filter} onChange={setFilter} />
      </View>
      <CardList
        key={JSON.stringify(filter)}
        data={tasks}
        keyExtractor={(task) => task.id}
        renderItem={({ item }) => <TaskCard task={item} />}
        ListEmptyComponent={empty}
        refreshing={refreshing.busy}
        onRefresh={() => refreshing.run(refresh)}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: GUTTER, paddingVertical: 6 } });
