import type { ReactNode } from 'react';
import type { ToneName } from '@/constants/colors';
import { useAction } from '@/hooks/use-action';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  message: string;
  /** The words on the button that goes ahead. */
  action: string;
  /** The words on the button that does not. */
  cancel?: string;
  tone?: ToneName;
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before a step that is hard to undo. It closes once `onConfirm` succeeds, and shows its failure. */
export function ConfirmSheet(props: Props): ReactNode {
  const { title, message, action, cancel = 'Go back', tone = 'bad', onConfirm, onClose } = props;
  const { run, busy, error } = useAction();
  const confirm = async (): Promise<void> => {
    await onConfirm();
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Notice>{error}</Notice>
      <Button label={action} tone={tone} busy={busy} onPress={() => run(confirm)} />
      <Button label={cancel} kind="tinted" tone="neutral" onPress={onClose} />
    </Sheet>
  );
}
