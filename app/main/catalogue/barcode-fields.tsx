import { barcodeIn } from '@warehouse/core/catalogue/named';
import { MAX_BARCODES, type ItemInput } from '@warehouse/core/model/catalogue';
import { isSameCode } from '@warehouse/core/scan/lookup-keys';
import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ScanButton } from '@/components/camera/scan-button';
import { Button, IconButton } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { FormField } from '@/components/ui/text-field';
import type { CodeList, ItemFormValues } from './item-form';

interface Props {
  form: UseFormReturn<ItemFormValues, unknown, ItemInput>;
  list: CodeList;
}

/** An item's barcodes, or its packs, which are barcodes with a number of units. */
export function BarcodeFields({ form, list }: Props): ReactNode {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: list });
  const packs = list === 'packs';
  const noun = packs ? 'pack' : 'barcode';

  const fill = (index: number, scan: string): void => {
    form.setValue(`${list}.${index}.barcode`, barcodeIn(scan), { shouldDirty: true });
    if (packs) form.setFocus(`packs.${index}.units`);
  };
  const addScanned = (scan: string): void => {
    const barcode = barcodeIn(scan);
    const rows = form.getValues(list);
    if (rows.some((row) => isSameCode(row.barcode, barcode))) return;
    const blank = rows.findIndex((row) => row.barcode.trim() === '');
    if (blank >= 0) fill(blank, scan);
    else append({ barcode, units: '' }, { shouldFocus: packs, focusName: `packs.${rows.length}.units` });
  };
  return (
    <Section padded title={packs ? 'Packs' : 'Barcodes'}>
      {packs && fields.length === 0 && (
        <Text variant="small" ink="quiet">
          A case or an inner with its own barcode. One scan counts all its units.
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <FormField
            code
            control={control}
            name={`${list}.${index}.barcode`}
            label={packs ? `Pack ${index + 1} barcode` : `Barcode ${index + 1}`}
            onScan={addScanned}
            trailing={
              <IconButton
                label={`Remove ${noun} ${index + 1}`}
                icon="remove-circle-outline"
                tone="bad"
                onPress={() => remove(index)}
              />
            }
          />
          {packs && (
            <FormField
              control={control}
              name={`packs.${index}.units`}
              label={`Units in pack ${index + 1}`}
              inputMode="numeric"
              style={styles.units}
            />
          )}
        </View>
      ))}
      {fields.length < MAX_BARCODES && (
        <View style={styles.adding}>
          <Button
            label={`Add ${noun}`}
            icon="add"
            kind="tinted"
            style={styles.add}
            onPress={() =>
              append({ barcode: '', units: '' }, { focusName: `${list}.${fields.length}.barcode` })
            }
          />
          <ScanButton onCode={addScanned} />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
  units: { maxWidth: 120 },
  adding: { flexDirection: 'row', gap: 8 },
  add: { flex: 1 },
});
