import { Refusal } from '@warehouse/core/wire/refusal';
import dayjs from 'dayjs';
import { now } from '../clock';
import { newId } from '../database/ids';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';

const PART_BYTES = 1_000_000;

export interface NamedFile {
  name: string;
  bytes: Buffer;
}

/** Keeps a file for up to a day, so that it is sent once however often its preview changes. */
export async function saveUpload(db: Db, workspaceId: string, { name, bytes }: NamedFile): Promise<string> {
  const expired = db
    .selectFrom('uploadParts')
    .select(['id', 'workspaceId'])
    .distinct()
    .where('createdAt', '<', dayjs().subtract(1, 'day').toISOString());
  for (const upload of await expired.execute()) await deleteUpload(db, upload);

  const id = newId();
  const createdAt = now();
  for (let part = 0; part * PART_BYTES <= bytes.length; part++) {
    const content = bytes.toString('base64', part * PART_BYTES, (part + 1) * PART_BYTES);
    await db.insertInto('uploadParts').values({ id, part, workspaceId, name, createdAt, content }).execute();
    await giveWay();
  }
  return id;
}

export async function readUpload(db: Db, workspaceId: string, id: string): Promise<NamedFile> {
  const parts: Buffer[] = [];
  for (;;) {
    const row = await db
      .selectFrom('uploadParts')
      .select(['name', 'content'])
      .where((eb) => eb.and({ id, workspaceId, part: parts.length }))
      .executeTakeFirst();
    if (!row) throw new Refusal(404, 'This file is no longer on the server. Choose it again');
    const bytes = Buffer.from(row.content, 'base64');
    parts.push(bytes);
    // Only the last part is short, and it is there even when it is empty.
    if (bytes.length < PART_BYTES) return { name: row.name, bytes: Buffer.concat(parts) };
    await giveWay();
  }
}

export async function deleteUpload(db: Db, upload: { id: string; workspaceId: string }): Promise<void> {
  await db
    .deleteFrom('uploadParts')
    .where((eb) => eb.and(upload))
    .execute();
  await giveWay();
}
