import type { z } from 'zod';

/** A release that changes a stored shape raises this, so that an earlier release leaves such records alone. */
const FORMAT = 2;

/**
 * How one kind of record reaches each format from the one before. A format has no entry when the record
 * stayed the same, or only gained fields to which its schema gives a default.
 */
export type Upgrades = Partial<Record<number, (earlier: unknown) => unknown>>;

export function encode(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** Undefined for a record that is missing, damaged, or from a later release. */
export function decode<T>(text: string | null, schema: z.ZodType<T>, upgrades: Upgrades = {}): T | undefined {
  try {
    let { format, value } = JSON.parse(text ?? '{}');
    if (!Number.isInteger(format) || format < 1 || format > FORMAT) return undefined;
    while (format < FORMAT) {
      const upgrade = upgrades[++format];
      if (upgrade) value = upgrade(value);
    }
    return schema.parse(value);
  } catch {
    return undefined;
  }
}
