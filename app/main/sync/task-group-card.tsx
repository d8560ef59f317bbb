import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { TASK_TYPE } from '@/constants/labels';
import { useSignedIn } from '@/context/session-context';
import { OperationRow } from './operation-row';
import type { TaskGroup } from './task-groups';

const FIRST_ROWS = 10;
const MORE_ROWS = 100;

export function TaskGroupCard({ group }: { group: TaskGroup }): ReactNode {
  const { taskId, task, refused, lostBecause, operations } = group;
  const { work } = useSignedIn();
  const navigation = useNavigation();
  const [shown, setShown] = useState(FIRST_ROWS);
  const reason = lostBecause ?? operations[0]?.refusal;
  return (
    <Card>
      <PillRow>
        <Pill {...TASK_TYPE[task.type]} upper />
      </PillRow>
      <Text variant="heading">{task.reference}</Text>
      <Notice>{reason}</Notice>
      {refused && operations.some(({ operation }) => operation.kind === 'confirm') && (
        <Text variant="small" ink="quiet">
          Your supervisor has these quantities under Needs attention, to apply or discard.
        </Text>
      )}
      {operations.slice(0, shown).map((queued) => (
        <OperationRow
          key={queued.operation.operationId}
          queued={queued}
          withReason={queued.refusal !== reason}
        />
      ))}
      {operations.length > shown && (
        <Button
          label={`Show more (${operations.length - shown})`}
          kind="plain"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
      {refused && work.getTask(taskId) && (
        <Button
          label="Open task"
          kind="tinted"
          onPress={() => navigation.navigate('TaskDetail', { taskId })}
        />
      )}
      {refused && (
        <Button label="Dismiss" kind="tinted" tone="neutral" onPress={() => void work.dismiss(taskId)} />
      )}
    </Card>
  );
}
