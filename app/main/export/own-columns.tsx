import { suggestedPlacement } from '@warehouse/core/export/own-columns';
import { firstFew } from '@warehouse/core/text/words';
import {
  RESULT_FIELDS,
  type FileLayout,
  type Placement,
  type ResultField,
} from '@warehouse/core/wire/export';
import { useState, type ReactNode } from 'react';
import { ChoiceSheet, type Choice } from '@/components/ui/choice-sheet';
import { Row, SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';

const NAMES: Record<ResultField, string> = {
  quantity: 'Confirmed quantity',
  lot: 'Lot',
  expiry: 'Expiry',
  serial: 'Serial',
};

interface Props {
  layout: FileLayout;
  /** Undefined while this kind of file goes back in the standard columns. */
  placement: Placement | undefined;
  onChange(placement: Placement | undefined): void;
}

function choicesFor(
  { headers }: FileLayout,
  placement: Placement,
  field: ResultField,
): Choice<Placement[ResultField]>[] {
  const free = headers
    .map((header, value) => ({ value, label: header.trim() || `Column ${value + 1}` }))
    .filter(({ value }) => RESULT_FIELDS.every((other) => other === field || placement[other] !== value));
  if (field === 'quantity') return [{ value: 'new', label: 'A new column' }, ...free];
  return [
    { value: 'new', label: 'A new column, when there are any' },
    { value: null, label: 'Left out' },
    ...free,
  ];
}

/** Whether one kind of imported file gets its results back in its own columns, and in which. */
export function OwnColumns({ layout, placement, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState<ResultField | null>(null);
  return (
    <>
      <Section>
        <SwitchRow
          label="Use this file's own columns"
          detail={firstFew(layout.headers.filter(Boolean))}
          value={placement !== undefined}
          onChange={(on) => onChange(on ? suggestedPlacement(layout) : undefined)}
        />
        {placement &&
          RESULT_FIELDS.map((field) => (
            <Row
              key={field}
              label={NAMES[field]}
              detail={
                choicesFor(layout, placement, field).find(({ value }) => value === placement[field])?.label
              }
              onPress={() => setChoosing(field)}
            />
          ))}
        {placement && (
          <SwitchRow
            label="One row for each lot or serial"
            value={placement.rowEach}
            onChange={(rowEach) => onChange({ ...placement, rowEach })}
          />
        )}
      </Section>
      {placement && choosing && (
        <ChoiceSheet
          title={NAMES[choosing]}
          choices={choicesFor(layout, placement, choosing)}
          value={placement[choosing]}
          onChoose={(column) => onChange({ ...placement, [choosing]: column })}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}
