import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { DeleteButton } from '@/components/form/delete-button';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useSubmit } from '@/hooks/use-submit';
import { useShowEdit, type CatalogueRecord, type RecordKind } from './use-records';

const DELETION_RULE: Record<RecordKind, string> = {
  item: 'An item can be deleted when no task uses it, apart from cancelled ones.',
  location: 'A location can be deleted when no unfinished task uses it.',
};

interface Props<Values extends FieldValues, Input> {
  kind: RecordKind;
  /** Undefined for a new record. */
  id: string | undefined;
  form: UseFormReturn<Values, unknown, Input>;
  create(input: Input): Promise<CatalogueRecord>;
  update(id: string, input: Input): Promise<CatalogueRecord>;
  remove(id: string): Promise<void>;
  children: ReactNode;
}

/** The screen around an item's or a location's fields: saving, deleting and leaving. */
export function RecordEditor<Values extends FieldValues, Input>(props: Props<Values, Input>): ReactNode {
  const { kind, id, form, create, update, remove, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const { question, leave } = useLeaveGuard(isDirty);
  const showEdit = useShowEdit();

  const { submit, busy, error } = useSubmit(form, async (input) => {
    const saved = await (id === undefined ? create(input) : update(id, input));
    showEdit(saved.id, saved);
    leave('sku' in saved ? StackActions.popTo('ItemDetail', { item: saved }) : StackActions.pop());
  });
  const deleteButton = id !== undefined && (
    <DeleteButton
      title={`Delete this ${kind}?`}
      message={`${DELETION_RULE[kind]} This cannot be undone.`}
      action={`Delete ${kind}`}
      onConfirm={async () => {
        await remove(id);
        showEdit(id, null);
        // An item's detail screen lies under its editor, and goes with it.
        leave(StackActions.pop(kind === 'item' ? 2 : 1));
      }}
    />
  );
  const footer = (
    <>
      <Notice>{error}</Notice>
      <Button label="Save" busy={busy} onPress={submit} />
    </>
  );
  return (
    <Screen title={`${id === undefined ? 'New' : 'Edit'} ${kind}`} actions={deleteButton} footer={footer}>
      {children}
      {question}
    </Screen>
  );
}
