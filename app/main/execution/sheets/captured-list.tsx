import { unusedLot } from '@warehouse/core/loop/draft';
import type { InputOf } from '@warehouse/core/loop/inputs';
import type { LineView } from '@warehouse/core/loop/line-view';
import { lotMarkOf, type LotMark } from '@warehouse/core/loop/tally';
import { describeValues } from '@warehouse/core/loop/wording';
import { parseCaptured } from '@warehouse/core/task/captured-text';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import type { OverlayProps } from '../use-loop';
import { PagedRows } from './paged-rows';

interface Entry {
  label: string;
  detail: string;
  removal: Omit<InputOf<'remove'>, 'type'>;
}

function lotEntry(lot: LotMark, units: string): Entry {
  const detail = ['lot', units, describeValues({ expiry: lot.expiry })].filter(Boolean).join(' · ');
  return { label: lot.lot ?? 'No number', detail, removal: { lot } };
}

function entriesOf({ draft }: LineView): Entry[] {
  const waiting = unusedLot(draft);
  return [
    ...(waiting ? [lotEntry(waiting, 'for the next units')] : []),
    ...draft.lots.map((lot) => lotEntry(lotMarkOf(lot), counted(lot.quantity, 'unit'))),
    ...draft.capturedText.map((text) => {
      const { field, value } = parseCaptured(text);
      return { label: value, detail: field, removal: { text } };
    }),
    ...draft.serials.map((serial) => ({ label: serial, detail: 'serial', removal: { serial } })).reverse(),
  ];
}

export function CapturedList({ view, send }: Pick<OverlayProps, 'view' | 'send'>): ReactNode {
  return (
    <PagedRows entries={entriesOf(view)}>
      {({ label, detail, removal }) => (
        <Row
          code
          label={label}
          detail={detail}
          trailing={
            <IconButton
              label={`Remove ${label}`}
              icon="trash-outline"
              tone="bad"
              onPress={() => void send({ type: 'remove', ...removal })}
            />
          }
        />
      )}
    </PagedRows>
  );
}
