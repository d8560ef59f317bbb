import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSession, useSignedIn } from '@/context/session-context';
import { useSyncStatus } from '@/hooks/use-sync-status';

function unfinishedWork(waiting: number, halfCounted: number): string {
  const sentences = [
    waiting > 0 &&
      `${counted(waiting, 'change')} not sent yet will be sent from this device at its next connection.`,
    halfCounted > 0 &&
      `${counted(halfCounted, 'half-counted line')} will wait on this device until you sign in here again. To hand a count over, release its task.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'No work is waiting to be sent.';
}

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { signOut } = useSession();
  const { work } = useSignedIn();
  const { waiting } = useSyncStatus();
  const message = `${unfinishedWork(waiting, work.countHalfCounted())} Signing in needs a connection.`;
  return (
    <ConfirmSheet
      title="Sign out?"
      message={message}
      action="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
