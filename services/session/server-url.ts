import { z } from 'zod';

const RULE = 'Enter the server’s address, such as https://warehouse.example.com';

/** An address as typed, in one spelling, since queued work is filed under it. */
export const serverUrlSchema = z
  .string(RULE)
  .trim()
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: RULE }))
  .transform((address) => new URL(address).origin);
