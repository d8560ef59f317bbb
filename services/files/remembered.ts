import { choicesSchema, type Choices } from '@warehouse/core/import/mapping';
import { codeKey } from '@warehouse/core/model/fields';
import { z } from 'zod';
import { deviceStore } from '../storage/device-store';
import { decode, encode } from '../storage/versioned';

const IMPORT_KEY = 'files/import-choices';
const EXPORT_KEY = 'files/export-captured';
const MAX_HEADER_SETS = 20;

const pastChoicesSchema = z.array(z.object({ headers: z.string(), choices: choicesSchema }));
/** Latest first. */
export type PastChoices = z.infer<typeof pastChoicesSchema>;

// These only save a few taps, so storage that is full or broken never stops an import or an export.
async function recall<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
  return decode(await deviceStore.get(key).catch(() => null), schema);
}

function remember(key: string, value: unknown): Promise<void> {
  return deviceStore.set(key, encode(value)).catch(() => undefined);
}

function headersKey(headers: readonly string[]): string {
  return headers.map(codeKey).join('\n');
}

export async function recallChoices(): Promise<PastChoices> {
  return (await recall(IMPORT_KEY, pastChoicesSchema)) ?? [];
}

export function choicesFor(past: PastChoices, headers: readonly string[]): Choices | undefined {
  const key = headersKey(headers);
  return past.find((entry) => entry.headers === key)?.choices;
}

export async function rememberChoices(headers: readonly string[], choices: Choices): Promise<void> {
  // Nothing says that two files with no header are of one kind.
  if (!headers.some(Boolean)) return;
  const key = headersKey(headers);
  const others = (await recallChoices()).filter((entry) => entry.headers !== key);
  await remember(IMPORT_KEY, [{ headers: key, choices }, ...others].slice(0, MAX_HEADER_SETS));
}

/** Whether exports add the lot and tracking columns. */
export async function recallCaptured(): Promise<boolean> {
  return (await recall(EXPORT_KEY, z.boolean())) ?? false;
}

export function rememberCaptured(captured: boolean): Promise<void> {
  return remember(EXPORT_KEY, captured);
}
