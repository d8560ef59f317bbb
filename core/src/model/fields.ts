import { z } from 'zod';

export const MAX_QUANTITY = 99_999;
export const MAX_CODE_LENGTH = 100;
export const MAX_TEXT_LENGTH = 500;
/** Rows in one import, and so lines in one task. */
export const MAX_ROWS = 5_000;
export const MAX_SERIALS = 5_000;
export const MAX_CAPTURED = 200;

/** PostgreSQL cannot store NUL, and UTF-8 has no spelling for half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** One line of users' text. */
export function text(label: string, max: number = MAX_TEXT_LENGTH): z.ZodString {
  return z
    .string({ error: `${label} is required` })
    .trim()
    .max(max, `${label} can have at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), `${label} holds a character that cannot be stored`);
}

/** A short text that cannot be empty: a SKU, a location, a reference or a name. */
export function code(label: string): z.ZodString {
  return text(label, MAX_CODE_LENGTH).min(1, `${label} is required`);
}

/** Codes are the same when their keys are. */
export function codeKey(value: string): string {
  return value.trim().toLowerCase();
}

const QUANTITY_RULE = 'Quantity must be a whole number from 0 to 99,999';
export const quantitySchema = z.int(QUANTITY_RULE).min(0, QUANTITY_RULE).max(MAX_QUANTITY, QUANTITY_RULE);
/** A quantity as typed in a form. */
export const typedQuantitySchema = z
  .string()
  .trim()
  .regex(/^\d+$/, QUANTITY_RULE)
  .transform(Number)
  .pipe(quantitySchema);

export const idSchema = z.string().regex(/^[!-~]{1,100}$/, 'An id has 1 to 100 ASCII characters');
export const timestampSchema = z.iso.datetime({ offset: true, error: 'Use an ISO 8601 time' });
