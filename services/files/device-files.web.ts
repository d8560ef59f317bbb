import { FILE_TYPES, type FileFormat } from '@warehouse/core/wire/export';
import type { DocumentPickerAsset } from 'expo-document-picker';

export const DELIVERY: string = 'Download';

/** Safari reads the link only after its own prompt has been answered. */
const LINK_LIFE_MS = 60_000;

export async function readPicked(
  { file }: DocumentPickerAsset,
  checkSize: (bytes: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  if (!file) throw new Error('The browser could not open this file');
  checkSize(file.size);
  return new Uint8Array(await file.arrayBuffer());
}

export async function deliverFile(
  name: string,
  format: FileFormat,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: FILE_TYPES[format] }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
}
