import { z } from 'zod';
import { idSchema } from './fields';

export const memberSchema = z.object({
  uid: idSchema,
  workspaceId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: z.enum(['supervisor', 'operator']),
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** What the rules need to know of the member who acts. */
export type Actor = Pick<Member, 'uid' | 'displayName' | 'role'>;
