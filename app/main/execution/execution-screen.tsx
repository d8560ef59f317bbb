import { resumeLoop } from '@warehouse/core/loop/loop-state';
import type { TaskDetail } from '@warehouse/core/model/task';
import { workRefusal } from '@warehouse/core/task/task-state';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { TaskGate } from '@/components/task-gate';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { ScreenProps } from '@/constants/routes';
import { useSignedIn } from '@/context/session-context';
import type { Standing } from './use-loop';
import { Workbench } from './workbench';

type Props = ScreenProps<'Execution'>;

/** Takes the task up from its stored draft. */
function Resumed({ task, route, navigation }: Props & { task: TaskDetail }): ReactNode {
  const { taskId, lineId } = route.params;
  const { work } = useSignedIn();
  const [initial, setInitial] = useState<Standing | null>(null);
  const resume = useEffectEvent((stored: unknown) =>
    setInitial({ task, state: resumeLoop(task, stored, lineId) }),
  );
  useEffect(() => void work.loadDraft(taskId).then((stored) => resume(stored)), [work, taskId]);
  const openSummary = (): void => navigation.replace('Summary', { taskId });
  return initial && <Workbench initial={initial} onSummary={openSummary} />;
}

export function ExecutionScreen(props: Props): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { member } = useSignedIn();
  const content = (task: TaskDetail): ReactNode => {
    const refusal = workRefusal(task, member.uid);
    if (!refusal) return <Resumed {...props} task={task} />;
    return (
      <Screen title={task.reference}>
        <EmptyState
          icon="lock-closed"
          tone="caution"
          title={refusal.message}
          message="You can look at it, but not work on it."
        >
          <Button label="View task" kind="tinted" onPress={() => props.navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  };
  return <TaskGate taskId={props.route.params.taskId}>{content}</TaskGate>;
}
