import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ClientField } from '@/components/form/client-field';
import { SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { FormField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { useSignedIn } from '@/context/session-context';
import { BarcodeFields } from './barcode-fields';
import { itemFormField, itemFormSchema, itemFormValues } from './item-form';
import { RecordEditor } from './record-editor';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactNode {
  const item = route.params?.item;
  const { api } = useSignedIn();
  const form = useForm({ resolver: zodResolver(itemFormSchema(item)), defaultValues: itemFormValues(item) });
  const { control } = form;
  const { value: tracked, onChange: setTracked } = useController({ control, name: 'serialTracked' }).field;
  return (
    <RecordEditor
      kind="item"
      opened={item}
      form={form}
      fieldOf={(refused) => itemFormField(refused, form.getValues())}
      create={api.createItem}
      read={api.getItem}
      update={api.updateItem}
      remove={api.deleteItem}
    >
      <Section padded>
        <FormField code control={control} name="sku" label="SKU" autoFocus={!item} />
        <FormField control={control} name="description" label="Description (optional)" />
        <ClientField control={control} />
      </Section>
      <Section>
        <SwitchRow
          icon="finger-print"
          label="Serial tracked"
          detail="One serial for each unit"
          value={tracked === true}
          onChange={setTracked}
        />
      </Section>
      <BarcodeFields form={form} list="barcodes" />
      <BarcodeFields form={form} list="packs" />
    </RecordEditor>
  );
}
