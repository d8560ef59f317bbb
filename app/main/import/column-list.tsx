import { FIELD_LABELS, IMPORT_FIELDS } from '@warehouse/core/import/fields';
import type { Mapping } from '@warehouse/core/import/mapping';
import type { Table } from '@warehouse/core/import/read-table';
import type { ImportField } from '@warehouse/core/wire/import';
import { useState, type ReactNode } from 'react';
import { ChoiceSheet, type Choice } from '@/components/ui/choice-sheet';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';

interface Props {
  table: Table;
  mapping: Mapping;
  onChange(field: ImportField, column: number | null): void;
}

/** The fields that are always listed, and what it means when one has no column. */
const MAIN_FIELDS: Partial<Record<ImportField, string>> = {
  type: 'One type for the whole file',
  reference: 'One reference for the whole file',
  sku: 'Not chosen',
  location: 'No location',
  qty: 'None, for a blind count',
};

function columnChoices({ headers, rows }: Table): Choice<number | null>[] {
  return headers.map((header, value) => ({
    value,
    label: header || `Column ${value + 1}`,
    detail: rows.find((row) => row.cells[value])?.cells[value]?.slice(0, 60) ?? 'Empty',
  }));
}

function noColumn(field: ImportField): Choice<null> {
  return { value: null, label: MAIN_FIELDS[field] ?? 'None' };
}

/** Which column gives each field, with a sheet to change it. */
export function ColumnList({ table, mapping: { columns }, onChange }: Props): ReactNode {
  const [editing, setEditing] = useState<ImportField | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const choices = columnChoices(table);
  const hidden = IMPORT_FIELDS.filter(
    (field) => !showsAll && !MAIN_FIELDS[field] && columns[field] === undefined,
  );
  return (
    <>
      <Section title="Columns">
        {IMPORT_FIELDS.filter((field) => !hidden.includes(field)).map((field) => (
          <Row
            key={field}
            label={FIELD_LABELS[field]}
            detail={(choices[columns[field] ?? -1] ?? noColumn(field)).label}
            onPress={() => setEditing(field)}
          />
        ))}
        {hidden.length > 0 && (
          <Row
            label="More columns"
            detail={hidden.map((field) => FIELD_LABELS[field]).join(', ')}
            trailing={<Icon name="chevron-down" ink="quiet" />}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Section>
      {editing && (
        <ChoiceSheet
          title={`${FIELD_LABELS[editing]} column`}
          choices={[noColumn(editing), ...choices]}
          value={columns[editing] ?? null}
          onChoose={(column) => onChange(editing, column)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
