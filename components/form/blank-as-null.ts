import { z } from 'zod';

/** A text field that may be left blank, and otherwise follows the rule. */
export function blankAsNull<Value>(rule: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(rule.nullable());
}
