import { z } from 'zod';
import { idSchema, timestampSchema } from '../model/fields';
import { taskSchema } from '../model/task';

/** `GET /tasks?since=`: what changed after a cursor, oldest change first. */
export const taskChangesSchema = z.object({
  tasks: z.array(taskSchema),
  deletedIds: z.array(idSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});
export type TaskChanges = z.infer<typeof taskChangesSchema>;
