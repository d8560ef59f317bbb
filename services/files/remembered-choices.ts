import { deviceChoicesSchema } from '@warehouse/core/wire/import-preview';
import { z } from 'zod';
import type { ImportCalls } from '../api/calls/import';
import { deviceStore } from '../storage/device-store';

const KEY = 'files/import-choices';
const format1 = z.object({ format: z.literal(1), value: deviceChoicesSchema });

/** In format 1 each device remembered a supervisor's import choices. This moves them to the workspace. */
export async function handOverChoices(api: ImportCalls): Promise<void> {
  const stored = await deviceStore.get(KEY);
  if (!stored) return;
  await api.saveImportChoices(format1.parse(JSON.parse(stored)).value);
  await deviceStore.remove([KEY]);
}
