import { StackActions, useNavigation } from '@react-navigation/native';
import type { Task, TaskDetail } from '@warehouse/core/model/task';
import { isUnderWay } from '@warehouse/core/task/task-state';
import { formatMoment } from '@warehouse/core/text/times';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PutBackNotice } from '@/components/put-back-notice';
import { TaskFacts } from '@/components/task-card';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TASK_STATUS, TASK_TYPE } from '@/constants/labels';
import { useSignedIn } from '@/context/session-context';
import type { RelatedTask } from './use-related-tasks';

const ROWS_NAMED = 20;

function Facts({ task }: { task: Task }): ReactNode {
  const { createdAt, startedAt, completedAt, exportedAt, tote, hidesExpected } = task;
  const events = { Created: createdAt, Started: startedAt, Completed: completedAt, Exported: exportedAt };
  const history = Object.entries(events).flatMap(([event, at]) => (at ? `${event} ${formatMoment(at)}` : []));
  const details = [
    ...task.details,
    { name: 'Tote', value: tote ?? '' },
    { name: 'Expected quantities', value: hidesExpected ? 'Hidden from operators' : '' },
  ].filter(({ value }) => value !== '');
  return (
    <Card>
      <TaskFacts task={task} />
      {details.map(({ name, value }, index) => (
        <View key={index} style={styles.detail}>
          <Text variant="small" ink="quiet" style={styles.name}>
            {name}
          </Text>
          <Text variant="small" selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
      <Text variant="small" ink="quiet">
        {history.join(' · ')}
      </Text>
    </Card>
  );
}

function Notices({ task }: { task: TaskDetail }): ReactNode {
  const { uid } = useSignedIn().member;
  const { lostRows, replannedAt, takenFrom } = task;
  const rows = lostRows.slice(0, ROWS_NAMED).join(', ') + (lostRows.length > ROWS_NAMED ? ' and more' : '');
  return (
    <>
      <Notice tone="caution">
        {lostRows.length > 0 &&
          `This task lost ${counted(lostRows.length, 'row')} to import errors: row ${rows}.`}
      </Notice>
      <Notice tone="caution">
        {isUnderWay(task) && takenFrom.includes(uid) && 'A supervisor released you from this task.'}
      </Notice>
      <Notice tone="neutral">
        {isUnderWay(task) && replannedAt !== null && `The list changed on ${formatMoment(replannedAt)}.`}
      </Notice>
      <PutBackNotice task={task} />
    </>
  );
}

export function TaskHeader({ task, related }: { task: TaskDetail; related: RelatedTask[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Facts task={task} />
      <Notices task={task} />
      {related.length > 0 && (
        <Section>
          {related.map(({ relation, task: { id, type, status, lineCount, createdAt } }) => (
            <Row
              key={id}
              {...TASK_TYPE[type]}
              label={relation}
              detail={[TASK_STATUS[status].label, counted(lineCount, 'line'), formatMoment(createdAt)].join(
                ' · ',
              )}
              onPress={() => navigation.dispatch(StackActions.push('TaskDetail', { taskId: id }))}
            />
          ))}
        </Section>
      )}
      <Text variant="overline" ink="quiet" style={styles.title}>
        {task.lineCount === 0 ? 'No lines yet' : task.type === 'picking' ? 'Lines in walking order' : 'Lines'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingBottom: 8 },
  title: { paddingHorizontal: 4 },
  detail: { flexDirection: 'row', gap: 12 },
  name: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right', fontWeight: '600' },
});
