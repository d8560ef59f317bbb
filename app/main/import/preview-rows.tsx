import type { Preview } from '@warehouse/core/import/preview';
import { taskTypeOf } from '@warehouse/core/import/words';
import { counted } from '@warehouse/core/text/words';
import type { ImportRow } from '@warehouse/core/wire/import';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/layout';

const PREVIEW_ROWS = 20;
const NAMED_ROWS = 10;

function PreviewRow({ row, faulty }: { row: ImportRow; faulty: boolean }): ReactNode {
  const destination = taskTypeOf(row.type || 'putaway') === 'putaway' && row.destination;
  const place = [row.location, destination].filter(Boolean).join(' → ');
  return (
    <View style={styles.row}>
      <Text variant="label" ink="quiet" style={styles.number}>
        {row.row}
      </Text>
      <View style={styles.words}>
        <Text variant="code" numberOfLines={1}>
          {row.sku || '–'}
        </Text>
        <Text variant="small" ink="quiet" numberOfLines={2}>
          {[row.reference, place, row.description].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {faulty && <Icon name="alert-circle" ink="bad" />}
      <Text variant="strong" ink={faulty ? 'bad' : 'text'} numberOfLines={1} style={styles.quantity}>
        {row.qty || '–'}
      </Text>
    </View>
  );
}

function passedOverNote(numbers: readonly number[]): string {
  const named = numbers.slice(0, NAMED_ROWS).join(', ') + (numbers.length > NAMED_ROWS ? '…' : '');
  return `${counted(numbers.length, 'row')} left out as a total, a heading or the other half of a Take and Place pair: ${named}`;
}

/** The file's first rows, as the chosen columns read them. */
export function PreviewRows({ preview: { rows, plan, passedOver } }: { preview: Preview }): ReactNode {
  const faulty = new Set<number | undefined>(plan?.errors.map(({ row }) => row));
  return (
    <>
      <Notice tone="neutral">{passedOver.length > 0 && passedOverNote(passedOver)}</Notice>
      <Section title={rows.length > PREVIEW_ROWS ? `First ${PREVIEW_ROWS} rows` : 'Rows'}>
        {rows.slice(0, PREVIEW_ROWS).map((row) => (
          <PreviewRow key={row.row} row={row} faulty={faulty.has(row.row)} />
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
