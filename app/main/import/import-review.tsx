import { useMutation, useQueryClient } from '@tanstack/react-query';
import { counted } from '@warehouse/core/text/words';
import type { Choices, Preview } from '@warehouse/core/wire/import-preview';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSignedIn } from '@/context/session-context';
import { ColumnList } from './column-list';
import { EffectsSummary } from './effects-summary';
import { ErrorList } from './error-list';
import { FileQuestions } from './file-questions';
import { ImportOutcome } from './import-outcome';
import { ImportProgress } from './import-progress';
import { PreviewRows } from './preview-rows';
import { RecordChangeList } from './record-changes';
import { TaskChanges } from './task-changes';
import { approvalsOf, type Ticks } from './ticks';
import { type Upload, usePreview } from './use-preview';

/** What the Import button would store, or why it cannot be pressed. */
function actionOf(
  { kind, effects, obstacle }: Preview,
  ticks: Ticks,
): { amount?: string; obstacle?: string | null } {
  if (!effects) return { obstacle };
  const { tasks, items, locations } = effects;
  if (kind === 'tasks') {
    if (tasks.length === 0) return { obstacle: 'No row can be imported' };
    const count = tasks.filter(({ automatic, row }) => automatic || ticks.has(row)).length;
    const changes = items.changed + locations.changed;
    return {
      amount: count > 0 ? counted(count, 'task') : changes > 0 ? counted(changes, 'change') : undefined,
    };
  }
  const { added, changed, unchanged } = effects[kind];
  if (added + changed > 0)
    return { amount: counted(added + changed, kind === 'items' ? 'item' : 'location') };
  return unchanged > 0 ? {} : { obstacle: 'No row can be imported' };
}

export function ImportReview({ upload, onClose }: { upload: Upload; onClose(): void }): ReactNode {
  const { api, work } = useSignedIn();
  const queries = useQueryClient();
  const previewing = usePreview(upload);
  const { preview, choices, isCurrent, error } = previewing;
  const { kind, effects } = preview;
  const [ticks, setTicks] = useState<Ticks>(new Map());
  const sending = useMutation({
    mutationFn: () =>
      api.importUpload(upload.id, { choices: previewing.given, ...approvalsOf(effects?.tasks ?? [], ticks) }),
    onSuccess: () => {
      void work.refresh();
      void queries.invalidateQueries();
    },
    gcTime: 0,
  });
  if (sending.data) return <ImportOutcome kind={kind} result={sending.data} onAnother={onClose} />;

  function choose(answer: Choices): void {
    // A tick approves what the preview showed, and another answer may show something else.
    setTicks(new Map());
    previewing.choose(answer);
  }

  const { amount, obstacle } = actionOf(preview, ticks);
  const idle = effects?.tasks.some(({ change, offer }) => change === 'changed' && offer)
    ? 'Tick the changes to apply'
    : 'Nothing in this file is new';
  const hint = isCurrent && (obstacle ?? (!amount && idle));
  const footer = (
    <>
      <Notice>{(error ?? sending.error)?.message}</Notice>
      {hint && (
        <Text variant="label" ink="caution" role="status" centered>
          {hint}
        </Text>
      )}
      {sending.isPending && <ImportProgress uploadId={upload.id} />}
      {error ? (
        <Button label="Try again" onPress={previewing.retry} />
      ) : (
        <Button
          label={
            isCurrent
              ? `${sending.isPending ? 'Importing' : 'Import'} ${amount ?? ''}`.trim()
              : 'Checking the file'
          }
          busy={sending.isPending || !isCurrent}
          disabled={Boolean(obstacle)}
          onPress={() => sending.mutate()}
        />
      )}
    </>
  );

  return (
    <Screen title="Import" footer={footer}>
      <Section>
        <Row
          icon="document-text"
          label={upload.name}
          detail={preview.rowCount > 0 ? counted(preview.rowCount, 'row') : undefined}
          trailing={
            <IconButton
              label="Choose another file"
              icon="close"
              tone="neutral"
              disabled={sending.isPending}
              onPress={onClose}
            />
          }
        />
        {effects && <EffectsSummary kind={kind} effects={effects} />}
      </Section>
      <FileQuestions preview={preview} choices={choices} choose={choose} />
      {effects && (
        <>
          <ErrorList title="Rows that will be skipped" errors={effects.errors} />
          <TaskChanges tasks={effects.tasks} ticks={ticks} onChange={setTicks} />
          <RecordChangeList title="Changed items" records={effects.items} />
          <RecordChangeList title="Changed locations" records={effects.locations} />
        </>
      )}
      {preview.rowCount > 0 && (
        <>
          <ColumnList preview={preview} choices={choices} choose={choose} />
          <PreviewRows preview={preview} />
        </>
      )}
    </Screen>
  );
}
