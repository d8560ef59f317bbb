import AsyncStorage from '@react-native-async-storage/async-storage';
import { SCAN_MODES } from '@warehouse/core/model/line';
import { SUFFIXES } from '@warehouse/core/scan/wedge';
import { USUAL_WALK_SIZE, walkSizeSchema } from '@warehouse/core/wire/walks';
import { z } from 'zod';

const KEY = 'settings.v1';

/** Choices that belong to the device, whoever is signed in. */
const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  cartSize: walkSizeSchema.catch(USUAL_WALK_SIZE),
  scanMode: z.enum(SCAN_MODES).catch('camera'),
  suffix: z.enum(SUFFIXES).catch('enter'),
  /** What the scanner sends between a label's fields. Null until it has been seen to send something. */
  separator: z.string().min(1).nullable().catch(null),
  /** For a camera that cannot focus closely. */
  zoomed: z.boolean().catch(false),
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
