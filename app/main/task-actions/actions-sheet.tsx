import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { ACTIONS, type ActionName } from './offered-actions';

const DETAILS: Partial<Record<ActionName, string>> = {
  release: 'Let someone else take it',
  hide: 'Operators count blind',
  recount: 'Count the lines that differ again',
};

interface Props {
  names: ActionName[];
  onChoose(name: ActionName): Promise<void>;
  onClose(): void;
}

export function ActionsSheet({ names, onChoose, onClose }: Props): ReactNode {
  const { role } = useSignedIn().member;
  const { online } = useSyncStatus();
  const { run, busy, error } = useAction();
  return (
    <Sheet title="Task actions" onClose={onClose}>
      {!online && role === 'supervisor' && (
        <Notice tone="caution">Changes need a connection, except for releasing your own task.</Notice>
      )}
      <Notice>{error}</Notice>
      <Section>
        {names.map((name) => (
          <Row
            key={name}
            {...ACTIONS[name]}
            detail={DETAILS[name]}
            disabled={busy}
            onPress={() => run(() => onChoose(name))}
          />
        ))}
      </Section>
    </Sheet>
  );
}
