import { z } from 'zod';
import { idSchema, timestampSchema } from '../model/fields';
import { memberSchema } from '../model/member';
import { taskSchema } from '../model/task';
import { invalid, Refusal } from './refusal';

/** A point in a workspace's history. Only the server knows what its text means. */
export const cursorSchema = z
  .string()
  .regex(/^\d{1,15}(\.\d{1,15}\.[0-9a-f]{12})?$/, 'Give the cursor of an earlier answer');

export const MAX_SEEN = 20;

/** The cursors of the answers that a device relies on. The server acts only if its history has them all. */
export const seenSchema = z.array(cursorSchema).max(MAX_SEEN).default([]);

export function restored(): Refusal {
  return invalid('since', 'The server does not know this cursor, as after a restore. Start again without it');
}

/** Whether the server said that it has gone back to a backup since it gave a cursor. */
export function isRestored(error: unknown): boolean {
  return error instanceof Refusal && error.status === 422 && 'since' in error.fields;
}

/** `GET /tasks?since=&seen=`: what changed after a cursor, oldest change first. */
export const taskChangesSchema = z.object({
  tasks: z.array(taskSchema),
  /** Tasks that were deleted, or that the caller can no longer see. */
  deletedIds: z.array(idSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Whether an item or a location changed too. */
  catalogueChanged: z.boolean(),
  /** The caller, whose name or role may have changed. */
  member: memberSchema,
  serverTime: timestampSchema,
});
export type TaskChanges = z.infer<typeof taskChangesSchema>;

/** `GET /known-member?uid=`: whether the workspace has a member, present or removed. A restore can erase one. */
export const knownMemberSchema = z.object({ known: z.boolean() });
