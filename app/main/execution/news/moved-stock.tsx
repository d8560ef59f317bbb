import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from '@/components/ui/text';
import type { Dropout } from '../dropouts';
import { StockList } from './stock-list';

/** What to do with the goods of a task that has dropped out. Only a picker is left holding any. */
export function MovedStock({
  dropout: { task, moved },
  children,
}: PropsWithChildren<{ dropout: Dropout }>): ReactNode {
  if (moved.length === 0 || task?.status === 'completed') return children;
  const picked = task?.type === 'picking';
  const unwanted = picked && task.status === 'cancelled';
  const advice = picked
    ? `Hand these to ${task.onHold ? 'a supervisor' : (task.assigneeName ?? 'a supervisor')}, or put them back and say so.`
    : 'What you counted is kept for a supervisor.';
  return (
    <>
      {children}
      {!unwanted && <Text>{advice}</Text>}
      <StockList title={unwanted ? 'Put back' : picked ? 'Picked' : 'Counted'} stock={moved} />
    </>
  );
}
