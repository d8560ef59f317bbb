import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import type { Walk } from '@/services/work/work';
import type { Dropout } from '../dropouts';
import { useLine, useLoop } from '../use-loop';
import { ListChangeSheet } from './list-change-sheet';
import { MovedStock } from './moved-stock';

function DropoutSheet({ dropout, walk }: { dropout: Dropout; walk: Walk }): ReactNode {
  const { work } = useSignedIn();
  const { run, error } = useAction();
  const { taskId, reference, reason } = dropout;
  const droppedIds = [...(walk.droppedIds ?? []), taskId];
  const acknowledge = (): void =>
    run(() => Promise.all([work.saveWalk({ ...walk, droppedIds }), work.dismiss(taskId)]));
  return (
    <Sheet title={`Slot ${walk.taskIds.indexOf(taskId) + 1} drops out`} onClose={acknowledge}>
      <MovedStock dropout={dropout}>
        <Text variant="strong">{`${reference}: ${reason}`}</Text>
      </MovedStock>
      <Notice>{error}</Notice>
      <Button large label="Understood" onPress={acknowledge} />
    </Sheet>
  );
}

/** Tells the operator what others have done to their tasks, before any other sheet. It shows until it is read. */
export function News({ children }: PropsWithChildren): ReactNode {
  const { work } = useSignedIn();
  const walk = useSyncExternalStore(work.subscribe, work.getWalk);
  const dropout = useLoop(({ dropouts }) =>
    dropouts.find(({ taskId }) => !walk?.droppedIds?.includes(taskId)),
  );
  const changed = useLine(
    ({ walk: { tasks }, state }) => !state.question && tasks.some(({ id }) => id in state.replanned),
  );
  if (walk && dropout) return <DropoutSheet key={dropout.taskId} dropout={dropout} walk={walk} />;
  return changed ? <ListChangeSheet /> : children;
}
