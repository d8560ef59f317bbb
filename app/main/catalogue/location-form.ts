import { locationInputSchema, positionPartSchema, type Location } from '@warehouse/core/model/catalogue';
import { z } from 'zod';
import { blankAsNull } from '@/components/form/blank-as-null';
import { typedNumber } from '@/components/form/typed-number';

export const POSITION_PARTS = [
  { name: 'zoneOrder', label: 'Zone order' },
  { name: 'aisle', label: 'Aisle' },
  { name: 'bay', label: 'Bay' },
  { name: 'level', label: 'Level' },
] as const;

const part = blankAsNull(typedNumber(positionPartSchema));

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
