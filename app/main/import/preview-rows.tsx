import { taskTypeOf } from '@warehouse/core/import/cells/words';
import { FIELD_LABELS } from '@warehouse/core/import/fields';
import { POSITION_FIELDS } from '@warehouse/core/import/position';
import { counted } from '@warehouse/core/text/words';
import type { ImportRow } from '@warehouse/core/wire/import';
import type { FileKind, Preview } from '@warehouse/core/wire/import-preview';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/layout';

/** The cells that say little without their column's name. */
const NAMED_FIELDS = ['lot', 'due', 'caseQty', ...POSITION_FIELDS] as const;

function detailOf(row: ImportRow, kind: FileKind): string {
  const destination = taskTypeOf(row.type || 'putaway') === 'putaway' && row.destination;
  const place = kind === 'tasks' ? [row.location, destination].filter(Boolean).join(' → ') : row.barcode;
  const named = NAMED_FIELDS.map((field) => row[field] && `${FIELD_LABELS[field]} ${row[field]}`);
  return [row.client, row.reference, place, row.description, row.status, ...named]
    .filter(Boolean)
    .join(' · ');
}

function PreviewRow({ row, kind, faulty }: { row: ImportRow; kind: FileKind; faulty: boolean }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="label" ink="quiet" style={styles.number}>
        {row.row}
      </Text>
      <View style={styles.words}>
        <Text variant="code" numberOfLines={1}>
          {(kind === 'locations' ? row.location : row.sku) || '–'}
        </Text>
        <Text variant="small" ink="quiet" numberOfLines={2}>
          {detailOf(row, kind)}
        </Text>
      </View>
      {faulty && <Icon name="alert-circle" ink="bad" />}
      {kind === 'tasks' && (
        <Text variant="strong" ink={faulty ? 'bad' : 'text'} numberOfLines={1} style={styles.quantity}>
          {row.qty || '–'}
        </Text>
      )}
    </View>
  );
}

function passedOverNote({ count, rows }: Preview['passedOver']): string {
  const named = rows.join(', ') + (count > rows.length ? '…' : '');
  return `${counted(count, 'row')} left out as a total, a heading or the other half of a Take and Place pair: ${named}`;
}

/** The file's first rows, as the chosen columns read them. */
export function PreviewRows({ preview }: { preview: Preview }): ReactNode {
  const { kind, rows, rowCount, effects, passedOver } = preview;
  const faulty = new Set<number | undefined>(effects?.errors.map(({ row }) => row));
  return (
    <>
      <Notice tone="neutral">{passedOver.count > 0 && passedOverNote(passedOver)}</Notice>
      <Section title={rowCount - passedOver.count > rows.length ? `First ${rows.length} rows` : 'Rows'}>
        {rows.map((row) => (
          <PreviewRow key={row.row} row={row} kind={kind} faulty={faulty.has(row.row)} />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: GUTTER, paddingVertical: 8 },
  number: { minWidth: 20 },
  words: { flex: 1 },
  quantity: { maxWidth: '30%' },
});
