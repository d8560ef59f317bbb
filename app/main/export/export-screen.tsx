import { useMutation, useQueryClient } from '@tanstack/react-query';
import { counted } from '@warehouse/core/text/words';
import type { ExportRequest } from '@warehouse/core/wire/export';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { useSignedIn } from '@/context/session-context';
import { deliverCsv, DELIVERY } from '@/services/files/device-files';
import type { NamedFile } from '@/services/files/pick-file';
import { TaskChooser } from './task-chooser';

export function ExportScreen(): ReactNode {
  const { api, work } = useSignedIn();
  const queries = useQueryClient();
  const delivery = useMutation({
    mutationFn: ({ name, bytes }: NamedFile) => deliverCsv(name, bytes),
    gcTime: 0,
  });
  const exporting = useMutation({
    mutationFn: async (request: ExportRequest): Promise<NamedFile> => ({
      name: `results-${dayjs().format('YYYY-MM-DD-HHmmss')}.csv`,
      bytes: await api.exportResults(request),
    }),
    onSuccess: (file) => {
      delivery.mutate(file);
      void work.refresh();
      void queries.invalidateQueries();
    },
    gcTime: 0,
  });
  const tasks = counted(exporting.variables?.taskIds?.length ?? 0, 'task');
  const backToList = <Button label="Back to the list" kind="tinted" onPress={exporting.reset} />;

  // The server may have marked the tasks before its answer was lost, so a retry names the same ones.
  if (exporting.isError) {
    return (
      <Screen title="Export">
        <EmptyState
          icon="alert-circle"
          tone="bad"
          title={`No file for ${tasks}`}
          message={exporting.error.message}
        >
          <Button label="Try again" icon="refresh" onPress={() => exporting.mutate(exporting.variables)} />
          {backToList}
        </EmptyState>
      </Screen>
    );
  }
  if (!exporting.isSuccess) return <TaskChooser busy={exporting.isPending} onExport={exporting.mutate} />;

  return (
    <Screen title="Export">
      <Notice>{delivery.error && `The file did not leave the app: ${delivery.error.message}`}</Notice>
      <EmptyState icon="checkmark" tone="good" title={`${tasks} exported`} message={exporting.data.name}>
        <Button
          label={`${DELIVERY} again`}
          busy={delivery.isPending}
          onPress={() => delivery.mutate(exporting.data)}
        />
        {backToList}
      </EmptyState>
    </Screen>
  );
}
