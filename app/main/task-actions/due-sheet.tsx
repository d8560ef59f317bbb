import type { Task } from '@warehouse/core/model/task';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateInput } from '@/components/date-input';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useTaskCalls } from './use-task-calls';

export function DueSheet({ task, onClose }: { task: Task; onClose(): void }): ReactNode {
  const { patch } = useTaskCalls();
  const { run, busy, error } = useAction();
  const [{ day, time }, setDue] = useState(() => {
    const due = task.dueAt ? dayjs(task.dueAt) : dayjs().add(1, 'hour').startOf('hour');
    return { day: due.format('YYYY-MM-DD'), time: due.format('HH:mm') };
  });
  const save = (dueAt: string | null): void => run(() => patch(task.id, { dueAt }).then(onClose));
  return (
    <Sheet title="Due time" onClose={onClose}>
      <Text ink="quiet">The task that is due soonest comes first.</Text>
      <View style={styles.fields}>
        <View style={styles.field}>
          <DateInput label="Day" value={day} onChange={(value) => setDue({ day: value, time })} />
        </View>
        <View style={styles.field}>
          <DateInput
            label="Time"
            mode="time"
            value={time}
            onChange={(value) => setDue({ day, time: value })}
          />
        </View>
      </View>
      <Notice>{error}</Notice>
      <Button
        label="Save"
        busy={busy}
        disabled={!day || !time}
        onPress={() => save(dayjs(`${day}T${time}`).toISOString())}
      />
      {task.dueAt !== null && (
        <Button label="No due time" kind="tinted" tone="neutral" disabled={busy} onPress={() => save(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: 10 }, field: { flex: 1 } });
