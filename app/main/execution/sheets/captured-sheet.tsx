import { zodResolver } from '@hookform/resolvers/zod';
import { refusalOf } from '@warehouse/core/loop/outcome';
import { readScan } from '@warehouse/core/scan/read-scan';
import { hasLabelValues } from '@warehouse/core/scan/reading';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormSheet } from '@/components/form/form-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Segmented } from '@/components/ui/segmented';
import { FormField } from '@/components/ui/text-field';
import { useSettings } from '@/context/settings-context';
import { useSubmit } from '@/hooks/use-submit';
import type { OverlayProps } from '../use-loop';
import { CapturedList } from './captured-list';
import { EMPTY_VALUES, VALUE_FIELDS, valueFormSchema } from './value-form';

const resolver = zodResolver(valueFormSchema);

/** A date in three fields has no order to guess. */
const LOT_NUMBERS = [
  { name: 'quantity', label: 'Units', placeholder: 'All' },
  { name: 'day', label: 'Expiry day', placeholder: 'DD' },
  { name: 'month', label: 'Month', placeholder: 'MM' },
  { name: 'year', label: 'Year', placeholder: 'YYYY' },
] as const;

/** The line's serials, lots and captured text, to check, remove or add to by hand. */
export function CapturedSheet({ view, feedback, send, onClose }: OverlayProps): ReactNode {
  const { settings } = useSettings();
  const defaultValues = { ...EMPTY_VALUES, field: view.serialTracked ? 'serial' : 'lot' } as const;
  const form = useForm({ resolver, defaultValues });
  const { control } = form;
  const field = useWatch({ control, name: 'field' });
  const { submit } = useSubmit(form, async (input) => {
    if (!refusalOf(await send(input))) form.reset({ ...EMPTY_VALUES, field });
  });

  // A code that says what it is goes to the loop as any scan does. A bare one is the field's value.
  const takeScan = (value: string): void => {
    const reading = readScan(value, settings);
    const isBare = view.index.find(reading, view.task.client).kind === 'unknown' && !hasLabelValues(reading);
    if (!isBare && field !== 'tracking')
      return void send({ type: 'scan', value, mode: 'bluetooth', scanner: settings });
    form.setValue('value', reading.text, { shouldDirty: true });
    if (field !== 'lot') submit();
  };

  return (
    <FormSheet title="Captured values" control={control} onClose={onClose}>
      <Segmented
        label="Field"
        options={VALUE_FIELDS}
        value={field}
        onChange={(chosen) => form.reset({ ...EMPTY_VALUES, field: chosen }, { keepDirtyValues: true })}
      />
      <FormField
        control={control}
        name="value"
        code
        label="Value"
        submitBehavior="submit"
        blurOnSubmit={false}
        onScan={takeScan}
        onSubmitEditing={submit}
      />
      {field === 'lot' && (
        <View style={styles.numbers}>
          {LOT_NUMBERS.map((number) => (
            <View key={number.name} style={styles.number}>
              <FormField control={control} {...number} inputMode="numeric" onSubmitEditing={submit} />
            </View>
          ))}
        </View>
      )}
      <Notice>{refusalOf({ feedback })}</Notice>
      <Button label="Add" icon="add" kind="tinted" onPress={submit} />
      <CapturedList view={view} send={send} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ numbers: { flexDirection: 'row', gap: 8 }, number: { flex: 1 } });
