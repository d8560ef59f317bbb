import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { Sheet } from '../ui/sheet';
import { DiscardSheet } from './discard-sheet';

interface Props<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  control: Control<Values, unknown, Output>;
  onClose(): void;
}

/** A sheet that holds a form, and asks before it closes on typed text. */
export function FormSheet<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { title, control, onClose, children } = props;
  const { isDirty } = useFormState({ control });
  const [asking, setAsking] = useState(false);
  useUnloadWarning(isDirty);
  if (asking) return <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />;
  return (
    <Sheet title={title} onClose={isDirty ? () => setAsking(true) : onClose}>
      {children}
    </Sheet>
  );
}
