import { z } from 'zod';
import { code, codeKey, idSchema, MAX_CODE_LENGTH, MAX_QUANTITY, text } from './fields';

export const MAX_BARCODES = 50;

const POSITION_RULE = 'Use a whole number from 0 to 999,999';
export const positionPartSchema = z.int(POSITION_RULE).min(0, POSITION_RULE).max(999_999, POSITION_RULE);

export const locationInputSchema = z.object({
  code: code('Code'),
  zoneOrder: positionPartSchema.nullable().default(null),
  aisle: positionPartSchema.nullable().default(null),
  bay: positionPartSchema.nullable().default(null),
  level: positionPartSchema.nullable().default(null),
  barcode: text('Barcode', MAX_CODE_LENGTH).default(''),
});
export type LocationInput = z.infer<typeof locationInputSchema>;

export const locationSchema = locationInputSchema.extend({ id: idSchema, workspaceId: idSchema });
export type Location = z.infer<typeof locationSchema>;

/** All four are null for a location whose place in the warehouse is not known. */
export type Position = Pick<Location, 'zoneOrder' | 'aisle' | 'bay' | 'level'>;

const UNITS_RULE = 'A pack holds a whole number of units, from 1 to 99,999';

/** A case or an inner: one scan of its barcode is this many units of its item. */
export const packSchema = z.object({
  barcode: code('Barcode'),
  units: z.int(UNITS_RULE).min(1, UNITS_RULE).max(MAX_QUANTITY, UNITS_RULE),
});
export type Pack = z.infer<typeof packSchema>;

/** Whose stock it is. Empty in a warehouse that has no clients. */
export const clientSchema = text('Client', MAX_CODE_LENGTH).default('');

export const itemInputSchema = z.object({
  sku: code('SKU'),
  client: clientSchema,
  description: text('Description').default(''),
  barcodes: z
    .array(code('Barcode'))
    .max(MAX_BARCODES, `An item can have at most ${MAX_BARCODES} barcodes`)
    .default([]),
  packs: z.array(packSchema).max(MAX_BARCODES, `An item can have at most ${MAX_BARCODES} packs`).default([]),
  serialTracked: z.boolean().default(false),
});
export type ItemInput = z.infer<typeof itemInputSchema>;

export const itemSchema = itemInputSchema.extend({ id: idSchema, workspaceId: idSchema });
export type Item = z.infer<typeof itemSchema>;

/**
 * Equal for the same code, as `codeKey` is, and also sorts B3 before B10. Each number is written as a zero, a
 * letter for how many digits it has, those digits, and last its leading zeros.
 */
export function naturalKey(value: string): string {
  return codeKey(value).replace(
    /(0*)(\d+)/g,
    (_, zeros: string, digits: string) => `0${String.fromCharCode(96 + digits.length)}${digits}${zeros}`,
  );
}

/** Items are the same when their keys are. No `naturalKey` holds a capital, so one parts the SKU from the client. */
export function itemKey({ sku, client = '' }: { sku: string; client?: string }): string {
  return client ? `${naturalKey(sku)} C${naturalKey(client)}` : naturalKey(sku);
}
