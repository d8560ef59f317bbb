import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Routes } from '@/constants/routes';
import { useSignedIn } from '@/context/session-context';
import { useSettings } from '@/context/settings-context';
import { LeaveWalk } from './leave-walk';
import { createLoopStore, type LoopScope } from './loop-store';
import { MovedStock } from './news/moved-stock';
import { LoopContext, useLoop, useLoopActions } from './use-loop';

function NothingToWork({ taskIds, isWalk }: LoopScope): ReactNode {
  const navigation = useNavigation();
  const dropouts = useLoop((loop) => loop.dropouts);
  const { end } = useLoopActions();
  const [first] = dropouts;
  if (dropouts.length < taskIds.length) {
    return (
      <Screen title={isWalk ? 'Walk' : 'Task'}>
        <Skeleton />
      </Screen>
    );
  }
  const leave = (): void => void end([]).finally(() => navigation.goBack());
  return (
    <Screen
      title={isWalk || !first ? 'Walk' : first.reference}
      footer={<Button large label={isWalk ? 'End the walk' : 'View task'} kind="tinted" onPress={leave} />}
    >
      <EmptyState
        icon="lock-closed"
        tone="caution"
        title={isWalk || !first ? 'No order is left in this walk' : first.reason}
        message="You can look at it, but not work on it."
      />
      {dropouts.map((dropout) => (
        <MovedStock key={dropout.taskId} dropout={dropout}>
          {isWalk && <Text variant="strong">{`${dropout.reference}: ${dropout.reason}`}</Text>}
        </MovedStock>
      ))}
    </Screen>
  );
}

function WhileWorkable({ scope, children }: PropsWithChildren<{ scope: LoopScope }>): ReactNode {
  if (!useLoop(({ workable }) => workable)) return <NothingToWork {...scope} />;
  return (
    <>
      {children}
      {scope.isWalk && <LeaveWalk />}
    </>
  );
}

/** Opens the loop on a task or on the member's walk, and shows its children while there is something to work. */
export function LoopGate({
  params,
  children,
}: PropsWithChildren<{ params: Routes['Execution'] }>): ReactNode {
  const { work, member } = useSignedIn();
  const [scope] = useState((): LoopScope => {
    const taskIds = 'walk' in params ? (work.getWalk()?.taskIds ?? []) : [params.taskId];
    return { taskIds, isWalk: 'walk' in params, lineId: params.lineId };
  });
  const [store] = useState(() => createLoopStore(work, member, scope));
  useEffect(() => {
    const { follow } = store.getState();
    const stops = [work.subscribe(follow), ...scope.taskIds.map((id) => work.watchTask(id))];
    follow();
    return () => stops.forEach((stop) => stop());
  }, [work, store, scope]);

  const { settings } = useSettings();
  const takeScan = useEffectEvent((value: string) =>
    store.getState().send({ type: 'scan', value, mode: 'bluetooth', scanner: settings }),
  );
  useEffect(() => {
    if (params.scanned) void takeScan(params.scanned);
  }, [params.scanned]);

  return (
    <LoopContext value={store}>
      <WhileWorkable scope={scope}>{children}</WhileWorkable>
    </LoopContext>
  );
}
