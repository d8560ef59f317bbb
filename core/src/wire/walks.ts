import { z } from 'zod';
import { idSchema } from '../model/fields';

export const MAX_WALK_SIZE = 24;
export const USUAL_WALK_SIZE = 9;

const SIZE_RULE = `A cart takes 1 to ${MAX_WALK_SIZE} orders`;
export const walkSizeSchema = z.int(SIZE_RULE).min(1, SIZE_RULE).max(MAX_WALK_SIZE, SIZE_RULE);

/** `POST /walks` */
export const walkRequestSchema = z.object({
  operationId: idSchema,
  size: walkSizeSchema.default(USUAL_WALK_SIZE),
  /** Also takes the unfinished tasks that the member still holds from earlier walks. */
  leftovers: z.boolean().optional(),
});
export type WalkRequest = z.infer<typeof walkRequestSchema>;

/** The claimed tasks, in slot order. Empty when nothing waits. */
export const plannedWalkSchema = z.object({ taskIds: z.array(idSchema) });
export type PlannedWalk = z.infer<typeof plannedWalkSchema>;
