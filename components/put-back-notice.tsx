import type { TaskDetail } from '@warehouse/core/model/task';
import { toPutBack } from '@warehouse/core/task/changed-list';
import type { ReactNode } from 'react';
import { Notice } from './ui/notice';

/** What was picked for a task and is no longer wanted. It shows nothing when there is none. */
export function PutBackNotice({ task }: { task: TaskDetail }): ReactNode {
  const rows = toPutBack(task).map(
    ({ line: { sku, locationCode }, quantity }) =>
      `Put back ${quantity} × ${sku}${locationCode && ` at ${locationCode}`}`,
  );
  return (
    <Notice tone="caution" icon="arrow-undo">
      {rows.join('\n')}
    </Notice>
  );
}
