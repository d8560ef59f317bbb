import { z } from 'zod';

/** A text field that holds a whole number. `Number` alone would also take 1e3 and 0x10. */
export function typedNumber(rule: z.ZodType<number, number>): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => (/^\d+$/.test(text.trim()) ? Number(text) : NaN))
    .pipe(rule);
}
