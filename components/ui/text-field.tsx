import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { themedStyles } from '@/context/theme-context';
import { useFieldScans } from '../scanner/use-field-scans';
import { PlainInput, type PlainInputProps } from './plain-input';
import { Text } from './text';

interface InputProps extends PlainInputProps {
  /** Gets a scan that arrives while the field has focus, in place of the screen's scanner field. */
  onScan?(value: string): void;
}

/** A bare input, whose label is only spoken. */
export function Input({ onScan, ...props }: InputProps): ReactNode {
  return <PlainInput {...props} {...useFieldScans(props, onScan)} />;
}

interface FieldProps extends InputProps {
  error?: string;
  hint?: string;
  /** A button beside the input. */
  trailing?: ReactNode;
}

export function TextField({ error, hint, trailing, style, ...props }: FieldProps): ReactNode {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label" ink="neutral" aria-hidden>
        {props.label}
      </Text>
      <View style={styles.row}>
        <Input {...props} style={[styles.fill, error !== undefined && styles.invalid, style]} />
        {trailing}
      </View>
      {note !== undefined && (
        <Text variant="small" ink={error ? 'bad' : 'quiet'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field that belongs to a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { control, name, ...rest } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  invalid: { borderColor: colors.bad.text, outlineColor: colors.bad.text },
}));
