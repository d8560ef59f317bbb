import AsyncStorage from '@react-native-async-storage/async-storage';
import { SCAN_MODES } from '@warehouse/core/model/line';
import { z } from 'zod';

const KEY = 'settings.v1';

/** Choices that belong to the device, whoever is signed in. */
const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  scanMode: z.enum(SCAN_MODES).catch('camera'),
  suffix: z.enum(['enter', 'tab']).catch('enter'),
  sound: z.boolean().catch(true),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export async function loadSettings(): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(settings: Settings): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(settings));
}
