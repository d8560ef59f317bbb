import { StackActions, useNavigation } from '@react-navigation/native';
import type { TaskDetail } from '@warehouse/core/model/task';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSignedIn } from '@/context/session-context';
import { ActionsSheet } from './actions-sheet';
import { AssignSheet } from './assign-sheet';
import { DueSheet } from './due-sheet';
import { offeredActions, type ActionName } from './offered-actions';
import { questionOf, type AskedAction } from './questions';
import { useTaskCalls } from './use-task-calls';

/** The header button of Task Detail, with all that the member can do to the task. */
export function TaskActions({ task }: { task: TaskDetail }): ReactNode {
  const navigation = useNavigation();
  const { member, work } = useSignedIn();
  const { patch, publish, recount, remove } = useTaskCalls();
  const [shown, setShown] = useState<'menu' | 'assign' | 'due' | AskedAction | null>(null);
  const names = offeredActions(task, member);
  const close = (): void => setShown(null);

  const choose = async (name: ActionName): Promise<void> => {
    if (name === 'publish') return publish(task.id).then(close);
    if (name === 'hide' || name === 'show')
      return patch(task.id, { hidesExpected: name === 'hide' }).then(close);
    if (name === 'release' && task.assigneeUid === member.uid) return work.release(task.id).then(close);
    if (name !== 'edit') return setShown(name);
    close();
    navigation.navigate('TaskEditor', { taskId: task.id });
  };
  const confirmed: Record<AskedAction, () => Promise<unknown>> = {
    release: () => patch(task.id, { assigneeUid: null }),
    endHold: () => patch(task.id, { onHold: false }),
    recount: () =>
      recount(task.id).then((taskId) => navigation.dispatch(StackActions.push('TaskDetail', { taskId }))),
    reopen: () => patch(task.id, { status: 'in_progress' }),
    cancel: () => patch(task.id, { status: 'cancelled' }),
    delete: () => remove(task.id).then(() => navigation.isFocused() && navigation.goBack()),
  };

  function sheet(): ReactNode {
    if (shown === 'menu') return <ActionsSheet names={names} onChoose={choose} onClose={close} />;
    if (shown === 'assign') return <AssignSheet task={task} onClose={close} />;
    if (shown === 'due') return <DueSheet task={task} onClose={close} />;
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
