import { refusalOf } from '@warehouse/core/loop/outcome';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '../use-loop';
import { NumberPad } from './number-pad';

export function BinFullSheet({ view: { draft, codes }, send, onClose }: OverlayProps): ReactNode {
  const unitsDiffer = draft.serials.length > 0 || draft.lots.length > 1;
  return (
    <Sheet title="Bin full" onClose={onClose}>
      <NumberPad
        optional
        label={`How many fit in ${codes.destination[0]}?`}
        placeholder={0}
        hint={`${unitsDiffer ? 'Those that you scanned last go' : 'The rest goes'} to another bin.`}
        onSet={async (fits) => refusalOf(await send({ type: 'binFull', fits })) ?? onClose()}
      />
    </Sheet>
  );
}
