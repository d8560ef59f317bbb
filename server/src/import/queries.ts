import { fillItem, fillLocation, linesDiffer } from '@warehouse/core/import/existing';
import { taskKey, type ImportPlan } from '@warehouse/core/import/plan-import';
import { codeKey } from '@warehouse/core/model/fields';
import type { Member } from '@warehouse/core/model/member';
import { hasPosition } from '@warehouse/core/task/working-order';
import type { ImportResult } from '@warehouse/core/wire/import';
import { saveEdits } from '../catalogue/edits';
import { ITEMS } from '../catalogue/items';
import type { Kind, Stored } from '../catalogue/kind';
import { LOCATIONS } from '../catalogue/locations';
import { byCodeKey, findByCodes, insertRecords } from '../catalogue/queries';
import { groupBy } from '../database/bulk';
import type { Db } from '../database/tables';
import { codesOf, createTasks } from '../tasks/create';
import { findByReference, findLineRows } from '../tasks/queries';

/** Fills the gaps of known records, and adds the new ones that are used. */
async function mergeRecords<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  { imported, used }: { imported: Input[]; used: string[] },
  fill: (known: Stored<Input>, imported: Input) => Stored<Input>,
): Promise<{ all: Map<string, Stored<Input>>; added: Input[] }> {
  const known = await findByCodes(trx, kind, workspaceId, imported.map(kind.codeOf));
  const wanted = new Set(used);
  const added: Input[] = [];
  const edits = imported.flatMap((input) => {
    const before = known.get(codeKey(kind.codeOf(input)));
    if (!before && wanted.has(kind.codeOf(input))) added.push(input);
    return before ? { before, after: fill(before, input) } : [];
  });
  await saveEdits(
    trx,
    kind,
    workspaceId,
    edits.filter(({ before, after }) => before !== after),
  );
  const inserted = await insertRecords(trx, kind, workspaceId, added);
  return { all: byCodeKey(kind, [...known.values(), ...inserted]), added };
}

/** A task whose type and reference are already there is listed, and left as it is. */
export async function storeImport(trx: Db, member: Member, plan: ImportPlan): Promise<ImportResult> {
  const { workspaceId } = member;
  const namesakes = await findByReference(
    trx,
    workspaceId,
    plan.tasks.map(({ reference }) => codeKey(reference)),
  );
  const stored = new Map(namesakes.map((task) => [taskKey(task), task]));
  const storedLines = groupBy(
    await findLineRows(
      trx,
      namesakes.map(({ id }) => id),
    ),
    ({ taskId }) => taskId,
  );
  const existing = plan.tasks.flatMap((planned) => {
    const task = stored.get(taskKey(planned));
    if (!task) return [];
    const { id, type, reference } = task;
    return { id, type, reference, differs: linesDiffer(storedLines.get(id) ?? [], planned.lines) };
  });

  const tasks = plan.tasks.filter((planned) => !stored.has(taskKey(planned)));
  const { skus, places } = codesOf(tasks);
  const items = await mergeRecords(trx, ITEMS, workspaceId, { imported: plan.items, used: skus }, fillItem);
  const locations = await mergeRecords(
    trx,
    LOCATIONS,
    workspaceId,
    { imported: plan.locations, used: places },
    fillLocation,
  );
  return {
    taskIds: await createTasks(trx, member, 'import', tasks, { items: items.all, locations: locations.all }),
    lineCount: skus.length,
    existing,
    errors: plan.errors,
    newItems: items.added.length,
    newLocations: locations.added.length,
    unpositionedLocations: locations.added.filter((location) => !hasPosition(location)).length,
  };
}
