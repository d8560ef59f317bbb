import { zodResolver } from '@hookform/resolvers/zod';
import type { TaskType } from '@warehouse/core/model/task';
import type { LineInput } from '@warehouse/core/wire/tasks';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { useSubmit } from '@/hooks/use-submit';
import { CODE_FIELDS, CodeField, replaceBarcode } from './code-field';
import { lineFormSchema, lineValues, type DraftLine } from './task-form';
import { useCodeLookup } from './use-code-lookup';

interface Props {
  type: TaskType;
  client: string;
  lineNo: number;
  /** Undefined for a new line. */
  line: DraftLine | undefined;
  onSave(line: LineInput): void;
  onClose(): void;
}

export function LineSheet({ type, client, lineNo, line, onSave, onClose }: Props): ReactNode {
  const form = useForm({ resolver: zodResolver(lineFormSchema(type)), defaultValues: lineValues(line) });
  const { submit } = useSubmit(form, async (input) => {
    onSave(input);
    onClose();
  });
  const lookup = useCodeLookup(client);
  const checking = useAction();
  const finish = (): void =>
    checking.run(async () => {
      const settled = await Promise.all(CODE_FIELDS.map((name) => replaceBarcode({ form, lookup, name })));
      if (settled.every(Boolean)) submit();
    });
  const putaway = type === 'putaway';
  return (
    <FormSheet title={`Line ${lineNo}`} control={form.control} onClose={onClose}>
      <CodeField form={form} lookup={lookup} name="sku" label="SKU" next="locationCode" autoFocus={!line} />
      <CodeField
        form={form}
        lookup={lookup}
        name="locationCode"
        label="Location (optional)"
        next={putaway ? 'destinationCode' : 'expectedQty'}
      />
      {putaway && (
        <CodeField
          form={form}
          lookup={lookup}
          name="destinationCode"
          label="Destination (optional)"
          next="expectedQty"
        />
      )}
      <FormField
        control={form.control}
        name="expectedQty"
        label="Quantity"
        hint={type === 'count' ? 'Leave it blank for a blind count.' : undefined}
        inputMode="numeric"
        returnKeyType="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={finish}
      />
      <Button label="Done" busy={checking.busy} onPress={finish} />
    </FormSheet>
  );
}
