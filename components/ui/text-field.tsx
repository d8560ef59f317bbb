import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, TARGET, TYPE } from '@/constants/layout';
import { themedStyles, useColors } from '@/context/theme-context';
import { Text } from './text';

interface InputProps extends TextInputProps {
  label: string;
  /** For SKUs, locations and serials: the code face, and no help from the keyboard. */
  code?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare input, whose label is only spoken. */
export function Input({ label, code, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().quiet}
      {...(code && { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off', spellCheck: false })}
      {...props}
      style={[styles.input, code && styles.code, style]}
    />
  );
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
  input: {
    ...TYPE.body,
    minHeight: TARGET.normal,
    minWidth: 0,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    outlineColor: colors.accent.vivid,
  },
  code: TYPE.code,
  invalid: { borderColor: colors.bad.text, outlineColor: colors.bad.text },
}));
