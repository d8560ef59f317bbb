import { z } from 'zod';

/** A list of at most `max` entries. Zod checks every entry before the length, which takes seconds for millions. */
export function listOf<Entry extends z.ZodType>(
  entry: Entry,
  max: number,
  message?: string,
): z.ZodType<z.output<Entry>[], z.input<Entry>[]> {
  return z.preprocess(
    (given: z.input<Entry>[]) =>
      Array.isArray(given) && given.length > max ? given.slice(0, max + 1) : given,
    z
      .array(entry, {
        error: ({ code, path }) =>
          code === 'invalid_type' ? `Send the ${String(path?.at(-1))} as a list` : undefined,
      })
      .max(max, message),
  ) as z.ZodType<z.output<Entry>[], z.input<Entry>[]>;
}
