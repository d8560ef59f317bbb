import { messageOf } from '@warehouse/core/text/words';
import { Refusal } from '@warehouse/core/wire/refusal';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

interface Submission {
  submit(): void;
  busy: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
}

/** Validates and saves a form. A 422's messages go beside their fields. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): Submission {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const show = (failure: unknown): void => {
    const fields = Object.entries(failure instanceof Refusal ? failure.fields : {}) as [
      Path<Values>,
      string,
    ][];
    const shown = fields.filter(([name]) => typeof form.getValues(name) === 'string');
    for (const [name, message] of shown) form.setError(name, { message });
    if (shown.length === 0) form.setError('root', { message: messageOf(failure) });
  };
  return {
    submit: () => void form.handleSubmit((values) => save(values).catch(show))(),
    busy: isSubmitting,
    error: errors.root?.message,
  };
}
