import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fileNameOf } from '@warehouse/core/export/file-name';
import type { PastExport } from '@warehouse/core/wire/export';
import { useSignedIn } from '@/context/session-context';
import { deliverFile } from '@/services/files/device-files';

export type Download = UseMutationResult<void, Error, { file: PastExport; asScanned: boolean }>;

/** Fetches a kept file, and hands it to the browser or to the phone's share sheet. */
export function useDownload(): Download {
  const { api } = useSignedIn();
  return useMutation({
    async mutationFn({ file, asScanned }) {
      const bytes = await api.downloadExport(file, asScanned);
      await deliverFile(fileNameOf(file, asScanned ? 'as-scanned' : ''), file.format, bytes);
    },
  });
}
