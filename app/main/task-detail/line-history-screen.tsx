import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { TaskDetail } from '@warehouse/core/model/task';
import { workRefusal } from '@warehouse/core/task/task-state';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineRow } from '@/components/line-row';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { TaskGate } from '@/components/task-gate';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { useKeepFresh } from '@/hooks/use-keep-fresh';
import { HistoryCard } from './history-card';

function History({ task, lineId }: { task: TaskDetail; lineId: string }): ReactNode {
  const navigation = useNavigation();
  const { api, work, member } = useSignedIn();
  const { run, error } = useAction();
  const history = useQuery({
    queryKey: ['history', lineId, task.revision],
    queryFn: () => api.getLineHistory(lineId),
    placeholderData: (earlier) => earlier,
    gcTime: 0,
  });
  useKeepFresh(history.refetch);

  const line = task.lines.find(({ id }) => id === lineId);
  const { events = [], hasEarlier = false } = history.data ?? {};
  const firstConfirmed = events.findIndex(({ entry, refusal }) => refusal === null && !entry?.skipped);
  const correct = async (): Promise<void> => {
    await work.claim(task.id);
    navigation.navigate('Execution', { taskId: task.id, lineId });
  };
  const footer = line && !workRefusal(task, member.uid) && (
    <>
      <Notice>{error}</Notice>
      <Button
        label={line.operationId ? 'Correct this line' : 'Work this line'}
        icon="create"
        onPress={() => run(correct)}
      />
    </>
  );
  return (
    <Screen
      scroll={false}
      title="Line history"
      caption={task.reference}
      captionInk={task.type}
      footer={footer}
    >
      <CardList
        data={events}
        keyExtractor={(event) => event.operationId}
        renderItem={({ item, index }) => (
          <HistoryCard
            event={item}
            isCorrection={item.refusal === null && (hasEarlier || index > firstConfirmed)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {line && <LineRow task={task} line={line} />}
            <Text variant="overline" ink="quiet" style={styles.title}>
              {hasEarlier ? `The last ${events.length} entries` : 'Entries, oldest first'}
            </Text>
          </View>
        }
        ListEmptyComponent={
          <QueryState query={history}>
            <Notice tone="neutral">Nothing has been entered on this line yet.</Notice>
          </QueryState>
        }
      />
    </Screen>
  );
}

export function LineHistoryScreen({ route }: ScreenProps<'LineHistory'>): ReactNode {
  const { taskId, lineId } = route.params;
  return <TaskGate taskId={taskId}>{(task) => <History task={task} lineId={lineId} />}</TaskGate>;
}

const styles = StyleSheet.create({ header: { gap: 14, paddingBottom: 8 }, title: { paddingHorizontal: 4 } });
