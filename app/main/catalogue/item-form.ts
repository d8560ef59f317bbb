import { itemInputSchema, type Item } from '@warehouse/core/model/catalogue';
import { codeKey } from '@warehouse/core/model/fields';
import { z } from 'zod';
import { blankAsNull } from '@/components/form/blank-as-null';

const barcodes = itemInputSchema.shape.barcodes.unwrap();

/** Each barcode has a row of the form, and blank rows are left out. */
const barcodeRows = z
  .array(z.object({ value: blankAsNull(barcodes.element) }))
  .superRefine((rows, context) => {
    const keys = rows.map(({ value }) => codeKey(value ?? ''));
    keys.forEach((key, index) => {
      if (key === '' || keys.indexOf(key) === index) return;
      context.addIssue({ code: 'custom', path: [index, 'value'], message: 'This barcode is already listed' });
    });
  })
  .transform((rows) => rows.flatMap(({ value }) => value ?? []))
  .pipe(barcodes);

export const itemFormSchema = itemInputSchema.extend({ barcodes: barcodeRows });
export type ItemFormValues = z.input<typeof itemFormSchema>;

export function itemFormValues(item: Item | undefined): ItemFormValues {
  return {
    sku: item?.sku ?? '',
    description: item?.description ?? '',
    barcodes: (item?.barcodes.length ? item.barcodes : ['']).map((value) => ({ value })),
    serialTracked: item?.serialTracked ?? false,
  };
}
