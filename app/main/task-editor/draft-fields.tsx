import { TASK_TYPES } from '@warehouse/core/model/task';
import { counted } from '@warehouse/core/text/words';
import type { TaskInput } from '@warehouse/core/wire/tasks';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ClientField } from '@/components/form/client-field';
import { ListHeading } from '@/components/list-heading';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { FormField } from '@/components/ui/text-field';
import { TASK_TYPE } from '@/constants/labels';
import { DraftLineCard } from './draft-line-card';
import { LineSheet } from './line-sheet';
import type { DraftLine, TaskValues } from './task-form';

const TYPES = TASK_TYPES.map((value) => ({ ...TASK_TYPE[value], value }));

/** A draft's type, reference and lines. */
export function DraftFields({ control }: { control: Control<TaskValues, unknown, TaskInput> }): ReactNode {
  const { value: type, onChange: setType } = useController({
    control,
    name: 'type',
    rules: { deps: 'lines' },
  }).field;
  const { value: lines = [], onChange: setLines } = useController({ control, name: 'lines' }).field;
  const { value: hides, onChange: setHides } = useController({ control, name: 'hidesExpected' }).field;
  const client = useWatch({ control, name: 'client' }) ?? '';
  const [editing, setEditing] = useState<number | null>(null);
  const [deleting, setDeleting] = useState<number | null>(null);
  const replace = (index: number, ...put: DraftLine[]): void =>
    setLines([...lines.slice(0, index), ...put, ...lines.slice(index + 1)]);

  const header = (
    <View style={styles.header}>
      <Segmented label="Type" options={TYPES} value={type} onChange={setType} />
      <Section padded>
        <FormField
          code
          control={control}
          name="reference"
          label="Reference"
          hint="The order or document number in your WMS."
        />
        <ClientField control={control} />
      </Section>
      {type === 'count' && (
        <Section>
          <SwitchRow
            icon="eye-off"
            label="Hide expected quantities"
            detail="Operators count blind. You see the differences"
            value={hides === true}
            onChange={setHides}
          />
        </Section>
      )}
      <ListHeading>{lines.length === 0 ? 'No lines yet' : counted(lines.length, 'line')}</ListHeading>
    </View>
  );
  return (
    <>
      <CardList
        data={lines}
        renderItem={({ item, index }) => (
          <DraftLineCard
            type={type}
            lineNo={index + 1}
            line={item}
            onEdit={() => setEditing(index)}
            onDelete={() => setDeleting(index)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Text variant="small" ink="quiet" style={styles.empty}>
            A task needs a line before it can be published.
          </Text>
        }
        ListFooterComponent={
          <Button
            label="Add line"
            icon="add"
            kind="tinted"
            style={styles.add}
            onPress={() => setEditing(lines.length)}
          />
        }
      />
      {editing !== null && (
        <LineSheet
          type={type}
          client={client}
          lineNo={editing + 1}
          line={lines[editing]}
          onSave={(line) => replace(editing, line)}
          onClose={() => setEditing(null)}
        />
      )}
      {deleting !== null && (
        <ConfirmSheet
          title={`Delete line ${deleting + 1}?`}
          message="The lines after it move up."
          action="Delete line"
          onConfirm={() => replace(deleting)}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 8 },
  empty: { paddingHorizontal: 4 },
  add: { marginTop: 12 },
});
