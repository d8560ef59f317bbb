import { useMutation, useQueryClient } from '@tanstack/react-query';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button, IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSignedIn } from '@/context/session-context';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { rememberChoices } from '@/services/files/remembered';
import { ColumnList } from './column-list';
import { ErrorList } from './error-list';
import { FileQuestions } from './file-questions';
import { ImportOutcome } from './import-outcome';
import { PlanSummary } from './plan-summary';
import { PreviewRows } from './preview-rows';
import { useReview, type OpenedFile } from './use-review';

export function ImportReview({ file, onClose }: { file: OpenedFile; onClose(): void }): ReactNode {
  const { api, work } = useSignedIn();
  const { online } = useSyncStatus();
  const queries = useQueryClient();
  const review = useReview(file);
  const { table, preview, obstacle } = review;
  const { plan } = preview;
  const sending = useMutation({
    mutationFn: () => api.importRows(review.request()),
    onSuccess: () => {
      void work.refresh();
      void queries.invalidateQueries();
      return rememberChoices(table.headers, review.choices);
    },
    gcTime: 0,
  });
  if (sending.data) return <ImportOutcome result={sending.data} onAnother={onClose} />;

  const tasks = plan && !obstacle ? ` ${counted(plan.tasks.length, 'task')}` : '';
  const hint = obstacle ?? (!online && !sending.error && 'Importing needs a connection');
  const footer = (
    <>
      <Notice>{sending.error?.message}</Notice>
      {hint && (
        <Text variant="label" ink="caution" role="status" centered>
          {hint}
        </Text>
      )}
      <Button
        label={sending.isPending ? `Importing${tasks}…` : `Import${tasks}`}
        busy={sending.isPending}
        disabled={obstacle !== undefined}
        onPress={() => sending.mutate()}
      />
    </>
  );

  return (
    <Screen title="Import" footer={footer}>
      <Section>
        <Row
          icon="document-text"
          label={file.name}
          detail={counted(table.rows.length, 'row')}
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
        {plan && <PlanSummary plan={plan} />}
      </Section>
      <Notice tone="neutral">{review.remembered && 'Set up like the last file with these headers'}</Notice>
      <FileQuestions review={review} />
      <ErrorList title="Rows that will be skipped" errors={plan?.errors ?? []} />
      <ColumnList table={table} mapping={review.mapping} onChange={review.setColumn} />
      <PreviewRows preview={preview} />
    </Screen>
  );
}
