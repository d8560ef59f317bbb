import { idSchema, timestampSchema } from '@warehouse/core/model/fields';
import { taskLineSchema } from '@warehouse/core/model/line';
import { memberSchema } from '@warehouse/core/model/member';
import { taskDetailSchema, taskSchema } from '@warehouse/core/model/task';
import { catalogueChangesSchema } from '@warehouse/core/wire/catalogue';
import { errorReportSchema } from '@warehouse/core/wire/error-report';
import { operationSchema, taskUpdateSchema } from '@warehouse/core/wire/operations';
import { z } from 'zod';
import { decode, type Upgrades } from '@/services/storage/versioned';

const taskNameSchema = taskSchema.pick({ type: true, reference: true });

/** An operation in the queue, with enough of its task and line to be shown when they are no longer cached. */
const queuedSchema = z.object({
  sequence: z.int(),
  operation: operationSchema,
  madeAt: timestampSchema,
  task: taskNameSchema,
  line: taskLineSchema.pick({ sku: true, locationCode: true, expectedQty: true }).nullable(),
  /** Why the server turned it down. Null while it waits. */
  refusal: z.string().nullable(),
});
export type QueuedOperation = z.infer<typeof queuedSchema>;

/** A task that was taken from the member while they were working on it. */
const lostTaskSchema = taskNameSchema.extend({ id: idSchema, reason: z.string() });
export type LostTask = z.infer<typeof lostTaskSchema>;

const walkSchema = z.object({
  /** The tasks on the member's cart, in slot order. */
  taskIds: z.array(idSchema),
  /** Those that the member knows to have dropped out. They keep their slots, so that no other is renumbered. */
  droppedIds: z.array(idSchema).optional(),
});
export type Walk = z.infer<typeof walkSchema>;

/** What a device stores. The names stand in stored keys, so they cannot change. */
const schemas = {
  change: queuedSchema,
  /** `id` is new with each save. `content` belongs to the loop. */
  draft: z.object({ id: idSchema, content: z.unknown() }),
  lost: lostTaskSchema,
  walk: walkSchema,
  sent: z.array(z.object({ answeredAt: timestampSchema, operations: z.array(queuedSchema) })),
  seen: z.string(),
  restore: z.string(),
  clock: z.number(),
  member: memberSchema,
  error: errorReportSchema,
  task: z.object({ detail: taskDetailSchema, usedAt: z.number() }),
  update: taskUpdateSchema,
  list: z.array(taskSchema),
  catalogue: catalogueChangesSchema,
};

export type Kind = keyof typeof schemas;
export type Records = { [K in Kind]: z.infer<(typeof schemas)[K]> };

const SCHEMAS = schemas as { [K in Kind]: z.ZodType<Records[K]> };
const UPGRADES: Partial<Record<Kind, Upgrades>> = {
  draft: { 2: (content) => ({ id: 'format-1', content }) },
};

export function decodeRecord<K extends Kind>(kind: K, text: string | null): Records[K] | undefined {
  return decode<Records[K]>(text, SCHEMAS[kind], UPGRADES[kind]);
}

/** Copies of what the server has, which can be evicted. */
export function isCache(kind: Kind): boolean {
  return kind === 'task' || kind === 'update' || kind === 'list' || kind === 'catalogue';
}

/** What a member entered, and nobody else has. */
export function isUnsentWork(kind: Kind): boolean {
  return kind === 'change' || kind === 'draft';
}

export interface RecordKey {
  owner: string;
  kind: Kind;
  id: string;
}

/** Records belong to a member on a server. The catalogue belongs to their workspace. */
export function ownerOf(serverUrl: string, id: string): string {
  return `${encodeURIComponent(id)}@${encodeURIComponent(serverUrl)}`;
}

export function formatKey({ owner, kind, id }: RecordKey): string {
  return `work/${owner}/${kind}/${id}`;
}

export function parseKey(key: string): RecordKey | null {
  const [root, owner = '', kind = '', ...id] = key.split('/');
  return root === 'work' && kind in schemas ? { owner, kind: kind as Kind, id: id.join('/') } : null;
}
