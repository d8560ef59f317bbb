import { useMutation } from '@tanstack/react-query';
import { counted } from '@warehouse/core/text/words';
import type { ExportRequest } from '@warehouse/core/wire/export';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { useSignedIn } from '@/context/session-context';
import { ExportCard } from './export-card';
import { TaskChooser } from './task-chooser';
import { useDownload } from './use-download';

export function ExportScreen(): ReactNode {
  const { api, work } = useSignedIn();
  const download = useDownload();
  const exporting = useMutation({
    mutationFn: (request: ExportRequest) => api.exportTasks(request),
    onSuccess: ([file, another]) => {
      if (file && !another) download.mutate({ file, asScanned: false });
      void work.refresh();
    },
    gcTime: 0,
  });
  const asked = exporting.variables?.taskIds?.length ?? 0;
  const backToList = <Button label="Back to the list" kind="tinted" onPress={exporting.reset} />;

  // The server may have made the file before its answer was lost. The same operationId asks for that file.
  if (exporting.isError) {
    return (
      <Screen title="Export">
        <EmptyState
          icon="alert-circle"
          tone="bad"
          title={`No file for ${counted(asked, 'task')}`}
          message={exporting.error.message}
        >
          <Button label="Try again" icon="refresh" onPress={() => exporting.mutate(exporting.variables)} />
          {backToList}
        </EmptyState>
      </Screen>
    );
  }
  if (!exporting.isSuccess) {
    return (
      <TaskChooser
        busy={exporting.isPending}
        onExport={(choice) => exporting.mutate({ ...choice, operationId: work.newId() })}
      />
    );
  }

  const files = exporting.data;
  const exported = files.reduce((sum, file) => sum + file.taskCount, 0);
  return (
    <Screen title="Export" footer={backToList}>
      <Notice tone="good">
        {exported > 0 &&
          `${counted(exported, 'task')} exported${files.length > 1 ? `, in ${files.length} files. Save each one` : ''}`}
      </Notice>
      <Notice tone="caution">
        {exported < asked && `${counted(asked - exported, 'task')} left out: reopened or exported meanwhile`}
      </Notice>
      {files.map((file) => (
        <ExportCard key={file.id} file={file} download={download} />
      ))}
    </Screen>
  );
}
