import type { TaskQuery } from '@warehouse/core/wire/task-lists';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { BULK_ACTIONS, BulkSheet, type BulkAction } from './bulk-sheet';
import type { Selection } from './use-selection';

/** Starts and ends selecting. Only supervisors have it. */
export function SelectButton({ selection: { ids, set } }: { selection: Selection }): ReactNode {
  const supervises = useSignedIn().member.role === 'supervisor';
  return (
    supervises && (
      <Button label={ids ? 'Done' : 'Select'} kind="tinted" onPress={() => set(ids ? null : [])} />
    )
  );
}

/** What can be done with the selected tasks. `query` is the list's, including the pages that are not loaded. */
export function SelectionBar({ selection, query }: { selection: Selection; query: TaskQuery }): ReactNode {
  const { api } = useSignedIn();
  const [action, setAction] = useState<BulkAction | null>(null);
  const { run, busy, error } = useAction();
  const taskIds = [...(selection.ids ?? [])];
  return (
    <>
      <Notice>{error}</Notice>
      <View style={styles.row}>
        <Text variant="strong" role="status" style={styles.share}>
          {taskIds.length.toLocaleString('en')} selected
        </Text>
        <Button
          label="Select all that match"
          kind="plain"
          busy={busy}
          onPress={() => run(() => api.listTaskIds(query).then(selection.set))}
        />
      </View>
      <View style={styles.row}>
        {(Object.keys(BULK_ACTIONS) as BulkAction[]).map((name) => (
          <Button
            key={name}
            label={name}
            kind="tinted"
            tone={BULK_ACTIONS[name].tone}
            disabled={taskIds.length === 0}
            style={styles.share}
            onPress={() => setAction(name)}
          />
        ))}
      </View>
      {action && (
        <BulkSheet
          action={action}
          taskIds={taskIds}
          onDone={() => selection.set(null)}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  share: { flex: 1, paddingHorizontal: 4 },
});
