import { skipToken, useQuery } from '@tanstack/react-query';
import { isFinished, type TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import { counted, firstFew } from '@warehouse/core/text/words';
import type { Settlement } from '@warehouse/core/wire/attention';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSignedIn } from '@/context/session-context';
import { KINDS } from './kinds';
import { useSettle, type Group } from './use-attention';

export interface Choice {
  entries: Group;
  action: Settlement['action'];
}

function nameLines(lines: TaskLine[]): string {
  return firstFew(
    lines.map(({ confirmedQty, sku, scannedByName }) => `${confirmedQty} × ${sku} by ${scannedByName}`),
  );
}

function describeApplying(entries: Group, task: TaskDetail | undefined): string {
  const refused = new Map(entries.flatMap(({ lines }) => lines.map((line) => [line.lineId, line])));
  const standing = (task?.lines ?? []).filter(
    ({ id, operationId }) => refused.has(id) && operationId !== null,
  );
  const kept = standing.filter((line) => isFinished(line) && refused.get(line.id)?.halfCounted);
  const replaced = standing.filter((line) => !kept.includes(line));
  return [
    `The work goes on the task in the name of ${entries[0].member?.displayName}.`,
    replaced.length > 0 && `It replaces ${nameLines(replaced)}, and is not added to it.`,
    kept.length > 0 && `A half count is only noted beside ${nameLines(kept)}.`,
    task?.status === 'cancelled' && 'The task stays cancelled, so this stock is not exported.',
    task?.exportedAt && 'The task has been exported, so its next export corrects that file.',
  ]
    .filter(Boolean)
    .join(' ');
}

function wordsOf(
  { entries, action }: Choice,
  task: TaskDetail | undefined,
): { title: string; message: string } {
  const { link } = entries[0];
  if (link) {
    return action === 'apply'
      ? { title: 'Approve this barcode?', message: `${link.barcode} will verify ${link.sku} on every task.` }
      : {
          title: 'Reject this barcode?',
          message: `${link.barcode} will no longer verify ${link.sku}. What was counted with it stays on the task.`,
        };
  }
  const lines = counted(entries.length, 'line');
  return action === 'apply'
    ? { title: `Apply ${lines}?`, message: describeApplying(entries, task) }
    : {
        title: `Discard ${lines}?`,
        message:
          'The task stays as it is, so make sure that this stock is put back or counted there. This cannot be undone.',
      };
}

/** Says what settling will do, and then does it. */
export function SettleSheet({ choice, onClose }: { choice: Choice; onClose(): void }): ReactNode {
  const { api } = useSignedIn();
  const settle = useSettle();
  const { entries, action } = choice;
  const taskId = entries[0].task?.id;
  const { data: task } = useQuery({
    queryKey: ['task', taskId],
    queryFn: taskId ? () => api.getTask(taskId) : skipToken,
    gcTime: 0,
  });
  return (
    <ConfirmSheet
      {...wordsOf(choice, task)}
      action={KINDS[entries[0].kind][action] ?? ''}
      tone={action === 'apply' ? 'accent' : 'bad'}
      onConfirm={() => settle(entries, action)}
      onClose={onClose}
    />
  );
}
