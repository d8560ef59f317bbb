import { useState, type ReactNode } from 'react';
import { IconButton } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';

interface Props {
  title: string;
  message: string;
  action: string;
  onConfirm(): Promise<void>;
}

/** An editor's header button, which asks before it deletes. */
export function DeleteButton(question: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton label="Delete" icon="trash-outline" tone="bad" onPress={() => setAsking(true)} />
      {asking && <ConfirmSheet {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
