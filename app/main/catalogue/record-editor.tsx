import { StackActions, useNavigationState } from '@react-navigation/native';
import { mergeEdit } from '@warehouse/core/catalogue/merge-edit';
import { Refusal } from '@warehouse/core/wire/refusal';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { DeleteButton } from '@/components/form/delete-button';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useSubmit } from '@/hooks/use-submit';
import { ConflictSheet, type Conflict } from './conflict-sheet';
import { useShowEdit, type CatalogueRecord, type RecordKind } from './use-records';

const DELETION_RULE: Record<RecordKind, string> = {
  item: 'An item can be deleted when no task uses it, apart from cancelled ones.',
  location: 'A location can be deleted when no unfinished task uses it.',
};

interface Props<Values extends FieldValues, Input> {
  kind: RecordKind;
  /** Undefined for a new record. */
  opened: (Input & CatalogueRecord) | undefined;
  form: UseFormReturn<Values, unknown, Input>;
  fieldOf?(refused: string): string;
  create(input: Input): Promise<CatalogueRecord>;
  read(id: string): Promise<Input>;
  update(id: string, input: Input, base: Input): Promise<CatalogueRecord>;
  remove(id: string): Promise<void>;
  children: ReactNode;
}

/** The screen around an item's or a location's fields: saving, deleting and leaving. */
export function RecordEditor<Values extends FieldValues, Input extends object>(
  props: Props<Values, Input>,
): ReactNode {
  const { kind, opened, form, fieldOf, create, read, update, remove, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const { question, leave } = useLeaveGuard(isDirty);
  const overItemDetail = useNavigationState(({ routes }) => routes.at(-2)?.name === 'ItemDetail');
  const [conflict, setConflict] = useState<Conflict<Input> & { id: string; base: Input }>();
  const showEdit = useShowEdit();

  const show = (saved: CatalogueRecord): void => {
    setConflict(undefined);
    showEdit(saved.id, saved);
    leave('sku' in saved ? StackActions.popTo('ItemDetail', { item: saved }) : StackActions.pop());
  };
  const saveEdit = (id: string, input: Input, base: Input): Promise<void> =>
    update(id, input, base).then(show, async (failure: unknown) => {
      if (!(failure instanceof Refusal && failure.status === 409)) throw failure;
      const [edited, latest] = [{ ...base, ...input }, await read(id)];
      const { merged: mine, conflicts: fields } = mergeEdit(base, edited, latest);
      if (fields.length === 0) throw failure;
      setConflict({ id, base: latest, fields, mine, theirs: mergeEdit(base, latest, edited).merged });
    });
  const { submit, busy, error } = useSubmit(
    form,
    (input) => (opened ? saveEdit(opened.id, input, opened) : create(input).then(show)),
    fieldOf,
  );

  const deleteButton = opened && (
    <DeleteButton
      title={`Delete this ${kind}?`}
      message={`${DELETION_RULE[kind]} This cannot be undone.`}
      action={`Delete ${kind}`}
      onConfirm={async () => {
        await remove(opened.id);
        showEdit(opened.id, null);
        leave(StackActions.pop(overItemDetail ? 2 : 1));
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
    <Screen title={`${opened ? 'Edit' : 'New'} ${kind}`} actions={deleteButton} footer={footer}>
      {children}
      {question}
      {conflict && (
        <ConflictSheet
          {...conflict}
          onSave={(chosen) => saveEdit(conflict.id, chosen, conflict.base)}
          onClose={() => setConflict(undefined)}
        />
      )}
    </Screen>
  );
}
