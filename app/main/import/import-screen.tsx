import { useMutation } from '@tanstack/react-query';
import { readTable } from '@warehouse/core/import/read-table';
import { SAMPLE_CSV, SAMPLE_NAME } from '@warehouse/core/import/sample';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { pickFile, type NamedFile } from '@/services/files/pick-file';
import { recallChoices } from '@/services/files/remembered';
import { ImportReview } from './import-review';
import type { OpenedFile } from './use-review';

async function sampleFile(): Promise<NamedFile> {
  return { name: SAMPLE_NAME, bytes: new TextEncoder().encode(SAMPLE_CSV) };
}

async function openFile(source: typeof pickFile): Promise<OpenedFile | null> {
  const file = await source();
  return file && { ...file, table: readTable(file.bytes), pastChoices: await recallChoices() };
}

export function ImportScreen(): ReactNode {
  const opening = useMutation({ mutationFn: openFile, gcTime: 0 });
  if (opening.data) return <ImportReview file={opening.data} onClose={opening.reset} />;

  return (
    <Screen title="Import">
      <Notice>{opening.error?.message}</Notice>
      <EmptyState
        icon="document-text"
        title="Bring in tasks from your WMS"
        message="Choose a CSV file of up to 5,000 rows. You check it before anything is created."
      >
        <Button
          label="Choose a file"
          icon="folder-open"
          busy={opening.isPending}
          onPress={() => opening.mutate(pickFile)}
        />
      </EmptyState>
      <Section title="No file at hand?">
        <Row
          icon="flask"
          label="Use the sample file"
          detail="A 10-line pick, and a small task of each other type"
          onPress={() => opening.mutate(sampleFile)}
        />
      </Section>
    </Screen>
  );
}
