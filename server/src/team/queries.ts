import type { Member } from '@warehouse/core/model/member';
import type { Team } from '@warehouse/core/wire/accounts';
import { Refusal } from '@warehouse/core/wire/refusal';
import { toMember } from '../accounts/queries';
import { newInviteCode } from '../accounts/secrets';
import type { Db } from '../database/tables';
import { missing } from '../http/errors';
import { heldBy, touchTasks } from '../tasks/store';

/** The workspace's present members: all of them, or those among `uids`. */
export async function findMembers(db: Db, workspaceId: string, uids?: string[]): Promise<Member[]> {
  let query = db
    .selectFrom('members')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('active', '=', 1);
  if (uids) query = query.where('uid', 'in', uids);
  return (await query.orderBy('createdAt').execute()).map(toMember);
}

export async function readTeam(db: Db, workspaceId: string): Promise<Team> {
  const { inviteCode } = await db
    .selectFrom('workspaces')
    .select('inviteCode')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return { inviteCode, members: await findMembers(db, workspaceId) };
}

export async function renewInviteCode(trx: Db, workspaceId: string): Promise<Team> {
  await trx
    .updateTable('workspaces')
    .set({ inviteCode: newInviteCode() })
    .where('id', '=', workspaceId)
    .execute();
  return readTeam(trx, workspaceId);
}

/** Ends the member's sessions, frees their tasks, and renews the invite code that they knew. */
export async function removeMember(trx: Db, workspaceId: string, uid: string): Promise<Team> {
  const members = await findMembers(trx, workspaceId);
  const member = members.find((other) => other.uid === uid);
  if (!member) throw missing('member');
  if (!members.some((other) => other !== member && other.role === 'supervisor')) {
    throw new Refusal(409, 'The last supervisor cannot be removed');
  }
  await trx.updateTable('members').set({ active: 0, passwordHash: '' }).where('uid', '=', uid).execute();
  await trx.deleteFrom('tokens').where('uid', '=', uid).execute();
  await touchTasks(trx, workspaceId, await heldBy(trx, member), { assigneeUid: null, assigneeName: null });
  return renewInviteCode(trx, workspaceId);
}
