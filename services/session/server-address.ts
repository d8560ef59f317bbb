import { z } from 'zod';
import { deviceStore } from '@/services/storage/device-store';
import { decode, encode } from '@/services/storage/versioned';

const KEY = 'server-address';

/** The server that was last signed in to, or '' on a new device. */
export async function recallServerUrl(): Promise<string> {
  return decode(await deviceStore.get(KEY), z.string()) ?? '';
}

export function rememberServerUrl(serverUrl: string): Promise<void> {
  return deviceStore.set(KEY, encode(serverUrl));
}
