import type { LoopInput } from '@warehouse/core/loop/loop';
import { typedQuantitySchema } from '@warehouse/core/model/fields';
import { expiryOf } from '@warehouse/core/scan/expiry';
import { z } from 'zod';

export const VALUE_FIELDS = [
  { value: 'serial', label: 'Serial' },
  { value: 'lot', label: 'Lot' },
  { value: 'tracking', label: 'Tracking' },
] as const;

const typed = z.string().trim();

/** A serial, a tracking number, or a lot with its expiry and quantity, as typed. */
export const valueFormSchema = z
  .object({
    field: z.enum(VALUE_FIELDS.map(({ value }) => value)),
    value: typed,
    day: typed,
    month: typed,
    year: typed,
    quantity: typed.transform((text) => text || undefined).pipe(typedQuantitySchema.optional()),
  })
  .transform(({ field, value, day, month, year, quantity }, context): LoopInput => {
    const refuse = (path: string, message: string): never => {
      context.addIssue({ code: 'custom', path: [path], message });
      return z.NEVER;
    };
    const dated = field === 'lot' && day + month + year !== '';
    if (!value && !dated) return refuse('value', 'Type or scan a value');
    if (field === 'serial') {
      return { type: 'readings', mode: 'manual', readings: [{ text: value, codes: [], serial: value }] };
    }
    if (field === 'tracking')
      return { type: 'readings', mode: 'manual', readings: [], captured: [{ field, value }] };
    const expiry = /^(\d\d){1,2}$/.test(year)
      ? expiryOf(Number(year), Number(month), Number(day))
      : undefined;
    if (dated && !expiry) return refuse('month', 'No such date');
    return { type: 'lot', lot: value, expiry, quantity: quantity || undefined };
  });

export const EMPTY_VALUES = { value: '', day: '', month: '', year: '', quantity: '' };
