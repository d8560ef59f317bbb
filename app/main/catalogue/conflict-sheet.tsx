import type { Pack } from '@warehouse/core/model/catalogue';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { POSITION_PARTS } from './location-form';

const FIELD_LABELS: Record<string, string> = {
  sku: 'SKU',
  client: 'Client',
  description: 'Description',
  barcodes: 'Barcodes',
  packs: 'Packs',
  code: 'Code',
  barcode: 'Barcode',
  ...Object.fromEntries(POSITION_PARTS.map(({ name, label }) => [name, label])),
};

/** Two ways to save a record that someone else also changed. They differ only in `fields`. */
export interface Conflict<Input> {
  fields: string[];
  mine: Input;
  theirs: Input;
}

function valueOf(record: object, field: string): string {
  const values = [(record as Record<string, string | number | null | string[] | Pack[]>)[field] ?? []].flat();
  return (
    values
      .map((value) => (typeof value === 'object' ? `${value.barcode} × ${value.units}` : value))
      .join(', ') || 'blank'
  );
}

interface Props<Input> extends Conflict<Input> {
  onSave(chosen: Input): Promise<void>;
  onClose(): void;
}

export function ConflictSheet<Input extends object>({
  fields,
  mine,
  theirs,
  onSave,
  onClose,
}: Props<Input>): ReactNode {
  const { run, busy, error } = useAction();
  return (
    <Sheet title="Changed meanwhile" onClose={onClose}>
      <Text>
        Someone else changed this while you had it open. All other changes are kept, theirs and yours.
      </Text>
      <Section>
        {fields.map((field) => (
          <Row
            key={field}
            label={FIELD_LABELS[field] ?? field}
            detail={`Yours: ${valueOf(mine, field)}\nTheirs: ${valueOf(theirs, field)}`}
          />
        ))}
      </Section>
      <Notice>{error}</Notice>
      <Button label="Keep mine" disabled={busy} onPress={() => run(() => onSave(mine))} />
      <Button label="Keep theirs" kind="tinted" disabled={busy} onPress={() => run(() => onSave(theirs))} />
    </Sheet>
  );
}
