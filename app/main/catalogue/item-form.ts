import { barcodeIn } from '@warehouse/core/catalogue/named';
import { itemInputSchema, packSchema, type Item, type ItemInput } from '@warehouse/core/model/catalogue';
import { codeKey } from '@warehouse/core/model/fields';
import { z } from 'zod';
import { typedNumber } from '@/components/form/typed-number';

export type CodeList = 'barcodes' | 'packs';

/** A row of the form's barcodes or packs. `units` stays blank among the barcodes. */
export interface CodeRow {
  barcode: string;
  units: string;
}

export type ItemFormValues = Omit<z.input<typeof itemInputSchema>, CodeList> & Record<CodeList, CodeRow[]>;

function isFilled({ barcode, units }: CodeRow): boolean {
  return (barcode + units).trim() !== '';
}

/** Blank rows are left out. */
function rowsOf<Row extends { barcode: string }>(row: z.ZodType<Row, CodeRow>): z.ZodType<Row[], CodeRow[]> {
  return z
    .array(
      z
        .custom<CodeRow>()
        .transform((typed) => (isFilled(typed) ? typed : null))
        .pipe(row.nullable()),
    )
    .superRefine((rows, context) => {
      const keys = rows.map((entry) => codeKey(entry?.barcode ?? ''));
      keys.forEach((key, index) => {
        if (key === '' || keys.indexOf(key) === index) return;
        context.addIssue({
          code: 'custom',
          path: [index, 'barcode'],
          message: 'This barcode is already listed',
        });
      });
    })
    .transform((rows) => rows.filter((entry) => entry !== null));
}

export function itemFormSchema(item: Item | undefined): z.ZodType<ItemInput, ItemFormValues> {
  const saved = [...(item?.barcodes ?? []), ...(item?.packs ?? []).map((pack) => pack.barcode)];
  const barcode = z
    .string()
    .transform((typed) => (saved.includes(typed) ? typed : barcodeIn(typed)))
    .pipe(packSchema.shape.barcode);
  return itemInputSchema.extend({
    barcodes: rowsOf(z.object({ barcode, units: z.string() })).transform((rows) =>
      rows.map((row) => row.barcode),
    ),
    packs: rowsOf(z.object({ barcode, units: typedNumber(packSchema.shape.units) })),
  });
}

export function itemFormValues(item: Item | undefined): ItemFormValues {
  return {
    sku: item?.sku ?? '',
    client: item?.client ?? '',
    description: item?.description ?? '',
    barcodes: (item?.barcodes.length ? item.barcodes : ['']).map((barcode) => ({ barcode, units: '' })),
    packs: (item?.packs ?? []).map(({ barcode, units }) => ({ barcode, units: String(units) })),
    serialTracked: item?.serialTracked ?? false,
  };
}

/** The form's field for one that the server refused. The server never saw the blank rows. */
export function itemFormField(refused: string, values: ItemFormValues): string {
  const [list, place] = refused.split('.');
  if (list !== 'barcodes' && list !== 'packs') return refused;
  const filled = values[list].flatMap((row, index) => (isFilled(row) ? index : []));
  return `${list}.${filled[Number(place)]}.barcode`;
}
