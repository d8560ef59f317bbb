import { useNavigation } from '@react-navigation/native';
import type { Task } from '@warehouse/core/model/task';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSignedIn } from '@/context/session-context';
import { ActionsSheet } from './actions-sheet';
import { AssignSheet } from './assign-sheet';
import { offeredActions, type ActionName } from './offered-actions';
import { questionOf, type AskedAction } from './questions';
import { useTaskCalls } from './use-task-calls';

/** The header button of Task Detail, with all that the member can do to the task. */
export function TaskActions({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const { member, work } = useSignedIn();
  const { patch, publish, remove } = useTaskCalls();
  const [shown, setShown] = useState<'menu' | 'assign' | AskedAction | null>(null);
  const names = offeredActions(task, member);
  const close = (): void => setShown(null);

  const choose = async (name: ActionName): Promise<void> => {
    if (name === 'publish') return publish(task.id).then(close);
    if (name === 'release' && task.assigneeUid === member.uid) return work.release(task.id).then(close);
    if (name !== 'edit') return setShown(name);
    close();
    navigation.navigate('TaskEditor', { taskId: task.id });
  };
  const confirmed: Record<AskedAction, () => Promise<unknown>> = {
    release: () => patch(task.id, { assigneeUid: null }),
    reopen: () => patch(task.id, { status: 'in_progress' }),
    cancel: () => patch(task.id, { status: 'cancelled' }),
    delete: () => remove(task.id).then(() => navigation.isFocused() && navigation.goBack()),
  };

  function sheet(): ReactNode {
    if (shown === 'menu') return <ActionsSheet names={names} onChoose={choose} onClose={close} />;
    if (shown === 'assign') return <AssignSheet task={task} onClose={close} />;
    return (
      shown && <ConfirmSheet {...questionOf(shown, task)} onConfirm={confirmed[shown]} onClose={close} />
    );
  }

  if (names.length === 0) return null;
  return (
    <>
      <IconButton label="Task actions" icon="ellipsis-horizontal" onPress={() => setShown('menu')} />
      {sheet()}
    </>
  );
}
