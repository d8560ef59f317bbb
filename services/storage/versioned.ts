import type { z } from 'zod';

/** A release that changes a stored shape raises this, and upgrades older records in `decode`. */
const FORMAT = 1;

export function encode(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** Undefined for a record that is missing, damaged, or from a later release. */
export function decode<T>(text: string | null, schema: z.ZodType<T>): T | undefined {
  try {
    const record = JSON.parse(text ?? 'null');
    return record?.format === FORMAT ? schema.parse(record.value) : undefined;
  } catch {
    return undefined;
  }
}
