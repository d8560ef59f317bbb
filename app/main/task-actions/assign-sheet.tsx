import type { TaskDetail } from '@warehouse/core/model/task';
import { isUnderWay } from '@warehouse/core/task/task-state';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/query-state';
import { Notice } from '@/components/ui/notice';
import { CheckRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { useTeam } from '@/hooks/use-team';
import { movedSentence, takeOverWarning } from './questions';
import { useTaskCalls } from './use-task-calls';

const NOBODY = { uid: null, label: 'Unassigned', detail: 'Anyone can take it' };

export function AssignSheet({ task, onClose }: { task: TaskDetail; onClose(): void }): ReactNode {
  const { member } = useSignedIn();
  const team = useTeam();
  const { patch } = useTaskCalls();
  const { run, busy, error } = useAction();
  const members = team.data?.members.map(({ uid, displayName, email }) => ({
    uid,
    label: displayName,
    detail: email,
  }));
  const heldByOther = isUnderWay(task) && task.assigneeUid !== null && task.assigneeUid !== member.uid;
  return (
    <Sheet title="Assign to" onClose={onClose}>
      <Notice tone="caution">{!busy && (heldByOther ? takeOverWarning(task) : movedSentence(task))}</Notice>
      <Notice tone="neutral">{busy && 'Saving…'}</Notice>
      <Notice>{error}</Notice>
      {members ? (
        <Section>
          {[NOBODY, ...members].map(({ uid, ...words }) => (
            <CheckRow
              key={uid}
              {...words}
              role="radio"
              icon={uid ? 'person' : 'people'}
              value={uid === task.assigneeUid}
              onChange={() => busy || run(() => patch(task.id, { assigneeUid: uid }).then(onClose))}
            />
          ))}
        </Section>
      ) : (
        <QueryState query={team} />
      )}
    </Sheet>
  );
}
