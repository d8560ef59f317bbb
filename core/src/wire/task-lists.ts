import { z } from 'zod';
import { taskSchema } from '../model/task';

/** `GET /task-list?type=&status=&mine=&after=`: one page, in the order of `compareListed`. */
export const taskPageSchema = z.object({
  tasks: z.array(taskSchema),
  /** The `after` of the next page. */
  next: z.string().nullable(),
  /** A `since` cursor from just before the page was read, so that a device needs no history. */
  cursor: z.string(),
});
export type TaskPage = z.infer<typeof taskPageSchema>;
