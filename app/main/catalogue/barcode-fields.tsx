import { MAX_BARCODES, type ItemInput } from '@warehouse/core/model/catalogue';
import { matchesCode } from '@warehouse/core/scan/matching';
import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ScanButton } from '@/components/camera/scan-button';
import { Button, IconButton } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { FormField } from '@/components/ui/text-field';
import type { ItemFormValues } from './item-form';

export function BarcodeFields({
  form,
}: {
  form: UseFormReturn<ItemFormValues, unknown, ItemInput>;
}): ReactNode {
  const { control } = form;
  const { fields, append, remove, update } = useFieldArray({ control, name: 'barcodes' });
  const addScanned = (value: string): void => {
    const listed = form.getValues('barcodes').map((row) => row.value.trim());
    if (matchesCode(value, listed)) return;
    if (listed.includes('')) update(listed.indexOf(''), { value });
    else append({ value }, { shouldFocus: false });
  };
  return (
    <Section padded title="Barcodes">
      {fields.map(({ id }, index) => (
        <FormField
          key={id}
          code
          control={control}
          name={`barcodes.${index}.value`}
          label={`Barcode ${index + 1}`}
          trailing={
            <IconButton
              label={`Remove barcode ${index + 1}`}
              icon="remove-circle-outline"
              tone="bad"
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_BARCODES && (
        <View style={styles.adding}>
          <Button
            label="Add barcode"
            icon="add"
            kind="tinted"
            style={styles.add}
            onPress={() => append({ value: '' })}
          />
          <ScanButton onCode={addScanned} />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ adding: { flexDirection: 'row', gap: 8 }, add: { flex: 1 } });
