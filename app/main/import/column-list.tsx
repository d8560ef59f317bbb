import { FIELD_LABELS, FIELDS_OF } from '@warehouse/core/import/fields';
import type { ImportField } from '@warehouse/core/wire/import';
import type { FileKind } from '@warehouse/core/wire/import-preview';
import { useState, type ReactNode } from 'react';
import { ChoiceSheet, type Choice } from '@/components/ui/choice-sheet';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { ShownColumnsSheet } from './shown-columns-sheet';
import type { Previewing } from './use-preview';

/** The fields that are always listed, and what it means when one has no column. */
const MAIN_FIELDS: Record<FileKind, Partial<Record<ImportField, string>>> = {
  tasks: {
    type: 'One type for the whole file',
    reference: 'One reference for the whole file',
    sku: 'Not chosen',
    location: 'No location',
    qty: 'None, for a blind count',
  },
  items: { sku: 'Not chosen', description: 'None', barcode: 'None' },
  locations: { location: 'Not chosen', barcode: 'None', sequence: 'None' },
};

/** Which column gives each field, with a sheet to change it. */
export function ColumnList({
  preview,
  choices,
  choose,
}: Pick<Previewing, 'preview' | 'choices' | 'choose'>): ReactNode {
  const [editing, setEditing] = useState<ImportField | 'shown' | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const { kind, columns, headers } = preview;
  const options = headers.map(({ name, example }, value) => ({
    value,
    label: name,
    detail: example || 'Empty',
  }));
  const noColumn = (field: ImportField): Choice<null> => ({
    value: null,
    label: MAIN_FIELDS[kind][field] ?? 'None',
  });
  const hidden = FIELDS_OF[kind].filter(
    (field) => !showsAll && !MAIN_FIELDS[kind][field] && columns[field] === undefined,
  );
  const { shown = [] } = choices;
  const others = options.filter(
    ({ value }) => shown.includes(value) || !Object.values(columns).includes(value),
  );
  return (
    <>
      <Section title="Columns">
        {FIELDS_OF[kind]
          .filter((field) => !hidden.includes(field))
          .map((field) => (
            <Row
              key={field}
              label={FIELD_LABELS[field]}
              detail={(options[columns[field] ?? -1] ?? noColumn(field)).label}
              onPress={() => setEditing(field)}
            />
          ))}
        {kind === 'tasks' && others.length > 0 && (
          <Row
            label="Show on the task"
            detail={shown.map((column) => headers[column]?.name).join(', ') || 'No other column'}
            onPress={() => setEditing('shown')}
          />
        )}
        {hidden.length > 0 && (
          <Row
            label="More columns"
            detail={hidden.map((field) => FIELD_LABELS[field]).join(', ')}
            trailing={<Icon name="chevron-down" ink="quiet" />}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Section>
      {editing === 'shown' && (
        <ShownColumnsSheet
          columns={others}
          shown={shown}
          onChange={(next) => choose({ shown: next })}
          onClose={() => setEditing(null)}
        />
      )}
      {editing && editing !== 'shown' && (
        <ChoiceSheet
          title={`${FIELD_LABELS[editing]} column`}
          choices={[noColumn(editing), ...options]}
          value={columns[editing] ?? null}
          onChoose={(column) => choose({ columns: { [editing]: column } })}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
