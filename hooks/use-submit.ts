import { messageOf } from '@warehouse/core/text/words';
import { Refusal } from '@warehouse/core/wire/refusal';
import { useRef } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

interface Submission {
  submit(): void;
  busy: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
}

/** Validates and saves a form. A 422's messages go beside their fields, which `fieldOf` can rename. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  fieldOf: (refused: string) => string = (refused) => refused,
): Submission {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const show = (failure: unknown): void => {
    const refused = Object.entries(failure instanceof Refusal ? failure.fields : {});
    const fields = refused.map(([name, message]) => [fieldOf(name) as Path<Values>, message] as const);
    const shown = fields.filter(([name]) => typeof form.getValues(name) === 'string');
    for (const [name, message] of shown) form.setError(name, { message });
    if (shown.length === 0) form.setError('root', { message: messageOf(failure) });
  };
  // A second tap or Enter can come before the screen shows that the first is under way.
  const saving = useRef(false);
  const submit = (): void => {
    if (saving.current) return;
    saving.current = true;
    void form
      .handleSubmit((values) => save(values).catch(show))()
      .finally(() => (saving.current = false));
  };
  return { submit, busy: isSubmitting, error: errors.root?.message };
}
