import { signedInSchema } from '@warehouse/core/wire/accounts';
import { z } from 'zod';

/** One record, so that a token can never be paired with another member's queue. */
export const storedSessionSchema = signedInSchema
  .omit({ serverTime: true })
  .extend({ serverUrl: z.string() });
export type StoredSession = z.infer<typeof storedSessionSchema>;
