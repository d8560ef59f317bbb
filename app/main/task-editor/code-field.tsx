import type { LineInput } from '@warehouse/core/wire/tasks';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from '@/components/ui/text-field';
import { useDebounced } from '@/hooks/use-debounced';
import { CodeMatches } from './code-matches';
import type { LineValues } from './task-form';
import type { CodeLookup } from './use-code-lookup';

const KINDS = { sku: 'item', locationCode: 'location', destinationCode: 'location' } as const;
export const CODE_FIELDS = Object.keys(KINDS) as (keyof typeof KINDS)[];

interface LineField {
  form: UseFormReturn<LineValues, unknown, LineInput>;
  lookup: CodeLookup;
  name: keyof typeof KINDS;
}

/** Puts the SKU or code in place of a barcode in the field. False when the supervisor must choose one. */
export async function replaceBarcode({ form, lookup, name }: LineField): Promise<boolean> {
  const text = form.getValues(name) ?? '';
  const code = await lookup.codeFor(KINDS[name], text);
  if (code === null)
    form.setError(name, { message: `Several ${KINDS[name]}s share this barcode. Choose one` });
  else if (form.getValues(name) === text) form.setValue(name, code, { shouldDirty: true });
  return code !== null;
}

interface Props extends LineField {
  label: string;
  /** Where Enter leads, so that a scanner can fill one field after another. */
  next: keyof LineValues;
  autoFocus?: boolean;
}

/** A line's SKU, location or destination, looked up as it is typed. */
export function CodeField({ form, lookup, name, next, ...field }: Props): ReactNode {
  const { control } = form;
  const text = useDebounced(useWatch({ control, name })?.trim() ?? '');
  const goOn = (): void => {
    void replaceBarcode({ form, lookup, name });
    form.setFocus(next);
  };
  const enter = (code: string): void => {
    form.clearErrors(name);
    form.setValue(name, code, { shouldDirty: true });
    goOn();
  };
  return (
    <View style={styles.field}>
      <FormField
        {...field}
        code
        control={control}
        name={name}
        returnKeyType="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={goOn}
        onScan={enter}
      />
      {text !== '' && <CodeMatches kind={KINDS[name]} text={text} lookup={lookup} onChoose={enter} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
