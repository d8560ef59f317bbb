import { useNavigation } from '@react-navigation/native';
import type { TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import { claimRefusal, isUnderWay } from '@warehouse/core/task/task-state';
import type { ReactNode } from 'react';
import { LineRow } from '@/components/line-row';
import { Screen } from '@/components/screen';
import { TaskGate } from '@/components/task-gate';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { Notice } from '@/components/ui/notice';
import { TASK_TYPE } from '@/constants/labels';
import type { ScreenProps } from '@/constants/routes';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { PublishButton } from '../task-actions/publish-button';
import { TaskActions } from '../task-actions/task-actions';
import { TaskHeader } from './task-header';
import { useRelatedTasks } from './use-related-tasks';

function Detail({ task }: { task: TaskDetail }): ReactNode {
  const navigation = useNavigation();
  const { member, work } = useSignedIn();
  const starting = useAction();
  const related = useRelatedTasks(task);
  const taskId = task.id;
  const supervises = member.role === 'supervisor';
  const refusal = claimRefusal(task, member.uid);
  const mine = !refusal && task.assigneeUid === member.uid;

  const start = async (): Promise<void> => {
    if (!mine) await work.claim(taskId);
    navigation.navigate(task.finishedCount === task.lineCount ? 'Summary' : 'Execution', { taskId });
  };
  const openLine = ({ id: lineId, operationId }: TaskLine): void => {
    const toHistory = supervises && (operationId !== null || !mine);
    navigation.navigate(toHistory ? 'LineHistory' : 'Execution', { taskId, lineId });
  };

  const footer = refusal ? (
    <Notice tone="caution" icon="lock-closed">
      {refusal.message}
    </Notice>
  ) : (
    <>
      <Notice>{starting.error}</Notice>
      <Button
        large
        icon="play"
        label={task.status === 'open' ? 'Start' : 'Continue'}
        onPress={() => starting.run(start)}
      />
    </>
  );
  return (
    <Screen
      scroll={false}
      title={task.reference}
      caption={TASK_TYPE[task.type].label}
      captionInk={task.type}
      actions={<TaskActions task={task} />}
      footer={task.status === 'draft' ? <PublishButton task={task} /> : isUnderWay(task) && footer}
    >
      <CardList
        data={task.lines}
        extraData={related}
        keyExtractor={(line) => line.id}
        ListHeaderComponent={<TaskHeader task={task} related={related.tasks} />}
        renderItem={({ item }) => (
          <LineRow task={task} line={item} onPress={mine || supervises ? openLine : undefined}>
            <Notice tone="neutral" icon="calculator">
              {related.otherCount(item)}
            </Notice>
          </LineRow>
        )}
      />
    </Screen>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactNode {
  return <TaskGate taskId={route.params.taskId}>{(task) => <Detail task={task} />}</TaskGate>;
}
