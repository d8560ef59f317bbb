import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { useLoopStore, type OverlayProps } from '../use-loop';
import { NumberPad } from './number-pad';

export function KeypadSheet({ view, send, onClose }: OverlayProps): ReactNode {
  const store = useLoopStore();
  return (
    <Sheet title={view.line.sku} onClose={onClose}>
      <NumberPad
        label="Quantity"
        placeholder={view.draft.quantity}
        onType={(quantity) =>
          store.setState({ typed: quantity === undefined ? null : { type: 'setQuantity', quantity } })
        }
        onSet={(quantity) => send({ type: 'setQuantity', quantity }).then(onClose)}
      />
    </Sheet>
  );
}
