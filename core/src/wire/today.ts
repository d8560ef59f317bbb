import { z } from 'zod';
import { idSchema, timestampSchema } from '../model/fields';
import { taskLineSchema } from '../model/line';
import { taskSchema } from '../model/task';
import { TASK_GROUPS } from './task-lists';

/** A task is idle when work on it began, and then stopped for this long. */
export const IDLE_MINUTES = 30;

/** `GET /today?dayStart=` */
export const todaySchema = z.object({
  tasks: z.record(z.enum(TASK_GROUPS), z.int()),
  /** Lines that were finished today. */
  shortCount: z.int(),
  overCount: z.int(),
  operators: z.array(
    z.object({
      uid: idSchema,
      displayName: z.string(),
      lineCount: z.int(),
      activeAt: timestampSchema.nullable(),
    }),
  ),
  lastFile: z.object({ fileName: z.string().nullable(), importedAt: timestampSchema }).nullable(),
});
export type Today = z.infer<typeof todaySchema>;

const exceptionSchema = taskLineSchema
  .pick({
    id: true,
    taskId: true,
    sku: true,
    locationCode: true,
    expectedQty: true,
    confirmedQty: true,
    status: true,
    exceptionReason: true,
    scannedByName: true,
    updatedAt: true,
  })
  .extend(taskSchema.pick({ type: true, reference: true, client: true }).shape);
export type LineException = z.infer<typeof exceptionSchema>;

/** `GET /today/exceptions?dayStart=&after=`: the day's short and over lines, latest first. */
export const exceptionPageSchema = z.object({ lines: z.array(exceptionSchema), next: z.string().nullable() });
export type ExceptionPage = z.infer<typeof exceptionPageSchema>;
