import { useNavigation } from '@react-navigation/native';
import type { Task } from '@warehouse/core/model/task';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/hooks/use-action';
import { ACTIONS } from './offered-actions';
import { useTaskCalls } from './use-task-calls';

/** A draft's footer. A draft with no lines cannot be published, so it leads to the editor. */
export function PublishButton({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const { publish } = useTaskCalls();
  const { run, busy, error } = useAction();
  if (task.lineCount === 0) {
    return (
      <Button
        large
        {...ACTIONS.edit}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
      />
    );
  }
  return (
    <>
      <Notice>{error}</Notice>
      <Button large {...ACTIONS.publish} busy={busy} onPress={() => run(() => publish(task.id))} />
    </>
  );
}
