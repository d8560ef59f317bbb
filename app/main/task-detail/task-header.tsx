import type { Task } from '@warehouse/core/model/task';
import { counted } from '@warehouse/core/text/words';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TaskFacts } from '@/components/task-card';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

const ROWS_NAMED = 20;

export function TaskHeader({ task }: { task: Task }): ReactNode {
  const { createdAt, startedAt, completedAt, exportedAt, lostRows } = task;
  const history = Object.entries({
    Created: createdAt,
    Started: startedAt,
    Completed: completedAt,
    Exported: exportedAt,
  })
    .filter(([, at]) => at !== null)
    .map(([event, at]) => `${event} ${dayjs(at).format('D MMM HH:mm')}`);
  const rows = lostRows.slice(0, ROWS_NAMED).join(', ') + (lostRows.length > ROWS_NAMED ? ' and more' : '');
  return (
    <View style={styles.header}>
      <Card>
        <TaskFacts task={task} />
        <Text variant="small" ink="quiet">
          {history.join(' · ')}
        </Text>
      </Card>
      {lostRows.length > 0 && (
        <Notice tone="caution">{`This task lost ${counted(lostRows.length, 'row')} to import errors: row ${rows}.`}</Notice>
      )}
      <Text variant="overline" ink="quiet" style={styles.title}>
        {task.lineCount === 0 ? 'No lines yet' : task.type === 'picking' ? 'Lines in walking order' : 'Lines'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 14, paddingBottom: 8 }, title: { paddingHorizontal: 4 } });
