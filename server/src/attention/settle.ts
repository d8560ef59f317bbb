import type { Member } from '@warehouse/core/model/member';
import type { AttentionEntry, Settlement } from '@warehouse/core/wire/attention';
import { Refusal } from '@warehouse/core/wire/refusal';
import { addLink } from '../catalogue/edits';
import { refreshTasks } from '../catalogue/refresh-tasks';
import { now } from '../clock';
import { selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import { giveWay } from '../give-way';
import { findTasks } from '../tasks/queries';
import { revised, updateTasks } from '../tasks/store';
import { applyRefused } from './apply-refused';

async function apply(trx: Db, supervisor: Member, entry: AttentionEntry): Promise<void> {
  if (entry.kind === 'refused') await applyRefused(trx, supervisor, entry);
  else if (entry.link) await addLink(trx, supervisor.workspaceId, entry.task!.client, entry.link);
  else throw new Refusal(409, 'This entry has nothing to apply');
}

/** A link that is turned down stops verifying on its own task too. */
async function discard(trx: Db, { workspaceId }: Member, { link, task }: AttentionEntry): Promise<void> {
  const [before] = link && task?.id ? await findTasks(trx, workspaceId, [task.id]) : [];
  if (!before) return;
  const links = before.links.filter(({ barcode }) => barcode !== link?.barcode);
  await updateTasks(trx, workspaceId, [{ before, after: revised({ ...before, links }) }]);
}

async function settleEntry(
  trx: Db,
  supervisor: Member,
  id: string,
  action: Settlement['action'],
): Promise<void> {
  const row = await trx
    .selectFrom('attention')
    .select(['entry', 'settlement'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row || row.settlement === action) return;
  if (row.settlement) {
    throw new Refusal(409, `This was already ${row.settlement === 'apply' ? 'applied' : 'discarded'}`);
  }
  await (action === 'apply' ? apply : discard)(trx, supervisor, JSON.parse(row.entry));
  await trx
    .updateTable('attention')
    .set({ settlement: action, settledBy: supervisor.uid, settledAt: now() })
    .where('id', '=', id)
    .execute();
}

/** Settles entries oldest first, each once. The first that refuses stops the rest, and those before it stay settled. */
export async function settle(db: Db, supervisor: Member, { ids, action }: Settlement): Promise<void> {
  const { workspaceId } = supervisor;
  const found = await selectEach(ids, (some) =>
    db
      .selectFrom('attention')
      .select('id')
      .where('id', 'in', some)
      .where('workspaceId', '=', workspaceId)
      .orderBy('id')
      .execute(),
  );
  if (found.length < new Set(ids).size) throw new Refusal(404, 'This entry is no longer on the list');
  try {
    for (const { id } of found) {
      await writeWorkspace(db, workspaceId, (trx) => settleEntry(trx, supervisor, id, action));
      await giveWay();
    }
  } finally {
    await refreshTasks(db, workspaceId);
  }
}
