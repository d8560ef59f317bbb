import { fold } from '@warehouse/core/search/search-text';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useClients } from '@/hooks/use-clients';
import { FormField } from '../ui/text-field';
import { Suggestions } from './suggestions';

/** Whose stock an item or a task is. It shows only in a workspace that has clients. */
export function ClientField<Values extends { client?: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const name = 'client' as FieldPath<Values>;
  const { field, fieldState } = useController({ control, name });
  const typed: string = field.value ?? '';
  const clients = useClients();
  if (clients.length === 0 && typed === '' && !fieldState.isDirty) return null;
  const offered = clients.includes(typed)
    ? []
    : clients.filter((client) => fold(client).includes(fold(typed)));
  return (
    <View style={styles.field}>
      <FormField control={control} name={name} label="Client (optional)" autoCorrect={false} />
      <Suggestions values={offered} onChoose={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
