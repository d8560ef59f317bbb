import type { Member } from '@warehouse/core/model/member';
import type { ApiClient } from '@/services/api/api-client';
import type { KeyValueStore } from '@/services/storage/key-value-store';
import { encode } from '@/services/storage/versioned';
import type { Device } from '@/services/work/local-work';
import { recordKeys } from '@/services/work/store/record-store';
import { decodeRecord, formatKey, ownerOf } from '@/services/work/store/records';
import type { StoredSession } from './stored-session';

/** The accounts that had this member's email, in their workspace, when they were used on this device. */
async function earlierAccounts(
  store: KeyValueStore,
  { serverUrl, member }: StoredSession,
): Promise<Member[]> {
  const found: Member[] = [];
  for (const key of (await recordKeys(store)).filter(({ kind }) => kind === 'member')) {
    const other = decodeRecord('member', await store.get(formatKey(key)));
    if (!other || other.uid === member.uid || key.owner !== ownerOf(serverUrl, other.uid)) continue;
    if (other.email === member.email && other.workspaceId === member.workspaceId) found.push(other);
  }
  return found;
}

async function moveRecords(store: KeyValueStore, from: string, to: string): Promise<void> {
  const keys = (await recordKeys(store)).filter(({ owner, kind }) => owner === from && kind !== 'member');
  for (const key of keys) {
    await store.set(formatKey({ ...key, owner: to }), (await store.get(formatKey(key))) ?? '');
    await store.remove([formatKey(key)]);
  }
}

function memberKey(serverUrl: string, { uid }: Member): string {
  return formatKey({ owner: ownerOf(serverUrl, uid), kind: 'member', id: 'self' });
}

/**
 * A restore erases the account of someone who joined after the backup, and they join again under a new uid.
 * Their work on this device then becomes the new account's, to be sent again. The work of an account that the
 * server still has, as it has a removed member's, stays that account's.
 */
export async function adoptErasedAccounts(
  device: Device,
  api: ApiClient,
  session: StoredSession,
): Promise<void> {
  const { serverUrl, member } = session;
  await device.store.set(memberKey(serverUrl, member), encode(member));
  for (const earlier of await earlierAccounts(device.store, session)) {
    if (await api.knowsMember(earlier.uid)) continue;
    for (const store of [device.bulkStore, device.store])
      await moveRecords(store, ownerOf(serverUrl, earlier.uid), ownerOf(serverUrl, member.uid));
    await device.store.remove([memberKey(serverUrl, earlier)]);
  }
}
