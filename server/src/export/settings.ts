import {
  exportSettingsSchema,
  RESULT_FIELDS,
  type ExportSettings,
  type ExportSetup,
} from '@warehouse/core/wire/export';
import { invalid } from '@warehouse/core/wire/refusal';
import type { Db } from '../database/tables';

export async function readSetup(db: Db, workspaceId: string): Promise<ExportSetup> {
  const stored = await db
    .selectFrom('exportSettings')
    .select('settings')
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  const layouts = await db
    .selectFrom('fileLayouts')
    .select(['id', 'headers', 'columns', 'separator'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('usedAt', 'desc')
    .execute();
  return {
    ...exportSettingsSchema.parse(JSON.parse(stored?.settings ?? '{}')),
    layouts: layouts.map((row) => ({
      ...row,
      headers: JSON.parse(row.headers),
      columns: JSON.parse(row.columns),
    })),
  };
}

export async function saveSettings(db: Db, workspaceId: string, given: ExportSettings): Promise<ExportSetup> {
  const { layouts } = await readSetup(db, workspaceId);
  for (const [layoutId, placement] of Object.entries(given.ownColumns)) {
    const layout = layouts.find(({ id }) => id === layoutId);
    if (!layout) throw invalid('ownColumns', 'No file with this layout has been imported');
    const outside = RESULT_FIELDS.find((field) => Number(placement[field]) >= layout.headers.length);
    if (outside) throw invalid('ownColumns', `The file has no such column for the ${outside}`);
  }
  const settings = JSON.stringify(given);
  await db
    .insertInto('exportSettings')
    .values({ workspaceId, settings })
    .onConflict((conflict) => conflict.column('workspaceId').doUpdateSet({ settings }))
    .execute();
  return { ...given, layouts };
}
