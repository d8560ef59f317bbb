import { useMutation } from '@tanstack/react-query';
import { SAMPLE_CSV, SAMPLE_NAME } from '@warehouse/core/import/sample';
import type { FileKind } from '@warehouse/core/wire/import-preview';
import { Refusal } from '@warehouse/core/wire/refusal';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useSignedIn } from '@/context/session-context';
import { pickFile, type NamedFile } from '@/services/files/pick-file';
import { handOverChoices } from '@/services/files/remembered-choices';
import { ImportReview } from './import-review';
import type { Upload } from './use-preview';

export function ImportScreen(): ReactNode {
  const { api } = useSignedIn();
  const opening = useMutation({
    async mutationFn({ name, bytes, kind }: NamedFile & { kind?: FileKind }): Promise<Upload> {
      // These only save a few taps, and stay on the device for the next file if they cannot be sent now.
      await handOverChoices(api).catch(() => undefined);
      const id = await api.uploadFile(name, bytes);
      const choices = { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, ...(kind && { kind }) };
      return { id, name, choices, preview: await api.previewUpload(id, choices) };
    },
    gcTime: 0,
  });
  const picking = useMutation({
    async mutationFn(kind: FileKind | undefined) {
      const file = await pickFile();
      if (file) opening.mutate({ ...file, kind });
    },
  });
  if (opening.data) return <ImportReview upload={opening.data} onClose={opening.reset} />;

  const busy = opening.isPending;
  const unsent = opening.isError && !(opening.error instanceof Refusal) && opening.variables;
  return (
    <Screen title="Import">
      <Notice>{(picking.error ?? opening.error)?.message}</Notice>
      {unsent && (
        <Button
          label={`Send ${unsent.name} again`}
          kind="tinted"
          icon="refresh"
          onPress={() => opening.mutate(unsent)}
        />
      )}
      <EmptyState
        icon="document-text"
        title="Bring in tasks from your WMS"
        message="Choose a CSV or .xlsx file of up to 5,000 rows. You check it before anything is created."
      >
        <Button
          label={busy ? 'Reading the file…' : 'Choose a file'}
          icon="folder-open"
          busy={busy}
          onPress={() => picking.mutate(undefined)}
        />
      </EmptyState>
      <Section title="No file at hand?">
        <Row
          icon="flask"
          label="Use the sample file"
          detail="A 10-line pick, and a small task of each other type"
          disabled={busy}
          onPress={() => opening.mutate({ name: SAMPLE_NAME, bytes: new TextEncoder().encode(SAMPLE_CSV) })}
        />
      </Section>
      <Section title="Lists of up to 100,000 rows">
        <Row
          icon="cube"
          label="Item list"
          detail="Barcodes, cases and serial tracking"
          disabled={busy}
          onPress={() => picking.mutate('items')}
        />
        <Row
          icon="location"
          label="Location list"
          detail="Barcodes and the walking order"
          disabled={busy}
          onPress={() => picking.mutate('locations')}
        />
      </Section>
    </Screen>
  );
}
