import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { describeMoved } from '@warehouse/core/task/moved';
import { counted, firstFew } from '@warehouse/core/text/words';
import type { BulkPatch, BulkResult, SelectionWork } from '@warehouse/core/wire/task-lists';
import type { ReactNode } from 'react';
import { QueryState } from '@/components/query-state';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSignedIn } from '@/context/session-context';
import { useTeam } from '@/hooks/use-team';

export const BULK_ACTIONS = {
  Assign: { tone: 'accent', message: 'Choose who gets them.', patch: null },
  Release: { tone: 'accent', message: 'Anyone can then take them.', patch: { assigneeUid: null } },
  Cancel: {
    tone: 'bad',
    message: 'Work on them stops, and their results are not exported. This cannot be undone.',
    patch: { status: 'cancelled' },
  },
} as const;
export type BulkAction = keyof typeof BULK_ACTIONS;

function warningOf(work: SelectionWork): string {
  const moved = work.lineCount > 0 && `${describeMoved(work)} already.`;
  const held =
    work.heldCount > 0 &&
    `Someone holds ${counted(work.heldCount, 'task')}. Work that they have not sent yet will be under Needs attention.`;
  return [moved, held].filter(Boolean).join(' ');
}

function refusalsOf({ changed, refused }: BulkResult): string {
  const left = firstFew(refused.map(({ reference, message }) => `${reference} (${message})`));
  return `${counted(changed, 'task')} changed. Not changed: ${left}`;
}

interface Props {
  action: BulkAction;
  taskIds: string[];
  onDone(): void;
  onClose(): void;
}

/** Says what has already moved on the selected tasks, and then changes them all. */
export function BulkSheet({ action, taskIds, onDone, onClose }: Props): ReactNode {
  const { api, work } = useSignedIn();
  const queries = useQueryClient();
  const team = useTeam();
  const standing = useQuery({
    queryKey: ['selection-work'],
    queryFn: () => api.getSelectionWork(taskIds),
    gcTime: 0,
  });
  const change = useMutation({
    mutationFn: (patch: Omit<BulkPatch, 'taskIds'>) => api.patchTasks({ ...patch, taskIds }),
    onSuccess({ refused }) {
      void work.refresh();
      void queries.invalidateQueries();
      if (refused.length === 0) onDone();
    },
  });
  const { tone, message, patch } = BULK_ACTIONS[action];
  const title = `${action} ${counted(taskIds.length, 'task')}`;

  function content(): ReactNode {
    if (change.data) return <Notice tone="caution">{refusalsOf(change.data)}</Notice>;
    if (!standing.data || !team.data) return <QueryState query={standing.data ? team : standing} />;
    return (
      <>
        <Text>{message}</Text>
        <Notice tone="caution">{warningOf(standing.data)}</Notice>
        <Notice>{change.error?.message}</Notice>
        {patch ? (
          <Button label={title} tone={tone} busy={change.isPending} onPress={() => change.mutate(patch)} />
        ) : (
          <Section>
            {team.data.members.map(({ uid, displayName, email }) => (
              <Row
                key={uid}
                icon="person"
                label={displayName}
                detail={email}
                disabled={change.isPending}
                onPress={() => change.mutate({ assigneeUid: uid })}
              />
            ))}
          </Section>
        )}
      </>
    );
  }

  return (
    <Sheet title={title} onClose={change.data ? onDone : onClose}>
      {content()}
    </Sheet>
  );
}
