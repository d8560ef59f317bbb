import { locationInputSchema, positionPartSchema, type Location } from '@warehouse/core/model/catalogue';
import { z } from 'zod';
import { blankAsNull } from '@/components/form/blank-as-null';

export const POSITION_PARTS = [
  { name: 'zoneOrder', label: 'Zone order' },
  { name: 'aisle', label: 'Aisle' },
  { name: 'bay', label: 'Bay' },
  { name: 'level', label: 'Level' },
] as const;

// `Number` alone would also take 1e3 and 0x10.
const digits = z.string().transform((text) => (/^\d+$/.test(text) ? Number(text) : NaN));
const part = blankAsNull(digits.pipe(positionPartSchema));

export const locationFormSchema = locationInputSchema.extend({
  zoneOrder: part,
  aisle: part,
  bay: part,
  level: part,
});

export function locationFormValues(location: Location | undefined): z.input<typeof locationFormSchema> {
  return {
    code: location?.code ?? '',
    barcode: location?.barcode ?? '',
    zoneOrder: String(location?.zoneOrder ?? ''),
    aisle: String(location?.aisle ?? ''),
    bay: String(location?.bay ?? ''),
    level: String(location?.level ?? ''),
  };
}
