import type { Member } from '@warehouse/core/model/member';
import type { Team } from '@warehouse/core/wire/accounts';
import { Refusal } from '@warehouse/core/wire/refusal';
import { endSessions, toMember } from '../accounts/queries';
import { newInviteCode } from '../accounts/secrets';
import { now } from '../clock';
import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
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

async function isEmpty(db: Db, workspaceId: string, members: Member[]): Promise<boolean> {
  if (members.length > 1) return false;
  for (const table of ['tasks', 'items', 'locations'] as const) {
    const first = db.selectFrom(table).select('id').where('workspaceId', '=', workspaceId).limit(1);
    if (await first.executeTakeFirst()) return false;
  }
  return true;
}

export async function readTeam(db: Db, workspaceId: string): Promise<Team> {
  const { inviteCode } = await db
    .selectFrom('workspaces')
    .select('inviteCode')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow();
  const members = await findMembers(db, workspaceId);
  return { inviteCode, members, empty: await isEmpty(db, workspaceId, members) };
}

export async function renewInviteCode(trx: Db, workspaceId: string): Promise<void> {
  await trx
    .updateTable('workspaces')
    .set({ inviteCode: newInviteCode() })
    .where('id', '=', workspaceId)
    .execute();
}

async function requireMember(trx: Db, workspaceId: string, uid: string): Promise<Member> {
  const [member] = await findMembers(trx, workspaceId, [uid]);
  if (!member) throw missing('member');
  return member;
}

async function isLastSupervisor(trx: Db, { workspaceId, uid }: Member): Promise<boolean> {
  const members = await findMembers(trx, workspaceId);
  return !members.some((other) => other.uid !== uid && other.role === 'supervisor');
}

export async function setRole(
  trx: Db,
  workspaceId: string,
  uid: string,
  role: Member['role'],
): Promise<void> {
  const member = await requireMember(trx, workspaceId, uid);
  if (role === 'operator' && (await isLastSupervisor(trx, member))) {
    throw new Refusal(409, 'The last supervisor cannot become an operator');
  }
  await trx.updateTable('members').set({ role }).where('uid', '=', uid).execute();
}

/** A supervisor who lost their own phone stays signed in on the device that they ask from. */
export async function signOutMember(
  trx: Db,
  workspaceId: string,
  uid: string,
  ownToken: string,
): Promise<void> {
  await requireMember(trx, workspaceId, uid);
  await endSessions(trx, uid, ownToken);
}

/** Frees the member's email, and renews the invite code that they knew. */
async function closeAccount(trx: Db, { workspaceId, uid }: Member): Promise<void> {
  await trx
    .updateTable('members')
    .set({ active: 0, passwordHash: '', removedAt: now() })
    .where('uid', '=', uid)
    .execute();
  await renewInviteCode(trx, workspaceId);
}

/** Frees the member's tasks. Their tokens stay, only so that their devices can hand in queued work. */
export async function removeMember(trx: Db, workspaceId: string, uid: string): Promise<void> {
  const member = await requireMember(trx, workspaceId, uid);
  if (await isLastSupervisor(trx, member)) throw new Refusal(409, 'The last supervisor cannot be removed');
  await closeAccount(trx, member);
  await touchTasks(trx, workspaceId, await heldBy(trx, member), { assigneeUid: null, assigneeName: null });
}

/** False when the workspace is in use. The invite code of one that was left is known to nobody. */
export function leaveEmptyWorkspace(db: Db, member: Member): Promise<boolean> {
  const { workspaceId, uid } = member;
  return writeWorkspace(db, workspaceId, async (trx) => {
    if (!(await isEmpty(trx, workspaceId, await findMembers(trx, workspaceId)))) return false;
    await closeAccount(trx, member);
    await endSessions(trx, uid);
    return true;
  });
}
