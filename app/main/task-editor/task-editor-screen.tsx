import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import type { TaskDetail } from '@warehouse/core/model/task';
import { taskInputSchema, type TaskInput } from '@warehouse/core/wire/tasks';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch, type FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DeleteButton } from '@/components/form/delete-button';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Screen } from '@/components/screen';
import { TaskGate } from '@/components/task-gate';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import type { ScreenProps } from '@/constants/routes';
import { useSubmit } from '@/hooks/use-submit';
import { questionOf } from '../task-actions/questions';
import { useTaskCalls } from '../task-actions/use-task-calls';
import { DraftFields } from './draft-fields';
import { taskValues, withoutHiddenFields, type TaskValues } from './task-form';
import { useSaveTask } from './use-save-task';

type Way = 'save' | 'publish';

/** The first fault in the lines, which may have scrolled out of sight. */
function lineFault({ lines }: FieldErrors<TaskValues>): string | undefined {
  if (!Array.isArray(lines)) return lines?.message;
  const index = lines.findIndex(Boolean);
  return `Line ${index + 1}: ${lines[index]?.expectedQty?.message}`;
}

function Editor({ draft }: { draft?: TaskDetail }): ReactNode {
  const { remove } = useTaskCalls();
  const [defaultValues] = useState(() => taskValues(draft));
  const form = useForm({ resolver: zodResolver(taskInputSchema), defaultValues });
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const lines = useWatch({ control, name: 'lines' });
  const { question, leave } = useLeaveGuard(isDirty);
  const [pressed, setPressed] = useState<Way>('save');
  const [overtaken, setOvertaken] = useState<string>();
  const saveTask = useSaveTask(draft?.id);

  const show = (taskId: string): void => leave(StackActions.popTo('TaskDetail', { taskId }));
  const save = async (values: TaskInput, way: Way): Promise<void> => {
    const { taskId, hasChanges } = await saveTask(withoutHiddenFields(values), way === 'publish');
    if (hasChanges) show(taskId);
    else setOvertaken(taskId);
  };
  const ways = {
    save: useSubmit(form, (values) => save(values, 'save')),
    publish: useSubmit(form, (values) => save(values, 'publish')),
  };
  const { busy, error } = ways.save;
  const press = (way: Way): void => {
    setPressed(way);
    ways[way].submit();
  };

  const footer = (
    <>
      <Notice>{error ?? lineFault(errors)}</Notice>
      <View style={styles.buttons}>
        <Button
          label="Save draft"
          kind="tinted"
          style={styles.button}
          busy={busy && pressed === 'save'}
          disabled={busy}
          onPress={() => press('save')}
        />
        <Button
          label="Publish"
          style={styles.button}
          busy={busy && pressed === 'publish'}
          disabled={busy || !lines?.length}
          onPress={() => press('publish')}
        />
      </View>
    </>
  );
  const deleteButton = draft && (
    <DeleteButton
      {...questionOf('delete', draft)}
      // The draft's detail screen lies under its editor, and goes with it.
      onConfirm={() => remove(draft.id).then(() => leave(StackActions.pop(2)))}
    />
  );
  return (
    <Screen scroll={false} title={draft ? 'Edit draft' : 'New task'} actions={deleteButton} footer={footer}>
      <DraftFields control={control} />
      {question}
      {overtaken !== undefined && (
        <ConfirmSheet
          title="Already published"
          message="Your earlier Publish did reach the server, so the task lacks what you changed after it. To change the task, cancel it and make a new one."
          action="Open the task"
          tone="accent"
          onConfirm={() => show(overtaken)}
          onClose={() => setOvertaken(undefined)}
        />
      )}
    </Screen>
  );
}

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactNode {
  if (!route.params) return <Editor />;
  return <TaskGate taskId={route.params.taskId}>{(task) => <Editor draft={task} />}</TaskGate>;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 10 }, button: { flex: 1 } });
