import type { ReactNode } from 'react';
import { ConfirmSheet } from '../ui/confirm-sheet';

export function DiscardSheet({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }): ReactNode {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here has not been saved."
      action="Discard"
      cancel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
