import { codeKey } from '@warehouse/core/model/fields';
import type { Choices, DeviceChoices } from '@warehouse/core/wire/import-preview';
import type { Db, Tables } from '../database/tables';
import { digestOf } from './digest';

// Choices are kept under a list of names: a file's headers, or a workbook's sheets.

export type SavedChoices = Tables['savedChoices'];

function idOf(workspaceId: string, names: readonly string[]): string {
  return digestOf(workspaceId, names.map(codeKey).join('\n'));
}

export async function recallChoices(db: Db, workspaceId: string, names: readonly string[]): Promise<Choices> {
  const row = await db
    .selectFrom('savedChoices')
    .select('choices')
    .where('id', '=', idOf(workspaceId, names))
    .executeTakeFirst();
  return row ? JSON.parse(row.choices) : {};
}

/** The row to store. There is none for a file with no header, since nothing says that two of those are alike. */
export function choicesToSave(
  workspaceId: string,
  names: readonly string[],
  choices: Choices,
): SavedChoices[] {
  return names.some(Boolean)
    ? [{ id: idOf(workspaceId, names), workspaceId, choices: JSON.stringify(choices) }]
    : [];
}

/** Takes over what a device remembered in format 1, for the headers that the workspace has no choices for. */
export async function adoptChoices(db: Db, workspaceId: string, entries: DeviceChoices): Promise<void> {
  const rows = entries.flatMap(({ headers, choices }) =>
    choicesToSave(workspaceId, headers.split('\n'), choices),
  );
  if (rows.length > 0)
    await db
      .insertInto('savedChoices')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
}
