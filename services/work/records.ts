import { timestampSchema } from '@warehouse/core/model/fields';
import { taskLineSchema } from '@warehouse/core/model/line';
import { taskDetailSchema, taskSchema } from '@warehouse/core/model/task';
import { batchResultSchema, operationSchema } from '@warehouse/core/wire/operations';
import { z } from 'zod';

/** A queued change. It carries enough of its task and line to be shown when they are no longer cached. */
const changeSchema = z.object({
  sequence: z.int(),
  operation: operationSchema,
  madeAt: timestampSchema,
  task: taskSchema.pick({ type: true, reference: true }),
  line: taskLineSchema.pick({ sku: true, locationCode: true, expectedQty: true }).nullable(),
  /** Why the server turned it down. Null while it waits. */
  refusal: z.string().nullable(),
});
export type Change = z.infer<typeof changeSchema>;

const updateSchema = batchResultSchema.shape.updates.element;
export type TaskUpdate = z.infer<typeof updateSchema>;

const schemas = {
  change: changeSchema,
  draft: z.unknown(),
  clock: z.number(),
  task: z.object({ detail: taskDetailSchema, usedAt: z.number() }),
  update: updateSchema,
  list: z.array(taskSchema),
};

export type Kind = keyof typeof schemas;
export type Records = { [K in Kind]: z.infer<(typeof schemas)[K]> };

/** What a device stores for a member. */
export const RECORD_SCHEMAS = schemas as { [K in Kind]: z.ZodType<Records[K]> };

/** Copies of what the server has, which can be evicted. */
export function isCache(kind: string): boolean {
  return kind === 'task' || kind === 'update' || kind === 'list';
}

interface RecordKey {
  owner: string;
  kind: Kind;
  id: string;
}

/** Records belong to a member on a server. */
export function ownerOf(serverUrl: string, uid: string): string {
  return `${encodeURIComponent(uid)}@${encodeURIComponent(serverUrl)}`;
}

export function formatKey({ owner, kind, id }: RecordKey): string {
  return `work/${owner}/${kind}/${id}`;
}

export function parseKey(key: string): RecordKey | null {
  const [root, owner = '', kind = '', ...id] = key.split('/');
  return root === 'work' && kind in schemas ? { owner, kind: kind as Kind, id: id.join('/') } : null;
}
