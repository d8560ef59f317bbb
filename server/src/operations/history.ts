import type { Member } from '@warehouse/core/model/member';
import { notAfter } from '@warehouse/core/task/confirm-line';
import { historyEventSchema, type LineHistory } from '@warehouse/core/wire/line-history';
import type { Confirmation } from '@warehouse/core/wire/operations';
import { refusedKey } from '../attention/findings';
import { selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import { missing } from '../http/errors';
import { findTasks } from '../tasks/queries';

const MAX_EVENTS = 50;

export async function readLineHistory(db: Db, { workspaceId }: Member, lineId: string): Promise<LineHistory> {
  const line = await db.selectFrom('lines').select('taskId').where('id', '=', lineId).executeTakeFirst();
  const [task] = await findTasks(db, workspaceId, line ? [line.taskId] : []);
  if (!task) throw missing('line');

  const receipts = await db
    .selectFrom('operations')
    .innerJoin('members', 'members.uid', 'operations.uid')
    .selectAll('operations')
    .select('displayName')
    .where('targetId', '=', lineId)
    .where('kind', '=', 'confirm')
    .where('workspaceId', '=', workspaceId)
    .orderBy('receivedAt', 'desc')
    .orderBy('place', 'desc')
    .limit(MAX_EVENTS + 1)
    .execute();
  const hasEarlier = receipts.splice(MAX_EVENTS).length > 0;
  const settled = await selectEach(
    receipts.flatMap(({ uid, operationId, refusal }) => (refusal ? refusedKey(uid, operationId) : [])),
    (keys) => db.selectFrom('attention').select(['key', 'settlement']).where('key', 'in', keys).execute(),
  );

  const events = receipts
    .reverse()
    .map(({ uid, operationId, displayName, body, scanEvents, refusal, conflict, receivedAt }) => {
      const confirmation: Pick<Confirmation, 'updatedAt'> | null = JSON.parse(body ?? 'null');
      return {
        operationId,
        memberName: displayName,
        at: notAfter(confirmation?.updatedAt ?? receivedAt, receivedAt),
        entry: historyEventSchema.shape.entry.parse(confirmation),
        scanEvents: JSON.parse(scanEvents),
        conflicted: conflict !== null,
        refusal,
        settlement: settled.find(({ key }) => key === refusedKey(uid, operationId))?.settlement ?? null,
      };
    });
  return { events, hasEarlier };
}
