import type { LineInput } from '@warehouse/core/wire/tasks';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from '@/components/ui/text-field';
import { useDebounced } from '@/hooks/use-debounced';
import { CodeMatches } from './code-matches';
import type { LineValues } from './task-form';

interface Props {
  form: UseFormReturn<LineValues, unknown, LineInput>;
  name: 'sku' | 'locationCode' | 'destinationCode';
  label: string;
  /** Where Enter leads, so that a scanner can fill one field after another. */
  next: keyof LineValues;
  autoFocus?: boolean;
}

/** A line's SKU, location or destination, looked up as it is typed. */
export function CodeField({ form, name, next, ...field }: Props): ReactNode {
  const { control } = form;
  const text = useDebounced(useWatch({ control, name })?.trim() ?? '');
  const goOn = (): void => form.setFocus(next);
  const choose = (code: string): void => {
    form.setValue(name, code, { shouldDirty: true, shouldValidate: true });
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
      />
      {text !== '' && (
        <CodeMatches kind={name === 'sku' ? 'item' : 'location'} text={text} onChoose={choose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
