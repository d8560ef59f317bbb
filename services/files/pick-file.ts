import { checkFileSize } from '@warehouse/core/wire/import';
import { getDocumentAsync } from 'expo-document-picker';
import { readPicked } from './device-files';

export interface NamedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Null when the picker is closed with no file. */
export async function pickFile(): Promise<NamedFile | null> {
  // No filter by type: systems label CSV files in many ways, and a greyed-out file explains nothing.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  return { name: asset.name, bytes: await readPicked(asset, checkFileSize) };
}
