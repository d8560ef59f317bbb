import { locationInputSchema, positionPartSchema, type Location } from '@warehouse/core/model/catalogue';
import { readScan } from '@warehouse/core/scan/read-scan';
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
  // Without the prefix that one scanner adds, so that the camera and other scanners match it too.
  barcode: z
    .string()
    .transform((scan) => readScan(scan).text)
    .pipe(locationInputSchema.shape.barcode.unwrap()),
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
