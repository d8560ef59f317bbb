import { useNavigation } from '@react-navigation/native';
import type { Task } from '@warehouse/core/model/task';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TASK_STATUS, TASK_TYPE } from '@/constants/labels';
import { Card } from './ui/card';
import { Icon } from './ui/icon';
import { Pill, PillRow } from './ui/pill';
import { ProgressBar } from './ui/progress-bar';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

/** A task's line count, status, assignee and progress. */
export function TaskFacts({ task }: { task: Task }): ReactNode {
  const lines = counted(task.lineCount, 'line');
  return (
    <>
      <PillRow>
        <Pill
          icon="layers-outline"
          label={task.status === 'in_progress' ? `${task.finishedCount} of ${lines}` : lines}
        />
        <Pill {...TASK_STATUS[task.status]} />
        <Pill icon="person-outline" label={task.assigneeName ?? 'Unassigned'} />
        {task.exportedAt !== null && <Pill icon="share-outline" label="Exported" />}
      </PillRow>
      <ProgressBar label="Lines finished" tone={task.type} value={task.finishedCount / task.lineCount} />
    </>
  );
}

/** Opens the task's detail screen. */
export function TaskCard({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}>
      <Card>
        <PillRow>
          <Pill {...TASK_TYPE[task.type]} upper />
        </PillRow>
        <View style={styles.title}>
          <Text variant="heading" numberOfLines={2} style={styles.reference}>
            {task.reference}
          </Text>
          <Icon name="chevron-forward" ink="quiet" />
        </View>
        <TaskFacts task={task} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center' },
  reference: { flex: 1 },
});
