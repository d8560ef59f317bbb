import { formatMoment } from '@warehouse/core/text/times';
import { counted, firstFew } from '@warehouse/core/text/words';
import type { PastExport } from '@warehouse/core/wire/export';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { DELIVERY } from '@/services/files/device-files';
import type { Download } from './use-download';

export function ExportCard({ file, download }: { file: PastExport; download: Download }): ReactNode {
  const asked = download.variables?.file.id === file.id ? download.variables : undefined;
  const fetching = (asScanned: boolean) => ({
    busy: download.isPending && asked?.asScanned === asScanned,
    onPress: () => download.mutate({ file, asScanned }),
  });
  const facts = [counted(file.taskCount, 'task'), file.client, file.format.toUpperCase(), file.createdBy];
  return (
    <Card>
      <Text variant="heading">{formatMoment(file.createdAt)}</Text>
      <Text variant="small" ink="quiet">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Notice tone="caution">
        {file.corrections.length > 0 &&
          `Corrects an earlier file for ${firstFew(file.corrections)}. In the WMS, these rows replace the earlier ones`}
      </Notice>
      <Notice>{asked && download.error?.message}</Notice>
      <Button label={DELIVERY} icon="download" kind="tinted" {...fetching(false)} />
      {file.asScannedSize !== null && (
        <>
          <Text variant="small" ink="quiet">
            To be safe in a spreadsheet, that file has an apostrophe before codes such as +H123. For your WMS,
            take the file as scanned, and do not open it in a spreadsheet.
          </Text>
          <Button label={`${DELIVERY} as scanned`} kind="tinted" tone="neutral" {...fetching(true)} />
        </>
      )}
    </Card>
  );
}
