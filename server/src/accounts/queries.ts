import type { Member } from '@warehouse/core/model/member';
import type { Account, SignedIn, Signup } from '@warehouse/core/wire/accounts';
import { invalid } from '@warehouse/core/wire/refusal';
import { sql } from 'kysely';
import { now } from '../clock';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import type { MemberRow } from './tables';
import { writeWorkspace } from '../database/transactions';
import { signedOut } from '../http/errors';
import { heldBy, touchTasks } from '../tasks/store';
import { hashToken, newInviteCode, newToken } from './secrets';

const HAND_IN_MS = 7 * 24 * 60 * 60 * 1_000;

export interface Credentials {
  member: Member;
  passwordHash: string;
}

export function toMember({ uid, workspaceId, displayName, email, role, active }: MemberRow): Member {
  return { uid, workspaceId, displayName, email, role, active: active === 1 };
}

function holdsTokens({ active, removedAt }: MemberRow): boolean {
  return active === 1 || (removedAt !== null && Date.parse(now()) - Date.parse(removedAt) < HAND_IN_MS);
}

/** A removed member is found for as long as their device may hand in the work that it had queued. */
export async function findTokenHolders(db: Db, hashes: readonly string[]): Promise<(Member | undefined)[]> {
  const rows = await db
    .selectFrom('tokens')
    .innerJoin('members', 'members.uid', 'tokens.uid')
    .selectAll('members')
    .select('hash')
    .where('hash', 'in', hashes)
    .execute();
  const holders = new Map(rows.filter(holdsTokens).map((row) => [row.hash, toMember(row)]));
  return hashes.map((hash) => holders.get(hash));
}

export async function findLogin(db: Db, email: string): Promise<Credentials | undefined> {
  const row = await db
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .where('active', '=', sql.lit(1))
    .executeTakeFirst();
  return row && { member: toMember(row), passwordHash: row.passwordHash };
}

export async function findInvitingWorkspace(db: Db, inviteCode: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('workspaces')
    .select('id')
    .where('inviteCode', '=', inviteCode.replace(/[\s-]/g, '').toUpperCase())
    .executeTakeFirst();
  return row?.id;
}

async function createWorkspace(trx: Db, name: string): Promise<string> {
  const row = {
    id: newId(),
    name,
    inviteCode: newInviteCode(),
    createdAt: now(),
    changeSeq: 0,
    lastTaskNumber: 0,
  };
  await trx.insertInto('workspaces').values(row).execute();
  return row.id;
}

/** Adds an operator to the workspace that invited them, or else a supervisor with a new workspace. */
export function createMember(
  db: Db,
  { email, displayName, workspaceName = '' }: Signup,
  passwordHash: string,
  invitedTo: string | undefined,
): Promise<Member> {
  return db.transaction().execute(async (trx) => {
    const row = await trx
      .insertInto('members')
      .values({
        uid: newId(),
        workspaceId: invitedTo ?? (await createWorkspace(trx, workspaceName)),
        email,
        displayName: displayName ?? email.slice(0, email.indexOf('@')),
        role: invitedTo ? 'operator' : 'supervisor',
        active: 1,
        passwordHash,
        createdAt: now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!row) throw invalid('email', 'This email already has an account. Sign in instead');
    return toMember(row);
  });
}

export async function readAccount(db: Db, member: Member): Promise<Account> {
  const { name } = await db
    .selectFrom('workspaces')
    .select('name')
    .where('id', '=', member.workspaceId)
    .executeTakeFirstOrThrow();
  return { member, workspaceName: name, serverTime: now() };
}

export function startSession(db: Db, { member, passwordHash }: Credentials): Promise<SignedIn> {
  return writeWorkspace(db, member.workspaceId, async (trx) => {
    // The password may have been changed while it was being checked.
    if ((await findLogin(trx, member.email))?.passwordHash !== passwordHash) throw signedOut();
    const token = newToken();
    await trx
      .insertInto('tokens')
      .values({ hash: hashToken(token), uid: member.uid, createdAt: now() })
      .execute();
    return { token, ...(await readAccount(trx, member)) };
  });
}

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', tokenHash).execute();
}

/** Signs the member out of every device, but for the one with the kept token. */
export async function endSessions(trx: Db, uid: string, keptToken: string = ''): Promise<void> {
  await trx.deleteFrom('tokens').where('uid', '=', uid).where('hash', '<>', keptToken).execute();
}

/** Also ends the member's sessions, but for the one that is named. */
export function setPassword(db: Db, member: Member, passwordHash: string, keptToken?: string): Promise<void> {
  return writeWorkspace(db, member.workspaceId, async (trx) => {
    await trx.updateTable('members').set({ passwordHash }).where('uid', '=', member.uid).execute();
    await endSessions(trx, member.uid, keptToken);
  });
}

/** Finished work keeps the name that it was done under. */
export function renameMember(db: Db, member: Member, displayName: string): Promise<Account> {
  return writeWorkspace(db, member.workspaceId, async (trx) => {
    await trx.updateTable('members').set({ displayName }).where('uid', '=', member.uid).execute();
    await touchTasks(trx, member.workspaceId, await heldBy(trx, member), { assigneeName: displayName });
    return readAccount(trx, { ...member, displayName });
  });
}
