import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { operationsToLeave, untouchedTasks } from '@warehouse/core/loop/ending';
import { counted } from '@warehouse/core/text/words';
import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useLine, useLoopActions, useLoopStore } from './use-loop';

function LeaveSheet({ onLeave, onClose }: { onLeave(): void; onClose(): void }): ReactNode {
  const view = useLine((shown) => shown);
  const { end } = useLoopActions();
  const { run, error } = useAction();
  const freed = untouchedTasks(view).length;
  const kept = view.walk.tasks.length - freed;
  const outcome = [
    freed > 0 && `Frees ${counted(freed, 'untouched order')}.`,
    kept > 0 && `You keep the ${counted(kept, 'order')} that you began.`,
  ];
  return (
    <Sheet title="Leave the walk?" onClose={onClose}>
      <Notice>{error}</Notice>
      <Section>
        <Row
          label="Pause"
          detail="The cart stays yours, to go on with later."
          icon="pause"
          onPress={onLeave}
        />
        <Row
          label="Leave the walk"
          detail={outcome.filter(Boolean).join(' ')}
          icon="exit"
          tone="caution"
          onPress={() => run(() => end(operationsToLeave(view)).then(onLeave))}
        />
      </Section>
    </Sheet>
  );
}

/** Asks before a walk's screen is left. The card and the Summary replace each other, which is not leaving. */
export function LeaveWalk(): ReactNode {
  const navigation = useNavigation();
  const store = useLoopStore();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'REPLACE' || store.getState().ended ? navigation.dispatch(action) : setHeld(action),
  );
  return held && <LeaveSheet onLeave={() => navigation.dispatch(held)} onClose={() => setHeld(null)} />;
}
