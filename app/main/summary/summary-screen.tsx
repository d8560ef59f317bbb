import type { TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LineRow } from '@/components/line-row';
import { Screen } from '@/components/screen';
import { TaskGate } from '@/components/task-gate';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TASK_TYPE } from '@/constants/labels';
import type { ScreenProps } from '@/constants/routes';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { SummaryTotals } from './summary-totals';

type Props = ScreenProps<'Summary'>;

function Summary({ task, navigation }: { task: TaskDetail } & Pick<Props, 'navigation'>): ReactNode {
  const { work } = useSignedIn();
  const { run, busy, error } = useAction();
  const exceptions = task.lines.filter(
    ({ status, conflicts }) => (status !== 'done' && status !== 'pending') || conflicts.length > 0,
  );
  const openLine = (line?: TaskLine): void =>
    navigation.replace('Execution', { taskId: task.id, lineId: line?.id });
  const complete = async (): Promise<void> => {
    await work.complete(task.id);
    await work.saveDraft(task.id, null);
    navigation.popTo('Home', { screen: 'Tasks' });
  };

  const footer = (
    <>
      <Notice>{error}</Notice>
      {task.finishedCount < task.lineCount ? (
        <Button large icon="play" label="Continue" onPress={() => openLine()} />
      ) : (
        <Button
          large
          tone="good"
          icon="checkmark-done"
          label="Complete"
          busy={busy}
          onPress={() => run(complete)}
        />
      )}
    </>
  );
  const header = (
    <>
      <SummaryTotals task={task} />
      <Text variant="overline" ink="quiet" style={styles.title}>
        {exceptions.length > 0 ? 'Exceptions' : 'No exceptions'}
      </Text>
    </>
  );
  return (
    <Screen
      scroll={false}
      title="Summary"
      caption={TASK_TYPE[task.type].label}
      captionInk={task.type}
      footer={footer}
    >
      <CardList
        data={exceptions}
        keyExtractor={(line) => line.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => <LineRow task={task} line={item} onPress={openLine} />}
      />
    </Screen>
  );
}

export function SummaryScreen({ route, navigation }: Props): ReactNode {
  return (
    <TaskGate taskId={route.params.taskId}>
      {(task) => <Summary task={task} navigation={navigation} />}
    </TaskGate>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: 4, paddingTop: 16, paddingBottom: 8 } });
