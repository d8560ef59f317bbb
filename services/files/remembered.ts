import { z } from 'zod';
import { deviceStore } from '../storage/device-store';
import { decode, encode } from '../storage/versioned';

const EXPORT_KEY = 'files/export-captured';

// These only save a few taps, so storage that is full or broken never stops an import or an export.
async function recall<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
  return decode(await deviceStore.get(key).catch(() => null), schema);
}

function remember(key: string, value: unknown): Promise<void> {
  return deviceStore.set(key, encode(value)).catch(() => undefined);
}

/** Whether exports add the lot and tracking columns. */
export async function recallCaptured(): Promise<boolean> {
  return (await recall(EXPORT_KEY, z.boolean())) ?? false;
}

export function rememberCaptured(captured: boolean): Promise<void> {
  return remember(EXPORT_KEY, captured);
}
