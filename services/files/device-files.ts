import { FILE_TYPES, type FileFormat } from '@warehouse/core/wire/export';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** What `deliverFile` does, as a button would say it. */
export const DELIVERY: string = 'Share';

const APPLE_TYPES: Record<FileFormat, string> = {
  csv: 'public.comma-separated-values-text',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
};

export async function readPicked(
  { uri }: DocumentPickerAsset,
  checkSize: (bytes: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  // The picker gives a copy in the app's cache, never the user's own file.
  const copy = new File(uri);
  try {
    checkSize(copy.size);
    return await copy.bytes();
  } finally {
    if (copy.exists) copy.delete();
  }
}

export async function deliverFile(
  name: string,
  format: FileFormat,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  // The file stays in the cache, since the app that receives it may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: FILE_TYPES[format], UTI: APPLE_TYPES[format] });
}
